from fastapi import APIRouter

from app.features.accounts.authentication import PatientId, RequestTransaction
from app.features.patients import care_team, summary
from app.features.patients.schemas import HandoverRequest, PatientSummaryResponse

router = APIRouter(prefix="/patients/{patientId}", tags=["patients"])


@router.get("/summary")
async def get_patient_summary(
    transaction: RequestTransaction, patient_id: PatientId
) -> PatientSummaryResponse:
    """Return everything on the staff's patient view."""
    return await summary.get_patient_summary(transaction, patient_id)


@router.post("/handover", status_code=204)
async def hand_over_patient(
    transaction: RequestTransaction, patient_id: PatientId, body: HandoverRequest
) -> None:
    """Replace the patient's doctor or coordinator. The former member loses access at once."""
    await care_team.hand_over_patient(transaction, patient_id, body)


@router.post("/discharge", status_code=204)
async def discharge_patient(transaction: RequestTransaction, patient_id: PatientId) -> None:
    await care_team.discharge_patient(transaction, patient_id)


@router.post("/reactivate", status_code=204)
async def reactivate_patient(transaction: RequestTransaction, patient_id: PatientId) -> None:
    await care_team.reactivate_patient(transaction, patient_id)
