from datetime import date, datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from app.core.schemas import Page, RequestModel, ResponseModel
from app.features.appointments.schemas import AppointmentResponse
from app.features.audit.models import AuditAction, AuditResource
from app.features.billing.models import Currency
from app.features.privacy.models import ExportStatus


class DeviceResponse(ResponseModel):
    session_id: UUID
    device_name: str | None
    signed_in_at: datetime
    is_current: bool


class ActorKind(StrEnum):
    SELF = "self"
    DOCTOR = "doctor"
    COORDINATOR = "coordinator"
    OTHER_PATIENT = "other_patient"
    SYSTEM = "system"


class AccessActivity(ResponseModel):
    """The audit entries of one group that share an action, a resource and an outcome."""

    action: AuditAction
    resource: AuditResource
    is_refused: bool
    entry_count: int
    first_at: datetime
    last_at: datetime


class AccessGroup(ResponseModel):
    """What one actor did on one day in the patient's time zone."""

    id: str
    day: date
    actor_kind: ActorKind
    """`system` covers jobs, webhooks, export links and the operator's CLI."""
    staff_name: str | None
    activities: list[AccessActivity]
    """Latest first."""


class AccessGroupPage(Page[AccessGroup]):
    pass


class ExportResponse(ResponseModel):
    id: UUID
    status: ExportStatus
    requested_at: datetime
    expires_at: datetime | None
    size_bytes: int | None
    download_url: str | None
    """A signed link that needs no session. Null unless the status is ready."""


class DeletionConfirmation(RequestModel):
    confirmation: Literal["DELETE"]


class UnpaidInvoice(ResponseModel):
    id: UUID
    number: str
    currency: Currency
    total_minor: int
    due_date: date


class DeletionResponse(ResponseModel):
    requested_at: datetime | None
    purge_at: datetime
    """The end of the grace period: of the pending request, or of one made now."""
    upcoming_appointments: list[AppointmentResponse]
    unpaid_invoices: list[UnpaidInvoice]
