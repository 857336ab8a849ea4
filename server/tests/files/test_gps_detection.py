import base64
import io
import zlib
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

import av
import pillow_heif
import pytest
from PIL import Image
from PIL.ExifTags import GPS
from PIL.PngImagePlugin import PngInfo

from kinlog.files.gps_detection import has_gps_position
from tests.exports.builders import POSITION, build_exif, encode_gps_image
from tests.pdf.builders import encode_image

pillow_heif.register_heif_opener()

ISO_6709_POSITION = "+51.5072-000.1276/"
XMP_POSITION = '<rdf:Description exif:GPSLatitude="51,30.43N" exif:GPSLongitude="0,7.65W"/>'
IMAGE_FORMATS = ["JPEG", "HEIF", "PNG", "WEBP", "TIFF"]


def encode_video(container_format, metadata, options=None):
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container_format, options=options) as container:
        container.metadata.update(metadata)
        stream = container.add_stream("mpeg4", rate=1, width=64, height=64)
        container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 64)))))
        container.mux(stream.encode())
    return buffer.getvalue()


def encode_zip(entry_name, content, compression=ZIP_DEFLATED):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", compression) as zip_file:
        zip_file.writestr(entry_name, content)
    return buffer.getvalue()


def encode_docx(photo):
    return encode_zip("word/media/image1.jpeg", photo)


def encode_png_with_raw_profile():
    exif = build_exif(POSITION)
    png_info = PngInfo()
    png_info.add_text("Raw profile type exif", f"\nexif\n{len(exif)}\n{exif.hex()}\n", zip=True)
    return encode_image(image_format="PNG", pnginfo=png_info)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_exif_position_is_detected(image_format):
    assert has_gps_position(encode_gps_image(image_format))


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_image_without_metadata_has_no_position(image_format):
    assert not has_gps_position(encode_image(image_format=image_format))


def test_compass_direction_alone_is_no_position():
    assert not has_gps_position(encode_image(exif=build_exif({GPS.GPSImgDirection: 90.0})))


def test_position_zeroed_by_android_is_no_position():
    zeroed_position = {GPS.GPSLatitude: (0.0, 0.0, 0.0), GPS.GPSLongitude: (0.0, 0.0, 0.0)}

    assert not has_gps_position(encode_image(exif=build_exif(zeroed_position)))


def test_xmp_position_is_detected():
    assert has_gps_position(encode_image(xmp=XMP_POSITION.encode()))


def test_compressed_xmp_in_png_is_detected():
    png_info = PngInfo()
    png_info.add_itxt("XML:com.adobe.xmp", XMP_POSITION, zip=True)

    assert has_gps_position(encode_image(image_format="PNG", pnginfo=png_info))


def test_raw_exif_profile_in_png_is_detected():
    assert has_gps_position(encode_png_with_raw_profile())


def test_position_in_truncated_photo_is_detected():
    assert has_gps_position(encode_gps_image()[:300])


def test_position_of_photo_inside_pdf_is_detected():
    assert has_gps_position(b"%PDF-1.7\n<< /Filter /DCTDecode >>\nstream\n" + encode_gps_image())


@pytest.mark.parametrize(
    ("filter_name", "encode"),
    [(b"/FlateDecode", zlib.compress), (b"/ASCII85Decode", lambda data: base64.a85encode(data) + b"~>")],
)
def test_position_of_photo_in_an_encoded_pdf_stream_is_detected(filter_name, encode):
    header = b"%PDF-1.7\n<< /Filter [" + filter_name + b" /DCTDecode] >>\nstream\n"

    assert has_gps_position(header + encode(encode_gps_image()) + b"\nendstream")


def test_position_at_the_end_of_a_large_zip_entry_is_detected():
    assert has_gps_position(encode_docx(bytes(1_000_000) + encode_video("mp4", {"location": ISO_6709_POSITION})))


def test_position_of_photo_inside_docx_is_detected():
    assert has_gps_position(encode_docx(encode_gps_image()))


@pytest.mark.parametrize("compression", [ZIP_DEFLATED, ZIP_STORED])
@pytest.mark.parametrize(
    "content", [encode_docx(encode_gps_image()), encode_png_with_raw_profile()], ids=["docx", "png"]
)
def test_compressed_position_inside_a_zip_entry_is_detected(content, compression):
    assert has_gps_position(encode_zip("evidence", content, compression))


@pytest.mark.parametrize("container_format", ["mp4", "mov", "matroska"])
def test_video_location_tag_is_detected(container_format):
    assert has_gps_position(encode_video(container_format, {"location": ISO_6709_POSITION}))


def test_iphone_video_location_key_is_detected():
    metadata = {"com.apple.quicktime.location.ISO6709": ISO_6709_POSITION}

    assert has_gps_position(encode_video("mov", metadata, {"movflags": "use_metadata_tags"}))


def test_video_without_location_has_no_position():
    assert not has_gps_position(encode_video("mp4", {"title": "Handover"}))


@pytest.mark.parametrize(
    "content",
    [encode_gps_image(), encode_docx(encode_gps_image()), encode_png_with_raw_profile()],
    ids=["jpeg", "docx", "png"],
)
def test_damage_to_any_byte_raises_no_error(content):
    damaged_copies = [
        content[:index] + byte + content[index + 1 :] for index in range(len(content)) for byte in (b"\x00", b"\xff")
    ]

    assert {has_gps_position(damaged_copy) for damaged_copy in damaged_copies} == {True, False}
