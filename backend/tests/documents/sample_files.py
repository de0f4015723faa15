"""Generates the kinds of file that labs and phones produce.

Each shows the same picture when upright: portrait, light, with a dark top-left quarter.
"""

from base64 import b64decode
from io import BytesIO

import pillow_heif
from PIL import ExifTags, Image
from pypdf import PdfWriter
from pypdf.generic import ContentStream

from tests.documents.factories import encode_image

PASSWORD = "pässword 1990"
ROTATE_CLOCKWISE = 6

pillow_heif.register_heif_opener()


def draw_picture(mode="RGB", light="white", dark="black", size=(300, 400)):
    image = Image.new(mode, size, light)
    image.paste(Image.new(mode, (size[0] // 2, size[1] // 2), dark))
    return image


def encode_sideways(image, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    sideways = image.transpose(Image.Transpose.ROTATE_90)
    return encode_image(sideways, image_format, exif=exif.tobytes())


def create_vector_pdf(page_count=1, password=None, size=(300, 400)):
    """Only the last page shows the picture."""
    writer = PdfWriter()
    pages = [writer.add_blank_page(*size) for _ in range(page_count)]
    content = ContentStream(None, writer)
    content.set_data(b"0 200 150 200 re f")
    pages[-1].replace_contents(content)
    if password:
        writer.encrypt(password, algorithm="AES-256")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def create_16_bit_png():
    # Both levels are above 255, so clipping instead of scaling gives a white page.
    return encode_image(draw_picture("I;16", 60_000, 3_000), "PNG")


def create_transparent_png():
    return encode_image(draw_picture("RGBA", (0, 0, 0, 0), (0, 0, 0, 255)), "PNG")


def create_heic():
    return encode_sideways(draw_picture(), "HEIF")


def decode_data_uri(data_uri):
    return Image.open(BytesIO(b64decode(data_uri.removeprefix("data:image/jpeg;base64,"))))


def is_upright_picture(image):
    quarters = image.convert("L").resize((2, 2), Image.Resampling.BOX).tobytes()
    return image.width < image.height and quarters[0] < 64 and min(quarters[1:]) > 192
