from pathlib import Path

import pytest
from PIL import ExifTags, Image
from pypdf.annotations import Rectangle, Text
from pypdf.generic import ArrayObject, DictionaryObject, NameObject, RectangleObject

from kinlog.pdf.blocks import ExhibitPageBlock
from kinlog.pdf.exhibits import ANNOTATIONS_WARNING, FRAMES_WARNING, UNPRINTABLE_WARNING, convert_file, convert_pdf
from tests.pdf.builders import (
    GPS_AREA_NAME,
    create_pdf_writer,
    encode_encrypted_pdf,
    encode_gps_photo,
    encode_image,
    encode_pdf,
    serialize_pdf,
)

RED = pytest.approx((255, 0, 0), abs=12)
# The transposition that a camera applies to an upright picture before it stores each EXIF orientation.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def build_page_block(source_name, page_number=1):
    return ExhibitPageBlock(1, "File", "", "0" * 64, source_name, page_number, is_first_page=page_number == 1)


@pytest.fixture
def convert_content(tmp_path, work_directory):
    def convert_bytes(content):
        source_path = tmp_path / "source"
        source_path.write_bytes(content)
        return convert_file(source_path, "application/octet-stream", work_directory)

    return convert_bytes


@pytest.fixture
def convert_image(convert_content):
    def open_first_page(content):
        with Image.open(convert_content(content).pages[0].path) as image:
            return image.copy()

    return open_first_page


@pytest.fixture
def render_exhibit(convert_content, render_blocks):
    return lambda content: render_blocks(
        *(build_page_block(page.path.name, page.page_number) for page in convert_content(content).pages)
    )


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_photo_is_upright(convert_image, orientation, transposition):
    upright_image = Image.new("RGB", (80, 40), "white")
    upright_image.paste("red", (0, 0, 32, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = upright_image if transposition is None else upright_image.transpose(transposition)

    image = convert_image(encode_image(stored_image, exif=exif))

    assert (image.size, image.getpixel((4, 4))) == ((80, 40), RED)


def test_heic_keeps_its_colours(convert_image):
    assert convert_image(encode_image(image_format="HEIF")).getpixel((4, 4)) == RED


def test_heif_with_an_uncommon_brand_is_printed(convert_content):
    assert len(convert_content(encode_image(image_format="HEIF").replace(b"heic", b"heix")).pages) == 1


def test_text_that_starts_like_an_image_is_not_reported_as_damaged(convert_content):
    assert convert_content(b"GIFT LIST").warning == UNPRINTABLE_WARNING


def test_cmyk_keeps_its_colours(convert_image):
    assert convert_image(encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0)))).getpixel((4, 4)) == RED


def test_transparency_becomes_white(convert_image):
    assert convert_image(encode_image(Image.new("RGBA", (8, 8)), "PNG")).getpixel((4, 4)) == (255, 255, 255)


def test_16_bit_grey_keeps_its_brightness(convert_image):
    assert convert_image(encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")).getpixel((4, 4)) == (128, 128, 128)


def test_scrolling_screenshot_is_split_into_pages(convert_content):
    assert len(convert_content(encode_image(Image.new("RGB", (100, 900)), "PNG")).pages) == 4


@pytest.mark.parametrize(
    ("image_format", "expected_warning"), [("TIFF", FRAMES_WARNING), ("GIF", FRAMES_WARNING), ("MPO", None)]
)
def test_frames_after_the_first_are_reported(convert_content, image_format, expected_warning):
    content = encode_image(image_format=image_format, save_all=True, append_images=[Image.new("RGB", (40, 30))])

    assert convert_content(content).warning == expected_warning


def test_image_with_too_many_pixels_is_not_decoded(convert_content):
    assert convert_content(encode_image(Image.new("1", (9000, 9000)), "PNG")).pages == []


def test_photo_metadata_is_not_in_the_pdf(render_exhibit):
    assert GPS_AREA_NAME.encode() not in render_exhibit(encode_gps_photo()).content


@pytest.mark.parametrize(
    "photo", [encode_gps_photo(), encode_image() + GPS_AREA_NAME.encode()], ids=["EXIF", "motion photo trailer"]
)
def test_metadata_of_a_photo_inside_a_document_is_not_in_the_pdf(work_directory, render_blocks, render_exhibit, photo):
    (work_directory / "photo.jpg").write_bytes(photo)
    document = render_blocks(build_page_block("photo.jpg")).content
    assert GPS_AREA_NAME.encode() in document

    pdf = render_exhibit(document)

    assert GPS_AREA_NAME.encode() not in pdf.content
    assert pdf.reader.pages[0].images[0].image.getpixel((4, 4)) == RED


def test_encrypted_document_without_a_user_password_is_printed(render_exhibit):
    assert "Sealed order" in render_exhibit(encode_encrypted_pdf("Sealed order", user_password="")).text


def test_form_values_are_printed(render_exhibit):
    writer = create_pdf_writer("Applicant")
    field_entries = {"/Subtype": "/Widget", "/FT": "/Tx", "/T": "name", "/V": "Maya", "/Rect": [150, 750, 300, 770]}
    field = writer.add_annotation(0, field_entries)
    form = DictionaryObject({NameObject("/Fields"): ArrayObject([field.indirect_reference])})
    writer.root_object[NameObject("/AcroForm")] = form
    writer.set_need_appearances_writer(True)

    assert "Maya" in render_exhibit(serialize_pdf(writer)).text


def test_comment_that_cannot_be_drawn_is_reported(convert_content):
    writer = create_pdf_writer("Order")
    writer.add_annotation(0, Text(rect=(10, 10, 30, 30), text="Disputed"))

    assert convert_content(serialize_pdf(writer)).warning == ANNOTATIONS_WARNING


def test_text_of_a_marked_up_page_cannot_be_copied(render_exhibit):
    writer = create_pdf_writer("Secret address", "Unmarked page")
    writer.add_annotation(0, Rectangle(rect=(0, 700, 400, 800), interior_color="000000"))

    text = render_exhibit(serialize_pdf(writer)).text

    assert ["Secret address" in text, "Unmarked page" in text] == [False, True]


@pytest.mark.parametrize("size_points", [0, 0.001, 1e9])
def test_later_page_of_an_absurd_size_does_not_fail_the_report(render_exhibit, size_points):
    writer = create_pdf_writer("Valid page", "Absurd page")
    writer.pages[1].mediabox = RectangleObject([0, 0, size_points, 100])

    assert "Valid page" in render_exhibit(serialize_pdf(writer)).text


@pytest.mark.skipif(not Path("/dev/full").exists(), reason="/dev/full exists only on Linux")
def test_full_disk_is_not_reported_as_a_damaged_document(work_directory):
    (work_directory / "source.pdf").write_bytes(encode_pdf("Order"))
    (work_directory / "output.pdf").symlink_to("/dev/full")

    with pytest.raises(OSError, match="ran out of disk space"):
        convert_pdf(work_directory / "source.pdf", work_directory / "output.pdf")
