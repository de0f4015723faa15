import asyncio

import pytest

from app.features.appointments.models import AppointmentMode, AppointmentStatus
from tests.appointments.factories import create_appointment, create_slot
from tests.appointments.steps import (
    book_slot,
    cancel_appointment,
    confirm_appointment,
    get_appointment,
    get_status_codes,
    list_available_ids,
    move_appointment,
)
from tests.support.database import update_profile
from tests.support.responses import get_error, get_json

VIDEO_URL = "https://video.example/room?pin=1"


@pytest.fixture
async def requested_appointment(context, patient, doctor):
    return await create_appointment(context, patient, doctor, status=AppointmentStatus.REQUESTED)


@pytest.fixture
async def imminent_appointment(context, patient, doctor):
    return await create_appointment(context, patient, doctor, 20)


def set_video_url(actor, appointment, video_url):
    url = f"/appointments/{appointment.id}/video-url"
    return actor.client.put(url, json={"videoUrl": video_url})


def record_outcome(actor, appointment, status):
    return actor.client.put(f"/appointments/{appointment.id}/outcome", json={"status": status})


async def test_reschedule_swaps_slots_and_returns_to_requested(patient, appointment, slot):
    body = get_json(await move_appointment(patient, appointment, slot))

    assert (body["slotId"], body["status"]) == (str(slot.id), "requested")
    assert await list_available_ids(patient) == [str(appointment.slot_id)]


async def test_coordinators_reschedule_returns_to_requested(coordinator, appointment, slot):
    assert get_json(await move_appointment(coordinator, appointment, slot))["status"] == "requested"


async def test_doctors_reschedule_is_confirmed_like_their_booking(
    doctor, requested_appointment, slot
):
    body = get_json(await move_appointment(doctor, requested_appointment, slot))

    assert body["status"] == "confirmed"


async def test_failed_reschedule_keeps_the_appointment(patient, other_patient, appointment, slot):
    await book_slot(other_patient, slot)
    expected = await get_appointment(patient, appointment)

    response = await move_appointment(patient, appointment, slot)

    assert get_error(response) == (409, "slot_taken")
    assert await get_appointment(patient, appointment) == expected
    assert await list_available_ids(other_patient) == []


async def test_parallel_moves_to_one_slot_move_one_appointment(
    context, patient, other_patient, doctor, appointment, slot
):
    other_appointment = await create_appointment(context, other_patient, doctor, 100)

    responses = await asyncio.gather(
        move_appointment(patient, appointment, slot),
        move_appointment(other_patient, other_appointment, slot),
    )

    assert get_status_codes(responses) == [200, 409]
    assert len(await list_available_ids(patient)) == 1


async def test_reschedule_is_allowed_at_the_limit(context, patient, doctor, appointment, slot):
    for hours_ahead in (30, 31):
        await create_appointment(context, patient, doctor, hours_ahead)

    assert (await move_appointment(patient, appointment, slot)).status_code == 200


async def test_moving_a_past_appointment_counts_towards_the_limit(context, patient, doctor, slot):
    past_appointment = await create_appointment(context, patient, doctor, -2)
    for hours_ahead in (30, 31, 32):
        await create_appointment(context, patient, doctor, hours_ahead)

    response = await move_appointment(doctor, past_appointment, slot)

    assert get_error(response) == (409, "appointment_limit_reached")


async def test_reschedule_removes_the_video_url(patient, doctor, appointment, slot):
    await set_video_url(doctor, appointment, VIDEO_URL)

    assert get_json(await move_appointment(patient, appointment, slot))["videoUrl"] is None


async def test_reschedule_after_handover_uses_the_new_doctor(
    context, patient, other_doctor, appointment
):
    await update_profile(context, patient.id, assigned_doctor_id=other_doctor.id)
    slot = await create_slot(context, other_doctor)

    body = get_json(await move_appointment(other_doctor, appointment, slot))

    assert (body["doctorName"], body["status"]) == ("Dr Daniel Reyes", "confirmed")


async def test_patient_cannot_change_within_24_hours(patient, imminent_appointment, slot):
    expected = (409, "change_window_closed")

    assert get_error(await cancel_appointment(patient, imminent_appointment)) == expected
    assert get_error(await move_appointment(patient, imminent_appointment, slot)) == expected


async def test_patient_can_cancel_exactly_24_hours_ahead(clock, patient, appointment):
    clock.advance(hours=72)

    assert get_json(await cancel_appointment(patient, appointment))["cancelledBy"] == "patient"


async def test_staff_can_move_within_24_hours(coordinator, imminent_appointment, slot):
    assert (await move_appointment(coordinator, imminent_appointment, slot)).status_code == 200


