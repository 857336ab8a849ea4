"""Copies an upload without the metadata that can hold a location, and rejects a file for which that fails."""

import shutil
from pathlib import Path

import av
from PIL import Image, ImageOps, ImageSequence
from pillow_heif import register_heif_opener
from pypdf import PdfWriter

from kinlog.core.errors import ErrorCode, InvalidRequestError, is_storage_full_error
from kinlog.files.gps_detection import has_gps_position, has_opaque_archive
from kinlog.files.mime_detection import detect_mime
from kinlog.pdf.embedded_metadata import remove_embedded_metadata

IMAGE_FORMATS = ["JPEG", "PNG", "HEIF", "AVIF", "WEBP", "GIF", "TIFF"]
ANIMATED_FORMATS = {"GIF", "PNG", "WEBP"}
MAX_PIXEL_COUNT = 80_000_000
JPEG_QUALITY = 92
# The demuxer is explicit, because FFmpeg's probe also accepts playlists that refer to other files and URLs.
DEMUXER_AND_MUXER_BY_MIME = {
    "video/mp4": ("mov", "mp4"),
    "video/x-m4v": ("mov", "mp4"),
    "video/quicktime": ("mov", "mov"),
    "video/3gpp": ("mov", "3gp"),
    "video/webm": ("matroska", "webm"),
    "video/x-matroska": ("matroska", "matroska"),
    "video/x-msvideo": ("avi", "avi"),
    "audio/mp4": ("mov", "ipod"),
    "audio/mpeg": ("mp3", "mp3"),
    "audio/ogg": ("ogg", "ogg"),
    "audio/x-wav": ("wav", "wav"),
    "audio/x-flac": ("flac", "flac"),
    "audio/x-aiff": ("aiff", "aiff"),
}

register_heif_opener()


def copy_without_metadata(source_path: Path, output_path: Path) -> str:
    """Return the media type of the copy."""
    mime = detect_mime(source_path)
    try:
        output_mime = convert_file(source_path, output_path, mime)
    except Exception as error:
        # Decoders raise many exception types on damaged input. An operating system error is not the file's fault.
        if is_storage_full_error(error) or (type(error) is OSError and error.errno):
            raise
        raise InvalidRequestError(
            ErrorCode.FILE_UNREADABLE, f"metadata removal for mime={mime} failed with {type(error).__name__}"
        ) from None
    content = output_path.read_bytes()
    # Covers the formats that convert_file cannot rewrite, such as a ZIP, a DOCX or a camera's raw file.
    if has_gps_position(content) or has_opaque_archive(content):
        raise InvalidRequestError(ErrorCode.FILE_HAS_LOCATION, f"GPS position cannot be removed from mime={mime}")
    return output_mime


def convert_file(source_path: Path, output_path: Path, mime: str) -> str:
    # BMP has no metadata.
    if mime.startswith("image/") and mime != "image/bmp":
        return reencode_image(source_path, output_path)
    if mime.startswith("video/") or mime in DEMUXER_AND_MUXER_BY_MIME:
        remux_media(source_path, output_path, *DEMUXER_AND_MUXER_BY_MIME[mime])
    # Any other PDF stays byte for byte, which keeps its digital signatures valid.
    elif mime == "application/pdf" and has_gps_position(source_path.read_bytes()):
        rewrite_pdf(source_path, output_path)
    else:
        shutil.copyfile(source_path, output_path)
    return mime


def reencode_image(source_path: Path, output_path: Path) -> str:
    """Keep only the upright pixels and the colour profile, which also drops a motion photo's appended video."""
    with Image.open(source_path, formats=IMAGE_FORMATS) as image:
        frame_count = getattr(image, "n_frames", 1) if image.format in ANIMATED_FORMATS else 1
        if image.width * image.height * frame_count > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"image exceeds max_pixel_count={MAX_PIXEL_COUNT}")
        if frame_count > 1:
            write_animation(image, output_path)
            return "image/gif"
        upright_image = ImageOps.exif_transpose(image)

    upright_image.info = {key: image.info[key] for key in ("icc_profile", "transparency") if key in image.info}
    if image.format == "PNG" or upright_image.mode not in ("RGB", "L", "CMYK"):
        upright_image.save(output_path, "PNG")
        return "image/png"
    upright_image.save(output_path, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return "image/jpeg"


def write_animation(image: Image.Image, output_path: Path) -> None:
    frames = [frame.convert("RGBA") for frame in ImageSequence.Iterator(image)]
    for frame in frames:
        frame.info = {"duration": frame.info.get("duration", 0)}
    frames[0].save(output_path, "GIF", append_images=frames[1:], loop=0, disposal=2)


def remux_media(source_path: Path, output_path: Path, demuxer_name: str, muxer_name: str) -> None:
    """Copy the audio and video packets and the rotation. Tags, cover images and data tracks are left behind."""
    with (
        av.open(source_path, format=demuxer_name) as source,
        av.open(output_path, "w", format=muxer_name) as output,
    ):
        streams = [
            stream
            for stream in (*source.streams.video, *source.streams.audio)
            # An iPhone's spatial audio track has no codec in FFmpeg, and accompanies a stereo track.
            if stream.codec_context and not stream.disposition & av.stream.Disposition.attached_pic
        ]
        if not streams:
            raise ValueError("file has no audio or video stream")
        output_streams = {stream.index: output.add_stream_from_template(stream, opaque=True) for stream in streams}
        output.start_encoding()
        for packet in source.demux(*streams):
            # demux() ends each stream with an empty packet.
            if packet.size:
                packet.stream = output_streams[packet.stream_index]
                output.mux(packet)


def rewrite_pdf(source_path: Path, output_path: Path) -> None:
    writer = PdfWriter(clone_from=source_path)
    for page in writer.pages:
        remove_embedded_metadata(page)
    # Drops the metadata streams that nothing references any more.
    writer.compress_identical_objects()
    writer.write(output_path)
