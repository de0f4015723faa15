import asyncio

import pytest

from app.features.appointments.models import AppointmentStatus
from app.features.notifications import delivery
from app.features.notifications.delivery import BATCH_SIZE, MAX_ATTEMPT_COUNT, deliver_notifications
from app.features.notifications.models import Notification, PushToken
from tests.appointments.factories import create_appointment
from tests.notifications.factories import queue_reminder, register_token
from tests.support.database import list_rows
from tests.updates.factories import post_update


@pytest.mark.parametrize("platform", ["ios", "android"])
async def test_push_is_delivered_after_an_outage(
    context, push_server, patient, doctor, clock, platform
):
    await register_token(patient, platform)
    push_server.is_apns_available = push_server.is_fcm_available = False
    await post_update(doctor, patient)
    await deliver_notifications(context)
    assert push_server.pushes == []

    push_server.is_apns_available = push_server.is_fcm_available = True
    clock.advance(minutes=1)
    await deliver_notifications(context)

    assert len(push_server.pushes) == 1


async def test_email_is_delivered_after_an_outage(context, smtp_server, patient, doctor, clock):
    appointment = await create_appointment(
        context, patient, doctor, status=AppointmentStatus.REQUESTED
    )
    smtp_server.is_available = False
    response = await doctor.client.post(
        f"/appointments/{appointment.id}/cancel", json={"reason": "The clinic is closed"}
    )
    await deliver_notifications(context)
    assert (response.is_success, smtp_server.mails) == (True, [])

    smtp_server.is_available = True
    clock.advance(minutes=1)
    await deliver_notifications(context)

    assert [mail.to for mail in smtp_server.mails] == [patient.email]


async def test_retry_waits_for_its_delay(context, smtp_server, patient, clock):
    smtp_server.is_available = False
    await queue_reminder(context, patient)
    await deliver_notifications(context)
    smtp_server.is_available = True
    clock.advance(seconds=59)

    await deliver_notifications(context)

    assert smtp_server.mails == []


async def test_retry_skips_the_phones_that_were_reached(
    context, push_server, patient, doctor, sign_in, clock
):
    android_token = await register_token(patient, "android")
    ios_token = await register_token(await sign_in(patient.id), "ios")
    push_server.is_apns_available = False
    await post_update(doctor, patient)
    await deliver_notifications(context)
    push_server.is_apns_available = True
    clock.advance(minutes=1)

    await deliver_notifications(context)

    assert [push.device_token for push in push_server.pushes] == [android_token, ios_token]


async def test_notification_is_abandoned_after_the_last_attempt(
    context, smtp_server, patient, clock
):
    smtp_server.is_available = False
    await queue_reminder(context, patient)

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        assert await list_rows(context, Notification)
        await deliver_notifications(context)
        clock.advance(hours=1)

    assert await list_rows(context, Notification) == []


@pytest.mark.parametrize("platform", ["ios", "android"])
async def test_unregistered_token_is_removed(context, push_server, patient, doctor, platform):
    push_server.unregistered_tokens.add(await register_token(patient, platform))
    await post_update(doctor, patient)

    await deliver_notifications(context)

    assert (await list_rows(context, PushToken), await list_rows(context, Notification)) == ([], [])


async def test_parallel_jobs_deliver_each_notification_once(context, push_server, patient, doctor):
    await register_token(patient)
    expected_ids = [(await post_update(doctor, patient))["id"] for _ in range(2 * BATCH_SIZE + 1)]

    await asyncio.gather(deliver_notifications(context), deliver_notifications(context))

    assert sorted(push.data["id"] for push in push_server.pushes) == sorted(expected_ids)


async def test_sending_holds_no_database_connection(context, patient, monkeypatch):
    connection_counts = []

    async def record_connection_count(*_):
        connection_counts.append(context.engine.pool.checkedout())

    monkeypatch.setattr(delivery, "send_mail", record_connection_count)
    monkeypatch.setattr(delivery, "send_push", record_connection_count)
    await register_token(patient)
    await queue_reminder(context, patient)

    await deliver_notifications(context)

    assert connection_counts == [0, 0]


async def test_push_is_dropped_when_it_is_not_configured(default_app, push_server, patient, doctor):
    context = default_app.state.context
    await register_token(patient)
    await post_update(doctor, patient)

    await deliver_notifications(context)

    assert (push_server.pushes, await list_rows(context, Notification)) == ([], [])