async def test_staff_can_cancel_within_24_hours(coordinator, imminent_appointment):
    body = get_json(await cancel_appointment(coordinator, imminent_appointment, reason="Illness"))

    assert (body["cancelledBy"], body["cancellationReason"]) == ("coordinator", "Illness")


async def test_staff_cancellation_requires_a_reason(doctor, appointment):
    response = await cancel_appointment(doctor, appointment, reason="  ")

    assert get_error(response) == (422, "invalid_request")


async def test_cancellation_frees_the_slot(context, patient, other_patient, appointment):
    await cancel_appointment(patient, appointment)

    url = f"/patients/{other_patient.id}/appointments"
    response = await other_patient.client.post(url, json={"slotId": str(appointment.slot_id)})
    assert response.status_code == 201


async def test_cancelled_appointment_cannot_be_moved(patient, appointment, slot):
    await cancel_appointment(patient, appointment)

    response = await move_appointment(patient, appointment, slot)

    assert get_error(response) == (409, "appointment_changed")


async def test_doctor_confirms_a_request(doctor, requested_appointment):
    assert (
        get_json(await confirm_appointment(doctor, requested_appointment))["status"] == "confirmed"
    )


async def test_only_the_doctor_confirms(patient, coordinator, requested_appointment):
    for actor in (patient, coordinator):
        response = await confirm_appointment(actor, requested_appointment)

        assert get_error(response) == (403, "no_access")


async def test_confirming_a_cancelled_booking_is_refused(patient, doctor, requested_appointment):
    await cancel_appointment(patient, requested_appointment)

    response = await confirm_appointment(doctor, requested_appointment)

    assert get_error(response) == (409, "appointment_changed")


async def test_parallel_confirmation_never_undoes_a_cancellation(context, patient, doctor):
    for hours_ahead in range(48, 58):
        appointment = await create_appointment(
            context, patient, doctor, hours_ahead, AppointmentStatus.REQUESTED
        )

        await asyncio.gather(
            cancel_appointment(patient, appointment), confirm_appointment(doctor, appointment)
        )

        assert (await get_appointment(patient, appointment))["status"] == "cancelled"


async def test_confirming_a_moved_booking_is_refused(patient, doctor, requested_appointment, slot):
    await move_appointment(patient, requested_appointment, slot)

    response = await confirm_appointment(doctor, requested_appointment)

    assert get_error(response) == (409, "appointment_changed")


async def test_new_doctor_cannot_confirm_a_former_doctors_booking(
    context, patient, other_doctor, requested_appointment
):
    await update_profile(context, patient.id, assigned_doctor_id=other_doctor.id)

    response = await confirm_appointment(other_doctor, requested_appointment)

    assert get_error(response) == (409, "appointment_changed")


async def test_patient_sees_the_video_url(patient, coordinator, appointment):
    await set_video_url(coordinator, appointment, VIDEO_URL)

    assert (await get_appointment(patient, appointment))["videoUrl"] == VIDEO_URL


@pytest.mark.parametrize("url", ["http://video.example", "javascript:alert(1)", "https://", "room"])
async def test_video_url_must_be_https(doctor, appointment, url):
    assert get_error(await set_video_url(doctor, appointment, url)) == (422, "invalid_request")


async def test_patient_cannot_set_the_video_url(patient, appointment):
    assert get_error(await set_video_url(patient, appointment, VIDEO_URL)) == (403, "no_access")


async def test_in_person_appointment_takes_no_video_url(context, patient, doctor):
    appointment = await create_appointment(context, patient, doctor, mode=AppointmentMode.IN_PERSON)

    response = await set_video_url(doctor, appointment, VIDEO_URL)

    assert get_error(response) == (409, "appointment_changed")


async def test_outcome_is_refused_before_the_start(doctor, appointment):
    response = await record_outcome(doctor, appointment, "completed")

    assert get_error(response) == (409, "appointment_not_started")


async def test_outcome_can_be_corrected(clock, doctor, coordinator, appointment):
    clock.advance(hours=97)
    await record_outcome(coordinator, appointment, "no_show")

    assert get_json(await record_outcome(doctor, appointment, "completed"))["status"] == "completed"


async def test_cancelled_appointment_takes_no_outcome(context, patient, doctor):
    appointment = await create_appointment(
        context, patient, doctor, -2, AppointmentStatus.CANCELLED
    )

    response = await record_outcome(doctor, appointment, "no_show")

    assert get_error(response) == (409, "appointment_changed")


async def test_patient_cannot_record_an_outcome(clock, patient, appointment):
    clock.advance(hours=97)

    assert get_error(await record_outcome(patient, appointment, "completed")) == (403, "no_access")
