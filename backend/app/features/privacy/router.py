from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from app.core.context import Context
from app.core.downloads import create_download_response
from app.core.errors import ExpiredError
from app.core.pages import render_page
from app.core.schemas import CalendarDate
from app.features.accounts.authentication import RequestTransaction
from app.features.accounts.sessions import sign_out
from app.features.privacy import deletion, devices, exports, history
from app.features.privacy.schemas import (
    AccessGroupPage,
    DeletionConfirmation,
    DeletionResponse,
    DeviceResponse,
    ExportResponse,
)

router = APIRouter(tags=["privacy"])

SessionId = Annotated[UUID, Path(alias="sessionId")]


@router.get("/me/devices")
async def list_devices(transaction: RequestTransaction) -> list[DeviceResponse]:
    return await devices.list_devices(transaction)


@router.delete("/me/devices/{sessionId}", status_code=204)
async def sign_out_device(transaction: RequestTransaction, session_id: SessionId) -> None:
    await sign_out(transaction, session_id)


@router.get("/me/access-history")
async def list_access_history(
    transaction: RequestTransaction, cursor: CalendarDate | None = None
) -> AccessGroupPage:
    """List the audit entries about the signed-in patient, grouped by day and actor."""
    return await history.list_access_history(transaction, cursor)


@router.get("/me/export")
async def get_latest_export(transaction: RequestTransaction) -> ExportResponse | None:
    return await exports.get_latest_export(transaction)


@router.post("/me/export", status_code=202)
async def request_export(transaction: RequestTransaction) -> ExportResponse:
    """Request an export, which ends the previous link. While one is pending, return that one."""
    return await exports.request_export(transaction)


@router.get(exports.DOWNLOAD_PATH, include_in_schema=False)
async def download_export(context: Context, token: str = "") -> Response:
    """A browser opens this link, so a refusal is a page."""
    try:
        file_key, file_name = await exports.authorize_download(context, token)
        return await create_download_response(
            context.file_store, file_key, "application/zip", file_name
        )
    except (ExpiredError, FileNotFoundError):
        clinic = context.settings.clinic
        return render_page("export_unavailable.html", ExpiredError.status_code, clinic=clinic)


@router.get("/me/deletion")
async def get_deletion(transaction: RequestTransaction) -> DeletionResponse:
    """Return the state of the deletion request, and what a deletion would affect."""
    return await deletion.get_deletion(transaction)


@router.post("/me/deletion")
async def request_deletion(
    transaction: RequestTransaction, _body: DeletionConfirmation
) -> DeletionResponse:
    return await deletion.request_deletion(transaction)


@router.delete("/me/deletion")
async def cancel_deletion(transaction: RequestTransaction) -> DeletionResponse:
    return await deletion.cancel_deletion(transaction)
