"""Renders blocks as one PDF. A long document is compiled in parts, which bounds Typst's memory."""

import json
import shutil
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import is_dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from kinlog.pdf import compiler
from kinlog.pdf.blocks import Block, ExhibitPageBlock, HeadingBlock, IndexBlock, PageSetup
from kinlog.pdf.glyphs import make_printable
from kinlog.pdf.merging import merge_parts, read_pagination
from kinlog.pdf.processes import map_concurrently, run_module

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
# A block's weight estimates the memory of its layout, in characters of content.
MAX_PART_WEIGHT = 300_000
# Each part starts a page, which looks deliberate before a heading.
MIN_PART_WEIGHT_BEFORE_HEADING = 200_000
EXHIBIT_PAGE_WEIGHT = 6_000


@contextmanager
def create_work_directory(parent_directory: Path) -> Iterator[Path]:
    """Yield a temporary directory that holds the templates."""
    with TemporaryDirectory(dir=parent_directory) as directory_name:
        # shutil.copytree would hide the errno of a full disk.
        for template_path in TEMPLATE_DIRECTORY.iterdir():
            shutil.copy(template_path, directory_name)
        yield Path(directory_name).resolve()


def render_pdf(
    page_setup: PageSetup,
    blocks: list[Block],
    work_directory: Path,
    output_path: Path,
    report_progress: Callable[[float], None],
) -> int:
    """Write the PDF to `output_path` and return its page count."""
    parts = split_into_parts(blocks)
    is_single_part = len(parts) == 1

    def compile_part(index: int, page_numbers_by_anchor: dict[str, int]) -> Path:
        data = {
            "setup": page_setup,
            "blocks": parts[index],
            "is_first_part": index == 0,
            "is_single_part": is_single_part,
            "page_numbers_by_anchor": page_numbers_by_anchor,
        }
        return compile_data(work_directory / "document.typ", f"part-{index}", data, is_tagged=is_single_part)

    part_paths = map_concurrently(lambda index: compile_part(index, {}), range(len(parts)), report_progress)
    pagination = read_pagination(part_paths)
    if is_single_part:
        part_paths[0].replace(output_path)
        return pagination.page_count

    # The page column of an index has a fixed width, so filling it in changes no page number.
    for index, part in enumerate(parts):
        if isinstance(part[-1], IndexBlock):
            compile_part(index, pagination.page_numbers_by_anchor)
    data = {"paper": page_setup.paper, "page_count": pagination.page_count}
    page_numbers_path = compile_data(work_directory / "page-numbers.typ", "page-numbers", data, is_tagged=False)
    merge_parts(part_paths, page_numbers_path, pagination, output_path)
    return pagination.page_count


def split_into_parts(blocks: list[Block]) -> list[list[Block]]:
    weights = [EXHIBIT_PAGE_WEIGHT if isinstance(block, ExhibitPageBlock) else len(repr(block)) for block in blocks]
    if sum(weights) <= MAX_PART_WEIGHT:
        return [blocks]
    parts: list[list[Block]] = []
    part_weight = 0
    for block, weight in zip(blocks, weights, strict=True):
        if not parts or is_part_complete(parts[-1], part_weight, block):
            parts.append([])
            part_weight = 0
        parts[-1].append(block)
        part_weight += weight
    return parts


def is_part_complete(part: list[Block], part_weight: int, next_block: Block) -> bool:
    # A part with an index is compiled twice, so it holds no other section.
    if isinstance(part[-1], IndexBlock):
        return True
    if isinstance(next_block, HeadingBlock):
        return next_block.starts_page or part_weight >= MIN_PART_WEIGHT_BEFORE_HEADING
    return part_weight >= MAX_PART_WEIGHT


def compile_data(template_path: Path, name: str, data: dict[str, object], *, is_tagged: bool) -> Path:
    """Typst reads `data` as JSON, so it never evaluates user text as markup."""
    data_path = template_path.with_name(f"{name}.json")
    data_path.write_text(json.dumps(serialize_value(data)))
    output_path = data_path.with_suffix(".pdf")
    run_module(compiler, template_path, data_path.name, output_path, *(["--tagged"] if is_tagged else []))
    return output_path


def serialize_value(value: object) -> object:
    if isinstance(value, str):
        return make_printable(value)
    if isinstance(value, list):
        return [serialize_value(item) for item in value]
    if isinstance(value, dict):
        return {key: serialize_value(item) for key, item in value.items()}
    if is_dataclass(value):
        return serialize_value({"type": type(value).__name__, **vars(value)})
    return value
