from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.features.accounts.authentication import PatientId, RequestCaller, RequestTransaction
from app.features.hormones import service
from app.features.hormones.schemas import (
    HormoneRemoval,
    HormoneResultCreate,
    HormoneResultEdit,
    HormoneResultList,
    HormoneResultResponse,
    HormoneVerification,
)

router = APIRouter(tags=["hormones"])

ResultId = Annotated[UUID, Path(alias="resultId")]


@router.get("/patients/{patientId}/hormone-results")
async def list_hormone_results(caller: RequestCaller, patient_id: PatientId) -> HormoneResultList:
    """List every result, latest first. It is not paged, because a chart needs all of them."""
    return await service.list_results(caller, patient_id)


@router.post("/patients/{patientId}/hormone-results", status_code=201)
async def create_hormone_result(
    transaction: RequestTransaction, patient_id: PatientId, body: HormoneResultCreate
) -> HormoneResultResponse:
    return await service.create_result(transaction, patient_id, body)


@router.get("/hormone-results/{resultId}")
async def get_hormone_result(
    transaction: RequestTransaction, result_id: ResultId
) -> HormoneResultResponse:
    return await service.get_result(transaction, result_id)


@router.put("/hormone-results/{resultId}")
async def edit_hormone_result(
    transaction: RequestTransaction, result_id: ResultId, body: HormoneResultEdit
) -> HormoneResultResponse:
    """Replace the patient's own unverified result."""
    return await service.edit_result(transaction, result_id, body)


@router.delete("/hormone-results/{resultId}", status_code=204)
async def delete_hormone_result(transaction: RequestTransaction, result_id: ResultId) -> None:
    """Delete the patient's own unverified result."""
    await service.delete_result(transaction, result_id)


@router.post("/hormone-results/{resultId}/verify")
async def verify_hormone_result(
    transaction: RequestTransaction, result_id: ResultId, body: HormoneVerification
) -> HormoneResultResponse:
    return await service.verify_result(transaction, result_id, body.version)


@router.post("/hormone-results/{resultId}/remove")
async def remove_hormone_result(
    transaction: RequestTransaction, result_id: ResultId, body: HormoneRemoval
) -> HormoneResultResponse:
    return await service.remove_result(transaction, result_id, body.reason)
