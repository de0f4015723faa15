"""Audits a refusal after the rollback of the transaction in which it happened."""

from sqlalchemy import select

from app.core.actor import Actor
from app.core.context import AppContext
from app.db.transaction import (
    ActorTransaction,
    begin_restricted_transaction,
    begin_system_transaction,
)
from app.features.accounts.access import AccessDeniedError
from app.features.accounts.actors import load_actor
from app.features.accounts.models import PatientProfile
from app.features.audit.service import write_audit_entries


async def audit_refusal(context: AppContext, actor: Actor, error: AccessDeniedError) -> None:
    async with begin_system_transaction(context) as transaction:
        patient_id = error.patient_id
        if record_type := error.record_type:
            patient_id = await transaction.db.scalar(
                select(record_type.patient_id).where(record_type.id == error.access.resource_id)
            )
        await write_audit_entries(
            transaction, [patient_id], error.access, actor=actor, is_refused=True
        )


async def recheck_access(failed: ActorTransaction) -> None:
    """Raise the refusal that is due if a handover, purge or revocation committed during `failed`.

    Authorization takes no lock, so such a commit hides or deletes rows between two statements.
    """
    async with begin_restricted_transaction(failed.context) as transaction:
        await load_actor(transaction, failed.actor.session_id)
        visible_ids = set(
            await transaction.db.scalars(
                select(PatientProfile.patient_id).where(
                    PatientProfile.patient_id.in_(failed.authorized_accesses)
                )
            )
        )
    for patient_id, access in failed.authorized_accesses.items():
        if patient_id not in visible_ids:
            error = AccessDeniedError(access, patient_id)
            await audit_refusal(failed.context, failed.actor, error)
            raise error
