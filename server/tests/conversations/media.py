"""Builds files that hold LOCATION_MARKER in their metadata."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import av
from PIL import ExifTags, Image

LOCATION_MARKER = "+40.6892-074.0445/"


def build_located_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.ImageDescription] = LOCATION_MARKER
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (40.0, 41.0, 21.0),
        ExifTags.GPS.GPSLongitude: (74.0, 2.0, 40.0),
    }
    return exif.tobytes()


def build_located_photo(image_format, orientation=1, mode="RGB"):
    """Return a 64x32 image whose stored top left corner is white."""
    image = Image.new("RGB", (64, 32))
    image.paste("white", (0, 0, 16, 16))
    output = BytesIO()
    marker = LOCATION_MARKER.encode()
    image.convert(mode).save(output, image_format, exif=build_located_exif(orientation), xmp=marker, comment=marker)
    return output.getvalue()


def build_located_animation():
    frames = [Image.new("RGB", (8, 8), colour) for colour in ("red", "green", "blue")]
    output = BytesIO()
    frames[0].save(output, "GIF", append_images=frames[1:], duration=80, comment=LOCATION_MARKER)
    return output.getvalue()


def build_located_video(container_format):
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        container.metadata.update(location=LOCATION_MARKER, title=LOCATION_MARKER)
        stream = container.add_stream("mpeg4", rate=10, width=64, height=32)
        stream.metadata["handler_name"] = LOCATION_MARKER
        stream.set_display_rotation(90)
        for _ in range(5):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 32)))))
        container.mux(stream.encode())
    return output.getvalue()


def build_located_audio(container_format, codec_name):
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        container.metadata["title"] = LOCATION_MARKER
        stream = container.add_stream(codec_name, rate=48_000, layout="mono")
        frame = av.AudioFrame(format="s16", layout="mono", samples=48_000)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate = 48_000
        container.mux([*stream.encode(frame), *stream.encode()])
    return output.getvalue()


def build_located_pdf():
    output = BytesIO()
    Image.new("RGB", (64, 32)).save(output, "PDF", exif=build_located_exif())
    return output.getvalue()


def build_located_zip():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as zip_file:
        zip_file.writestr("word/media/image1.jpeg", build_located_photo("JPEG"))
    return output.getvalue()
