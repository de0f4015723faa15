"""Draws the sample clinic's reports and scans."""

import random
from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageFont
from pypdf import PdfWriter

PAGE_SIZE = (1240, 1754)
PAGE_DPI = 150
MARGIN = 110
ACCENT_COLOR = "#1f4e68"

Rows = Sequence[tuple[str, str]]


def draw_page(issuer: str, heading: str, subtitle: str, rows: Rows) -> Image.Image:
    page = Image.new("RGB", PAGE_SIZE, "white")
    draw = ImageDraw.Draw(page)
    right = PAGE_SIZE[0] - MARGIN
    draw.rectangle((0, 0, PAGE_SIZE[0], 200), ACCENT_COLOR)
    draw.text((MARGIN, 72), issuer, "white", ImageFont.load_default(54))
    draw.text((MARGIN, 280), heading, ACCENT_COLOR, ImageFont.load_default(50))
    font = ImageFont.load_default(34)
    draw.text((MARGIN, 355), subtitle, "#555555", font)
    for index, (label, value) in enumerate(rows):
        top = 480 + index * 100
        draw.line((MARGIN, top, right, top), "#cccccc", 2)
        draw.text((MARGIN, top + 30), label, "#222222", font)
        draw.text((right, top + 30), value, "#222222", font, anchor="ra")
    draw.text((MARGIN, 1620), "Sample data. Not a real medical record.", "#555555", font)
    return page


def encode_pdf(pages: Sequence[Image.Image], password: str | None = None) -> bytes:
    output = BytesIO()
    pages[0].save(output, "PDF", save_all=True, append_images=pages[1:], resolution=PAGE_DPI)
    if password is None:
        return output.getvalue()
    writer = PdfWriter(clone_from=output)
    writer.encrypt(password, algorithm="AES-256")
    encrypted_output = BytesIO()
    writer.write(encrypted_output)
    return encrypted_output.getvalue()


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def draw_scan(caption: str) -> Image.Image:
    """Return a grainy fan with a few dark follicles."""
    size, grain_size = (1200, 900), (300, 300)
    noise = random.Random(0).randbytes(grain_size[0] * grain_size[1])
    tissue = Image.frombytes("L", grain_size, noise).resize(size).point(lambda level: level * 0.7)
    for x, y, radius in [(480, 430, 60), (620, 400, 48), (700, 520, 66), (540, 570, 44)]:
        ImageDraw.Draw(tissue).circle((x, y), radius, 12)
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).pieslice((-160, -680, 1360, 840), 48, 132, 255)
    scan = Image.composite(tissue.filter(ImageFilter.GaussianBlur(2)), Image.new("L", size), mask)
    ImageDraw.Draw(scan).text((32, 24), caption, 255, ImageFont.load_default(28))
    return scan
