"""Finds GPS positions by their byte signatures, without decoding the file.

That also finds a position in a damaged or mislabeled file, in the video of a motion photo,
and in a photo inside a PDF.
"""

import base64
import io
import re
import struct
import zlib
from collections.abc import Callable, Iterator
from contextlib import suppress
from itertools import islice
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from kinlog.models.attachments import MAX_FILE_SIZE_BYTES

GPS_PATTERNS = [
    re.compile(pattern, re.DOTALL)
    for pattern in (
        rb":G(?:PS|ps)Latitude(?:=[\"']|>)\s*[+-]?\d",  # XMP
        rb"\xa9xyz.{4,20}[+-]\d\d",  # Android and older iPhone video
        rb"com\.apple\.quicktime\.location\.ISO6709",  # iPhone video
        rb"loci\x00{4}",  # 3GPP and FFmpeg video
        rb"LOCATION.{3,24}[+-]\d\d\.\d",  # Matroska and WebM
        rb"gpmd\x00{6}",  # GoPro telemetry track
        rb"camm\x00{6}",  # Camera motion track
    )
]

# An EXIF block starts with a TIFF header in every container format.
TIFF_HEADER_PATTERNS = {"<": re.compile(rb"II\*\x00"), ">": re.compile(rb"MM\x00\*")}
IFD_ENTRY_BYTES = 12
GPS_IFD_TAG = 0x8825
GPS_COORDINATE_TAGS = (2, 4)

PNG_SIGNATURE = b"\x89PNG"
PNG_TEXT_CHUNK_PATTERN = re.compile(rb"(?:tEXt|zTXt|iTXt)(?:Raw profile type \w+|XML:com\.adobe\.xmp)[\x00\x01]+")
ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF-"
MAX_PDF_SIGNATURE_OFFSET = 1024
PDF_STREAM_START_PATTERN = re.compile(rb"/(?:DCTDecode|XML).{0,500}?stream\s+", re.DOTALL)
OPAQUE_ARCHIVE_SIGNATURES = (
    b"7z\xbc\xaf",
    b"Rar!\x1a",
    b"\x1f\x8b",  # gzip
    b"BZh",  # bzip2
    b"\xfd7zXZ",
    b"\x28\xb5\x2f\xfd",  # Zstandard
)
ZIP_ENCRYPTION_FLAG = 1
# RuntimeError is an unsupported ZIP feature.
ZIP_READ_ERRORS = (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error)

# These bound the time and memory that a malformed file can take.
MAX_BLOCK_COUNT = 1000
MAX_BLOCK_BYTES = 256 * 1024
MAX_DECODED_BYTES = 5 * MAX_FILE_SIZE_BYTES
MAX_IFD_ENTRY_COUNT = 256
MAX_NESTING_DEPTH = 4


def has_gps_position(content: bytes) -> bool:
    return has_matching_block(content, has_gps_signature)


def has_opaque_archive(content: bytes) -> bool:
    """Return whether `content` is or holds an archive whose entries has_gps_position cannot read."""
    return has_matching_block(content, is_opaque_archive)


def has_matching_block(content: bytes, predicate: Callable[[bytes], bool]) -> bool:
    decoded_bytes = 0
    for block in islice(iterate_nested_blocks(content, MAX_NESTING_DEPTH), MAX_BLOCK_COUNT):
        if predicate(block):
            return True
        decoded_bytes += len(block)
        if decoded_bytes > MAX_DECODED_BYTES:
            break
    return False


def is_opaque_archive(content: bytes) -> bool:
    if not content.startswith(ZIP_SIGNATURE):
        return content.startswith(OPAQUE_ARCHIVE_SIGNATURES)
    with suppress(*ZIP_READ_ERRORS), ZipFile(io.BytesIO(content)) as zip_file:
        return not all(map(is_zip_entry_readable, zip_file.infolist()))
    return True


def is_zip_entry_readable(entry_info: ZipInfo) -> bool:
    return entry_info.compress_type in (ZIP_STORED, ZIP_DEFLATED) and not entry_info.flag_bits & ZIP_ENCRYPTION_FLAG


