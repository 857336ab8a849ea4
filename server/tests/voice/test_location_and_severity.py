import pytest

from tests.voice.builders import build_records, extract_draft


def extract_location(text):
    return extract_draft(text, records=build_records(contacts={"Daniel": "coparent"}, children=["Olivia"])).location


@pytest.mark.parametrize(
    ("text", "expected_location"),
    [
        ("We waited at the leisure centre for an hour.", "the leisure centre"),
        ("he shouted at me in the aldi car park yesterday", "the aldi car park"),
        ("We met at the Shell on Route 9 at ten.", "the Shell on Route 9"),
        ("We sat in the McDonald's on Fifth Street on Friday.", "the McDonald's on Fifth Street"),
        ("we waited at the servo in dapto for ages", "the servo in dapto"),
        ("She fell over at Daniel's on Sunday.", "Daniel's"),
        ("It happened at her dad's flat.", "her dad's flat"),
        ("I took Olivia to urgent care.", "urgent care"),
        ("He was late collecting her from the ice rink.", "the ice rink"),
        ("We were at the park, sorry, the pool.", "the pool"),
        ("It was not at the park, it was at St. Anne's Church.", "St. Anne's Church"),
    ],
)
def test_stated_place_is_location(text, expected_location):
    assert extract_location(text) == expected_location


@pytest.mark.parametrize(
    "text",
    [
        "He shouted at Olivia.",
        "I looked at Daniel's messages.",
        "The letter was in her school bag.",
        "It started in January at Easter time.",
        "I'll meet him at the library.",
        "He was late and said he was at the gym.",
        "She had a fever at school time.",
        "He should have asked in the first place.",
    ],
)
def test_location_is_blank_without_scene(text):
    assert extract_location(text) is None


@pytest.mark.parametrize(
    ("phrase", "expected_severity"),
    [
        ("Severity 4.", 4),
        ("severity is probably a two", 2),
        ("This one's a five because she was terrified.", 5),
        ("four out of five i reckon", 4),
        ("3/5.", 3),
        ("Maybe to out of five.", 2),
        ("On a scale of one to five, it's a two.", 2),
        ("I'd give it a solid four.", 4),
        ("I'd rate this one a three.", 3),
        ("It's only a one.", 1),
        ("Call it a two, no, make that a three.", 3),
        ("It's a four, not a five.", 4),
    ],
)
def test_spoken_rating_is_severity(phrase, expected_severity):
    assert extract_draft(f"He was late. {phrase}").severity == expected_severity


@pytest.mark.parametrize(
    "phrase",
    [
        "It was really serious.",
        "It's a three hour drive.",
        "She's a four-year-old.",
        "She's only five.",
        "That's three out of five visits.",
        "She got two out of five in her test.",
        "It's a four out of ten.",
        "Severity seven.",
        "It's a two or a three.",
    ],
)
def test_severity_is_blank_without_one_rating_from_1_to_5(phrase):
    assert extract_draft(f"He was late. {phrase}").severity is None
