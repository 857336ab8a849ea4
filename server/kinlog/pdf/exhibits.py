"""Converts an uploaded file into pages that the template can place."""

import json
import logging
from dataclasses import dataclass, field
from pathlib import Path
from subprocess import SubprocessError
from uuid import uuid4

from PIL import Image

from kinlog.files.mime_detection import TEXT_MIME, UNKNOWN_MIME, detect_mime
from kinlog.pdf import flattening
from kinlog.pdf.exhibit_images import decode_image, has_several_frames, write_image_pages
from kinlog.pdf.processes import run_module

UNREADABLE_WARNING = "Not appended: the file is damaged or could not be read."
PASSWORD_WARNING = "Not appended: the file is password-protected."
UNPRINTABLE_WARNING = "Not appended: only photos and PDFs can be printed."
ANNOTATIONS_WARNING = "The original has comments or markings that the exhibit does not show."
FRAMES_WARNING = "The original has several frames or pages, and the exhibit shows only the first."
# What Pillow and its plugins raise for a malformed file.
IMAGE_DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, Image.DecompressionBombError)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ExhibitPage:
    path: Path
    page_number: int = 1


@dataclass(frozen=True)
class ConvertedFile:
    """`pages` is empty when the file cannot be appended, and `warning` then gives the reason."""

    pages: list[ExhibitPage] = field(default_factory=list)
    warning: str | None = None


def convert_file(source_path: Path, declared_mime: str, work_directory: Path) -> ConvertedFile:
    if not source_path.exists():
        logger.error("Stored file name=%s is missing", source_path.name)
        return ConvertedFile(warning=UNREADABLE_WARNING)
    detected_mime = detect_mime(source_path)
    # A damaged photo or PDF has no signature, and must be reported as damaged.
    mime = declared_mime if detected_mime in (TEXT_MIME, UNKNOWN_MIME) else detected_mime
    output_stem = work_directory / str(uuid4())
    if mime == "application/pdf":
        return convert_pdf(source_path, output_stem.with_suffix(".pdf"))
    if mime.startswith("image/"):
        return convert_image(source_path, output_stem)
    return ConvertedFile(warning=UNPRINTABLE_WARNING)


def convert_image(source_path: Path, output_stem: Path) -> ConvertedFile:
    try:
        image = decode_image(source_path)
        warning = FRAMES_WARNING if has_several_frames(source_path) else None
    except IMAGE_DECODING_ERRORS:
        return ConvertedFile(warning=UNREADABLE_WARNING)
    return ConvertedFile([ExhibitPage(path) for path in write_image_pages(image, output_stem)], warning)


def convert_pdf(source_path: Path, output_path: Path) -> ConvertedFile:
    try:
        result = flattening.FlatteningResult(**json.loads(run_module(flattening, source_path.resolve(), output_path)))
    except SubprocessError:
        return ConvertedFile(warning=UNREADABLE_WARNING)
    if result.is_password_protected:
        return ConvertedFile(warning=PASSWORD_WARNING)
    pages = [ExhibitPage(output_path.with_name(name), page_number) for name, page_number in result.pages]
    return ConvertedFile(pages, ANNOTATIONS_WARNING if result.omitted_annotation_count else None)
