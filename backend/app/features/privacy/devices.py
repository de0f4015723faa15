"""The actor's own sessions, for patients and staff."""

from uuid import UUID

from sqlalchemy import delete, select

from app.core.actor import Role
from app.db.transaction import ActorTransaction
from app.features.accounts.models import UserSession
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.privacy.schemas import DeviceResponse


async def audit_session_access(
    transaction: ActorTransaction, action: AuditAction, session_id: UUID | None = None
) -> None:
    actor = transaction.actor
    patient_id = actor.user_id if actor.role is Role.PATIENT else None
    access = Access(action, AuditResource.SESSION, session_id)
    await write_audit_entries(transaction, [patient_id], access)


async def list_devices(transaction: ActorTransaction) -> list[DeviceResponse]:
    """Return the current device, then the others from the latest sign-in."""
    actor = transaction.actor
    await audit_session_access(transaction, AuditAction.READ)
    is_current = (UserSession.id == actor.session_id).label("is_current")
    rows = await transaction.db.execute(
        select(
            UserSession.id.label("session_id"),
            UserSession.device_name,
            UserSession.created_at.label("signed_in_at"),
            is_current,
        )
        .where(UserSession.user_id == actor.user_id, UserSession.expires_at > transaction.now)
        .order_by(is_current.desc(), UserSession.created_at.desc())
    )
    return [DeviceResponse.model_validate(row) for row in rows]


async def sign_out_device(transaction: ActorTransaction, session_id: UUID) -> None:
    """Revoke one of the actor's sessions. Any other id changes nothing, so a retry succeeds."""
    result = await transaction.connection.execute(
        delete(UserSession).filter_by(id=session_id, user_id=transaction.actor.user_id)
    )
    if result.rowcount:
        await audit_session_access(transaction, AuditAction.DELETE, session_id)
