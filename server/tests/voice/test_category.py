import pytest

from kinlog.auth.service import DEFAULT_CATEGORY_COLOURS
from tests.voice.builders import build_records, extract_draft


def extract_category_name(text, added_names=(), removed_name=None):
    records = build_records([name for name in [*DEFAULT_CATEGORY_COLOURS, *added_names] if name != removed_name])
    category_id = extract_draft(text, records=records).category_id
    return next((category.name for category in records.categories if category.id == category_id), None)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("She was meant to be here at two and got here at ten to three.", "Late handover"),
        ("It was his day and he never turned up.", "Missed visit"),
        ("He has not replied to any of my emails.", "Communication"),
        ("She had been drinking and she drove them home.", "Safety concern"),
        ("He has an earache and a high temperature.", "Health"),
        ("Her teacher is worried about her homework.", "School"),
        ("The child support is short again.", "Other"),
    ],
)
def test_note_selects_default_category(text, expected_name):
    assert extract_category_name(text) == expected_name


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("He wasn't late for the handover this time.", "Other"),
        ("He wasn't drunk or violent, he just sent a rude text.", "Communication"),
        ("She didn't show up until seven.", "Late handover"),
    ],
)
def test_negation_changes_category(text, expected_name):
    assert extract_category_name(text) == expected_name


def test_unrelated_speech_has_no_category():
    assert extract_category_name("Turnips, carrots, mutton.") is None


def test_spoken_instruction_selects_category():
    assert extract_category_name("He has a fever. File this under school.") == "School"


def test_custom_category_is_selected_by_topic():
    assert extract_category_name("The child support is short again.", added_names=["Finances"]) == "Finances"


def test_custom_category_is_selected_by_name():
    assert extract_category_name("He gave her a haircut again.", added_names=["Haircuts"]) == "Haircuts"


def test_incidental_word_does_not_select_custom_category():
    text = "He was an hour late bringing her back, so she missed swimming."

    assert extract_category_name(text, added_names=["Swimming"]) == "Late handover"


def test_renamed_default_category_is_selected():
    assert extract_category_name("He has a fever.", added_names=["Medical"], removed_name="Health") == "Medical"


def test_category_is_blank_when_best_match_is_absent():
    assert extract_category_name("He has a fever.", removed_name="Health") is None
