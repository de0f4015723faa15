"""The staff's view of a doctor's slots."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, func, join, or_, select

from app.core.actor import STAFF_ROLES, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ForbiddenError, InvalidInputError
from app.db.rows import fetch_rows
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_role, build_assignment_filter
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.appointments.availability import IS_FREE
from app.features.appointments.models import Appointment, Slot, SlotState
from app.features.appointments.schemas import (
    ScheduleAppointment,
    ScheduleDoctor,
    ScheduleDoctorList,
    ScheduleResponse,
    ScheduleSlot,
)
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries

MAX_SCHEDULE_RANGE = timedelta(days=42)

IS_ASSIGNED = build_assignment_filter(bindparam("staff_id", type_=Uuid))
ASSIGNED_APPOINTMENTS = join(
    Appointment,
    PatientProfile,
    and_(PatientProfile.patient_id == Appointment.patient_id, IS_ASSIGNED),
)
SELECT_SCHEDULE = (
    select(
        Slot.id.label("slot_id"),
        Slot.start,
        Slot.end,
        Slot.mode,
        Slot.state,
        IS_FREE.label("is_free"),
        Appointment.id,
        Appointment.patient_id,
        Appointment.status,
        Appointment.video_url.is_not(None).label("has_video_url"),
        PatientProfile.full_name.label("patient_name"),
    )
    .outerjoin_from(Slot, ASSIGNED_APPOINTMENTS, Appointment.slot_id == Slot.id)
    .where(
        Slot.doctor_id == bindparam("doctor_id"),
        Slot.start >= bindparam("start"),
        Slot.start < bindparam("end"),
        or_(Slot.state == SlotState.BOOKED, Slot.start > bindparam("now")),
    )
    .order_by(Slot.start)
)
SHARED_PATIENT_COUNT = (
    select(func.count())
    .where(PatientProfile.assigned_doctor_id == UserAccount.id, IS_ASSIGNED)
    .scalar_subquery()
)
SELECT_DOCTORS = (
    select(UserAccount.id, UserAccount.staff_name.label("full_name"))
    .where(UserAccount.role == Role.DOCTOR, UserAccount.deactivated_at.is_(None))
    .order_by(SHARED_PATIENT_COUNT.desc(), UserAccount.created_at)
)


async def list_schedule_doctors(transaction: ActorTransaction) -> ScheduleDoctorList:
    authorize_role(transaction.actor, {Role.COORDINATOR})
    parameters = {"staff_id": transaction.actor.user_id}
    rows = await transaction.connection.execute(SELECT_DOCTORS, parameters)
    return ScheduleDoctorList(items=[ScheduleDoctor.model_validate(row) for row in rows])


async def get_schedule(
    transaction: ActorTransaction, doctor_id: UUID, start: datetime, end: datetime
) -> ScheduleResponse:
    actor = transaction.actor
    authorize_role(actor, STAFF_ROLES)
    if actor.role is Role.DOCTOR and doctor_id != actor.user_id:
        raise ForbiddenError(ErrorCode.NO_ACCESS, "doctorId is another doctor")
    if not timedelta() < end - start <= MAX_SCHEDULE_RANGE:
        detail = f"end must be after start, by at most {MAX_SCHEDULE_RANGE.days} days"
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail, ["end"])

    rows = await fetch_rows(
        transaction,
        SELECT_SCHEDULE,
        {
            "doctor_id": doctor_id,
            "staff_id": actor.user_id,
            "start": start,
            "end": end,
            "now": transaction.now,
        },
    )
    slots = [
        ScheduleSlot(
            id=row["slot_id"],
            start=row["start"],
            end=row["end"],
            mode=row["mode"],
            state=SlotState.FREE if row["is_free"] else row["state"],
            appointment=ScheduleAppointment.model_validate(row) if row["id"] else None,
        )
        for row in rows
    ]
    patient_ids = [slot.appointment.patient_id for slot in slots if slot.appointment]
    access = Access(AuditAction.READ, AuditResource.SCHEDULE)
    await write_audit_entries(transaction, patient_ids, access)
    return ScheduleResponse(slots=slots)
