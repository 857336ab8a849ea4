import pytest

from tests.voice.builders import build_records, extract_draft

CONTACTS = {"Stephen Reyes": "coparent", "Ms. Patel": "school", "Grandma Rosa": "relative", "Lee Wu": "lawyer"}


def extract_names(text, contacts=CONTACTS, children=("Olivia Reyes", "Zoë")):
    records = build_records(contacts=contacts, children=children)
    fields = extract_draft(text, records=records)
    selected_ids = fields.contact_ids + fields.child_ids
    return [record.name for record in records.contacts + records.children if record.id in selected_ids]


@pytest.mark.parametrize(
    ("phrase", "expected_name"),
    [
        ("Stephen", "Stephen Reyes"),
        ("Stephen Reyes", "Stephen Reyes"),
        ("Miss Patel", "Ms. Patel"),
        ("Granny", "Grandma Rosa"),
        ("Rosa", "Grandma Rosa"),
        ("Zoe", "Zoë"),
        ("my ex", "Stephen Reyes"),
        ("their father", "Stephen Reyes"),
        ("my solicitor", "Lee Wu"),
    ],
)
def test_name_or_relationship_selects_record(phrase, expected_name):
    assert extract_names(f"I spoke to {phrase} about it.") == [expected_name]


@pytest.mark.parametrize(
    ("phrase", "expected_name"),
    [
        ("Steven", "Stephen Reyes"),
        ("Steve", "Stephen Reyes"),
        ("Mrs Pattel", "Ms. Patel"),
        ("Zoey", "Zoë"),
        ("Oliviah", "Olivia Reyes"),
        ("oh livia", "Olivia Reyes"),
    ],
)
def test_misrecognized_name_selects_record(phrase, expected_name):
    assert extract_names(f"Then I spoke to {phrase} about it.") == [expected_name]


@pytest.mark.parametrize(
    ("phrase", "name"), [("Neve", "Niamh"), ("Shaun", "Sean"), ("Jemma", "Gemma"), ("Terek", "Tariq")]
)
def test_name_is_matched_by_pronunciation(phrase, name):
    assert extract_names(f"I spoke to {phrase} about it.", contacts={name: "other"}) == [name]


def test_one_syllable_name_with_another_vowel_selects_no_record():
    assert extract_names("I spoke to Tim about it.", contacts={"Tom": "other"}) == []


@pytest.mark.parametrize(
    "phrase", ["Oliver", "Stephanie", "my dad", "my ex's girlfriend", "the other kids", "one of the kids"]
)
def test_other_person_selects_no_record(phrase):
    assert extract_names(f"I spoke to {phrase} about it.") == []


@pytest.mark.parametrize("phrase", ["the kids", "both children", "my girls"])
def test_plural_selects_all_children(phrase):
    assert extract_names(f"I collected {phrase}.") == ["Olivia Reyes", "Zoë"]


def test_absent_children_are_excluded():
    assert extract_names("We had an argument. The kids weren't with us.") == []


def test_children_who_came_home_late_are_selected():
    assert extract_names("The kids weren't home until nine.") == ["Olivia Reyes", "Zoë"]


def test_gendered_plural_selects_none_of_three_children():
    assert extract_names("I collected the girls.", children=["Ava", "Ben", "Cleo"]) == []


def test_my_son_selects_only_child():
    assert extract_names("I collected my son.", children=["Ben"]) == ["Ben"]


def test_parent_of_named_child_is_coparent():
    assert extract_names("Olivia's dad rang.") == ["Stephen Reyes", "Olivia Reyes"]


def test_my_ex_selects_neither_of_two_coparents():
    assert extract_names("My ex rang.", contacts={"Sam": "coparent", "Chris": "coparent"}) == []


def test_shared_first_name_selects_neither_record():
    assert extract_names("Sam rang.", contacts={"Sam Ford": "coparent", "Sam Ito": "other"}) == []


def test_full_name_resolves_shared_first_name():
    assert extract_names("Sam Ito rang.", contacts={"Sam Ford": "coparent", "Sam Ito": "other"}) == ["Sam Ito"]


@pytest.mark.parametrize(
    "text", ["It was Zoe, not Olivia.", "Olivia, sorry, Zoe fell over.", "Zoe fell over. Olivia wasn't there."]
)
def test_retracted_name_is_excluded(text):
    assert extract_names(text) == ["Zoë"]


@pytest.mark.parametrize("text", ["I think I will photograph the mark.", "i will photograph the mark"])
def test_common_word_is_not_name(text):
    assert extract_names(text, contacts={"Mark": "coparent"}, children=["Will"]) == []


@pytest.mark.parametrize("text", ["Mark forgot to collect Will.", "mark forgot to collect will"])
def test_homograph_used_as_name_selects_record(text):
    assert extract_names(text, contacts={"Mark": "coparent"}, children=["Will"]) == ["Mark", "Will"]
