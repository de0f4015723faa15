"""Decodes one page to a JPEG. Only `render_worker` calls it, because the input is untrusted."""

import math
from contextlib import closing
from io import BytesIO

import pillow_heif
import pypdfium2
from PIL import Image, ImageOps

from app.core.error_codes import ErrorCode
from app.features.documents.file_types import PDF
from app.features.documents.render_protocol import (
    MAX_PAGE_COUNT,
    RenderedPage,
    RenderError,
    RenderOptions,
)

MAX_DECODED_PIXELS = 64_000_000
# An A4 page at 227 dpi. The phone decodes it to a 20 MB bitmap; Android draws at most 100 MB.
MAX_PAGE_PIXELS = 5_000_000
JPEG_QUALITY = 85
PDFIUM_PASSWORD_ERROR = 4

pillow_heif.register_heif_opener()


def validate_page_number(page_number: int, page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise RenderError(
            ErrorCode.RENDER_LIMIT_EXCEEDED,
            f"page_count={page_count} exceeds MAX_PAGE_COUNT={MAX_PAGE_COUNT}",
        )
    if page_number > page_count:
        raise RenderError(
            ErrorCode.INVALID_REQUEST, f"pageNumber={page_number} exceeds page_count={page_count}"
        )


def compute_max_scale(size: tuple[float, float], max_edge_pixels: int) -> float:
    """Return the largest factor that keeps `size` within `max_edge_pixels` and MAX_PAGE_PIXELS."""
    return min(max_edge_pixels / max(size), math.sqrt(MAX_PAGE_PIXELS / math.prod(size)))


def decode_pdf_page(content: bytes, options: RenderOptions) -> tuple[Image.Image, int]:
    pdf = pypdfium2.PdfDocument(content, options.password or None)  # type: ignore[no-untyped-call]
    with closing(pdf):
        validate_page_number(options.page_number, len(pdf))
        # Without this, filled form fields render blank.
        pdf.init_forms()  # type: ignore[no-untyped-call]
        page = pdf[options.page_number - 1]
        bitmap = page.render(scale=compute_max_scale(page.get_size(), options.max_edge_pixels))
        return bitmap.to_pil().convert("RGB"), len(pdf)


def decode_image(content: bytes, options: RenderOptions) -> tuple[Image.Image, int]:
    validate_page_number(options.page_number, page_count=1)
    image: Image.Image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF"])
    scale = min(compute_max_scale(image.size, options.max_edge_pixels), 1)
    output_size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))
    # A JPEG decodes directly at a fraction of its size. Other formats ignore this.
    image.draft(None, output_size)
    if image.width * image.height > MAX_DECODED_PIXELS:
        raise RenderError(
            ErrorCode.RENDER_LIMIT_EXCEEDED,
            f"size={image.size} exceeds MAX_DECODED_PIXELS={MAX_DECODED_PIXELS}",
        )

    if image.mode.startswith("I"):
        # A plain conversion clips 16-bit samples to white.
        image = image.point(lambda sample: sample / 256).convert("L")
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != mode:
        image = image.convert(mode)
    image = image.resize(output_size, reducing_gap=2)
    ImageOps.exif_transpose(image, in_place=True)

    # Compositing on white keeps dark text on a transparent background legible.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if mode == "RGBA" else None)
    return canvas, 1


def render_page(content: bytes, options: RenderOptions) -> RenderedPage:
    decode = decode_pdf_page if options.mime_type == PDF else decode_image
    try:
        image, page_count = decode(content, options)
    except RenderError:
        raise
    except (Image.DecompressionBombError, MemoryError):
        raise RenderError(ErrorCode.RENDER_LIMIT_EXCEEDED, "the page is too large") from None
    except Exception as error:
        # The decoders report malformed input with many unrelated exception types.
        if isinstance(error, pypdfium2.PdfiumError) and error.err_code == PDFIUM_PASSWORD_ERROR:
            raise RenderError(ErrorCode.PASSWORD_REQUIRED, "password is missing or wrong") from None
        raise RenderError(ErrorCode.FILE_DAMAGED, f"cannot decode {options.mime_type}") from None

    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return RenderedPage(output.getvalue(), image.width, image.height, page_count)
