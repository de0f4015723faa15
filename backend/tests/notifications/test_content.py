import json

import pytest

from app.features.appointments.models import AppointmentStatus
from app.features.notifications.delivery import deliver_notifications
from tests.appointments.factories import create_appointment
from tests.hormones.factories import create_result
from tests.messages.factories import send_message
from tests.notifications.factories import queue_reminder, register_token
from tests.updates.factories import post_update

PRIVATE_WORDS = ["Priya", "Nair", "Marsh", "ICSI", "AMH", "12.9", "spotting", "Fertility"]


@pytest.mark.parametrize("platform", ["ios", "android"])
async def test_push_data_names_the_linked_item(context, push_server, patient, doctor, platform):
    await register_token(patient, platform)
    link = {"type": "hormone_result", "id": (await create_result(patient, patient))["id"]}
    await post_update(doctor, patient, link=link)

    await deliver_notifications(context)

    [push] = push_server.pushes
    assert (push.text, push.data) == (
        "You have a new update",
        link | {"recipientId": str(patient.id)},
    )


async def test_push_data_names_the_entry_when_it_has_no_link(context, push_server, patient, doctor):
    await register_token(patient)
    update = await post_update(doctor, patient)

    await deliver_notifications(context)

    [push] = push_server.pushes
    assert (push.data["type"], push.data["id"]) == ("update", update["id"])


@pytest.mark.parametrize("platform", ["ios", "android"])
async def test_push_payload_holds_no_name_treatment_result_or_message(
    context, push_server, patient, doctor, platform
):
    await register_token(patient, platform)
    await register_token(doctor, platform)
    await post_update(doctor, patient, title="Your ICSI plan, Priya", body="AMH is 12.9")
    await create_result(doctor, patient, marker="AMH", value="12.9")
    await send_message(patient, patient, "I have some spotting")

    await deliver_notifications(context)

    payloads = json.dumps([push.payload for push in push_server.pushes])
    assert len(push_server.pushes) == 3
    assert [word for word in PRIVATE_WORDS if word in payloads] == []


async def test_email_holds_no_name_treatment_or_result(context, smtp_server, patient, doctor):
    appointment = await create_appointment(
        context, patient, doctor, status=AppointmentStatus.REQUESTED, notes="ICSI and AMH 12.9"
    )
    response = await doctor.client.post(
        f"/appointments/{appointment.id}/cancel", json={"reason": "Dr Marsh is away"}
    )
    response.raise_for_status()

    await deliver_notifications(context)

    [mail] = smtp_server.mails
    assert (mail.to, mail.subject) == (patient.email, "You have an appointment update")
    assert [word for word in PRIVATE_WORDS if word in mail.text] == []


async def test_reminder_has_its_own_text_on_both_channels(
    context, push_server, smtp_server, patient
):
    await register_token(patient)
    await queue_reminder(context, patient)

    await deliver_notifications(context)

    texts = [push_server.pushes[0].text, smtp_server.mails[0].subject]
    assert texts == ["You have an appointment coming up"] * 2
