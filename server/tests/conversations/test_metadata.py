import bz2
import gzip
import lzma
from io import BytesIO
from zipfile import ZIP_LZMA, ZipFile

import av
import pytest
from PIL import Image
from pypdf import PdfReader

from kinlog.conversations import metadata
from kinlog.core.errors import InvalidRequestError
from tests.conversations.media import (
    LOCATION_MARKER,
    build_located_animation,
    build_located_audio,
    build_located_exif,
    build_located_pdf,
    build_located_photo,
    build_located_video,
    build_located_zip,
)


@pytest.fixture
def remove_metadata(tmp_path):
    def convert_content(content):
        (tmp_path / "source").write_bytes(content)
        metadata.copy_without_metadata(tmp_path / "source", tmp_path / "output")
        return (tmp_path / "output").read_bytes()

    return convert_content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "AVIF", "WEBP", "TIFF", "GIF"])
def test_photo_loses_its_location(remove_metadata, image_format):
    original = build_located_photo(image_format)
    assert LOCATION_MARKER.encode() in original

    copy = remove_metadata(original)

    assert LOCATION_MARKER.encode() not in copy
    assert dict(Image.open(BytesIO(copy)).getexif()) == {}


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(
    ("orientation", "white_pixel"),
    [(1, (4, 4)), (2, (60, 4)), (3, (60, 28)), (4, (4, 28)), (5, (4, 4)), (6, (28, 4)), (7, (28, 60)), (8, (4, 60))],
)
def test_photo_is_upright(remove_metadata, image_format, orientation, white_pixel):
    image = Image.open(BytesIO(remove_metadata(build_located_photo(image_format, orientation))))

    assert image.size == ((64, 32) if orientation <= 4 else (32, 64))
    assert image.convert("L").getpixel(white_pixel) > 200


def test_heif_with_an_uncommon_brand_loses_its_location(remove_metadata):
    original = build_located_photo("HEIF").replace(b"heic", b"heix")

    assert LOCATION_MARKER.encode() not in remove_metadata(original)


def test_motion_photo_loses_its_appended_video(remove_metadata):
    assert b"ftyp" not in remove_metadata(build_located_photo("JPEG") + build_located_video("mp4"))


def test_transparency_is_kept(remove_metadata):
    assert Image.open(BytesIO(remove_metadata(build_located_photo("PNG", mode="RGBA")))).mode == "RGBA"


def test_animation_keeps_only_its_frames(remove_metadata):
    copy = remove_metadata(build_located_animation())

    assert Image.open(BytesIO(copy)).n_frames == 3
    assert LOCATION_MARKER.encode() not in copy


@pytest.mark.parametrize("container_format", ["mp4", "mov", "3gp", "matroska", "avi"])
def test_video_loses_its_location(remove_metadata, container_format):
    original = build_located_video(container_format)
    assert LOCATION_MARKER.encode() in original

    copy = remove_metadata(original)

    assert LOCATION_MARKER.encode() not in copy
    assert "location" not in av.open(BytesIO(copy)).metadata


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
def test_video_keeps_its_frames_and_rotation(remove_metadata, container_format):
    with av.open(BytesIO(remove_metadata(build_located_video(container_format)))) as video:
        assert [frame.rotation for frame in video.decode(video=0)] == [90] * 5


@pytest.mark.parametrize("original", [build_located_photo("JPEG"), build_located_video("mp4")], ids=["photo", "video"])
def test_truncated_media_is_rejected(remove_metadata, original):
    with pytest.raises(InvalidRequestError):
        remove_metadata(original[:300])


def test_image_above_the_pixel_limit_is_rejected(remove_metadata, monkeypatch):
    monkeypatch.setattr(metadata, "MAX_PIXEL_COUNT", 64 * 32 - 1)

    with pytest.raises(InvalidRequestError, match="DecompressionBombError"):
        remove_metadata(build_located_photo("PNG"))


@pytest.mark.parametrize("content", [b"%PDF-1.7\n", b"GIFT LIST", b"\x00\x01\x02", b""])
def test_other_file_is_unchanged(remove_metadata, content):
    assert remove_metadata(content) == content


@pytest.mark.parametrize(
    ("container_format", "codec_name"),
    [
        ("ipod", "aac"),
        ("mp3", "mp3"),
        ("ogg", "libopus"),
        ("wav", "pcm_s16le"),
        ("flac", "flac"),
        ("aiff", "pcm_s16be"),
    ],
)
def test_audio_loses_its_location(remove_metadata, container_format, codec_name):
    original = build_located_audio(container_format, codec_name)
    assert LOCATION_MARKER.encode() in original

    copy = remove_metadata(original)

    assert LOCATION_MARKER.encode() not in copy
    assert sum(frame.samples for frame in av.open(BytesIO(copy)).decode(audio=0)) >= 48_000


def test_photo_in_a_pdf_loses_its_location(remove_metadata):
    original = build_located_pdf()
    assert LOCATION_MARKER.encode() in original

    copy = remove_metadata(original)

    assert LOCATION_MARKER.encode() not in copy
    assert PdfReader(BytesIO(copy)).pages[0].images[0].image.size == (64, 32)


@pytest.mark.parametrize(
    "original", [build_located_zip(), b"FUJIFILMCCD-RAW " + build_located_exif()], ids=["zip", "raw"]
)
def test_file_whose_location_cannot_be_removed_is_rejected(remove_metadata, original):
    with pytest.raises(InvalidRequestError, match="GPS position"):
        remove_metadata(original)


def compress_as_lzma_zip(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_LZMA) as archive:
        archive.writestr("photo.jpg", content)
    return output.getvalue()


@pytest.mark.parametrize("compress_content", [gzip.compress, bz2.compress, lzma.compress, compress_as_lzma_zip])
def test_archive_that_cannot_be_inspected_is_rejected(remove_metadata, compress_content):
    with pytest.raises(InvalidRequestError, match="GPS position"):
        remove_metadata(compress_content(build_located_photo("JPEG")))
