"""Books appointments and changes their status. Repeating a request changes nothing."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from app.core.actor import ALL_ROLES, STAFF_ROLES, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_creation, authorize_record_access, lock_patient
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.events import publish_patient_update
from app.features.appointments import announcements, queries
from app.features.appointments.announcements import announce_change
from app.features.appointments.availability import MIN_NOTICE, free_slots, lock_available_slot
from app.features.appointments.models import (
    ACTIVE_STATUSES,
    Appointment,
    AppointmentMode,
    AppointmentStatus,
    Slot,
    SlotState,
)
from app.features.appointments.schemas import (
    AppointmentCreate,
    AppointmentPage,
    AppointmentPeriod,
    AppointmentResponse,
)
from app.features.audit.models import AuditAction, AuditResource
from app.features.notifications.service import delete_reminders


async def list_appointments(
    caller: Caller,
    patient_id: UUID,
    period: AppointmentPeriod,
    cursor: str | None,
    limit: int,
) -> AppointmentPage:
    async with begin_patient_read(caller, patient_id, AuditResource.APPOINTMENT) as transaction:
        if period is AppointmentPeriod.PAST:
            return await queries.fetch_past_appointments(transaction, patient_id, cursor, limit)
        items = await queries.fetch_upcoming_appointments(transaction, patient_id)
        return AppointmentPage(items=items, next_cursor=None)


async def get_appointment(
    transaction: ActorTransaction, appointment_id: UUID
) -> AppointmentResponse:
    await authorize_record_access(
        transaction, Appointment, appointment_id, AuditAction.READ, AuditResource.APPOINTMENT
    )
    return await queries.fetch_appointment(transaction, appointment_id)


async def lock_appointment(
    transaction: ActorTransaction, appointment_id: UUID, roles: Collection[Role] = ALL_ROLES
) -> Appointment:
    return await authorize_record_access(
        transaction,
        Appointment,
        appointment_id,
        AuditAction.UPDATE,
        AuditResource.APPOINTMENT,
        roles=roles,
    )


def validate_change(transaction: ActorTransaction, appointment: Appointment) -> None:
    """Require an active appointment and, from the patient, MIN_NOTICE before its start."""
    if appointment.status not in ACTIVE_STATUSES:
        raise ConflictError(ErrorCode.APPOINTMENT_CHANGED, "status is not requested or confirmed")
    if transaction.actor.role is Role.PATIENT and appointment.start < transaction.now + MIN_NOTICE:
        raise ConflictError(ErrorCode.CHANGE_WINDOW_CLOSED, "start is less than 24 hours ahead")


def assign_slot(transaction: ActorTransaction, appointment: Appointment, slot: Slot) -> None:
    slot.state = SlotState.BOOKED
    slot.holder_id = None
    slot.hold_expires_at = None
    appointment.slot_id = slot.id
    appointment.doctor_id = slot.doctor_id
    appointment.start = slot.start
    appointment.end = slot.end
    appointment.mode = slot.mode
    is_doctor = transaction.actor.role is Role.DOCTOR
    appointment.status = AppointmentStatus.CONFIRMED if is_doctor else AppointmentStatus.REQUESTED
    appointment.updated_at = transaction.now


async def book_appointment(
    transaction: ActorTransaction, patient_id: UUID, request: AppointmentCreate
) -> AppointmentResponse:
    appointment = Appointment(id=uuid4(), patient_id=patient_id, notes=request.notes)
    # Its lock serializes one patient's bookings, so parallel requests cannot exceed the limit.
    stored_id = await authorize_creation(
        transaction,
        patient_id,
        AuditResource.APPOINTMENT,
        appointment.id,
        select(Appointment.id).filter_by(patient_id=patient_id, slot_id=request.slot_id),
    )
    if stored_id:
        return await queries.fetch_appointment(transaction, stored_id)

    slot = await lock_available_slot(transaction, patient_id, request.slot_id, enforces_limit=True)
    assign_slot(transaction, appointment, slot)
    transaction.db.add(appointment)
    is_staff = transaction.actor.role in STAFF_ROLES
    await announce_change(transaction, appointment, announcements.BOOKED if is_staff else None)
    return await queries.fetch_appointment(transaction, appointment.id)


async def reschedule_appointment(
    transaction: ActorTransaction, appointment_id: UUID, slot_id: UUID
) -> AppointmentResponse:
    appointment = await lock_appointment(transaction, appointment_id)
    if appointment.slot_id != slot_id:
        validate_change(transaction, appointment)
        await lock_patient(transaction, appointment.patient_id)
        slot = await lock_available_slot(
            transaction,
            appointment.patient_id,
            slot_id,
            # Only an appointment that has started adds to the count of future ones.
            enforces_limit=appointment.start <= transaction.now,
            previous_slot_id=appointment.slot_id,
        )
        assign_slot(transaction, appointment, slot)
        # The link may be valid only for the previous time or doctor.
        appointment.video_url = None
        await delete_reminders(transaction, appointment_id)
        await announce_change(transaction, appointment, announcements.MOVED)
    return await queries.fetch_appointment(transaction, appointment_id)


async def cancel_appointment(
    transaction: ActorTransaction, appointment_id: UUID, reason: str
) -> AppointmentResponse:
    appointment = await lock_appointment(transaction, appointment_id)
    is_staff = transaction.actor.role in STAFF_ROLES
    if is_staff and not reason:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "staff must give a reason", ["reason"])
    if appointment.status is not AppointmentStatus.CANCELLED:
        validate_change(transaction, appointment)
        await free_slots(transaction, Slot.id == appointment.slot_id)
        appointment.slot_id = None
        appointment.video_url = None
        appointment.status = AppointmentStatus.CANCELLED
        appointment.cancelled_by = transaction.actor.role
        appointment.cancellation_reason = reason or None
        appointment.updated_at = transaction.now
        await delete_reminders(transaction, appointment_id)
        text = announcements.CANCELLED_BY_CLINIC if is_staff else announcements.CANCELLED_BY_PATIENT
        await announce_change(transaction, appointment, text)
    return await queries.fetch_appointment(transaction, appointment_id)


async def confirm_appointment(
    transaction: ActorTransaction, appointment_id: UUID, expected_start: datetime
) -> AppointmentResponse:
    appointment = await lock_appointment(transaction, appointment_id, {Role.DOCTOR})
    validate_change(transaction, appointment)
    if appointment.start != expected_start or appointment.end <= transaction.now:
        raise ConflictError(ErrorCode.APPOINTMENT_CHANGED, "the appointment has moved or ended")
    if appointment.doctor_id != transaction.actor.user_id:
        raise ConflictError(ErrorCode.APPOINTMENT_CHANGED, "doctorId is a former doctor")
    if appointment.status is AppointmentStatus.REQUESTED:
        appointment.status = AppointmentStatus.CONFIRMED
        appointment.updated_at = transaction.now
        await announce_change(transaction, appointment, announcements.CONFIRMED)
    return await queries.fetch_appointment(transaction, appointment_id)


async def set_video_url(
    transaction: ActorTransaction, appointment_id: UUID, video_url: str | None
) -> AppointmentResponse:
    appointment = await lock_appointment(transaction, appointment_id, STAFF_ROLES)
    validate_change(transaction, appointment)
    if appointment.mode is not AppointmentMode.VIDEO:
        raise ConflictError(ErrorCode.APPOINTMENT_CHANGED, "mode is not video")
    appointment.video_url = video_url
    appointment.updated_at = transaction.now
    await publish_patient_update(transaction, appointment.patient_id)
    return await queries.fetch_appointment(transaction, appointment_id)


async def record_outcome(
    transaction: ActorTransaction, appointment_id: UUID, status: AppointmentStatus
) -> AppointmentResponse:
    """Record or correct the outcome of an appointment that has started."""
    appointment = await lock_appointment(transaction, appointment_id, STAFF_ROLES)
    if appointment.status is AppointmentStatus.CANCELLED:
        raise ConflictError(ErrorCode.APPOINTMENT_CHANGED, "status is cancelled")
    if appointment.start > transaction.now:
        raise ConflictError(ErrorCode.APPOINTMENT_NOT_STARTED, "start is in the future")
    appointment.status = status
    appointment.updated_at = transaction.now
    await publish_patient_update(transaction, appointment.patient_id)
    return await queries.fetch_appointment(transaction, appointment_id)
