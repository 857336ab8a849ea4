"""Rewrites a PDF so that Typst can place its pages. A malformed file can hang a parser, so use `run_module`.

Usage: python -m kinlog.pdf.flattening SOURCE_PATH OUTPUT_PATH
Prints a `FlatteningResult` as JSON. OUTPUT_PATH must be in the work directory.
"""

import json
import sys
from dataclasses import asdict, dataclass, field
from pathlib import Path
from typing import Any

from pypdf import PageObject, PasswordType, PdfReader, PdfWriter, Transformation
from pypdf.constants import AnnotationFlag
from pypdf.generic import (
    BooleanObject,
    DecodedStreamObject,
    DictionaryObject,
    NameObject,
    RectangleObject,
    StreamObject,
)

from kinlog.pdf.compiler import compile_template
from kinlog.pdf.embedded_metadata import remove_embedded_metadata
from kinlog.pdf.processes import exit_on_full_disk

CONTENTLESS_ANNOTATION_TYPES = {"/Link", "/Popup"}
NON_MARKUP_ANNOTATION_TYPES = {*CONTENTLESS_ANNOTATION_TYPES, "/Widget"}
TEXT_FIELD_TYPES = {"/Tx", "/Ch"}
IDENTITY_MATRIX = (1, 0, 0, 1, 0, 0)


@dataclass(frozen=True)
class FlatteningResult:
    is_password_protected: bool = False
    # The name of a file in the work directory, and a page number in that file.
    pages: list[tuple[str, int]] = field(default_factory=list)
    omitted_annotation_count: int = 0


def flatten_pdf(source_path: Path, output_path: Path) -> FlatteningResult:
    reader = PdfReader(source_path)
    if reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED:
        return FlatteningResult(is_password_protected=True)
    writer = PdfWriter(clone_from=reader)
    omitted_annotation_count = 0
    pages = []
    for page_number, page in enumerate(writer.pages, start=1):
        is_marked_up = has_markup(page)
        generate_field_appearances(writer, page)
        omitted_annotation_count += flatten_annotations(page)
        remove_embedded_metadata(page)
        if is_marked_up:
            # Text that the author blacked out could otherwise be copied from under the marking.
            image_path = output_path.with_suffix(f".{page_number}.png")
            rasterize_page(page, image_path)
            pages.append((image_path.name, 1))
        else:
            pages.append((output_path.name, page_number))
    writer.pdf_header = "%PDF-1.7"
    writer.write(output_path)
    # A file that Typst rejects must fail here, not in the compile of the report.
    render_first_page(output_path, output_path.with_suffix(".check.pdf"))
    return FlatteningResult(pages=pages, omitted_annotation_count=omitted_annotation_count)


def has_markup(page: PageObject) -> bool:
    annotation_types = {annotation.get_object().get("/Subtype") for annotation in page.annotations or []}
    return bool(annotation_types - NON_MARKUP_ANNOTATION_TYPES)


def rasterize_page(page: PageObject, image_path: Path) -> None:
    pdf_path = image_path.with_suffix(".pdf")
    writer = PdfWriter()
    writer.add_page(page)
    writer.write(pdf_path)
    render_first_page(pdf_path, image_path)
    pdf_path.unlink()


def render_first_page(pdf_path: Path, output_path: Path) -> None:
    compile_template(pdf_path.with_name("first-page.typ"), pdf_path.name, output_path)


def generate_field_appearances(writer: PdfWriter, page: PageObject) -> None:
    """A form with NeedAppearances stores only its values, and leaves drawing them to the viewer."""
    form = writer.root_object.get("/AcroForm", DictionaryObject()).get_object()
    if form.get("/NeedAppearances") != BooleanObject(True) or not page.annotations:
        return
    fields = writer.get_fields() or {}
    values = {
        name: form_field.value
        for name, form_field in fields.items()
        if form_field.field_type in TEXT_FIELD_TYPES and form_field.value
    }
    writer.update_page_form_field_values(page, values)


def flatten_annotations(page: PageObject) -> int:
    """Draw form values, signatures and stamps into `page`, since Typst drops annotations. Return the omitted count."""
    appearances = DictionaryObject()
    operations = []
    omitted_count = 0
    for reference in page.annotations or []:
        annotation = reference.get_object()
        if annotation.get("/F", 0) & AnnotationFlag.HIDDEN:
            continue
        appearance = find_appearance(annotation)
        if appearance is None:
            omitted_count += has_content(annotation)
            continue
        name = NameObject(f"/Annotation{len(appearances)}")
        appearance[NameObject("/Subtype")] = NameObject("/Form")
        appearances[name] = appearance.indirect_reference
        matrix = compute_placement(appearance, RectangleObject(annotation["/Rect"])).ctm
        operations.append(f"q {' '.join(f'{value:f}' for value in matrix)} cm {name} Do Q")
    page.annotations = None
    if operations:
        contents = DecodedStreamObject()
        contents.set_data("\n".join(operations).encode())
        overlay = PageObject.create_blank_page(width=1, height=1)
        overlay.mediabox = page.mediabox
        overlay[NameObject("/Contents")] = contents
        overlay[NameObject("/Resources")] = DictionaryObject({NameObject("/XObject"): appearances})
        page.merge_page(overlay)
    return omitted_count


def find_appearance(annotation: dict[str, Any]) -> StreamObject | None:
    if "/AP" not in annotation or "/N" not in annotation["/AP"]:
        return None
    appearance = annotation["/AP"]["/N"]
    # A check box has one appearance for each state.
    if not isinstance(appearance, StreamObject) and annotation.get("/AS") in appearance:
        appearance = appearance[annotation["/AS"]]
    return appearance if isinstance(appearance, StreamObject) and "/BBox" in appearance else None


def has_content(annotation: dict[str, Any]) -> bool:
    if annotation.get("/Subtype") == "/Widget":
        return annotation.get("/V") not in (None, "", "/Off")
    return annotation.get("/Subtype") not in CONTENTLESS_ANNOTATION_TYPES


def compute_placement(appearance: dict[str, Any], target: RectangleObject) -> Transformation:
    """Map the appearance's transformed bounding box onto `target` (ISO 32000-1, 12.5.5)."""
    box = RectangleObject(appearance["/BBox"])
    matrix = Transformation(tuple(appearance.get("/Matrix", IDENTITY_MATRIX)))
    corners = [matrix.apply_on(point) for point in (box.lower_left, box.lower_right, box.upper_left, box.upper_right)]
    x_values, y_values = zip(*corners, strict=True)
    width, height = max(x_values) - min(x_values), max(y_values) - min(y_values)
    return (
        Transformation()
        .translate(-min(x_values), -min(y_values))
        .scale(abs(target.width) / (width or 1), abs(target.height) / (height or 1))
        .translate(min(target.left, target.right), min(target.bottom, target.top))
    )


if __name__ == "__main__":
    with exit_on_full_disk():
        print(json.dumps(asdict(flatten_pdf(Path(sys.argv[1]), Path(sys.argv[2])))))
