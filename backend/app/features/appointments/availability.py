"""Which slots a patient can book, and the holds on them.

A writer locks the patient and then the slots, in id order, so concurrent bookings cannot deadlock.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, or_, select, update

from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_patient_access, lock_patient
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.models import PatientProfile, PatientStatus
from app.features.appointments.models import Appointment, Slot, SlotState
from app.features.appointments.queries import IS_ACTIVE
from app.features.appointments.schemas import (
    AvailabilityResponse,
    BookingRestriction,
    SlotHoldResponse,
    SlotResponse,
)
from app.features.audit.models import AuditAction, AuditResource

MIN_NOTICE = timedelta(hours=24)
BOOKING_HORIZON = timedelta(days=60)
HOLD_DURATION = timedelta(minutes=5)
MAX_FUTURE_APPOINTMENTS = 3

FREE_SLOT_VALUES = {"state": SlotState.FREE, "holder_id": None, "hold_expires_at": None}
# An expired hold stays on its row: every reader checks the expiry, so no job is needed.
IS_FREE = or_(
    Slot.state == SlotState.FREE,
    and_(Slot.state == SlotState.HELD, Slot.hold_expires_at <= bindparam("now")),
)
IS_AVAILABLE = or_(IS_FREE, Slot.holder_id == bindparam("patient_id"))
COUNT_FUTURE_APPOINTMENTS = select(func.count()).where(
    Appointment.patient_id == bindparam("patient_id"),
    IS_ACTIVE,
    Appointment.start > bindparam("now"),
)
SELECT_BOOKING_STATUS = select(
    PatientProfile.status,
    PatientProfile.deletion_requested_at,
    PatientProfile.assigned_doctor_id,
    COUNT_FUTURE_APPOINTMENTS.scalar_subquery().label("future_count"),
).where(PatientProfile.patient_id == bindparam("patient_id"))
SELECT_AVAILABLE_SLOTS = (
    select(Slot.id, Slot.start, Slot.end, Slot.mode)
    .where(
        Slot.doctor_id == bindparam("doctor_id"),
        Slot.start.between(bindparam("earliest_start"), bindparam("latest_start")),
        IS_AVAILABLE,
    )
    .order_by(Slot.start)
)


async def fetch_booking_status(
    transaction: Transaction, patient_id: UUID
) -> tuple[UUID | None, BookingRestriction | None]:
    """Return the assigned doctor's id, and the first rule that prevents another booking."""
    parameters = {"patient_id": patient_id, "now": transaction.now}
    row = (await transaction.connection.execute(SELECT_BOOKING_STATUS, parameters)).one()
    restriction = None
    if row.status is PatientStatus.DISCHARGED:
        restriction = BookingRestriction.PATIENT_DISCHARGED
    elif row.deletion_requested_at:
        restriction = BookingRestriction.DELETION_PENDING
    elif row.assigned_doctor_id is None:
        restriction = BookingRestriction.NO_DOCTOR_ASSIGNED
    elif row.future_count >= MAX_FUTURE_APPOINTMENTS:
        restriction = BookingRestriction.APPOINTMENT_LIMIT_REACHED
    return row.assigned_doctor_id, restriction


async def get_availability(caller: Caller, patient_id: UUID) -> AvailabilityResponse:
    async with begin_patient_read(caller, patient_id, AuditResource.APPOINTMENT) as transaction:
        doctor_id, restriction = await fetch_booking_status(transaction, patient_id)
        result = await transaction.connection.execute(
            SELECT_AVAILABLE_SLOTS,
            {
                "doctor_id": doctor_id,
                "patient_id": patient_id,
                "now": transaction.now,
                "earliest_start": transaction.now + MIN_NOTICE,
                "latest_start": transaction.now + BOOKING_HORIZON,
            },
        )
    slots = [SlotResponse(*row) for row in result.all()]
    return AvailabilityResponse(restriction=restriction, slots=slots)


async def lock_available_slot(
    transaction: Transaction,
    patient_id: UUID,
    slot_id: UUID,
    *,
    enforces_limit: bool,
    previous_slot_id: UUID | None = None,
) -> Slot:
    """Lock `slot_id` for the patient, and free their other hold and `previous_slot_id`.

    The caller has locked the patient. A refusal rolls back, which restores the freed slots.
    """
    doctor_id, restriction = await fetch_booking_status(transaction, patient_id)
    is_at_limit = restriction is BookingRestriction.APPOINTMENT_LIMIT_REACHED
    if restriction and (enforces_limit or not is_at_limit):
        raise ConflictError(ErrorCode(restriction), f"booking is blocked: {restriction}")

    result = await transaction.db.execute(
        select(Slot, IS_AVAILABLE)
        .where(or_(Slot.id.in_([slot_id, previous_slot_id]), Slot.holder_id == patient_id))
        .order_by(Slot.id)
        .with_for_update(),
        {"patient_id": patient_id, "now": transaction.now},
    )
    rows = result.all()
    slot = next((slot for slot, is_available in rows if slot.id == slot_id and is_available), None)
    if not slot or slot.doctor_id != doctor_id or slot.start > transaction.now + BOOKING_HORIZON:
        raise ConflictError(ErrorCode.SLOT_TAKEN, f"slotId={slot_id} is not available")
    if slot.start < transaction.now + MIN_NOTICE:
        raise ConflictError(ErrorCode.SLOT_TOO_SOON, f"slotId={slot_id} starts within 24 hours")

    if other_ids := [other.id for other, _ in rows if other is not slot]:
        await free_slots(transaction, Slot.id.in_(other_ids))
    return slot


async def free_slots(transaction: Transaction, *conditions: ColumnElement[bool]) -> None:
    await transaction.connection.execute(update(Slot).where(*conditions).values(FREE_SLOT_VALUES))


async def create_slot_hold(
    transaction: ActorTransaction, patient_id: UUID, slot_id: UUID
) -> SlotHoldResponse:
    """Replace the patient's hold. Repeating the request does not extend a live hold."""
    await authorize_patient_access(
        transaction, patient_id, AuditAction.READ, AuditResource.APPOINTMENT
    )
    await lock_patient(transaction, patient_id)
    # A patient at the limit still needs a hold to move an appointment.
    slot = await lock_available_slot(transaction, patient_id, slot_id, enforces_limit=False)
    if slot.hold_expires_at is None or slot.hold_expires_at <= transaction.now:
        slot.hold_expires_at = transaction.now + HOLD_DURATION
    slot.state = SlotState.HELD
    slot.holder_id = patient_id
    return SlotHoldResponse(slot_id=slot.id, expires_at=slot.hold_expires_at)


async def delete_slot_hold(transaction: ActorTransaction, patient_id: UUID, slot_id: UUID) -> None:
    await authorize_patient_access(
        transaction, patient_id, AuditAction.READ, AuditResource.APPOINTMENT
    )
    await free_slots(transaction, Slot.id == slot_id, Slot.holder_id == patient_id)


async def free_patient_slots(transaction: Transaction, patient_id: UUID) -> None:
    """Free the patient's held and booked slots. The same transaction must delete the patient."""
    booked_slot_ids = select(Appointment.slot_id).filter_by(patient_id=patient_id)
    await free_slots(transaction, Slot.holder_id == patient_id)
    await free_slots(transaction, Slot.id.in_(booked_slot_ids))
