from fastapi import APIRouter

from app.core.context import Context
from app.features.accounts.authentication import RequestTransaction
from app.features.accounts.schemas import TokenResponse
from app.features.registration import invitations, service
from app.features.registration.schemas import InvitationRequest, RegistrationRequest

router = APIRouter(tags=["registration"])


@router.post("/auth/register", status_code=201)
async def register_patient(context: Context, body: RegistrationRequest) -> TokenResponse:
    return await service.register_patient(context, body)


@router.post("/invitations", status_code=204)
async def invite_patient(transaction: RequestTransaction, body: InvitationRequest) -> None:
    """Invite a patient to the coordinator's team. An existing account stays unchanged."""
    await invitations.invite_patient(transaction, body)
