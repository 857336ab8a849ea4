"""Turns display names into path segments that are safe on Windows, macOS and Linux."""

import mimetypes
import re
import unicodedata

from kinlog.files.mime_detection import UNKNOWN_MIME

MAX_STEM_BYTES = 100
# Control, format (such as U+202E), surrogate, unassigned and line separator characters.
UNPRINTABLE_CATEGORIES = {"Cc", "Cf", "Cs", "Cn", "Zl", "Zp"}
RESERVED_CHARACTER_PATTERN = re.compile(r'[\\/:*?"<>|]')
WINDOWS_DEVICE_NAME_PATTERN = re.compile(r"(con|prn|aux|nul|com\d|lpt\d) *(\.|$)", re.IGNORECASE)
EXTENSION_PATTERN = re.compile(r"\.[A-Za-z0-9]{1,8}\Z")
# Python's built-in table, without the machine's mime.types files.
MIME_TYPES = mimetypes.MimeTypes()


def replace_unprintable_characters(text: str) -> str:
    return "".join(
        "_" if unicodedata.category(character) in UNPRINTABLE_CATEGORIES else character for character in text
    )


def split_extension(file_name: str) -> tuple[str, str]:
    match = EXTENSION_PATTERN.search(file_name)
    return (file_name[: match.start()], match.group()) if match else (file_name, "")


def sanitize_file_name(display_name: str) -> str:
    printable_name = replace_unprintable_characters(unicodedata.normalize("NFC", display_name))
    stem, extension = split_extension(RESERVED_CHARACTER_PATTERN.sub("_", printable_name))
    stem = stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore").strip(". ") or "file"
    if WINDOWS_DEVICE_NAME_PATTERN.match(stem):
        stem = f"_{stem}"
    return stem + extension


def add_content_extension(file_name: str, mime: str) -> str:
    """Append the extension of `mime` to a name that has none, or to an image named as another format."""
    content_extensions = MIME_TYPES.guess_all_extensions(mime, strict=False)
    extension = split_extension(file_name)[1].lower()
    if mime == UNKNOWN_MIME or not content_extensions or extension in content_extensions:
        return file_name
    return file_name + content_extensions[0] if mime.startswith("image/") or not extension else file_name
