"""Detects a media type from the content of a file, never from its name."""

import re
from pathlib import Path

import filetype
from pillow_heif import is_supported as is_heif

TEXT_MIME = "text/plain"
UNKNOWN_MIME = "application/octet-stream"
HEADER_BYTE_COUNT = 8192
BINARY_BYTE_PATTERN = re.compile(rb"[\x00-\x08\x0e-\x1f]")
# The types of the first box of an MP4, QuickTime or HEIF file. `filetype` knows only some of their brands.
ISO_MEDIA_BOX_TYPES = {b"ftyp", b"moov", b"mdat", b"wide", b"free"}


def detect_mime(path: Path) -> str:
    with path.open("rb") as file:
        header = file.read(HEADER_BYTE_COUNT)
    # `filetype` reports a 3GP file with a compatible MP4 brand as MP4, whose muxer rejects its codecs.
    if header[4:11] == b"ftyp3gp":
        return "video/3gpp"
    mime = str(filetype.guess_mime(header) or "")
    # Text can start with the signature of a media format, such as "GIF" or "BM".
    if not BINARY_BYTE_PATTERN.search(header) and not mime.startswith("application/"):
        return TEXT_MIME
    if mime:
        return mime
    if header[4:8] in ISO_MEDIA_BOX_TYPES:
        return "image/heif" if is_heif(header) else "video/mp4"
    return UNKNOWN_MIME
