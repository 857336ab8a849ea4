"""Joins the parts of a long document."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any

from pypdf import PageObject, PdfReader, PdfWriter
from pypdf.generic import ArrayObject, DecodedStreamObject, Destination, DictionaryObject, NameObject

# templates/links.typ writes a link into another part as this prefix and an anchor.
ANCHOR_URI_PREFIX = "anchor:"
OVERLAY_NAME = NameObject("/Overlay")


@dataclass(frozen=True)
class Pagination:
    page_count: int
    # An anchor is the title of a bookmark, up to any colon.
    page_numbers_by_anchor: dict[str, int]


def read_pagination(part_paths: list[Path]) -> Pagination:
    page_count = 0
    page_numbers_by_anchor = {}
    for reader in map(PdfReader, part_paths):
        for bookmark in reader.outline:
            if isinstance(bookmark, Destination):
                anchor, _, _ = str(bookmark.title).partition(":")
                page_index = reader.get_destination_page_number(bookmark) or 0
                page_numbers_by_anchor[anchor] = page_count + page_index + 1
        page_count += len(reader.pages)
    return Pagination(page_count, page_numbers_by_anchor)


def merge_parts(part_paths: list[Path], page_numbers_path: Path, pagination: Pagination, output_path: Path) -> None:
    """Concatenate the parts with their bookmarks, and draw each page of `page_numbers_path` on its page."""
    writer = PdfWriter()
    for part_path in part_paths:
        writer.append(part_path)
    for page, overlay_page in zip(writer.pages, PdfReader(page_numbers_path).pages, strict=True):
        draw_overlay(writer, page, overlay_page)
        for annotation in page.annotations or []:
            resolve_link(writer, annotation.get_object(), pagination)
    writer.metadata = PdfReader(part_paths[0]).metadata
    writer.write(output_path)


def draw_overlay(writer: PdfWriter, page: PageObject, overlay_page: PageObject) -> None:
    """Add `overlay_page` as a form XObject. `PageObject.merge_page` would decompress and rewrite every page."""
    overlay: Any = overlay_page["/Contents"].clone(writer)
    overlay[NameObject("/Subtype")] = NameObject("/Form")
    overlay[NameObject("/BBox")] = overlay_page.mediabox
    overlay[NameObject("/Resources")] = overlay_page["/Resources"].clone(writer)
    resources: Any = page["/Resources"]
    resources.setdefault(NameObject("/XObject"), DictionaryObject())[OVERLAY_NAME] = overlay.indirect_reference
    draw_operation = DecodedStreamObject()
    draw_operation.set_data(f"{OVERLAY_NAME} Do\n".encode())
    page.replace_contents(ArrayObject([draw_operation, page.pop("/Contents").get_object()]))


def resolve_link(writer: PdfWriter, link: dict[str, Any], pagination: Pagination) -> None:
    anchor = link.pop("/A")["/URI"].removeprefix(ANCHOR_URI_PREFIX)
    target_page = writer.pages[pagination.page_numbers_by_anchor[anchor] - 1]
    link[NameObject("/Dest")] = ArrayObject([target_page.indirect_reference, NameObject("/Fit")])
