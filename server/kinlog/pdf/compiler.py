"""Runs Typst. Use it only through `run_module`, because Typst's caches grow with every compile in a process.

Usage: python -m kinlog.pdf.compiler TEMPLATE_PATH DATA_NAME OUTPUT_PATH [--tagged]
"""

import argparse
from pathlib import Path

import typst

FONT_DIRECTORY = Path(__file__).parent / "fonts"


def compile_template(template_path: Path, data_name: str, output_path: Path, is_tagged: bool = False) -> None:
    """`data_name` names a file beside `template_path`. Typst can read nothing outside that directory."""
    compiler = typst.Compiler(
        template_path,
        font_paths=typst.Fonts(include_system_fonts=False, include_embedded_fonts=False, font_paths=[FONT_DIRECTORY]),
        sys_inputs={"data_name": data_name},
    )
    compiler.compile(output=output_path, format="pdf", pdf_tags=is_tagged)


if __name__ == "__main__":
    parser = argparse.ArgumentParser()
    parser.add_argument("template_path", type=Path)
    parser.add_argument("data_name")
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--tagged", dest="is_tagged", action="store_true")
    compile_template(**vars(parser.parse_args()))
