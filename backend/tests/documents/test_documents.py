import pytest

from app.features.documents import jobs, storage
from app.features.documents.models import Document, FileDeletion
from tests.documents.factories import list_stored_files, upload_document
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json

EDIT = {"title": "Scan", "category": "scan"}


@pytest.fixture
async def document_url(patient):
    return f"/documents/{(await upload_document(patient))['id']}"


async def list_documents(patient, **params):
    return get_json(await patient.client.get(f"/patients/{patient.id}/documents", params=params))


async def get_reviewed_at(patient):
    return (await list_documents(patient))["items"][0]["reviewedAt"]


async def test_list_pages_newest_first(patient, clock):
    for title in "ABC":
        clock.advance(minutes=1)
        await upload_document(patient, title=title)

    first_page = await list_documents(patient, limit=2)
    second_page = await list_documents(patient, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"] + second_page["items"]] == list("CBA")


async def test_list_filters_by_category(patient):
    await upload_document(patient, category="lab")
    scan = await upload_document(patient, category="scan")

    assert (await list_documents(patient, category="scan"))["items"] == [scan]


async def test_staff_upload_is_listed_for_patient_as_reviewed(patient, coordinator):
    await upload_document(coordinator, patientId=str(patient.id))

    assert await get_reviewed_at(patient) is not None


async def test_staff_opening_document_marks_it_reviewed(patient, doctor, document_url):
    get_json(await doctor.client.get(f"{document_url}/metadata"))

    assert await get_reviewed_at(patient) is not None


async def test_thumbnail_and_patient_view_do_not_mark_reviewed(patient, doctor, document_url):
    get_json(await doctor.client.get(f"{document_url}/thumbnail"))
    get_json(await patient.client.get(f"{document_url}/metadata"))

    assert await get_reviewed_at(patient) is None


async def test_upload_notifies_care_team(patient, doctor, connect_socket):
    socket = await connect_socket(doctor)

    await upload_document(patient)

    assert await socket.wait_for_event("patient:update") == {"patientId": str(patient.id)}


async def test_uploader_edits_title_and_category(patient, document_url):
    get_json(await patient.client.patch(document_url, json=EDIT))

    assert (await list_documents(patient))["items"][0].items() >= EDIT.items()


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_uploader_changes_document(doctor, document_url, method):
    response = await doctor.client.request(method, document_url, json=EDIT)

    assert get_error(response) == (409, "not_uploader")


async def test_delete_removes_row_file_and_thumbnail(patient, context, document_url):
    get_json(await patient.client.get(f"{document_url}/thumbnail"))

    assert (await patient.client.delete(document_url)).status_code == 204
    assert await list_rows(context, Document) == []
    assert list_stored_files(context) == []


async def test_job_finishes_interrupted_delete(patient, context, document_url, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(storage, "delete_files", lambda *_: None)
        await patient.client.delete(document_url)
    assert len(list_stored_files(context)) == 1

    await jobs.delete_orphaned_files(context)

    assert list_stored_files(context) == []
    assert await list_rows(context, FileDeletion) == []


async def test_thumbnail_of_deleted_original_is_not_kept(patient, context):
    storage.write_thumbnail(context.file_store, storage.generate_storage_key(patient.id), b"jpeg")

    assert list_stored_files(context) == []
