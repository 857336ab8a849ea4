"""Re-encodes a photo as upright sRGB JPEG pages with no metadata. Typst would copy a JPEG's EXIF into the PDF."""

import io
import math
from contextlib import suppress
from pathlib import Path

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

IMAGE_FORMATS = ["JPEG", "PNG", "HEIF", "AVIF", "WEBP", "GIF", "BMP", "TIFF"]
MAX_PAGE_SIZE_PIXELS = (1600, 2000)
# Bounds the worker's memory: a small file can declare a huge image.
MAX_DECODED_PIXEL_COUNT = 70_000_000
JPEG_QUALITY = 85
# A scrolling screenshot would be illegible on one page, so it is cut into overlapping pages.
MAX_PAGE_ASPECT_RATIO = 2.5
MAX_PAGE_COUNT = 20
PAGE_OVERLAP_FRACTION = 0.03

register_heif_opener()


def decode_image(source_path: Path) -> Image.Image:
    with Image.open(source_path, formats=IMAGE_FORMATS) as source_image:
        # Lets the JPEG decoder skip resolution that the page cannot show.
        source_image.draft(None, MAX_PAGE_SIZE_PIXELS)
        if source_image.width * source_image.height > MAX_DECODED_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size={source_image.size} exceeds {MAX_DECODED_PIXEL_COUNT} pixels")
        return convert_to_srgb(ImageOps.exif_transpose(source_image))


def has_several_frames(source_path: Path) -> bool:
    with Image.open(source_path, formats=IMAGE_FORMATS) as image:
        # In MPO, a camera's JPEG, the other frames are previews or HDR data.
        return image.format != "MPO" and getattr(image, "is_animated", False)


def write_image_pages(image: Image.Image, output_stem: Path) -> list[Path]:
    page_paths = []
    for index, page_image in enumerate(split_into_pages(image)):
        page_image.thumbnail(MAX_PAGE_SIZE_PIXELS)
        page_image.info.clear()
        page_paths.append(output_stem.with_name(f"{output_stem.name}-{index}.jpg"))
        page_image.save(page_paths[-1], quality=JPEG_QUALITY)
    return page_paths


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.mode.startswith("I;16"):
        image = image.convert("I").point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA")).convert("RGB")
    if icc_profile:
        # An invalid profile leaves the plain conversion below.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            image = ImageCms.profileToProfile(image, io.BytesIO(icc_profile), srgb_profile, outputMode="RGB") or image
    return image.convert("RGB")


def split_into_pages(image: Image.Image) -> list[Image.Image]:
    page_count = min(math.ceil(image.height / image.width / MAX_PAGE_ASPECT_RATIO), MAX_PAGE_COUNT)
    page_height = math.ceil(image.height / page_count)
    overlap_height = round(page_height * PAGE_OVERLAP_FRACTION)
    return [
        image.crop((0, top, image.width, min(top + page_height + overlap_height, image.height)))
        for top in range(0, image.height, page_height)
    ]
