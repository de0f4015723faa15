from datetime import date, datetime
from uuid import UUID

from app.core.schemas import ResponseModel
from app.features.accounts.models import PatientStatus
from app.features.appointments.models import AppointmentMode, AppointmentStatus
from app.features.billing.models import Currency
from app.features.intake.models import IntakeStatus
from app.features.updates.schemas import UpdateResponse


class HomeIntake(ResponseModel):
    status: IntakeStatus
    percent: int
    remaining_count: int
    """The visible required questions that have no answer."""


class HomeAppointment(ResponseModel):
    id: UUID
    start: datetime
    end: datetime
    mode: AppointmentMode
    status: AppointmentStatus
    doctor_name: str


class HomeBalance(ResponseModel):
    """The unpaid invoices in one currency."""

    currency: Currency
    total_minor: int
    invoice_count: int
    due_date: date
    """The earliest one."""


class HomeResponse(ResponseModel):
    full_name: str
    status: PatientStatus
    deletion_requested_at: datetime | None
    doctor_name: str | None
    coordinator_name: str | None
    clinic_time_zone: str
    intake: HomeIntake
    next_appointment: HomeAppointment | None
    unread_message_count: int
    balances: list[HomeBalance]
    """Earliest due date first."""
    latest_updates: list[UpdateResponse]
    unread_update_count: int
