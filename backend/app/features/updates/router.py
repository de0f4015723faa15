from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.db.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from app.features.accounts.authentication import PatientId, RequestCaller, RequestTransaction
from app.features.updates import feed, links
from app.features.updates.schemas import (
    LinkTargetList,
    PostCreate,
    UpdateIds,
    UpdatePage,
    UpdateResponse,
)

router = APIRouter(tags=["updates"])


@router.get("/patients/{patientId}/updates")
async def list_updates(
    caller: RequestCaller,
    patient_id: PatientId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> UpdatePage:
    """List the feed, newest first."""
    return await feed.list_updates(caller, patient_id, cursor, limit)


@router.post("/patients/{patientId}/updates", status_code=201)
async def create_post(
    transaction: RequestTransaction, patient_id: PatientId, body: PostCreate
) -> UpdateResponse:
    return await feed.create_post(transaction, patient_id, body)


@router.post("/patients/{patientId}/updates/read", status_code=204)
async def mark_updates_read(
    transaction: RequestTransaction, patient_id: PatientId, body: UpdateIds
) -> None:
    await feed.mark_updates_read(transaction, patient_id, body.update_ids)


@router.get("/patients/{patientId}/updates/link-targets")
async def list_link_targets(
    transaction: RequestTransaction, patient_id: PatientId
) -> LinkTargetList:
    """List the patient's latest records of each type that a post can link to."""
    return await links.list_link_targets(transaction, patient_id)


@router.delete("/updates/{updateId}", status_code=204)
async def withdraw_post(
    transaction: RequestTransaction, update_id: Annotated[UUID, Path(alias="updateId")]
) -> None:
    await feed.withdraw_post(transaction, update_id)
