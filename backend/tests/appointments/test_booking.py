import asyncio
from datetime import datetime

import pytest
from sqlalchemy import delete

from app.db.transaction import begin_system_transaction
from app.features.accounts.models import PatientStatus, UserAccount
from app.features.appointments.availability import free_patient_slots
from app.features.appointments.models import Appointment, AppointmentStatus
from tests.appointments.factories import create_appointment, create_slot
from tests.appointments.steps import (
    book_slot,
    get_availability,
    get_ids,
    get_status_codes,
    hold_slot,
    list_available_ids,
)
from tests.support.clock import START_TIME
from tests.support.database import list_rows, update_profile
from tests.support.responses import get_error, get_json

HORIZON_HOURS = 60 * 24


async def test_booking_copies_slot_and_starts_requested(patient, slot):
    body = get_json(await book_slot(patient, slot, notes=" Scan results "))

    assert datetime.fromisoformat(body["start"]) == slot.start
    assert (body["status"], body["mode"], body["notes"]) == ("requested", "video", "Scan results")
    assert body["doctorName"] == "Dr Helen Marsh"


async def test_doctor_booking_starts_confirmed(patient, doctor, slot):
    assert get_json(await book_slot(patient, slot, doctor))["status"] == "confirmed"


async def test_coordinator_booking_starts_requested(patient, coordinator, slot):
    assert get_json(await book_slot(patient, slot, coordinator))["status"] == "requested"


async def test_notes_over_500_characters_are_refused(patient, slot):
    assert get_error(await book_slot(patient, slot, notes="a" * 501)) == (422, "invalid_request")


async def test_availability_spans_24_hours_to_60_days(context, patient, doctor):
    hours = [23.5, 24, HORIZON_HOURS, HORIZON_HOURS + 0.5]
    slots = [await create_slot(context, doctor, hours_ahead) for hours_ahead in hours]

    assert await list_available_ids(patient) == get_ids(slots[1], slots[2])


async def test_availability_omits_other_doctors(context, patient, other_doctor):
    await create_slot(context, other_doctor)

    assert await list_available_ids(patient) == []


async def test_booking_refuses_another_doctors_slot(context, patient, other_doctor):
    slot = await create_slot(context, other_doctor)

    assert get_error(await book_slot(patient, slot)) == (409, "slot_taken")


async def test_booking_refuses_slot_beyond_60_days(context, patient, doctor):
    slot = await create_slot(context, doctor, HORIZON_HOURS + 1)

    assert get_error(await book_slot(patient, slot)) == (409, "slot_taken")


async def test_24_hour_notice_applies_to_every_role(context, patient, doctor, coordinator):
    slot = await create_slot(context, doctor, 23.9)

    for actor in (patient, doctor, coordinator):
        assert get_error(await book_slot(patient, slot, actor)) == (409, "slot_too_soon")


async def test_ten_parallel_bookings_of_one_slot_create_one(context, create_patient, slot):
    patients = [await create_patient() for _ in range(10)]

    responses = await asyncio.gather(*(book_slot(patient, slot) for patient in patients))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "slot_taken")] * 9
    assert len(await list_rows(context, Appointment)) == 1


async def test_parallel_bookings_by_one_patient_stop_at_three(context, patient, doctor):
    slots = [await create_slot(context, doctor, 48 + index) for index in range(8)]

    responses = await asyncio.gather(*(book_slot(patient, slot) for slot in slots))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "appointment_limit_reached")] * 5
    assert len(await list_rows(context, Appointment)) == 3


async def test_repeated_booking_returns_the_same_appointment(patient, slot):
    responses = await asyncio.gather(*(book_slot(patient, slot) for _ in range(5)))

    assert len({get_json(response)["id"] for response in responses}) == 1


async def test_limit_applies_to_staff(context, patient, doctor, slot):
    for hours_ahead in (30, 31, 32):
        await create_appointment(context, patient, doctor, hours_ahead)

    assert get_error(await book_slot(patient, slot, doctor)) == (409, "appointment_limit_reached")


async def test_limit_ignores_past_and_cancelled_appointments(context, patient, doctor, slot):
    for hours_ahead in (-5, 30, 31):
        await create_appointment(context, patient, doctor, hours_ahead)
    await create_appointment(context, patient, doctor, 32, AppointmentStatus.CANCELLED)

    assert (await book_slot(patient, slot)).status_code == 201


