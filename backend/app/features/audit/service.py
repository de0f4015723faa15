"""Writes audit entries."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Insert, Uuid, bindparam, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.actor import Actor
from app.db.transaction import ActorTransaction, Transaction
from app.features.audit.models import AuditAction, AuditEntry, AuditResource

ENTRY_COLUMNS = [column for column in AuditEntry.__table__.columns if column.name != "id"]


@dataclass(frozen=True, slots=True)
class Access:
    action: AuditAction
    resource: AuditResource
    resource_id: UUID | None = None


def build_audit_insert(*conditions: ColumnElement[bool], **values: ColumnElement[Any]) -> Insert:
    """Return an INSERT … SELECT of entries. A column that is not in `values` is a parameter."""
    expressions = [
        values.get(column.name, bindparam(f"entry_{column.name}", type_=column.type))
        for column in ENTRY_COLUMNS
    ]
    return insert(AuditEntry).from_select(ENTRY_COLUMNS, select(*expressions).where(*conditions))


def get_audit_parameters(
    transaction: Transaction, actor: Actor | None, access: Access, is_refused: bool = False
) -> dict[str, Any]:
    """Return the parameters of a statement from `build_audit_insert`."""
    return {
        "entry_actor_id": actor and actor.user_id,
        "entry_actor_role": actor and actor.role,
        "entry_device_id": actor and actor.device_id,
        "entry_action": access.action,
        "entry_resource": access.resource,
        "entry_resource_id": access.resource_id,
        "entry_is_refused": is_refused,
        "entry_at": transaction.now,
    }


INSERT_ENTRIES = build_audit_insert(
    patient_id=func.unnest(bindparam("patient_ids", type_=ARRAY(Uuid)))
)


async def write_audit_entries(
    transaction: Transaction,
    patient_ids: Collection[UUID | None],
    access: Access,
    *,
    actor: Actor | None = None,
    is_refused: bool = False,
) -> None:
    """Write one entry per distinct patient, in one statement. It does not authorize.

    `actor` defaults to the transaction's actor, and to none in a system transaction.
    """
    if not patient_ids:
        return
    if isinstance(transaction, ActorTransaction):
        actor = transaction.actor
    parameters = get_audit_parameters(transaction, actor, access, is_refused)
    await transaction.connection.execute(
        INSERT_ENTRIES, {**parameters, "patient_ids": list(set(patient_ids))}
    )
