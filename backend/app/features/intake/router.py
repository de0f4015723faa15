from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.features.accounts.authentication import PatientId, RequestCaller, RequestTransaction
from app.features.intake import edit_requests, prior_treatments, service
from app.features.intake.schemas import (
    AnswersUpdate,
    EditRequestReason,
    IntakeDetailResponse,
    PriorTreatmentInput,
    PriorTreatmentResponse,
    SavedAnswersResponse,
)

router = APIRouter(prefix="/patients/{patientId}", tags=["intake"])

TreatmentId = Annotated[UUID, Path(alias="treatmentId")]
EditRequestId = Annotated[UUID, Path(alias="editRequestId")]


@router.get("/intake")
async def get_intake(caller: RequestCaller, patient_id: PatientId) -> IntakeDetailResponse:
    return await service.get_intake(caller, patient_id)


@router.patch("/intake/answers")
async def save_intake_answers(
    transaction: RequestTransaction, patient_id: PatientId, body: AnswersUpdate
) -> SavedAnswersResponse:
    """Merge edits per question, the newest `updatedAt` winning. Invalid ones are in `refusals`."""
    return await service.save_answers(transaction, patient_id, body.answers)


@router.post("/intake/submit")
async def submit_intake(
    transaction: RequestTransaction, patient_id: PatientId
) -> IntakeDetailResponse:
    await service.submit_intake(transaction, patient_id)
    return await service.load_intake(transaction, patient_id, include_hidden=True)


@router.post("/intake/review", status_code=204)
async def mark_intake_reviewed(transaction: RequestTransaction, patient_id: PatientId) -> None:
    """Record that the doctor has read the submission."""
    await service.mark_intake_reviewed(transaction, patient_id)


@router.post("/intake/edit-requests", status_code=204)
async def create_edit_request(
    transaction: RequestTransaction, patient_id: PatientId, body: EditRequestReason
) -> None:
    await edit_requests.create_edit_request(transaction, patient_id, body.reason)


@router.post("/intake/edit-requests/{editRequestId}/approve", status_code=204)
async def approve_edit_request(
    transaction: RequestTransaction, patient_id: PatientId, request_id: EditRequestId
) -> None:
    await edit_requests.approve_edit_request(transaction, patient_id, request_id)


@router.post("/intake/edit-requests/{editRequestId}/decline", status_code=204)
async def decline_edit_request(
    transaction: RequestTransaction,
    patient_id: PatientId,
    request_id: EditRequestId,
    body: EditRequestReason,
) -> None:
    await edit_requests.decline_edit_request(transaction, patient_id, request_id, body.reason)


@router.get("/prior-treatments")
async def list_prior_treatments(
    caller: RequestCaller, patient_id: PatientId
) -> list[PriorTreatmentResponse]:
    """List earlier treatments, latest year first. It is empty unless the intake answers yes."""
    return await prior_treatments.list_prior_treatments(caller, patient_id)


@router.put("/prior-treatments/{treatmentId}", status_code=204)
async def save_prior_treatment(
    transaction: RequestTransaction,
    patient_id: PatientId,
    treatment_id: TreatmentId,
    body: PriorTreatmentInput,
) -> None:
    """Create or replace a treatment. The app chooses the id."""
    await prior_treatments.save_prior_treatment(transaction, patient_id, treatment_id, body)


@router.delete("/prior-treatments/{treatmentId}", status_code=204)
async def delete_prior_treatment(
    transaction: RequestTransaction, patient_id: PatientId, treatment_id: TreatmentId
) -> None:
    await prior_treatments.delete_prior_treatment(transaction, patient_id, treatment_id)