@pytest.mark.parametrize(
    ("profile_values", "code"),
    [
        ({"status": PatientStatus.DISCHARGED}, "patient_discharged"),
        ({"deletion_requested_at": START_TIME}, "deletion_pending"),
        ({"assigned_doctor_id": None}, "no_doctor_assigned"),
    ],
)
async def test_restriction_blocks_booking(context, patient, slot, profile_values, code):
    await update_profile(context, patient.id, **profile_values)

    assert (await get_availability(patient))["restriction"] == code
    assert get_error(await hold_slot(patient, slot)) == (409, code)
    assert get_error(await book_slot(patient, slot)) == (409, code)


async def test_held_slot_is_listed_only_for_its_holder(patient, other_patient, slot):
    await hold_slot(patient, slot)

    assert await list_available_ids(patient) == get_ids(slot)
    assert await list_available_ids(other_patient) == []


async def test_held_slot_is_bookable_only_by_its_holder(patient, other_patient, slot):
    await hold_slot(patient, slot)

    assert get_error(await book_slot(other_patient, slot)) == (409, "slot_taken")
    assert (await book_slot(patient, slot)).status_code == 201


async def test_expired_hold_frees_its_slot(clock, patient, other_patient, slot):
    await hold_slot(patient, slot)

    clock.advance(minutes=5)

    assert await list_available_ids(other_patient) == get_ids(slot)
    assert (await book_slot(other_patient, slot)).status_code == 201
    assert get_error(await book_slot(patient, slot)) == (409, "slot_taken")


async def test_repeated_hold_keeps_its_expiry(clock, patient, slot):
    await hold_slot(patient, slot)
    clock.advance(minutes=4)

    assert get_json(await hold_slot(patient, slot))["expiresAt"] == "2027-01-11T09:05:00Z"


async def test_hold_after_another_patients_expiry_lasts_5_minutes(
    clock, patient, other_patient, slot
):
    await hold_slot(other_patient, slot)
    clock.advance(minutes=6)

    assert get_json(await hold_slot(patient, slot))["expiresAt"] == "2027-01-11T09:11:00Z"


async def test_parallel_holds_leave_a_patient_with_one(context, patient, other_patient, doctor):
    slots = [await create_slot(context, doctor, 48 + index) for index in range(5)]

    responses = await asyncio.gather(*(hold_slot(patient, slot) for slot in slots))

    assert get_status_codes(responses) == [200] * 5
    assert len(await list_available_ids(other_patient)) == 4


async def test_parallel_requests_for_each_others_hold_do_not_deadlock(
    context, patient, other_patient, doctor, slot
):
    other_slot = await create_slot(context, doctor, 80)
    await hold_slot(patient, slot)
    await hold_slot(other_patient, other_slot)

    responses = await asyncio.gather(hold_slot(patient, other_slot), hold_slot(other_patient, slot))

    assert get_status_codes(responses) == [409, 409]


async def test_released_hold_frees_its_slot(patient, other_patient, slot):
    await hold_slot(patient, slot)

    await patient.client.delete(f"/patients/{patient.id}/slots/{slot.id}/hold")

    assert await list_available_ids(other_patient) == get_ids(slot)


async def test_release_ignores_another_patients_hold(patient, other_patient, slot):
    await hold_slot(other_patient, slot)

    await patient.client.delete(f"/patients/{patient.id}/slots/{slot.id}/hold")

    assert await list_available_ids(patient) == []


async def test_release_after_booking_keeps_the_slot_booked(patient, other_patient, slot):
    await hold_slot(patient, slot)
    await book_slot(patient, slot)

    await patient.client.delete(f"/patients/{patient.id}/slots/{slot.id}/hold")

    assert await list_available_ids(other_patient) == []


async def test_free_patient_slots_frees_held_and_booked_slots(
    context, patient, other_patient, slot, appointment
):
    await hold_slot(patient, slot)

    async with begin_system_transaction(context) as transaction:
        await free_patient_slots(transaction, patient.id)
        await transaction.db.execute(delete(UserAccount).filter_by(id=patient.id))

    assert await list_available_ids(other_patient) == [str(slot.id), str(appointment.slot_id)]
