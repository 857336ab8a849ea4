import pytest

from kinlog.pdf.blocks import PageSetup
from kinlog.pdf.renderer import create_work_directory, render_pdf
from tests.pdf.builders import ParsedPdf

PAGE_SETUP = PageSetup("a4", "Incident report", "All dates", "1 May 2026, 09:00 UTC", "https://kinlog.example/verify/A")


@pytest.fixture
def work_directory(tmp_path):
    with create_work_directory(tmp_path) as directory:
        yield directory


@pytest.fixture
def render_blocks(work_directory):
    def render_document(*blocks):
        output_path = work_directory / "output.pdf"
        render_pdf(PAGE_SETUP, list(blocks), work_directory, output_path, lambda _progress: None)
        return ParsedPdf(output_path.read_bytes())

    return render_document
