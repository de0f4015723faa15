from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from app.core.actor import Role
from app.db.transaction import Transaction
from app.features.appointments.models import (
    Appointment,
    AppointmentMode,
    AppointmentStatus,
    Slot,
    SlotState,
)
from dev.seed.people import SampleClinic

SLOT_DURATION = timedelta(minutes=30)
VIDEO_URL = "https://video.anara.example/consultation"
VIDEO_TIMES = [time(9), time(9, 30), time(10), time(11), time(14), time(14, 30)]
IN_PERSON_TIMES = [time(11, 30), time(12), time(15, 30)]
SATURDAY = 6


async def insert_appointment(
    transaction: Transaction,
    patient_id: UUID,
    doctor_id: UUID,
    start: datetime,
    status: AppointmentStatus,
    mode: AppointmentMode = AppointmentMode.VIDEO,
    notes: str = "",
    **fields: Any,
) -> Appointment:
    """Insert an appointment with its booked slot, without applying the booking rules."""
    timing = {"doctor_id": doctor_id, "start": start, "end": start + SLOT_DURATION, "mode": mode}
    appointment = Appointment(
        patient_id=patient_id,
        status=status,
        notes=notes,
        updated_at=transaction.now,
        **timing,
        **fields,
    )
    if status != AppointmentStatus.CANCELLED:
        slot = Slot(state=SlotState.BOOKED, **timing)
        transaction.db.add(slot)
        await transaction.db.flush()
        appointment.slot_id = slot.id
    transaction.db.add(appointment)
    await transaction.db.flush()
    return appointment


def get_clinic_time(transaction: Transaction, day_offset: int, wall_time: time) -> datetime:
    """Return `wall_time` on the first weekday at least `day_offset` days from today."""
    zone = ZoneInfo(transaction.context.settings.clinic.time_zone)
    day: date = transaction.now.astimezone(zone).date() + timedelta(days=day_offset)
    while day.isoweekday() >= SATURDAY:
        day += timedelta(days=-1 if day_offset < 0 else 1)
    return datetime.combine(day, wall_time, zone)


async def seed_free_slots(transaction: Transaction, doctor_id: UUID, weekdays: set[int]) -> None:
    booked = set(await transaction.db.scalars(select(Slot.start).filter_by(doctor_id=doctor_id)))
    mode_by_start = {
        get_clinic_time(transaction, day_offset, wall_time): (
            AppointmentMode.VIDEO if wall_time in VIDEO_TIMES else AppointmentMode.IN_PERSON
        )
        for day_offset in range(90)
        for wall_time in VIDEO_TIMES + IN_PERSON_TIMES
    }
    transaction.db.add_all(
        Slot(doctor_id=doctor_id, start=start, end=start + SLOT_DURATION, mode=mode)
        for start, mode in mode_by_start.items()
        if start.isoweekday() in weekdays and start not in booked
    )


async def seed_appointments(transaction: Transaction, clinic: SampleClinic) -> None:
    async def add(
        patient_id: UUID, day_offset: int, wall_time: time, status: AppointmentStatus, **fields: Any
    ) -> None:
        start = get_clinic_time(transaction, day_offset, wall_time)
        mode = AppointmentMode.VIDEO if wall_time in VIDEO_TIMES else AppointmentMode.IN_PERSON
        await insert_appointment(
            transaction, patient_id, clinic.doctor.id, start, status, mode, **fields
        )

    priya, others = clinic.patient_id, clinic.other_patient_ids
    await add(priya, -62, time(9), AppointmentStatus.COMPLETED, notes="First consultation.")
    await add(
        priya,
        -34,
        time(14),
        AppointmentStatus.CANCELLED,
        cancelled_by=Role.COORDINATOR,
        cancellation_reason="Dr Marsh has been called to theatre. We are sorry for the change.",
    )
    await add(priya, -27, time(11), AppointmentStatus.COMPLETED)
    await add(
        priya,
        4,
        time(10),
        AppointmentStatus.CONFIRMED,
        notes="I would like to go through my blood test and the dates for travelling to London.",
        video_url=VIDEO_URL,
    )
    await add(priya, 23, time(11, 30), AppointmentStatus.REQUESTED)
    await add(others["erin"], -9, time(9, 30), AppointmentStatus.NO_SHOW)
    await add(others["mei"], -1, time(9), AppointmentStatus.CONFIRMED, video_url=VIDEO_URL)
    await add(others["sophie"], 0, time(9, 30), AppointmentStatus.CONFIRMED, video_url=VIDEO_URL)
    await add(others["joanna"], 0, time(12), AppointmentStatus.CONFIRMED)
    await add(others["tom"], 0, time(15, 30), AppointmentStatus.CONFIRMED)
    await add(others["ritika"], 2, time(9), AppointmentStatus.CONFIRMED)
    await add(
        others["erin"],
        2,
        time(14),
        AppointmentStatus.REQUESTED,
        notes="My partner would like to join from work.",
    )
    await seed_free_slots(transaction, clinic.doctor.id, {1, 2, 4, 5})
    await seed_free_slots(transaction, clinic.other_doctor.id, {3, 5})
