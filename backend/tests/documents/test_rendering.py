import random

import pytest
from PIL import Image

from app.features.documents import previews, rendering
from tests.documents import sample_files as samples
from tests.documents.factories import encode_image, list_stored_files, upload_document
from tests.support.responses import get_error, get_json

NOISE = Image.frombytes("L", (200, 200), random.Random(0).randbytes(40_000)).convert("RGB")


async def render_upload(patient, content, **request):
    document = await upload_document(patient, content)
    return await patient.client.post(f"/documents/{document['id']}/render", json=request)


async def get_thumbnail(user, document):
    return get_json(await user.client.get(f"/documents/{document['id']}/thumbnail"))["dataUri"]


@pytest.mark.parametrize("image_format", ["PDF", "JPEG", "PNG", "HEIF"])
async def test_render_reports_truncated_file_as_damaged(patient, image_format):
    content = encode_image(NOISE, image_format)

    response = await render_upload(patient, content[: len(content) // 2])

    assert get_error(response) == (422, "file_damaged")


@pytest.mark.parametrize("password", ["", "wrong"])
async def test_render_requires_correct_password(patient, password):
    content = samples.create_vector_pdf(password=samples.PASSWORD)

    response = await render_upload(patient, content, password=password)

    assert get_error(response) == (422, "password_required")


async def test_render_does_not_keep_or_log_password(patient, context, capfd):
    document = await upload_document(patient, samples.create_vector_pdf(password="secret-1990"))
    url = f"/documents/{document['id']}/render"

    get_json(await patient.client.post(url, json={"password": "secret-1990"}))

    assert get_error(await patient.client.post(url, json={})) == (422, "password_required")
    assert len(list_stored_files(context)) == 1
    assert "secret-1990" not in "".join(capfd.readouterr())


async def test_render_refuses_page_after_last(patient):
    response = await render_upload(patient, samples.create_vector_pdf(2), pageNumber=3)

    assert get_error(response) == (422, "invalid_request")


async def test_render_refuses_pdf_over_page_limit(patient):
    response = await render_upload(patient, samples.create_vector_pdf(1001))

    assert get_error(response) == (422, "render_limit_exceeded")


@pytest.mark.parametrize("edge_pixels", [9_000, 20_000])
async def test_render_refuses_image_over_pixel_limit(patient, edge_pixels):
    content = encode_image(Image.new("1", (edge_pixels, edge_pixels)), "PNG")

    assert get_error(await render_upload(patient, content)) == (422, "render_limit_exceeded")


@pytest.mark.parametrize("image_format", ["PDF", "JPEG", "PNG"])
async def test_render_keeps_scrolling_screenshot_legible(patient, image_format):
    content = encode_image(Image.new("RGB", (1080, 12_000), "white"), image_format)

    page = get_json(await render_upload(patient, content))

    assert page["width"] >= 640


@pytest.mark.parametrize("image_format", ["PDF", "JPEG", "PNG"])
async def test_render_scales_large_page_to_pixel_budget(patient, image_format):
    content = encode_image(Image.new("L", (6000, 3000)), image_format)

    page = get_json(await render_upload(patient, content))

    assert page["width"] * page["height"] == pytest.approx(rendering.MAX_PAGE_PIXELS, rel=0.01)


@pytest.mark.parametrize("image_format", ["PDF", "JPEG", "PNG"])
@pytest.mark.parametrize("size", [(1, 14_000), (13_999, 300)])
async def test_render_scales_narrow_page_to_edge_limit(patient, image_format, size):
    content = encode_image(Image.new("L", size), image_format)

    page = get_json(await render_upload(patient, content))

    assert max(page["width"], page["height"]) == pytest.approx(previews.PAGE_EDGE_PIXELS, abs=1)


async def test_render_does_not_enlarge_small_image(patient):
    page = get_json(await render_upload(patient, encode_image(NOISE, "PNG")))

    assert (page["width"], page["height"]) == NOISE.size


async def test_render_reports_timeout_and_then_recovers(patient, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(previews, "RENDER_TIMEOUT_SECONDS", 0)
        response = await render_upload(patient, samples.create_vector_pdf())

    assert get_error(response) == (422, "render_limit_exceeded")
    assert (await render_upload(patient, samples.create_vector_pdf())).is_success


async def test_render_reports_crashed_worker(patient, monkeypatch):
    monkeypatch.setattr(previews, "WORKER_COMMAND", ["/bin/sh", "-c", "read _; kill -KILL $$"])

    response = await render_upload(patient, samples.create_vector_pdf())

    assert get_error(response) == (422, "render_limit_exceeded")


async def test_thumbnail_is_small_and_upright(patient):
    document = await upload_document(patient, samples.create_heic())

    image = samples.decode_data_uri(await get_thumbnail(patient, document))

    assert samples.is_upright_picture(image)
    assert max(image.size) == previews.THUMBNAIL_EDGE_PIXELS


async def test_thumbnail_is_rendered_once(patient, monkeypatch):
    document = await upload_document(patient)
    first_thumbnail = await get_thumbnail(patient, document)
    monkeypatch.setattr(previews, "RENDER_TIMEOUT_SECONDS", 0)

    assert await get_thumbnail(patient, document) == first_thumbnail


async def test_thumbnail_of_protected_pdf_is_null(patient):
    document = await upload_document(patient, samples.create_vector_pdf(password="secret"))

    assert await get_thumbnail(patient, document) is None
