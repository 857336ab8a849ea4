"""Runs Typst. Use it only through `run_module`, because Typst's caches grow with every compile in a process.

Usage: python -m kinlog.pdf.compiler TEMPLATE_PATH DATA_NAME OUTPUT_PATH [--tagged]
"""

import argparse
from pathlib import Path

import typst

from kinlog.pdf.processes import exit_on_full_disk

FONT_DIRECTORY = Path(__file__).parent / "fonts"


def compile_template(template_path: Path, data_name: str, output_path: Path, is_tagged: bool = False) -> None:
    """`data_name` names a file beside `template_path`. Typst can read nothing outside that directory."""
    compiler = typst.Compiler(
        template_path,
        font_paths=typst.Fonts(include_system_fonts=False, include_embedded_fonts=False, font_paths=[FONT_DIRECTORY]),
        sys_inputs={"data_name": data_name},
    )
    content = compiler.compile(format="png" if output_path.suffix == ".png" else "pdf", pdf_tags=is_tagged)
    if not isinstance(content, bytes):
        raise ValueError(f"template_path={template_path} has more pages than one PNG holds")
    # Typst's own write error has no errno.
    output_path.write_bytes(content)


if __name__ == "__main__":
    parser = argparse.ArgumentParser()
    parser.add_argument("template_path", type=Path)
    parser.add_argument("data_name")
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--tagged", dest="is_tagged", action="store_true")
    with exit_on_full_disk():
        compile_template(**vars(parser.parse_args()))
