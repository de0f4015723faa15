"""Defines each task as a query on the records, so a task disappears when its record changes."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.actor import STAFF_ROLES, Role
from app.db.base import PatientRecord
from app.features.accounts.access import build_assignment_filter
from app.features.accounts.models import PatientProfile
from app.features.appointments.models import Appointment, AppointmentMode, AppointmentStatus
from app.features.appointments.queries import IS_ACTIVE
from app.features.billing.models import Invoice, InvoiceStatus
from app.features.documents.models import Document, DocumentStatus
from app.features.hormones.models import HormoneResult, ResultSource
from app.features.intake.models import (
    EditRequestStatus,
    IntakeEditRequest,
    IntakeResponse,
    IntakeStatus,
)
from app.features.tasks.schemas import TaskType

TASK_TYPES = list(TaskType)
DOCTORS = {Role.DOCTOR}
COORDINATORS = {Role.COORDINATOR}

STAFF_ID = bindparam("staff_id", type_=Uuid)
NOW = bindparam("now", type_=DateTime(timezone=True))
CLINIC_DATE = bindparam("clinic_date", type_=Date)

ASSIGNED = (
    select(
        PatientProfile.patient_id,
        PatientProfile.assigned_doctor_id,
        PatientProfile.deletion_requested_at,
    )
    .where(build_assignment_filter(STAFF_ID))
    .cte()
)
# With the ids in one array, each rule is one index scan, whatever the size of the clinic.
ID_ARRAY = select(func.array_agg(ASSIGNED.c.patient_id).label("patient_ids")).cte()
ASSIGNED_IDS = cast(select(ID_ARRAY).scalar_subquery(), ARRAY(Uuid))


@dataclass(frozen=True)
class TaskRule:
    roles: Collection[Role]
    record_type: type[PatientRecord] | None
    """None when the task is about the profile itself."""
    at: SQLColumnExpression[datetime | None]
    condition: ColumnElement[bool]


TASK_RULES = {
    TaskType.RESOLVE_PAYMENT: TaskRule(
        COORDINATORS, Invoice, Invoice.exception_at, Invoice.exception_at.is_not(None)
    ),
    TaskType.VERIFY_RESULT: TaskRule(
        DOCTORS,
        HormoneResult,
        HormoneResult.created_at,
        and_(
            HormoneResult.source == ResultSource.PATIENT,
            HormoneResult.verified_by.is_(None),
            HormoneResult.removed_at.is_(None),
        ),
    ),
    TaskType.REVIEW_INTAKE: TaskRule(
        DOCTORS,
        IntakeResponse,
        IntakeResponse.submitted_at,
        and_(IntakeResponse.status == IntakeStatus.SUBMITTED, IntakeResponse.reviewed_at.is_(None)),
    ),
    TaskType.DECIDE_EDIT_REQUEST: TaskRule(
        COORDINATORS,
        IntakeEditRequest,
        IntakeEditRequest.created_at,
        IntakeEditRequest.status == EditRequestStatus.OPEN,
    ),
    TaskType.REVIEW_DOCUMENT: TaskRule(
        STAFF_ROLES,
        Document,
        Document.created_at,
        and_(
            Document.status == DocumentStatus.STORED,
            Document.uploader_id == Document.patient_id,
            Document.reviewed_at.is_(None),
        ),
    ),
    TaskType.OVERDUE_INVOICE: TaskRule(
        COORDINATORS,
        Invoice,
        func.timezone("UTC", cast(Invoice.due_date, DateTime), type_=DateTime(timezone=True)),
        and_(Invoice.status == InvoiceStatus.ISSUED, Invoice.due_date < CLINIC_DATE),
    ),
    TaskType.PENDING_DELETION: TaskRule(
        COORDINATORS,
        None,
        ASSIGNED.c.deletion_requested_at,
        ASSIGNED.c.deletion_requested_at.is_not(None),
    ),
}


def build_task_select(type_index: ColumnElement[int], rule: TaskRule) -> Select[*tuple[Any, ...]]:
    record_type = rule.record_type
    patient_id = record_type.patient_id if record_type else ASSIGNED.c.patient_id
    statement: Select[*tuple[Any, ...]] = select(
        type_index.label("type_index"),
        rule.at.label("at"),
        (record_type.id if record_type else patient_id).label("record_id"),
        patient_id.label("patient_id"),
    ).where(rule.condition)
    return statement.where(patient_id == any_(ASSIGNED_IDS)) if record_type else statement


def build_appointment_select(role: Role) -> Select[*tuple[Any, ...]]:
    """An active appointment has at most one task, so one scan finds all four types."""
    # Without the join, a doctor's scan skips row-level security for appointments with no task.
    assigned_doctor_id = STAFF_ID if role is Role.DOCTOR else ASSIGNED.c.assigned_doctor_id
    needs_video_link = and_(
        Appointment.status == AppointmentStatus.CONFIRMED,
        Appointment.mode == AppointmentMode.VIDEO,
        Appointment.video_url.is_(None),
    )
    conditions = {
        TaskType.RECORD_OUTCOME: Appointment.end <= NOW,
        TaskType.MOVE_APPOINTMENT: Appointment.doctor_id.is_distinct_from(assigned_doctor_id),
        TaskType.ADD_VIDEO_LINK: needs_video_link,
    }
    if role is Role.DOCTOR:
        conditions[TaskType.CONFIRM_BOOKING] = Appointment.status == AppointmentStatus.REQUESTED
    type_index = case(
        *((condition, TASK_TYPES.index(task_type)) for task_type, condition in conditions.items())
    )
    has_task = and_(IS_ACTIVE, type_index.is_not(None))
    if role is Role.COORDINATOR:
        has_task &= Appointment.patient_id == ASSIGNED.c.patient_id
    return build_task_select(type_index, TaskRule({role}, Appointment, Appointment.start, has_task))


def build_task_union(role: Role) -> Subquery:
    """Return every task of `role`. It takes the parameters staff_id, now and clinic_date."""
    selects = [
        build_task_select(literal(TASK_TYPES.index(task_type), Integer), rule)
        for task_type, rule in TASK_RULES.items()
        if role in rule.roles
    ]
    return union_all(build_appointment_select(role), *selects).subquery()
