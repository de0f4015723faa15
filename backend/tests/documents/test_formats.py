"""Every kind of file that a lab sends is stored, shown upright and returned unchanged."""

from dataclasses import dataclass, field
from functools import cache

import pytest

from tests.documents import sample_files as samples
from tests.documents.factories import encode_image, upload_document
from tests.support.responses import get_json


@dataclass
class Sample:
    mime_type: str
    create_content: object
    render_request: dict = field(default_factory=dict)

    def __post_init__(self):
        self.create_content = cache(self.create_content)


SAMPLES = {
    "40_page_pdf": Sample(
        "application/pdf", lambda: samples.create_vector_pdf(40), {"pageNumber": 40}
    ),
    "scanned_pdf": Sample("application/pdf", lambda: encode_image(samples.draw_picture(), "PDF")),
    "protected_pdf": Sample(
        "application/pdf",
        lambda: samples.create_vector_pdf(password=samples.PASSWORD),
        {"password": samples.PASSWORD},
    ),
    "exif_rotated_jpeg": Sample(
        "image/jpeg", lambda: samples.encode_sideways(samples.draw_picture(), "JPEG")
    ),
    "progressive_jpeg": Sample(
        "image/jpeg", lambda: encode_image(samples.draw_picture(), "JPEG", progressive=True)
    ),
    "cmyk_jpeg": Sample(
        "image/jpeg", lambda: encode_image(samples.draw_picture().convert("CMYK"), "JPEG")
    ),
    "48_megapixel_jpeg": Sample(
        "image/jpeg",
        lambda: samples.encode_sideways(samples.draw_picture(size=(6000, 8000)), "JPEG"),
    ),
    "transparent_png": Sample("image/png", samples.create_transparent_png),
    "16_bit_png": Sample("image/png", samples.create_16_bit_png),
    "palette_png": Sample(
        "image/png", lambda: encode_image(samples.draw_picture().convert("P"), "PNG")
    ),
    "48_megapixel_png": Sample(
        "image/png", lambda: encode_image(samples.draw_picture("L", size=(6000, 8000)), "PNG")
    ),
    "heic": Sample("image/heic", samples.create_heic),
}


@pytest.fixture(params=SAMPLES)
def sample(request):
    return SAMPLES[request.param]


@pytest.fixture
async def document(sample, patient):
    return await upload_document(
        patient, sample.create_content(), "file", "application/octet-stream"
    )


async def test_download_returns_original_bytes_with_detected_type(sample, document, doctor):
    response = await doctor.client.get(f"/documents/{document['id']}")

    assert response.headers["content-type"] == sample.mime_type
    assert response.content == sample.create_content()


async def test_render_returns_upright_page(sample, document, doctor):
    url = f"/documents/{document['id']}/render"

    page = get_json(await doctor.client.post(url, json=sample.render_request))

    image = samples.decode_data_uri(page["dataUri"])
    assert samples.is_upright_picture(image)
    assert image.size == (page["width"], page["height"])
    assert page["pageCount"] == sample.render_request.get("pageNumber", 1)
