from fastapi import APIRouter

from app.core.context import ClientAddress, Context
from app.features.accounts import codes, service, sessions
from app.features.accounts.authentication import PatientId, RequestCaller, RequestTransaction
from app.features.accounts.schemas import (
    CodeRequest,
    CurrentUserResponse,
    PatientIdsRequest,
    PatientIdsResponse,
    PatientResponse,
    ProfileUpdate,
    StaffMemberResponse,
    TokenResponse,
    VerifyRequest,
)

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=204)
async def request_code(context: Context, client_address: ClientAddress, body: CodeRequest) -> None:
    await codes.send_code(context, body.email, client_address)


@router.post("/auth/verify")
async def verify_code(context: Context, body: VerifyRequest) -> TokenResponse:
    return await sessions.sign_in(context, body)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(transaction: RequestTransaction) -> None:
    await sessions.sign_out(transaction, transaction.actor.session_id)


@router.get("/me")
async def get_current_user(transaction: RequestTransaction) -> CurrentUserResponse:
    return await service.get_current_user(transaction)


@router.patch("/me")
async def update_profile(
    transaction: RequestTransaction, body: ProfileUpdate
) -> CurrentUserResponse:
    """Change the signed-in patient's profile. Staff have no profile."""
    await service.update_profile(transaction, body)
    return await service.get_current_user(transaction)


@router.post("/me/patient-access")
async def check_patient_access(
    transaction: RequestTransaction, body: PatientIdsRequest
) -> PatientIdsResponse:
    """Return those of the given ids that the actor can access, so the app can evict the rest."""
    patient_ids = await service.filter_accessible_patient_ids(transaction, body.patient_ids)
    return PatientIdsResponse(patient_ids=patient_ids)


@router.get("/patients/{patientId}")
async def get_patient(caller: RequestCaller, patient_id: PatientId) -> PatientResponse:
    return await service.get_patient(caller, patient_id)


@router.get("/staff")
async def list_staff(transaction: RequestTransaction) -> list[StaffMemberResponse]:
    """List the active doctors and coordinators, for staff."""
    return await service.list_active_staff(transaction)
