import asyncio

import pytest

from app.features.appointments.jobs import queue_reminders
from app.features.appointments.models import AppointmentStatus
from app.features.notifications.models import Notification
from app.features.updates.models import Update
from tests.appointments.factories import create_appointment
from tests.appointments.steps import (
    book_slot,
    cancel_appointment,
    confirm_appointment,
    move_appointment,
)
from tests.support.database import list_rows


async def list_channels(context, recipient):
    notifications = await list_rows(context, Notification, recipient_id=recipient.id)
    return sorted(notification.channel for notification in notifications)


async def list_feed_titles(context):
    return [update.title for update in await list_rows(context, Update)]


async def test_request_notifies_only_the_doctor(context, patient, doctor, slot):
    await book_slot(patient, slot)

    assert await list_channels(context, doctor) == ["push"]
    assert await list_channels(context, patient) == []


async def test_booking_by_staff_notifies_the_patient(context, patient, doctor, slot):
    await book_slot(patient, slot, doctor)

    assert await list_feed_titles(context) == ["An appointment was booked for you"]
    assert await list_channels(context, patient) == ["email", "push"]


async def test_repeated_confirmation_adds_one_linked_feed_entry(context, patient, doctor):
    appointment = await create_appointment(
        context, patient, doctor, status=AppointmentStatus.REQUESTED
    )

    await asyncio.gather(*(confirm_appointment(doctor, appointment) for _ in range(3)))

    [update] = await list_rows(context, Update)
    assert (update.title, update.link_id) == ("Your appointment is confirmed", appointment.id)
    assert await list_channels(context, patient) == ["email", "push"]


async def test_move_by_coordinator_notifies_patient_and_doctor(
    context, patient, doctor, coordinator, appointment, slot
):
    await move_appointment(coordinator, appointment, slot)

    assert await list_feed_titles(context) == ["Your appointment was moved"]
    assert await list_channels(context, patient) == ["email", "push"]
    assert await list_channels(context, doctor) == ["push"]


async def test_cancellation_by_staff_notifies_the_patient(context, patient, doctor, appointment):
    await cancel_appointment(doctor, appointment, reason="Illness")

    assert await list_feed_titles(context) == ["The clinic cancelled your appointment"]
    assert await list_channels(context, patient) == ["email", "push"]


async def test_own_cancellation_adds_a_feed_entry_only(context, patient, appointment):
    await cancel_appointment(patient, appointment)

    assert await list_feed_titles(context) == ["You cancelled your appointment"]
    assert await list_channels(context, patient) == []


async def test_booking_refreshes_the_care_teams_apps(connect_socket, patient, coordinator, slot):
    socket = await connect_socket(coordinator)

    await book_slot(patient, slot)

    assert await socket.wait_for_event("patient:update") == {"patientId": str(patient.id)}


async def test_reminder_is_queued_once(context, patient, doctor):
    await create_appointment(context, patient, doctor, 48)

    await asyncio.gather(queue_reminders(context), queue_reminders(context))
    await queue_reminders(context)

    assert await list_channels(context, patient) == ["email", "push"]


@pytest.mark.parametrize(
    ("hours_ahead", "status"),
    [
        (48.1, AppointmentStatus.CONFIRMED),
        (-1, AppointmentStatus.CONFIRMED),
        (40, AppointmentStatus.REQUESTED),
        (40, AppointmentStatus.CANCELLED),
    ],
)
async def test_reminder_skips_other_appointments(context, patient, doctor, hours_ahead, status):
    await create_appointment(context, patient, doctor, hours_ahead, status)

    await queue_reminders(context)

    assert await list_channels(context, patient) == []


async def test_reminder_is_queued_again_for_a_new_start(context, clock, patient, doctor, slot):
    appointment = await create_appointment(context, patient, doctor, 40)
    await queue_reminders(context)
    await move_appointment(doctor, appointment, slot)
    email_count = (await list_channels(context, patient)).count("email")
    clock.advance(hours=24)

    await queue_reminders(context)

    assert (await list_channels(context, patient)).count("email") == email_count + 1


async def test_cancellation_deletes_an_undelivered_reminder(context, patient, doctor):
    appointment = await create_appointment(context, patient, doctor, 40)
    await queue_reminders(context)

    await cancel_appointment(patient, appointment)

    assert await list_rows(context, Notification, is_reminder=True) == []


async def test_move_deletes_an_undelivered_reminder(context, patient, doctor, slot):
    appointment = await create_appointment(context, patient, doctor, 40)
    await queue_reminders(context)

    await move_appointment(patient, appointment, slot)

    assert await list_rows(context, Notification, is_reminder=True) == []
