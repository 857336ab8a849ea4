"""Draws the sample files."""

import textwrap
from io import BytesIO

from PIL import Image, ImageDraw

TEXT_COLOUR = "#1B2420"


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def draw_chat_screenshot(contact_name: str, messages: list[str]) -> bytes:
    """Return a PNG in which `messages` alternate between sent and received."""
    image = Image.new("RGB", (720, 1280), "white")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 720, 160), fill="#F1F1F4")
    canvas.text((360, 100), contact_name, fill=TEXT_COLOUR, font_size=38, anchor="mm")
    top = 340.0
    for index, message in enumerate(messages):
        origin = (250 if index % 2 == 0 else 60, top)
        text = textwrap.fill(message, 26)
        left, _, right, bottom = canvas.multiline_textbbox(origin, text, font_size=32)
        canvas.rounded_rectangle(
            (left - 24, top - 18, right + 24, bottom + 22), 28, fill="#CFE9FB" if index % 2 == 0 else "#E9E9EB"
        )
        canvas.multiline_text(origin, text, fill=TEXT_COLOUR, font_size=32)
        top = bottom + 70
    return encode_image(image, "PNG")


def draw_building_photo(sign_text: str) -> bytes:
    image = Image.new("RGB", (1200, 900), "#8FB4D6")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 600, 1200, 900), fill="#5B6066")
    canvas.rectangle((180, 220, 1020, 600), fill="#A8623F")
    canvas.rectangle((150, 190, 1050, 290), fill="#EFE6D2")
    canvas.text((600, 240), sign_text, fill=TEXT_COLOUR, font_size=52, anchor="mm")
    canvas.rectangle((540, 400, 660, 600), fill="#2C3B47")
    for left in (240, 380, 720, 860):
        canvas.rectangle((left, 360, left + 100, 500), fill="#F6DF9A")
    for left in range(100, 1200, 200):
        canvas.line((left, 680, left * 1.3 - 180, 900), fill="white", width=8)
    return encode_image(image, "JPEG")


def draw_scanned_pdf(title: str, paragraphs: list[str]) -> bytes:
    image = Image.new("RGB", (850, 1100), "white")
    canvas = ImageDraw.Draw(image)
    canvas.text((425, 120), title, fill=TEXT_COLOUR, font_size=34, anchor="mm")
    body = "\n\n".join(textwrap.fill(paragraph, 64) for paragraph in paragraphs)
    canvas.multiline_text((90, 200), body, fill=TEXT_COLOUR, font_size=22, spacing=10)
    return encode_image(image, "PDF")
