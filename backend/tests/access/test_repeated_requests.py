"""The app repeats a request whose response it lost. It must still create one record, once."""

import asyncio

import pytest

from tests.support.database import list_audit_entries
from tests.support.responses import get_error, get_json

RECORD_CREATION_IDS = [
    "book_appointment",
    "create_hormone_result",
    "create_post",
    "request_export",
    "send_message",
    "upload_document",
]
DELETION_PATH_BY_OPERATION_ID = {
    "create_post": "/updates/{id}",
    "save_cycle": "/cycles/{id}",
    "save_invoice_draft": "/invoices/{id}",
    "save_prior_treatment": "/patients/{patient_id}/prior-treatments/{id}",
    "upload_document": "/documents/{id}",
}


@pytest.fixture
def list_creations(context, patient, case):
    async def list_entries():
        entries = await list_audit_entries(
            context, patient.id, actor_id=case.actor.id, action="create"
        )
        return [entry for entry in entries if entry.resource != "session"]

    return list_entries


@pytest.mark.parametrize("operation_id", RECORD_CREATION_IDS)
async def test_parallel_repeats_audit_one_creation_of_the_record(
    case, send_request, list_creations
):
    responses = await asyncio.gather(*(send_request(case.actor.client) for _ in range(4)))

    [record_id] = {get_json(response)["id"] for response in responses}
    assert [str(entry.resource_id) for entry in await list_creations()] == [record_id]


@pytest.mark.parametrize("operation_id", RECORD_CREATION_IDS)
async def test_repeat_is_audited_as_a_read_of_the_record(case, send_request, context, patient):
    record_id = get_json(await send_request(case.actor.client))["id"]

    await send_request(case.actor.client)

    entry = (await list_audit_entries(context, patient.id))[-1]
    assert (entry.action, str(entry.resource_id)) == ("read", record_id)


@pytest.mark.parametrize("operation_id", ["request_deletion"])
async def test_repeated_deletion_request_audits_one_creation(case, send_request, list_creations):
    for _ in range(2):
        get_json(await send_request(case.actor.client))

    assert len(await list_creations()) == 1


@pytest.mark.parametrize("operation_id", DELETION_PATH_BY_OPERATION_ID)
async def test_repeat_after_deletion_is_refused(operation_id, case, send_request, patient):
    response = await send_request(case.actor.client)
    record_id = case.path.get("treatmentId") or get_json(response)["id"]
    path = DELETION_PATH_BY_OPERATION_ID[operation_id].format(id=record_id, patient_id=patient.id)
    (await case.actor.client.delete(path)).raise_for_status()

    assert get_error(await send_request(case.actor.client)) == (409, "record_deleted")
