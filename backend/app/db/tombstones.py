"""Remembers deleted records, so that a late repeat of the request that created one is refused."""

from uuid import UUID

from sqlalchemy import UniqueConstraint, select
from sqlalchemy.orm import Mapped

from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError
from app.db.base import PatientRecord
from app.db.transaction import Transaction


class Tombstone(PatientRecord):
    __tablename__ = "tombstone"
    __table_args__ = (UniqueConstraint("patient_id", "table_name", "client_id"),)

    table_name: Mapped[str]
    # The idempotency key that the app chose: a request's clientId, or the record's id.
    client_id: Mapped[str]


async def delete_record(
    transaction: Transaction, record: PatientRecord, client_id: str | UUID
) -> None:
    """Delete `record`, which the caller has locked, and leave its tombstone."""
    await transaction.db.delete(record)
    # If row-level security has hidden the record by now, the insert that follows fails.
    await transaction.db.flush()
    transaction.db.add(
        Tombstone(
            patient_id=record.patient_id, table_name=record.__tablename__, client_id=str(client_id)
        )
    )


async def require_not_deleted(
    transaction: Transaction, model: type[PatientRecord], patient_id: UUID, client_id: str | UUID
) -> None:
    """Call it after the lookup or insert of the record, so that it sees a concurrent deletion."""
    tombstone_id = await transaction.db.scalar(
        select(Tombstone.id).filter_by(
            patient_id=patient_id, table_name=model.__tablename__, client_id=str(client_id)
        )
    )
    if tombstone_id:
        raise ConflictError(ErrorCode.RECORD_DELETED, f"this {model.__name__} was deleted")
