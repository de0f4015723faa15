from fastapi import APIRouter

from app.features.accounts.authentication import RequestTransaction
from app.features.home import service
from app.features.home.schemas import HomeResponse

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(transaction: RequestTransaction) -> HomeResponse:
    """Return everything on the patient's Home screen."""
    return await service.get_home(transaction)
