"""Generates and reads images and PDFs."""

import io
from dataclasses import dataclass
from functools import cached_property

import typst
from PIL import ExifTags, Image
from pypdf import PdfReader, PdfWriter

GPS_AREA_NAME = "Confidential shelter"


@dataclass
class ParsedPdf:
    content: bytes

    @cached_property
    def reader(self):
        return PdfReader(io.BytesIO(self.content))

    @cached_property
    def page_texts(self):
        return [" ".join(page.extract_text().split()) for page in self.reader.pages]

    @property
    def text(self):
        return " ".join(self.page_texts)

    @property
    def bookmark_titles(self):
        return [bookmark.title for bookmark in self.reader.outline]

    def list_link_targets(self, page_index):
        """Return the index of the page to which each link on a page leads."""
        destinations = [link.get_object()["/Dest"] for link in self.reader.pages[page_index].annotations]
        named_destinations = self.reader.named_destinations
        pages = [named_destinations[value].page if isinstance(value, str) else value[0] for value in destinations]
        return [self.reader.get_page_number(page.get_object()) for page in pages]


def encode_image(image=None, image_format="JPEG", **options):
    buffer = io.BytesIO()
    (image or Image.new("RGB", (40, 30), "red")).save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_gps_photo():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = GPS_AREA_NAME.encode()
    return encode_image(exif=exif)


def encode_pdf(*page_texts):
    return typst.compile("\n#pagebreak()\n".join(page_texts).encode(), ignore_system_fonts=True)


def create_pdf_writer(*page_texts):
    return PdfWriter(clone_from=io.BytesIO(encode_pdf(*page_texts)))


def serialize_pdf(writer):
    buffer = io.BytesIO()
    writer.write(buffer)
    return buffer.getvalue()


def encode_encrypted_pdf(page_text, user_password):
    writer = create_pdf_writer(page_text)
    writer.encrypt(user_password, owner_password="owner password", algorithm="AES-256")
    return serialize_pdf(writer)
