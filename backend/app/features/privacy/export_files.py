"""The jobs that build export files and delete the expired ones."""

from datetime import timedelta
from uuid import UUID

import structlog
from anyio import to_thread
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy import select, update

from app.core.context import AppContext
from app.db.transaction import begin_system_transaction
from app.features.accounts.events import publish_to_users
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.privacy.archive import write_patient_archive
from app.features.privacy.models import ExportRequest, ExportStatus

LINK_LIFETIME = timedelta(days=7)
BUILD_RETRY_DELAY = timedelta(minutes=5)

logger = structlog.get_logger()


def get_file_key(export: ExportRequest) -> str:
    return f"{export.patient_id}/export-{export.id}"


async def build_export(context: AppContext, export_id: UUID) -> None:
    """Build one export under its row lock.

    A killed process releases the lock, so the next run starts again. A purge waits for the lock,
    so no file appears after it.
    """
    async with begin_system_transaction(context) as transaction:
        export = await transaction.db.scalar(
            select(ExportRequest)
            .where(ExportRequest.id == export_id, ExportRequest.build_due_at <= transaction.now)
            .with_for_update(skip_locked=True)
        )
        if export is None:
            return
        file_key = get_file_key(export)
        await to_thread.run_sync(context.file_store.delete_file, file_key)
        # The writer's exit calls fsync, so it runs in a worker thread.
        writer = context.file_store.open_writer(file_key)
        async with contextmanager_in_threadpool(writer) as stream:
            await write_patient_archive(transaction, export.patient_id, stream)
        export.status = ExportStatus.READY
        export.file_key = file_key
        export.size_bytes = (context.file_store.directory / file_key).stat().st_size
        export.build_due_at = None
        export.expires_at = context.clock() + LINK_LIFETIME
        payload = {"patientId": str(export.patient_id)}
        await publish_to_users(transaction, [export.patient_id], "patient:update", payload)


async def postpone_build(context: AppContext, export_id: UUID) -> None:
    async with begin_system_transaction(context) as transaction:
        await transaction.db.execute(
            update(ExportRequest)
            .filter_by(id=export_id, status=ExportStatus.PENDING)
            .values(build_due_at=transaction.now + BUILD_RETRY_DELAY)
        )


async def build_pending_exports(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        export_ids = await transaction.db.scalars(
            select(ExportRequest.id)
            .where(ExportRequest.build_due_at <= transaction.now)
            .order_by(ExportRequest.build_due_at)
        )
    for export_id in export_ids:
        try:
            await build_export(context, export_id)
        except Exception as error:
            # One failing export must not block those of other patients.
            logger.error("export_failed", export_id=str(export_id), exc_info=error)
            await postpone_build(context, export_id)


async def delete_expired_exports(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        exports = await transaction.db.scalars(
            select(ExportRequest)
            .filter_by(status=ExportStatus.READY)
            .where(ExportRequest.expires_at <= transaction.now)
            .with_for_update(skip_locked=True)
        )
        for export in exports.all():
            await to_thread.run_sync(context.file_store.delete_file, get_file_key(export))
            export.status = ExportStatus.EXPIRED
            export.file_key = None
            access = Access(AuditAction.DELETE, AuditResource.EXPORT, export.id)
            await write_audit_entries(transaction, [export.patient_id], access)