def has_gps_signature(content: bytes) -> bool:
    return any(
        has_exif_coordinates(memoryview(content)[header.start() :], byte_order)
        for byte_order, pattern in TIFF_HEADER_PATTERNS.items()
        for header in islice(pattern.finditer(content), MAX_BLOCK_COUNT)
    ) or any(pattern.search(content) for pattern in GPS_PATTERNS)


def has_exif_coordinates(exif: memoryview, byte_order: str) -> bool:
    try:
        (first_ifd_offset,) = struct.unpack_from(f"{byte_order}I", exif, 4)
        gps_ifd_offset = read_ifd(exif, byte_order, first_ifd_offset)[GPS_IFD_TAG]
        gps_ifd = read_ifd(exif, byte_order, gps_ifd_offset)
        # A coordinate is three fractions. Android redacts a position by zeroing them.
        numerators = [struct.unpack_from(f"{byte_order}6I", exif, gps_ifd[tag])[::2] for tag in GPS_COORDINATE_TAGS]
    except (KeyError, struct.error):
        return False
    return any(map(any, numerators))


def read_ifd(exif: memoryview, byte_order: str, offset: int) -> dict[int, int]:
    """Return the value offset of each tag in the image file directory at `offset`."""
    (entry_count,) = struct.unpack_from(f"{byte_order}H", exif, offset)
    entries = exif[offset + 2 :][: min(entry_count, MAX_IFD_ENTRY_COUNT) * IFD_ENTRY_BYTES]
    return {tag: value_offset for tag, _type, _count, value_offset in struct.iter_unpack(f"{byte_order}HHII", entries)}


def iterate_nested_blocks(content: bytes, max_depth: int) -> Iterator[bytes]:
    """Yield `content`, then what is encoded in it, such as a photo in a DOCX in a ZIP."""
    yield content
    if max_depth > 0:
        for block in iterate_decoded_blocks(content):
            yield from iterate_nested_blocks(block, max_depth - 1)


def iterate_decoded_blocks(content: bytes) -> Iterator[bytes]:
    """Yield what a PNG, a PDF or a ZIP-based document, such as DOCX, holds in compressed form."""
    if content.startswith(PNG_SIGNATURE):
        yield from iterate_png_text_chunks(content)
    elif content.startswith(ZIP_SIGNATURE):
        yield from iterate_zip_entries(content)
    elif PDF_SIGNATURE in content[:MAX_PDF_SIGNATURE_OFFSET]:
        yield from iterate_pdf_stream_headers(content)


def iterate_png_text_chunks(content: bytes) -> Iterator[bytes]:
    for match in PNG_TEXT_CHUNK_PATTERN.finditer(content):
        chunk_length = int.from_bytes(content[match.start() - 4 : match.start()])
        text = content[match.end() : match.start() + 4 + min(chunk_length, MAX_BLOCK_BYTES)]
        with suppress(zlib.error):
            text = zlib.decompressobj().decompress(text, MAX_BLOCK_BYTES)
        # A raw profile is a name and a length, followed by hexadecimal lines.
        with suppress(ValueError, IndexError):
            text = bytes.fromhex(text.split(maxsplit=2)[2].decode())
        yield text


def iterate_pdf_stream_headers(content: bytes) -> Iterator[bytes]:
    """Yield the start of each JPEG and XMP stream, without its ASCII85 and Flate encodings."""
    for match in PDF_STREAM_START_PATTERN.finditer(content):
        data = content[match.end() : match.end() + MAX_BLOCK_BYTES]
        with suppress(ValueError):
            data = base64.a85decode(data.partition(b"~>")[0])
        with suppress(zlib.error):
            data = zlib.decompressobj().decompress(data, MAX_BLOCK_BYTES)
        yield data


def iterate_zip_entries(content: bytes) -> Iterator[bytes]:
    with suppress(*ZIP_READ_ERRORS), ZipFile(io.BytesIO(content)) as zip_file:
        for entry_info in zip_file.infolist():
            if entry_info.file_size and is_zip_entry_readable(entry_info):
                with zip_file.open(entry_info) as entry:
                    # A video's metadata can be at its end.
                    yield entry.read(MAX_FILE_SIZE_BYTES)
