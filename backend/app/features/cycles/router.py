from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.features.accounts.authentication import PatientId, RequestCaller, RequestTransaction
from app.features.cycles import service
from app.features.cycles.schemas import CycleEdit, CycleList, CycleResponse

router = APIRouter(tags=["cycles"])

CycleId = Annotated[UUID, Path(alias="cycleId")]


@router.get("/patients/{patientId}/cycles")
async def list_cycles(caller: RequestCaller, patient_id: PatientId) -> CycleList:
    """List every cycle, latest start first."""
    return await service.list_cycles(caller, patient_id)


@router.put("/patients/{patientId}/cycles/{cycleId}")
async def save_cycle(
    transaction: RequestTransaction, patient_id: PatientId, cycle_id: CycleId, body: CycleEdit
) -> CycleResponse:
    """Create or replace a cycle. The client generates the id of a new one."""
    return await service.save_cycle(transaction, patient_id, cycle_id, body)


@router.delete("/cycles/{cycleId}", status_code=204)
async def delete_cycle(transaction: RequestTransaction, cycle_id: CycleId) -> None:
    """Delete a cycle that was entered by mistake."""
    await service.delete_cycle(transaction, cycle_id)
