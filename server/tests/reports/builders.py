"""Generates PDFs through the API and reads them."""

import io
from dataclasses import dataclass
from functools import cached_property

from PIL import Image
from pypdf import PdfReader


@dataclass
class GeneratedPdf:
    report: dict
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


def request_report(client, **fields):
    return client.post("/reports", json=fields).raise_for_status().json()


def get_report(client, report_id):
    return client.get(f"/reports/{report_id}").raise_for_status().json()


def download_pdf(client, report_id):
    report = get_report(client, report_id)
    assert report["state"] == "done"
    return GeneratedPdf(report, client.get(f"/files/{report['fileRemoteId']}").raise_for_status().content)


def encode_image(image=None, image_format="JPEG", **options):
    buffer = io.BytesIO()
    (image or Image.new("RGB", (40, 30), "red")).save(buffer, image_format, **options)
    return buffer.getvalue()
