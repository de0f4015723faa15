"""A route through which end-to-end tests create appointments that the booking rules refuse."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from app.core.context import Context
from app.core.schemas import RequestModel
from app.db.transaction import begin_system_transaction
from app.features.appointments.models import AppointmentMode, AppointmentStatus
from app.features.appointments.queries import fetch_appointment
from app.features.appointments.schemas import AppointmentResponse
from dev.seed.appointments import insert_appointment

router = APIRouter()


class AppointmentRequest(RequestModel):
    patient_id: UUID
    doctor_id: UUID
    hours_ahead: float
    """Negative for an appointment in the past."""
    status: AppointmentStatus = AppointmentStatus.CONFIRMED
    mode: AppointmentMode = AppointmentMode.VIDEO
    notes: str = ""
    video_url: str | None = None


@router.post("/appointments")
async def create_fixture_appointment(
    context: Context, request: AppointmentRequest
) -> AppointmentResponse:
    async with begin_system_transaction(context) as transaction:
        start = transaction.now + timedelta(hours=request.hours_ahead)
        appointment = await insert_appointment(
            transaction,
            start=start.replace(second=0, microsecond=0),
            **request.model_dump(exclude={"hours_ahead"}),
        )
        return await fetch_appointment(transaction, appointment.id)
