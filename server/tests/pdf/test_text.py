import re
import subprocess

import pytest

from kinlog.pdf.blocks import MessageBlock, Sender
from kinlog.pdf.glyphs import make_printable

A4_WIDTH_POINTS = 595.3
MARGIN_POINTS = 62
LONG_URL = "https://example.com/" + "a1B2c3D" * 40


def build_message(body, sender_name="Sam"):
    return MessageBlock(1, Sender("A", sender_name), is_call=False, sent_at="", body=body, files=[], status="")


@pytest.fixture
def locate_words(require_program):
    """Return a function that maps each word of a PDF to its left and right edges."""
    require_program("pdftotext")

    def get_edges_by_word(pdf):
        output = subprocess.check_output(["pdftotext", "-bbox", "-", "-"], input=pdf.content).decode()
        matches = re.findall(r'xMin="([\d.]+)".*xMax="([\d.]+)".*>(.*)</word>', output)
        return {word: (float(left), float(right)) for left, right, word in matches}

    return get_edges_by_word


def test_markup_prints_literally(render_blocks):
    body = '#let x = read("theme.typ") <b>bold</b> $x$ *a* _b_ @c \\ -- // d'

    assert body in render_blocks(build_message(body)).text


def test_direction_override_is_shown_and_not_obeyed(render_blocks):
    assert "paid [U+202E]001 dollars" in render_blocks(build_message("paid \u202e001 dollars")).text


@pytest.mark.parametrize(
    ("body", "font_name"),
    [
        ("Zoë Привет", "NotoSerif"),
        ("مرحبا", "Arabic"),
        ("שלום", "Hebrew"),
        ("你好 안녕", "CJK"),
        ("नमस्ते", "Devanagari"),
        ("ሰላም", "Ethiopic"),
    ],
)
def test_script_prints_in_an_embedded_font(render_blocks, body, font_name):
    pdf = render_blocks(build_message(body))

    assert "[U+" not in pdf.text
    assert any(font_name in font["/BaseFont"] for font in pdf.reader.pages[0]["/Resources"]["/Font"].values())


def test_emoji_with_skin_tone_is_searchable(render_blocks, locate_words):
    assert "👍🏽" in locate_words(render_blocks(build_message("ok 👍🏽")))


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [("\U00013000", "[U+13000]"), ("\x07", "[U+0007]"), ("\ud800", "[U+D800]"), ("\ue000", "[U+E000]")],
    ids=["no glyph", "control", "surrogate", "private use"],
)
def test_unprintable_character_becomes_its_code_point(text, expected_text):
    assert make_printable(text) == expected_text


def test_blank_lines_cannot_pad_a_message():
    assert make_printable("first" + "\r\n" * 4000 + "second") == "first\n\nsecond"


def test_long_url_keeps_every_character(render_blocks):
    assert LONG_URL in render_blocks(build_message(LONG_URL)).text.replace(" ", "")


def test_long_words_stay_inside_the_margins(render_blocks, locate_words):
    edges_by_word = locate_words(render_blocks(build_message(LONG_URL, sender_name="W" * 100)))

    assert max(right for _, right in edges_by_word.values()) <= A4_WIDTH_POINTS - MARGIN_POINTS


def test_paragraph_direction_follows_its_first_letter(render_blocks, locate_words):
    edges_by_word = locate_words(render_blocks(build_message("שלום Daniel\n Maya שלום")))

    assert edges_by_word["Maya"][0] < A4_WIDTH_POINTS / 2 < edges_by_word["Daniel"][0]


def test_message_longer_than_a_page_is_complete(render_blocks):
    lines = [f"line{index}" for index in range(150)]

    assert re.findall(r"line\d+", render_blocks(build_message("\n".join(lines))).text) == lines
