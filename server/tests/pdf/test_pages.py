import pytest

from kinlog.pdf import renderer
from kinlog.pdf.blocks import HeadingBlock, IndexBlock, NotesBlock

TITLES = ["January", "February", "March"]


@pytest.fixture(params=["one part", "several parts"])
def pdf(request, monkeypatch, render_blocks):
    if request.param == "several parts":
        monkeypatch.setattr(renderer, "MAX_PART_WEIGHT", 100)
    first_heading, *other_headings = (HeadingBlock(title, starts_page=True) for title in TITLES)
    index = IndexBlock("Contents", ["Section"], [[title] for title in TITLES], column_widths=[1])
    return render_blocks(first_heading, index, *other_headings)


def test_every_page_is_numbered_once(pdf):
    assert [text.count(f"Page {index + 1} of 3") for index, text in enumerate(pdf.page_texts)] == [1, 1, 1]


def test_every_page_has_the_notice_and_the_generation_time(pdf):
    footer = "Kinlog is not a law firm and gives no legal advice. Generated 1 May 2026, 09:00 UTC."

    assert [footer in text for text in pdf.page_texts] == [True, True, True]


def test_each_heading_bookmarks_its_page(pdf):
    page_indexes = [pdf.reader.get_destination_page_number(bookmark) for bookmark in pdf.reader.outline]

    assert (pdf.bookmark_titles, page_indexes) == (TITLES, [0, 1, 2])


def test_index_has_the_page_number_of_each_heading(pdf):
    assert "January 1 February 2 March 3" in pdf.page_texts[0]


def test_index_links_to_the_page_of_each_heading(pdf):
    assert pdf.list_link_targets(page_index=0) == [0, 1, 2]


def test_long_document_is_split_without_losing_a_block():
    blocks = [NotesBlock(str(index), ["x" * 10_000]) for index in range(100)]

    parts = renderer.split_into_parts(blocks)

    assert len(parts) > 1
    assert [block for part in parts for block in part] == blocks
