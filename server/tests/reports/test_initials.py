import pytest
from hypothesis import given
from hypothesis import strategies as st

from kinlog.reports.initials import NameRedactor


@pytest.mark.parametrize(
    ("name", "text", "expected_text"),
    [
        ("Olivia Reyes", "Olivia Reyes cried", "O.R. cried"),
        ("Olivia Reyes", "OLIVIA's bag, olivias coat", "O.R.'s bag, O.R.s coat"),
        ("Olivia Reyes", "I saw Olivia.", "I saw O.R."),
        ("Olivia Reyes", "Daniel Reyes went to Bolivia", "Daniel Reyes went to Bolivia"),
        ("Olivia Jane Brown", "Olivia Brown, Jane, a brown coat", "O.J.B., J., a brown coat"),
        ("Zoë", "Zoe, Zoë and Zoe\u0308 at the café", "Z., Z. and Z. at the café"),
        ("Anne-Marie", "Anne Marie left", "A.M. left"),
        ("D'Arcy", "D\u2019Arcy or Darcy", "D. or D."),
        ("Will", "Will said he will come", "W. said he will come"),
        ("王芳", "今天王芳迟到了", "今天王.迟到了"),
        ("Ava (youngest)", "Ava is my youngest", "A.Y. is my youngest"),
    ],
)
def test_name_in_text_becomes_initials(name, text, expected_text):
    assert NameRedactor([[name]], adult_names=["Daniel Reyes"]).redact_text(text) == expected_text


@pytest.mark.parametrize(
    ("name", "file_name", "expected_file_name"),
    [
        ("Olivia Reyes", "olivia_reyes_2026.pdf", "O.R._2026.pdf"),
        ("Olivia", "photoofoliviaarm.jpg", "photoofO.arm.jpg"),
        ("Ann", "scannedAnnReport.pdf", "scannedA.Report.pdf"),
        ("Will", "will.jpg", "W.jpg"),
    ],
)
def test_name_in_file_name_becomes_initials(name, file_name, expected_file_name):
    assert NameRedactor([[name]]).redact_label(file_name) == expected_file_name


def test_children_with_the_same_initials_stay_distinct():
    assert NameRedactor([["Olivia"], ["Oscar"]]).redact_text("Oscar hit Olivia") == "O.2 hit O.1"


def test_first_name_of_two_children_is_attributed_to_neither():
    redactor = NameRedactor([["Maria Clara"], ["Maria Luisa"]])

    assert redactor.redact_text("Maria Luisa and Maria left") == "M.L. and M. left"


def test_parent_is_not_mistaken_for_a_child_with_the_same_name():
    redactor = NameRedactor([["Daniel Reyes Jr"]], adult_names=["Daniel Reyes"])

    assert redactor.redact_text("Daniel Reyes hit Daniel Jr, then Daniel left") == "D.R. hit D.R.J., then D. left"


@given(st.text(min_size=1, max_size=30))
def test_any_name_leaves_text_without_letters_unchanged(name):
    assert NameRedactor([[name]]).redact_text("17:30 (+5) ...") == "17:30 (+5) ..."
