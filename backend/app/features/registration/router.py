from fastapi import APIRouter

from app.core.context import Context
from app.features.accounts.schemas import TokenResponse
from app.features.registration import service
from app.features.registration.schemas import RegistrationRequest

router = APIRouter(tags=["registration"])


@router.post("/auth/register", status_code=201)
async def register_patient(context: Context, body: RegistrationRequest) -> TokenResponse:
    return await service.register_patient(context, body)
