"""Inserts slots and appointments directly, so a test can create states that the API refuses."""

from datetime import timedelta

from app.db.transaction import begin_system_transaction
from app.features.appointments.models import AppointmentMode, AppointmentStatus, Slot
from dev.seed.appointments import insert_appointment

SLOT_DURATION = timedelta(minutes=30)


async def create_slot(context, doctor, hours_ahead=72, *, start=None, mode=AppointmentMode.VIDEO):
    start = start or context.clock() + timedelta(hours=hours_ahead)
    slot = Slot(doctor_id=doctor.id, start=start, end=start + SLOT_DURATION, mode=mode)
    async with begin_system_transaction(context) as transaction:
        transaction.db.add(slot)
    return slot


async def create_appointment(
    context, patient, doctor, hours_ahead=96, status=AppointmentStatus.CONFIRMED, **fields
):
    """Insert an appointment and its slot. `fields` are other columns of Appointment."""
    start = context.clock() + timedelta(hours=hours_ahead)
    async with begin_system_transaction(context) as transaction:
        return await insert_appointment(transaction, patient.id, doctor.id, start, status, **fields)
