import asyncio
from uuid import uuid4

import pytest

from app.features.notifications.models import Notification
from tests.messages.factories import get_message_page, list_bodies, post_message, send_message
from tests.support.database import list_rows, update_profile
from tests.support.responses import get_error


async def test_doctor_reads_patients_message_unchanged(patient, doctor):
    body = "<b>नमस्ते</b> 100% 'quoted'\nsecond line 🌱"

    await send_message(patient, patient, body)

    assert await list_bodies(doctor, patient) == [body]


async def test_reply_keeps_sender_name_after_handover(context, patient, doctor, other_doctor):
    await send_message(doctor, patient)
    await update_profile(context, patient.id, assigned_doctor_id=other_doctor.id)

    [message] = (await get_message_page(patient, patient))["items"]

    assert (message["senderName"], message["senderRole"]) == ("Dr Helen Marsh", "doctor")


@pytest.mark.parametrize(("body", "status"), [("a" * 4000, 201), ("a" * 4001, 422), (" \n", 422)])
async def test_body_has_1_to_4000_characters(patient, body, status):
    assert (await post_message(patient, patient, body)).status_code == status


async def test_same_client_id_in_parallel_stores_one_message(patient):
    messages = await asyncio.gather(
        *(send_message(patient, patient, clientId="same") for _ in range(10))
    )

    assert len({message["id"] for message in messages}) == 1
    assert await list_bodies(patient, patient) == ["Hello"]


async def test_client_id_of_other_thread_is_refused(patient, other_patient, doctor):
    await send_message(doctor, patient, clientId="same")

    assert (await post_message(doctor, other_patient, clientId="same")).status_code == 409


async def test_messages_in_same_millisecond_are_fetched_once_in_order(patient, doctor):
    first = await send_message(patient, patient, "first")
    await send_message(patient, patient, "second")
    await send_message(patient, patient, "third")

    assert await list_bodies(doctor, patient, after=first["sentAt"]) == ["third", "second"]


async def test_parallel_messages_get_distinct_sent_at(patient, doctor):
    messages = await asyncio.gather(
        *(send_message(sender, patient) for sender in [patient, doctor] * 4)
    )

    assert len({message["sentAt"] for message in messages}) == 8


async def test_cursor_continues_history(patient):
    for body in ("1", "2", "3"):
        await send_message(patient, patient, body)
    first_page = await get_message_page(patient, patient, limit=2)

    last_page = await get_message_page(patient, patient, limit=2, cursor=first_page["nextCursor"])

    assert ([item["body"] for item in last_page["items"]], last_page["nextCursor"]) == (["1"], None)


async def test_unknown_attachment_stores_no_message(patient):
    response = await post_message(patient, patient, attachmentId=str(uuid4()))

    assert get_error(response) == (422, "invalid_attachment")
    assert await list_bodies(patient, patient) == []


async def test_patients_message_notifies_care_team_once(context, patient, doctor, coordinator):
    await send_message(patient, patient, clientId="same")
    await send_message(patient, patient, clientId="same")

    recipient_ids = [row.recipient_id for row in await list_rows(context, Notification)]
    assert sorted(recipient_ids) == sorted([doctor.id, coordinator.id])


async def test_61st_message_in_one_minute_is_rate_limited(patient):
    for _ in range(60):
        await send_message(patient, patient)

    assert get_error(await post_message(patient, patient)) == (429, "rate_limited")
