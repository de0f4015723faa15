"""Removes a patient in three steps: rows, the purge log, files.

Each step finds its work in what the previous one made durable, so the next run finishes a purge
that was interrupted at any point.
"""

from uuid import UUID

import structlog
from anyio import to_thread
from sqlalchemy import ColumnElement, delete, select

from app.core.context import AppContext
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.access import lock_patient
from app.features.accounts.events import publish_patient_update
from app.features.accounts.models import PatientProfile, SignInCode, UserAccount
from app.features.appointments.availability import free_patient_slots
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.billing.reconciliation import cancel_open_intents, has_payment_in_flight
from app.features.documents.models import FileDeletion
from app.features.privacy.deletion import GRACE_PERIOD
from app.features.privacy.deletion_warnings import postpone_imminent_deletions
from app.features.privacy.models import UnloggedPurge
from app.features.privacy.purge_log import append_to_purge_log, read_purge_log
from app.features.registration.models import Invitation

logger = structlog.get_logger()


def delete_purged_files(context: AppContext) -> None:
    """Check every logged id, which also removes an upload that was in flight during its purge."""
    for patient_id in read_purge_log(context.settings.purge_log_file):
        try:
            context.file_store.delete_directory(str(patient_id))
        except OSError as error:
            logger.error("purge_files_failed", patient_id=str(patient_id), exc_info=error)


async def finish_purges(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        result = await transaction.db.scalars(
            delete(UnloggedPurge).returning(UnloggedPurge.patient_id)
        )
        if patient_ids := result.all():
            log_file = context.settings.purge_log_file
            await to_thread.run_sync(append_to_purge_log, log_file, patient_ids)
    await to_thread.run_sync(delete_purged_files, context)


async def delete_patient_rows(transaction: Transaction, patient_id: UUID) -> None:
    """Delete the account, from which the record cascades. The caller holds the profile's lock."""
    # The recipients are read before the assignment is deleted. Their apps then drop the patient.
    await publish_patient_update(transaction, patient_id)
    await free_patient_slots(transaction, patient_id)
    email_hash = await transaction.db.scalar(
        delete(UserAccount).filter_by(id=patient_id).returning(UserAccount.email_hash)
    )
    for model in (SignInCode, Invitation):
        await transaction.db.execute(delete(model).filter_by(email_hash=email_hash))
    await transaction.db.execute(
        delete(FileDeletion).where(FileDeletion.storage_key.startswith(f"{patient_id}/"))
    )
    transaction.db.add(UnloggedPurge(patient_id=patient_id))
    access = Access(AuditAction.DELETE, AuditResource.ACCOUNT, patient_id)
    await write_audit_entries(transaction, [patient_id], access)


def build_due_filter(transaction: Transaction) -> ColumnElement[bool]:
    return PatientProfile.deletion_requested_at <= transaction.now - GRACE_PERIOD


async def purge_patient_if_due(context: AppContext, patient_id: UUID) -> None:
    await cancel_open_intents(context, patient_id)
    async with begin_system_transaction(context) as transaction:
        # The patient may have cancelled since the job listed them.
        is_due = await transaction.db.scalar(
            select(PatientProfile.patient_id)
            .where(PatientProfile.patient_id == patient_id, build_due_filter(transaction))
            .with_for_update(skip_locked=True)
        )
        if is_due and not await has_payment_in_flight(transaction, patient_id):
            await delete_patient_rows(transaction, patient_id)


async def purge_due_patients(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        patient_ids = await transaction.db.scalars(
            select(PatientProfile.patient_id).where(build_due_filter(transaction))
        )
    for patient_id in patient_ids:
        try:
            await purge_patient_if_due(context, patient_id)
        except Exception as error:
            # One failing purge must not block those of other patients.
            logger.error("purge_failed", patient_id=str(patient_id), exc_info=error)
    await finish_purges(context)


async def replay_purge_log(context: AppContext) -> int:
    """Purge the logged patients whom a restored backup brought back, and return their count."""
    logged_ids = await to_thread.run_sync(read_purge_log, context.settings.purge_log_file)
    async with begin_system_transaction(context) as transaction:
        stored_ids = await transaction.db.scalars(select(PatientProfile.patient_id))
        restored_ids = logged_ids.intersection(stored_ids)
        for patient_id in restored_ids:
            await lock_patient(transaction, patient_id)
            await delete_patient_rows(transaction, patient_id)
        # A request in the backup may have been cancelled since, and only the patient knows.
        await postpone_imminent_deletions(transaction)
    await finish_purges(context)
    return len(restored_ids)
