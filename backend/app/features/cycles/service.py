"""Treatment cycles. No change notifies the patient, so that news can be given in person first."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError
from app.db.tombstones import delete_record, require_not_deleted
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_patient_access, authorize_record_access
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.events import publish_patient_update
from app.features.audit.models import AuditAction, AuditResource
from app.features.cycles.models import Cycle, CycleContent
from app.features.cycles.schemas import CycleEdit, CycleList, CycleResponse

SELECT_CYCLES = select(Cycle).where(Cycle.patient_id == bindparam("patient_id"))


def create_cycle_response(cycle: Cycle) -> CycleResponse:
    return CycleResponse(
        id=cycle.id, patient_id=cycle.patient_id, updated_at=cycle.updated_at, **dict(cycle.content)
    )


async def fetch_cycles(transaction: Transaction, patient_id: UUID) -> list[CycleResponse]:
    """Return every cycle, latest start first. The caller authorizes."""
    cycles = await transaction.db.scalars(SELECT_CYCLES, {"patient_id": patient_id})
    responses = map(create_cycle_response, cycles)
    return sorted(responses, key=lambda cycle: (cycle.start_date, cycle.id), reverse=True)


async def list_cycles(caller: Caller, patient_id: UUID) -> CycleList:
    async with begin_patient_read(caller, patient_id, AuditResource.CYCLE) as transaction:
        return CycleList(items=await fetch_cycles(transaction, patient_id))


async def save_cycle(
    transaction: ActorTransaction, patient_id: UUID, cycle_id: UUID, request: CycleEdit
) -> CycleResponse:
    """Create or replace the cycle with the client's `cycle_id`, so repeating it is harmless."""
    is_new = await transaction.db.scalar(select(Cycle.id).filter_by(id=cycle_id)) is None
    action = AuditAction.CREATE if is_new else AuditAction.UPDATE
    await authorize_patient_access(
        transaction, patient_id, action, AuditResource.CYCLE, cycle_id, roles={Role.DOCTOR}
    )
    content = CycleContent.model_validate(request, from_attributes=True)
    now = transaction.now
    await transaction.db.execute(
        insert(Cycle)
        .values(id=cycle_id, patient_id=patient_id, content=content, created_at=now, updated_at=now)
        .on_conflict_do_nothing()
    )
    cycle = await transaction.db.get(Cycle, cycle_id, with_for_update=True)
    await require_not_deleted(transaction, Cycle, patient_id, cycle_id)
    if cycle is None or cycle.patient_id != patient_id:
        raise ConflictError(ErrorCode.INVALID_REQUEST, "cycleId belongs to another patient")
    cycle.content = content
    cycle.updated_at = now
    await publish_patient_update(transaction, patient_id)
    return create_cycle_response(cycle)


async def delete_cycle(transaction: ActorTransaction, cycle_id: UUID) -> None:
    cycle = await authorize_record_access(
        transaction, Cycle, cycle_id, AuditAction.DELETE, AuditResource.CYCLE, roles={Role.DOCTOR}
    )
    await delete_record(transaction, cycle, cycle_id)
    await publish_patient_update(transaction, cycle.patient_id)
