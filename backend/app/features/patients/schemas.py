from datetime import datetime
from typing import Literal
from uuid import UUID

from app.core.actor import Role
from app.core.schemas import RequestModel, ResponseModel
from app.features.accounts.schemas import PatientResponse
from app.features.appointments.schemas import AppointmentResponse
from app.features.billing.schemas import UnpaidTotal
from app.features.cycles.schemas import CycleResponse
from app.features.hormones.schemas import HormoneResultResponse
from app.features.intake.schemas import IntakeProgress


class HandoverRequest(RequestModel):
    role: Literal[Role.DOCTOR, Role.COORDINATOR]
    staff_id: UUID


class PatientSummaryResponse(ResponseModel):
    patient: PatientResponse
    intake: IntakeProgress
    document_count: int
    new_document_count: int
    """The patient's uploads that no member of the care team has opened."""
    result_count: int
    latest_results: list[HormoneResultResponse]
    """The latest result of each marker that has one."""
    unverified_results: list[HormoneResultResponse]
    """Latest first."""
    current_cycle: CycleResponse | None
    """The cycle in progress, or else the one with the latest start."""
    next_appointment: AppointmentResponse | None
    unpaid_totals: list[UnpaidTotal]
    last_update_at: datetime | None
