"""Export requests, their signed links, and the jobs that build and expire their files."""

from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from anyio import to_thread
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy import select, update

from app.core.actor import Role
from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import ExpiredError
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.db.transaction import ActorTransaction, Transaction, begin_system_transaction
from app.features.accounts.access import authorize_creation, authorize_role
from app.features.accounts.events import publish_to_users
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.privacy.access import authorize_own_access
from app.features.privacy.archive import write_patient_archive
from app.features.privacy.models import ExportRequest, ExportStatus
from app.features.privacy.schemas import ExportResponse

DOWNLOAD_PATH = "/exports/download"
LINK_LIFETIME = timedelta(days=7)
BUILD_RETRY_DELAY = timedelta(minutes=5)
EXPORT_LIMIT = RateLimit("exports_per_patient", 10, timedelta(days=1))

logger = structlog.get_logger()


def get_file_key(export: ExportRequest) -> str:
    return f"{export.patient_id}/export-{export.id}"


def get_current_status(transaction: Transaction, export: ExportRequest) -> ExportStatus:
    """The stored status stays `ready` until a job has deleted the file."""
    has_expired = export.expires_at is not None and export.expires_at <= transaction.now
    return ExportStatus.EXPIRED if has_expired else export.status


def create_export_response(transaction: Transaction, export: ExportRequest) -> ExportResponse:
    context = transaction.context
    status = get_current_status(transaction, export)
    download_url = None
    if status is ExportStatus.READY and export.expires_at:
        token = context.token_signer.create_token("export", str(export.id), export.expires_at)
        download_url = f"{context.settings.public_url}{DOWNLOAD_PATH}?token={token}"
    return ExportResponse(
        id=export.id,
        status=status,
        requested_at=export.requested_at,
        expires_at=export.expires_at,
        size_bytes=export.size_bytes,
        download_url=download_url,
    )


async def find_latest_export(transaction: Transaction, patient_id: UUID) -> ExportRequest | None:
    # A request ends the earlier links, so the latest one expires last or has no expiry yet.
    return await transaction.db.scalar(
        select(ExportRequest)
        .filter_by(patient_id=patient_id)
        .order_by(ExportRequest.expires_at.desc().nulls_first())
        .limit(1)
    )


async def get_latest_export(transaction: ActorTransaction) -> ExportResponse | None:
    patient_id = await authorize_own_access(transaction, AuditAction.READ, AuditResource.EXPORT)
    export = await find_latest_export(transaction, patient_id)
    return create_export_response(transaction, export) if export else None


async def request_export(transaction: ActorTransaction) -> ExportResponse:
    """Return the pending request, or create one and end the link of the previous export."""
    authorize_role(transaction.actor, {Role.PATIENT})
    patient_id, export_id = transaction.actor.user_id, uuid4()
    pending_id = await authorize_creation(
        transaction,
        patient_id,
        AuditResource.EXPORT,
        export_id,
        select(ExportRequest.id).filter_by(patient_id=patient_id, status=ExportStatus.PENDING),
    )
    if pending_id:
        pending_export = await transaction.db.get_one(ExportRequest, pending_id)
        return create_export_response(transaction, pending_export)

    await enforce_rate_limit(transaction, EXPORT_LIMIT, str(patient_id))
    latest_export = await find_latest_export(transaction, patient_id)
    if latest_export and get_current_status(transaction, latest_export) is ExportStatus.READY:
        latest_export.expires_at = transaction.now
    export = ExportRequest(
        id=export_id,
        patient_id=patient_id,
        status=ExportStatus.PENDING,
        requested_at=transaction.now,
        build_due_at=transaction.now,
    )
    transaction.db.add(export)
    return create_export_response(transaction, export)


async def authorize_download(context: AppContext, token: str) -> ExportRequest:
    """Return and audit the ready export that the signed `token` names."""
    refusal = ExpiredError(ErrorCode.EXPORT_EXPIRED, "token is invalid, expired or replaced")
    export_id = context.token_signer.read_subject(token, "export", context.clock())
    if export_id is None:
        raise refusal
    async with begin_system_transaction(context) as transaction:
        export = await transaction.db.get(ExportRequest, UUID(export_id))
        if export is None:
            raise refusal
        is_refused = get_current_status(transaction, export) is not ExportStatus.READY
        access = Access(AuditAction.EXPORT, AuditResource.EXPORT, export.id)
        await write_audit_entries(transaction, [export.patient_id], access, is_refused=is_refused)
    if is_refused:
        raise refusal
    return export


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
