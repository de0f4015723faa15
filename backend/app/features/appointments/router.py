from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.core.schemas import Instant
from app.db.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from app.features.accounts.authentication import PatientId, RequestCaller, RequestTransaction
from app.features.appointments import availability, schedule, service, slots
from app.features.appointments.schemas import (
    AppointmentCancellation,
    AppointmentConfirmation,
    AppointmentCreate,
    AppointmentOutcome,
    AppointmentPage,
    AppointmentPeriod,
    AppointmentResponse,
    AvailabilityResponse,
    ScheduleDoctorList,
    ScheduleResponse,
    SlotClearResponse,
    SlotCreate,
    SlotDetails,
    SlotHoldResponse,
    SlotPattern,
    SlotPatternResponse,
    SlotRange,
    SlotResponse,
    SlotSelection,
    VideoUrlUpdate,
)

router = APIRouter(tags=["appointments"])

AppointmentId = Annotated[UUID, Path(alias="appointmentId")]
SlotId = Annotated[UUID, Path(alias="slotId")]
DoctorId = Annotated[UUID, Query(alias="doctorId")]


@router.get("/patients/{patientId}/appointments")
async def list_appointments(
    caller: RequestCaller,
    patient_id: PatientId,
    period: AppointmentPeriod = AppointmentPeriod.UPCOMING,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> AppointmentPage:
    """List all upcoming appointments, earliest first, or a page of ended and cancelled ones."""
    return await service.list_appointments(caller, patient_id, period, cursor, limit)


@router.get("/patients/{patientId}/slots")
async def get_availability(caller: RequestCaller, patient_id: PatientId) -> AvailabilityResponse:
    """List the assigned doctor's available slots from 24 hours to 60 days ahead."""
    return await availability.get_availability(caller, patient_id)


@router.put("/patients/{patientId}/slots/{slotId}/hold")
async def create_slot_hold(
    transaction: RequestTransaction, patient_id: PatientId, slot_id: SlotId
) -> SlotHoldResponse:
    """Hold a slot for 5 minutes, in place of the patient's previous hold."""
    return await availability.create_slot_hold(transaction, patient_id, slot_id)


@router.delete("/patients/{patientId}/slots/{slotId}/hold", status_code=204)
async def delete_slot_hold(
    transaction: RequestTransaction, patient_id: PatientId, slot_id: SlotId
) -> None:
    await availability.delete_slot_hold(transaction, patient_id, slot_id)


@router.post("/patients/{patientId}/appointments", status_code=201)
async def book_appointment(
    transaction: RequestTransaction, patient_id: PatientId, body: AppointmentCreate
) -> AppointmentResponse:
    """Book a slot that is free or held by this patient. A repeat returns the same appointment."""
    return await service.book_appointment(transaction, patient_id, body)


@router.get("/appointments/{appointmentId}")
async def get_appointment(
    transaction: RequestTransaction, appointment_id: AppointmentId
) -> AppointmentResponse:
    return await service.get_appointment(transaction, appointment_id)


@router.post("/appointments/{appointmentId}/reschedule")
async def reschedule_appointment(
    transaction: RequestTransaction, appointment_id: AppointmentId, body: SlotSelection
) -> AppointmentResponse:
    return await service.reschedule_appointment(transaction, appointment_id, body.slot_id)


@router.post("/appointments/{appointmentId}/cancel")
async def cancel_appointment(
    transaction: RequestTransaction, appointment_id: AppointmentId, body: AppointmentCancellation
) -> AppointmentResponse:
    return await service.cancel_appointment(transaction, appointment_id, body.reason)


@router.post("/appointments/{appointmentId}/confirm")
async def confirm_appointment(
    transaction: RequestTransaction, appointment_id: AppointmentId, body: AppointmentConfirmation
) -> AppointmentResponse:
    return await service.confirm_appointment(transaction, appointment_id, body.start)


@router.put("/appointments/{appointmentId}/video-url")
async def set_video_url(
    transaction: RequestTransaction, appointment_id: AppointmentId, body: VideoUrlUpdate
) -> AppointmentResponse:
    video_url = str(body.video_url) if body.video_url else None
    return await service.set_video_url(transaction, appointment_id, video_url)


@router.put("/appointments/{appointmentId}/outcome")
async def record_outcome(
    transaction: RequestTransaction, appointment_id: AppointmentId, body: AppointmentOutcome
) -> AppointmentResponse:
    return await service.record_outcome(transaction, appointment_id, body.status)


@router.get("/schedule")
async def get_schedule(
    transaction: RequestTransaction, doctor_id: DoctorId, start: Instant, end: Instant
) -> ScheduleResponse:
    """List a doctor's booked and future slots that start in [start, end)."""
    return await schedule.get_schedule(transaction, doctor_id, start, end)


@router.get("/schedule/doctors")
async def list_schedule_doctors(transaction: RequestTransaction) -> ScheduleDoctorList:
    """List the active doctors, those who share the most patients with the coordinator first."""
    return await schedule.list_schedule_doctors(transaction)


@router.post("/slots", status_code=201)
async def create_slot(transaction: RequestTransaction, body: SlotCreate) -> SlotResponse:
    return await slots.create_slot(transaction, body)


@router.post("/slot-patterns", status_code=201)
async def create_slot_pattern(
    transaction: RequestTransaction, body: SlotPattern
) -> SlotPatternResponse:
    """Create all of a weekly pattern's future slots, or none. A refusal lists dates in `values`."""
    return await slots.create_slot_pattern(transaction, body)


@router.post("/schedule/clear")
async def clear_slots(transaction: RequestTransaction, body: SlotRange) -> SlotClearResponse:
    return await slots.clear_slots(transaction, body)


@router.put("/slots/{slotId}")
async def replace_slot(
    transaction: RequestTransaction, slot_id: SlotId, body: SlotDetails
) -> SlotResponse:
    """Replace a slot that is not booked. The replacement has a new id."""
    return await slots.replace_slot(transaction, slot_id, body)


@router.delete("/slots/{slotId}", status_code=204)
async def delete_slot(transaction: RequestTransaction, slot_id: SlotId) -> None:
    await slots.delete_slot(transaction, slot_id)
