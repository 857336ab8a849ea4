import json

from PIL import Image
from PIL.ExifTags import GPS, IFD

from tests.pdf.builders import encode_image

POSITION = {
    GPS.GPSLatitudeRef: "N",
    GPS.GPSLatitude: (51.0, 30.0, 26.0),
    GPS.GPSLongitudeRef: "W",
    GPS.GPSLongitude: (0.0, 7.0, 39.0),
}


def read_json(archive, path):
    return json.loads(archive.read(path))


def read_all_entries(archive):
    return b"".join(path.encode() + archive.read(path) for path in archive.namelist())


def list_paths(archive, directory):
    return [path for path in archive.namelist() if path.startswith(f"{directory}/")]


def build_exif(gps_tags):
    exif = Image.Exif()
    exif[IFD.GPSInfo] = gps_tags
    return exif.tobytes()


def encode_gps_image(image_format="JPEG"):
    return encode_image(image_format=image_format, exif=build_exif(POSITION))
