from datetime import timedelta

from anyio import to_thread
from sqlalchemy import select, update

from app.core.context import AppContext
from app.core.scheduler import Job
from app.db.transaction import begin_restricted_transaction, begin_system_transaction
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.documents import storage
from app.features.documents.models import Document, DocumentStatus, FileDeletion
from app.features.documents.uploads import UPLOAD_TIMEOUT

DELETION_BATCH_SIZE = 500


async def fail_stale_uploads(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        patient_ids = await transaction.db.scalars(
            update(Document)
            .where(
                Document.status == DocumentStatus.UPLOADING,
                Document.created_at <= transaction.now - UPLOAD_TIMEOUT,
            )
            .values(status=DocumentStatus.FAILED)
            .returning(Document.patient_id)
        )
        access = Access(AuditAction.UPDATE, AuditResource.DOCUMENT)
        await write_audit_entries(transaction, list(patient_ids), access)


async def delete_orphaned_files(context: AppContext) -> None:
    async with begin_restricted_transaction(context) as transaction:
        deletions = await transaction.db.scalars(
            select(FileDeletion)
            .where(FileDeletion.due_at <= transaction.now)
            .limit(DELETION_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for deletion in deletions.all():
            await to_thread.run_sync(storage.delete_files, context.file_store, deletion.storage_key)
            await transaction.db.delete(deletion)


JOBS = [
    Job(fail_stale_uploads, timedelta(minutes=10)),
    Job(delete_orphaned_files, timedelta(minutes=10)),
]
