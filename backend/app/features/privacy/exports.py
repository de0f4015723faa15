"""Export requests and their signed links."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from app.core.actor import Role
from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import ExpiredError
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.db.transaction import ActorTransaction, Transaction, begin_system_transaction
from app.features.accounts.access import authorize_creation, authorize_role
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.privacy.access import authorize_own_access
from app.features.privacy.models import ExportRequest, ExportStatus
from app.features.privacy.schemas import ExportResponse

DOWNLOAD_PATH = "/exports/download"
EXPORT_LIMIT = RateLimit("exports_per_patient", 10, timedelta(days=1))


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


async def authorize_download(context: AppContext, token: str) -> tuple[str, str]:
    """Audit the ready export that the signed `token` names, and return its file's key and name."""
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
    if is_refused or export.file_key is None:
        raise refusal
    return export.file_key, f"anara-export-{export.requested_at:%Y-%m-%d}.zip"
