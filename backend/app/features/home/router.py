from fastapi import APIRouter

from app.features.accounts.authentication import RequestCaller
from app.features.home import service
from app.features.home.schemas import HomeResponse

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(caller: RequestCaller) -> HomeResponse:
    """Return everything on the patient's Home screen."""
    return await service.get_home(caller)
