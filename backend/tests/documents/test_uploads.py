import asyncio
import tempfile
from urllib.parse import unquote

import pytest

from app.features.documents import jobs, storage
from app.features.documents.models import Document, FileDeletion
from app.features.documents.uploads import MAX_UPLOAD_BYTES, UPLOAD_LIMIT
from tests.documents.factories import (
    MEGABYTE,
    SMALL_PDF,
    ChunkedUpload,
    list_stored_files,
    post_document,
    upload_document,
)
from tests.documents.sample_files import create_heic
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json


async def assert_nothing_stored(context):
    assert await list_rows(context, Document) == []
    assert list_stored_files(context) == []


@pytest.fixture
async def interrupted_upload(patient, monkeypatch):
    """An upload with clientId "a" that stopped after its file was written."""
    write_original = storage.write_original

    def write_then_fail(*arguments):
        write_original(*arguments)
        raise OSError

    with monkeypatch.context() as patch:
        patch.setattr(storage, "write_original", write_then_fail)
        assert (await post_document(patient, clientId="a")).status_code == 500


async def test_upload_returns_stored_document(patient):
    document = await upload_document(patient, title="  Day 3 bloods ", category="report")

    expected = {
        "patientId": str(patient.id),
        "uploaderId": str(patient.id),
        "title": "Day 3 bloods",
        "category": "report",
        "mimeType": "application/pdf",
        "sizeBytes": len(SMALL_PDF),
        "status": "stored",
    }
    assert document.items() >= expected.items()


async def test_upload_accepts_exactly_25_mb(patient):
    document = await upload_document(patient, SMALL_PDF.ljust(MAX_UPLOAD_BYTES))

    assert document["sizeBytes"] == 26_214_400


@pytest.mark.parametrize("size_bytes", [MAX_UPLOAD_BYTES + 1, 30 * MEGABYTE])
async def test_oversized_upload_returns_413_and_stores_nothing(patient, context, size_bytes):
    response = await post_document(patient, SMALL_PDF.ljust(size_bytes))

    assert response.status_code == 413
    await assert_nothing_stored(context)


async def test_oversized_upload_without_content_length_stops_at_limit(patient, context):
    upload = ChunkedUpload(patient.client, SMALL_PDF.ljust(30 * MEGABYTE))

    response = await upload.send()

    assert "content-length" not in response.request.headers
    assert response.status_code == 413
    assert upload.read_bytes <= MAX_UPLOAD_BYTES + MEGABYTE
    await assert_nothing_stored(context)


async def test_anonymous_upload_is_refused_before_body_is_read(anonymous_client):
    upload = ChunkedUpload(anonymous_client, SMALL_PDF)

    assert get_error(await upload.send()) == (401, "unauthenticated")
    assert upload.read_bytes == 0


async def test_upload_over_rate_limit_is_refused_before_body_is_read(patient):
    for _ in range(UPLOAD_LIMIT.max_requests):
        await post_document(patient, b"")
    upload = ChunkedUpload(patient.client, SMALL_PDF)

    assert get_error(await upload.send()) == (429, "rate_limited")
    assert upload.read_bytes == 0


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [(b"plain text", (415, "unsupported_file_type")), (b"", (422, "file_empty"))],
)
async def test_upload_named_pdf_is_refused_with_cause(patient, context, content, expected_error):
    assert get_error(await post_document(patient, content, "a.pdf")) == expected_error
    await assert_nothing_stored(context)


async def test_heic_named_jpeg_gets_type_and_extension_from_content(patient):
    document = await upload_document(patient, create_heic(), "IMG_1.jpeg", "image/jpeg")

    assert (document["mimeType"], document["fileName"]) == ("image/heic", "IMG_1.heic")


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("रक्त जाँच.pdf", "रक्त जाँच.pdf"),
        ("../../etc/report.PDF", "report.pdf"),
        ("results 1.2", "results 1.2.pdf"),
        ("..", "document.pdf"),
    ],
)
async def test_download_names_file(patient, file_name, expected_name):
    document = await upload_document(patient, SMALL_PDF, file_name)

    response = await patient.client.get(f"/documents/{document['id']}")

    disposition = unquote(response.headers["content-disposition"])
    assert disposition == f"attachment; filename*=UTF-8''{expected_name}"


