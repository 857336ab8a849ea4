"""Builds photos and videos that hold LOCATION_MARKER in their metadata."""

from io import BytesIO

import av
from PIL import ExifTags, Image

LOCATION_MARKER = "+40.6892-074.0445/"


def build_located_photo(image_format, orientation=1, mode="RGB"):
    """Return a 64x32 image whose stored top left corner is white."""
    image = Image.new("RGB", (64, 32))
    image.paste("white", (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.ImageDescription] = LOCATION_MARKER
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (40.0, 41.0, 21.0)}
    output = BytesIO()
    marker = LOCATION_MARKER.encode()
    image.convert(mode).save(output, image_format, exif=exif.tobytes(), xmp=marker, comment=marker)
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
