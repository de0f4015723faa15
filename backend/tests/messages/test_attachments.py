import pytest

from tests.documents.factories import upload_document
from tests.messages.factories import get_message_page, list_bodies, post_message, send_message
from tests.support.responses import get_error


@pytest.fixture
async def document(patient):
    return await upload_document(patient)


def describe_attachment(document):
    return {name: document[name] for name in ("title", "mimeType", "sizeBytes")}


async def test_sent_message_describes_its_attachment(patient, document):
    message = await send_message(patient, patient, attachmentId=document["id"])

    assert message["attachment"] == describe_attachment(document)


async def test_listed_message_describes_its_attachment(patient, doctor, document):
    await send_message(patient, patient, "", attachmentId=document["id"])

    [message] = (await get_message_page(doctor, patient))["items"]

    assert message["attachment"] == describe_attachment(document)


async def test_repeated_send_returns_the_same_message(patient, document):
    fields = {"clientId": "same", "attachmentId": document["id"]}
    first_message = await send_message(patient, patient, **fields)

    assert await send_message(patient, patient, **fields) == first_message


async def test_message_keeps_only_the_id_of_a_deleted_attachment(patient, document):
    await send_message(patient, patient, attachmentId=document["id"])
    (await patient.client.delete(f"/documents/{document['id']}")).raise_for_status()

    [message] = (await get_message_page(patient, patient))["items"]

    assert (message["attachmentId"], message["attachment"]) == (document["id"], None)


async def test_document_of_another_assigned_patient_is_refused(other_patient, doctor, document):
    response = await post_message(doctor, other_patient, attachmentId=document["id"])

    assert get_error(response) == (422, "invalid_attachment")
    assert await list_bodies(doctor, other_patient) == []
