"""Defines each task as a query on the records, so a task disappears when its record changes."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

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
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)

from app.core.actor import STAFF_ROLES, Role
from app.db.base import PatientRecord
from app.features.accounts.access import build_assignment_filter
from app.features.accounts.models import PatientProfile
from app.features.appointments.models import (
    Appointment,
    AppointmentMode,
    AppointmentStatus,
)
from app.features.appointments.queries import IS_ACTIVE, IS_UPCOMING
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

IS_WITH_ASSIGNED_DOCTOR = Appointment.doctor_id == PatientProfile.assigned_doctor_id


@dataclass(frozen=True)
class TaskRule:
    roles: Collection[Role]
    record_type: type[PatientRecord] | None
    """None when the task is about the profile itself."""
    at: SQLColumnExpression[datetime | None]
    condition: ColumnElement[bool]


TASK_RULES = {
    TaskType.CONFIRM_BOOKING: TaskRule(
        DOCTORS,
        Appointment,
        Appointment.start,
        and_(
            Appointment.status == AppointmentStatus.REQUESTED,
            Appointment.end > NOW,
            IS_WITH_ASSIGNED_DOCTOR,
        ),
    ),
    TaskType.MOVE_APPOINTMENT: TaskRule(
        STAFF_ROLES,
        Appointment,
        Appointment.start,
        and_(IS_UPCOMING, ~IS_WITH_ASSIGNED_DOCTOR),
    ),
    TaskType.ADD_VIDEO_LINK: TaskRule(
        STAFF_ROLES,
        Appointment,
        Appointment.start,
        and_(
            Appointment.status == AppointmentStatus.CONFIRMED,
            Appointment.mode == AppointmentMode.VIDEO,
            Appointment.video_url.is_(None),
            Appointment.end > NOW,
            IS_WITH_ASSIGNED_DOCTOR,
        ),
    ),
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
    TaskType.RECORD_OUTCOME: TaskRule(
        STAFF_ROLES,
        Appointment,
        Appointment.start,
        and_(IS_ACTIVE, Appointment.end <= NOW),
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
        PatientProfile.deletion_requested_at,
        PatientProfile.deletion_requested_at.is_not(None),
    ),
}


def build_rule_select(task_type: TaskType, rule: TaskRule) -> Select[int, Any, UUID, UUID]:
    record_id = rule.record_type.id if rule.record_type else PatientProfile.patient_id
    statement: Select[int, Any, UUID, UUID] = (
        select(
            literal(TASK_TYPES.index(task_type), Integer).label("type_index"),
            rule.at.label("at"),
            record_id.label("record_id"),
            PatientProfile.patient_id.label("patient_id"),
        )
        .select_from(PatientProfile)
        .where(build_assignment_filter(STAFF_ID), rule.condition)
    )
    return statement.join(rule.record_type) if rule.record_type else statement


def build_task_union(role: Role) -> Subquery:
    """Return every task of `role`. It takes the parameters staff_id, now and clinic_date."""
    selects = [
        build_rule_select(task_type, rule)
        for task_type, rule in TASK_RULES.items()
        if role in rule.roles
    ]
    return union_all(*selects).subquery()