@pytest.mark.parametrize("fields", [{"title": " "}, {"title": "a" * 121}, {"category": "x"}])
async def test_upload_refuses_invalid_field(patient, fields):
    assert get_error(await post_document(patient, **fields)) == (422, "invalid_request")


async def test_staff_upload_requires_patient_id(doctor):
    assert get_error(await post_document(doctor)) == (422, "invalid_request")


async def test_upload_writes_no_plaintext_to_disk(patient, context, monkeypatch):
    marker = b"AMH 12.9 pmol/L"
    rollovers = []
    monkeypatch.setattr(tempfile.SpooledTemporaryFile, "rollover", rollovers.append)
    document = await upload_document(
        patient, (b"%" + marker + b"\n" + SMALL_PDF).ljust(2 * MEGABYTE)
    )
    get_json(await patient.client.get(f"/documents/{document['id']}/thumbnail"))

    contents = [path.read_bytes() for path in list_stored_files(context)]

    assert len(contents) == 2
    assert not any(text in content for content in contents for text in (marker, b"JFIF"))
    assert rollovers == []


async def test_parallel_uploads_with_one_client_id_leave_one_file(patient, context, clock):
    documents = await asyncio.gather(*(upload_document(patient, clientId="a") for _ in range(10)))
    clock.advance(hours=24)
    await jobs.delete_orphaned_files(context)

    (document_id,) = {document["id"] for document in documents}
    assert len(list_stored_files(context)) == 1
    assert (await patient.client.get(f"/documents/{document_id}")).content == SMALL_PDF


async def test_client_id_of_another_file_is_refused(patient):
    await upload_document(patient, clientId="a")

    assert (await post_document(patient, SMALL_PDF + b" ", clientId="a")).status_code == 409


async def test_client_id_of_another_patient_is_refused(doctor, patient, other_patient):
    await upload_document(doctor, clientId="a", patientId=str(patient.id))

    response = await post_document(doctor, clientId="a", patientId=str(other_patient.id))

    assert response.status_code == 409


@pytest.mark.usefixtures("interrupted_upload")
@pytest.mark.parametrize(
    ("age_hours", "expected_status", "expected_file_count"),
    [(23, "uploading", 1), (24, "failed", 0)],
)
async def test_interrupted_upload_fails_after_24_hours(
    context, clock, age_hours, expected_status, expected_file_count
):
    clock.advance(hours=age_hours)

    for job in jobs.JOBS:
        await job.function(context)

    (document,) = await list_rows(context, Document)
    assert document.status == expected_status
    assert len(list_stored_files(context)) == expected_file_count


@pytest.mark.usefixtures("interrupted_upload")
async def test_retry_completes_failed_upload(patient, context, clock):
    clock.advance(hours=24)
    for job in jobs.JOBS:
        await job.function(context)

    document = await upload_document(patient, clientId="a")

    assert (await patient.client.get(f"/documents/{document['id']}")).content == SMALL_PDF
    assert await list_rows(context, FileDeletion) == []


@pytest.mark.usefixtures("interrupted_upload")
async def test_interrupted_upload_is_listed_only_for_uploader(patient, doctor):
    url = f"/patients/{patient.id}/documents"

    assert len(get_json(await patient.client.get(url))["items"]) == 1
    assert get_json(await doctor.client.get(url))["items"] == []


@pytest.mark.usefixtures("interrupted_upload")
async def test_interrupted_upload_cannot_be_downloaded(patient, context):
    (document,) = await list_rows(context, Document)

    response = await patient.client.get(f"/documents/{document.id}")

    assert get_error(response) == (409, "document_not_stored")
