"""A PDF made from phone photos holds the JPEG files whole, with their GPS positions."""

from pypdf import PageObject
from pypdf.generic import ArrayObject, DictionaryObject, NameObject, PdfObject, StreamObject

JPEG_FILTER = NameObject("/DCTDecode")
JPEG_MARKER_LENGTH = 2
START_OF_SCAN_MARKER = b"\xff\xda"
END_OF_IMAGE_MARKER = b"\xff\xd9"
# APP1 (EXIF and XMP), APP11 (C2PA), APP13 (IPTC) and COM.
METADATA_MARKERS = {b"\xff\xe1", b"\xff\xeb", b"\xff\xed", b"\xff\xfe"}


def remove_embedded_metadata(page: PageObject) -> None:
    pending_objects: list[PdfObject] = [page.get("/Resources", DictionaryObject())]
    visited_ids = set()
    while pending_objects:
        pdf_object = pending_objects.pop().get_object()
        if id(pdf_object) in visited_ids:
            continue
        visited_ids.add(id(pdf_object))
        if isinstance(pdf_object, StreamObject) and is_jpeg(pdf_object):
            replace_jpeg_data(pdf_object, remove_jpeg_metadata(pdf_object.get_data()))
        if isinstance(pdf_object, DictionaryObject):
            pdf_object.pop("/Metadata", None)
            pending_objects.extend(pdf_object.values())
        elif isinstance(pdf_object, ArrayObject):
            pending_objects.extend(pdf_object)


def is_jpeg(stream: StreamObject) -> bool:
    filters = stream.get("/Filter", ArrayObject()).get_object()
    return JPEG_FILTER in (filters if isinstance(filters, ArrayObject) else [filters])


def replace_jpeg_data(stream: StreamObject, jpeg_data: bytes) -> None:
    stream[NameObject("/Filter")] = JPEG_FILTER
    stream.pop("/DecodeParms", None)
    # EncodedStreamObject.set_data supports only FlateDecode; the base method stores the bytes as they are.
    StreamObject.set_data(stream, jpeg_data)


def remove_jpeg_metadata(jpeg_data: bytes) -> bytes:
    segments = [jpeg_data[:JPEG_MARKER_LENGTH]]
    offset = JPEG_MARKER_LENGTH
    while (marker := jpeg_data[offset : offset + JPEG_MARKER_LENGTH]) not in (START_OF_SCAN_MARKER, b""):
        length_offset = offset + JPEG_MARKER_LENGTH
        end_offset = length_offset + int.from_bytes(jpeg_data[length_offset : length_offset + 2])
        if marker not in METADATA_MARKERS:
            segments.append(jpeg_data[offset:end_offset])
        offset = end_offset
    # A motion photo appends a video, which has its own position.
    scan_data, end_marker, _trailer = jpeg_data[offset:].partition(END_OF_IMAGE_MARKER)
    return b"".join([*segments, scan_data, end_marker])
