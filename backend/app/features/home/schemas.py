from datetime import datetime

from app.core.schemas import ResponseModel
from app.features.accounts.models import PatientStatus
from app.features.appointments.schemas import AppointmentResponse
from app.features.billing.schemas import UnpaidTotal
from app.features.intake.schemas import IntakeProgress
from app.features.updates.schemas import UpdateResponse


class HomeResponse(ResponseModel):
    full_name: str
    status: PatientStatus
    deletion_requested_at: datetime | None
    doctor_name: str | None
    clinic_time_zone: str
    intake: IntakeProgress
    next_appointment: AppointmentResponse | None
    unread_message_count: int
    unpaid_totals: list[UnpaidTotal]
    latest_updates: list[UpdateResponse]
    unread_update_count: int
