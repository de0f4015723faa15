"""The jobs that build export files and delete the expired ones."""

from datetime import timedelta
from uuid import uuid4

import structlog
from anyio import to_thread
from sqlalchemy import delete, select

from app.core.context import AppContext
from app.core.file_store import EncryptedFileStore
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.events import publish_to_users
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.documents.models import FileDeletion
from app.features.privacy.archive import ArchiveContent, load_archive_content, write_zip
from app.features.privacy.models import ExportRequest, ExportStatus

LINK_LIFETIME = timedelta(days=7)
BUILD_RETRY_DELAY = timedelta(minutes=5)
PARTIAL_FILE_LIFETIME = timedelta(hours=24)

logger = structlog.get_logger()


async def claim_due_export(context: AppContext) -> ExportRequest | None:
    """Postpone one export by BUILD_RETRY_DELAY, so that no other process builds it meanwhile."""
    async with begin_system_transaction(context) as transaction:
        export = await transaction.db.scalar(
            select(ExportRequest)
            .where(ExportRequest.build_due_at <= transaction.now)
            .order_by(ExportRequest.build_due_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if export:
            export.build_due_at = transaction.now + BUILD_RETRY_DELAY
    return export


def write_export_file(file_store: EncryptedFileStore, key: str, content: ArchiveContent) -> int:
    """Return the size of the stored file in bytes. It blocks."""
    with file_store.open_writer(key) as stream:
        write_zip(stream, file_store, content)
    return (file_store.directory / key).stat().st_size


async def mark_export_ready(
    transaction: Transaction, export: ExportRequest, file_key: str, size_bytes: int
) -> None:
    export.status = ExportStatus.READY
    export.file_key = file_key
    export.size_bytes = size_bytes
    export.build_due_at = None
    export.expires_at = transaction.now + LINK_LIFETIME
    await transaction.db.execute(delete(FileDeletion).filter_by(storage_key=file_key))
    payload = {"patientId": str(export.patient_id)}
    await publish_to_users(transaction, [export.patient_id], "patient:update", payload)


async def build_export(context: AppContext, claimed: ExportRequest) -> None:
    """Read the record, write the file without a database connection, then mark it as ready."""
    # Each attempt has its own file, which a job deletes unless the attempt completes.
    file_key = f"{claimed.patient_id}/export-{uuid4()}"
    async with begin_system_transaction(context) as transaction:
        content = await load_archive_content(transaction, claimed.patient_id)
        due_at = transaction.now + PARTIAL_FILE_LIFETIME
        transaction.db.add(FileDeletion(storage_key=file_key, due_at=due_at))

    size_bytes = await to_thread.run_sync(write_export_file, context.file_store, file_key, content)

    async with begin_system_transaction(context) as transaction:
        export = await transaction.db.get(ExportRequest, claimed.id, with_for_update=True)
        if export and export.status is ExportStatus.PENDING:
            await mark_export_ready(transaction, export, file_key, size_bytes)
            return
    # The patient was purged meanwhile, or a later attempt finished first.
    await to_thread.run_sync(context.file_store.delete_file, file_key)


async def build_pending_exports(context: AppContext) -> None:
    while export := await claim_due_export(context):
        try:
            await build_export(context, export)
        except Exception as error:
            # One failing export must not block those of other patients.
            logger.error("export_failed", export_id=str(export.id), exc_info=error)


async def delete_expired_exports(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        exports = await transaction.db.scalars(
            select(ExportRequest)
            .filter_by(status=ExportStatus.READY)
            .where(ExportRequest.expires_at <= transaction.now)
            .with_for_update(skip_locked=True)
        )
        for export in exports.all():
            if export.file_key:
                await to_thread.run_sync(context.file_store.delete_file, export.file_key)
            export.status = ExportStatus.EXPIRED
            export.file_key = None
            access = Access(AuditAction.DELETE, AuditResource.EXPORT, export.id)
            await write_audit_entries(transaction, [export.patient_id], access)
