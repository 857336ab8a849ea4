from pathlib import Path

from pypdf import PdfReader, PdfWriter


def count_pages(path: Path) -> int:
    return len(PdfReader(path).pages)


def merge_parts(part_paths: list[Path], page_numbers_path: Path, output_path: Path) -> None:
    """Concatenate the parts with their bookmarks, and draw each page of `page_numbers_path` over its page."""
    writer = PdfWriter()
    for part_path in part_paths:
        writer.append(part_path)
    for page, page_number_overlay in zip(writer.pages, PdfReader(page_numbers_path).pages, strict=True):
        page.merge_page(page_number_overlay)
        page.compress_content_streams()
    writer.metadata = PdfReader(part_paths[0]).metadata
    writer.write(output_path)
