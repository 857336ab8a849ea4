from pathlib import PurePosixPath, PureWindowsPath

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kinlog.files.file_names import add_content_extension, sanitize_file_name


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [
        ("Zoë's report (final).pdf", "Zoë's report (final).pdf"),
        ("Zoe\u0308.jpg", "Zoë.jpg"),
        ("../../etc/passwd", "_.._etc_passwd"),
        ("line\nbreak.jpg", "line_break.jpg"),
        ("photo\u202egpj.exe", "photo_gpj.exe"),
        ("nul.txt", "_nul.txt"),
        ("trailing. ", "trailing"),
        ("..", "file"),
        (".jpg", "file.jpg"),
        ("é" * 400 + ".jpg", "é" * 50 + ".jpg"),
    ],
)
def test_sanitized_name(display_name, expected):
    assert sanitize_file_name(display_name) == expected


@given(st.text(st.characters() | st.sampled_from("./\\: \n"), max_size=500))
def test_sanitized_name_is_one_path_segment_on_one_line(display_name):
    file_name = sanitize_file_name(display_name)

    assert PurePosixPath(file_name).parts == PureWindowsPath(file_name).parts == (file_name,)
    assert file_name.splitlines() == [file_name]


@pytest.mark.parametrize(
    ("file_name", "mime", "expected"),
    [
        ("scan", "application/pdf", "scan.pdf"),
        ("IMG_1.jpeg", "image/heic", "IMG_1.jpeg.heic"),
        ("IMG_1.JPEG", "image/jpeg", "IMG_1.JPEG"),
        ("order.docx", "application/zip", "order.docx"),
        ("notes", "application/octet-stream", "notes"),
    ],
)
def test_extension_follows_the_content_type(file_name, mime, expected):
    assert add_content_extension(file_name, mime) == expected
