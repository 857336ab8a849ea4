from datetime import date, datetime, time
from zoneinfo import ZoneInfo

import pytest

from tests.voice.builders import RECORDED_AT, build_records, extract_draft


@pytest.mark.parametrize(
    ("phrase", "expected_date"),
    [
        ("to-day at lunch", "2027-03-10"),
        ("this arvo", "2027-03-10"),
        ("last night", "2027-03-09"),
        ("the day before yesterday", "2027-03-08"),
        ("three days ago", "2027-03-07"),
        ("a week ago yesterday", "2027-03-02"),
        ("a fortnight ago", "2027-02-24"),
        ("on Saturday", "2027-03-06"),
        ("last Wednesday", "2027-03-03"),
        ("on Monday last week", "2027-03-01"),
        ("the Friday before last", "2027-02-26"),
        ("two Sundays ago", "2027-02-28"),
        ("on the twenty-first of February", "2027-02-21"),
        ("on December 3rd", "2026-12-03"),
        ("on June second twenty twenty-five", "2025-06-02"),
        ("on the fourth", "2027-03-04"),
        ("on the 28th", "2027-02-28"),
        ("on the second of last month", "2027-02-02"),
        ("on Friday the nineteenth", "2027-02-19"),
        ("on Boxing Day", "2026-12-26"),
        ("on Friday, no, hang on, it was Thursday", "2027-03-04"),
        ("on friday i mean thursday", "2027-03-04"),
        ("not on Friday but on Thursday", "2027-03-04"),
    ],
)
def test_spoken_date_resolves_against_recording_date(phrase, expected_date):
    assert extract_draft(f"She had a fever {phrase}.").date == date.fromisoformat(expected_date)


@pytest.mark.parametrize(
    "text",
    [
        "He is late every Friday.",
        "She has a rash and I'll ring the doctor on Friday.",
        "The hearing is next Tuesday.",
        "Her appointment is on Monday.",
        "It happened on Monday or Tuesday.",
        "It was about two weeks ago.",
        "Some time last week he cancelled.",
        "That's the third time he has cancelled.",
        "He cancelled on the thirtieth of February.",
        "He cancelled on Monday the fourth of March.",
        "He has cancelled the visit on March 20th.",
    ],
)
def test_date_is_blank_without_one_definite_past_date(text):
    assert extract_draft(text).date is None


@pytest.mark.parametrize("phrase", ["the third of june", "the 3rd June", "June third"])
def test_month_is_not_taken_for_child_of_same_name(phrase):
    fields = extract_draft(f"he never came on {phrase}", records=build_records(children=["June"]))

    assert (fields.date, fields.child_ids) == (date(2026, 6, 3), [])


def test_holiday_is_not_taken_for_child_of_same_name():
    fields = extract_draft("He never came on Christmas Eve.", records=build_records(children=["Eve"]))

    assert (fields.date, fields.child_ids) == (date(2026, 12, 24), [])


def test_day_of_parent_named_patrick_is_not_holiday():
    assert extract_draft("It was Patrick's day and he never came.", RECORDED_AT.replace(month=5)).date is None


def test_incident_date_outranks_date_of_discovery():
    assert extract_draft("I only found out today that he left them alone on Saturday.").date == date(2027, 3, 6)


def test_event_that_has_just_happened_has_recording_date():
    assert extract_draft("He's only just brought them back.").date == RECORDED_AT.date()


def test_tonight_spoken_after_midnight_is_previous_date():
    fields = extract_draft("She threw up at ten tonight.", RECORDED_AT.replace(hour=0, minute=30))

    assert (fields.date, fields.time) == (date(2027, 3, 9), time(22, 0))


def test_time_after_midnight_moves_night_to_next_date():
    fields = extract_draft("She threw up on Saturday night at 2 a.m.")

    assert (fields.date, fields.time) == (date(2027, 3, 7), time(2, 0))


@pytest.mark.parametrize(
    ("phrase", "expected_time"),
    [
        ("at four", "16:00"),
        ("at 4", "16:00"),
        ("at 7:05 a.m.", "07:05"),
        ("at 6.30pm", "18:30"),
        ("at 545", "17:45"),
        ("at five forty-five", "17:45"),
        ("at seven oh two p m", "19:02"),
        ("at seventeen thirty", "17:30"),
        ("at quarter past five", "17:15"),
        ("at a quarter after nine in the evening", "21:15"),
        ("at twenty-five to one", "12:35"),
        ("at half six this morning", "06:30"),
        ("around ten o'clock last night", "22:00"),
        ("at half past for", "16:30"),
        ("at noon", "12:00"),
        ("at ten to midnight", "23:50"),
        ("at twelve thirty a.m.", "00:30"),
        ("at eight, just before breakfast", "08:00"),
        ("at three, sorry, four", "16:00"),
    ],
)
def test_spoken_time_is_parsed(phrase, expected_time):
    assert extract_draft(f"She threw up {phrase}.").time == time.fromisoformat(expected_time)


@pytest.mark.parametrize(
    "text",
    [
        "She is seven and she has a fever.",
        "He left them alone. The eldest is nine.",
        "Mediation has been moved to the ninth of April at 10 a.m.",
        "He paid two fifty in child support.",
        "We waited for two hours and he never came.",
        "He left her alone at 12 Mill Road.",
        "She has a rash. I'll ring the doctor at nine.",
        "She threw up at five or six.",
        "She threw up at eight.",
        "She threw up at 11 p.m. today.",
        "He was due at five and was late again.",
        "He was due at five and was about forty minutes late.",
        "It's half past six and he still hasn't brought them back. He is late again.",
    ],
)
def test_time_is_blank_without_one_definite_past_time(text):
    assert extract_draft(text).time is None


@pytest.mark.parametrize(
    "text",
    [
        "Handover was at five and he turned up at twenty to six.",
        "he didn't bring them back until five forty when it should have been five",
        "He was meant to come at five, texted at 5:20, and it was 5:40 when he arrived. They went to bed at nine.",
        "He was due at five and was forty minutes late.",
    ],
)
def test_late_handover_uses_arrival_time(text):
    assert extract_draft(text).time == time(17, 40)


def test_name_begins_new_clause_without_punctuation():
    text = "handover was meant to be five brett turned up at twenty to six"

    assert extract_draft(text, records=build_records(contacts={"Brett": "coparent"})).time == time(17, 40)


def test_missed_visit_uses_due_time():
    text = "He rang at two to cancel. He was supposed to collect them at half past four."

    assert extract_draft(text).time == time(16, 30)


def test_elapsed_time_spans_daylight_saving_change():
    recorded_at = datetime(2027, 3, 14, 3, 10, tzinfo=ZoneInfo("America/New_York"))

    assert extract_draft("She threw up twenty minutes ago.", recorded_at).time == time(1, 50)
