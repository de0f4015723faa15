"""The actor's own sessions, for patients and staff."""

from sqlalchemy import select

from app.db.transaction import ActorTransaction
from app.features.accounts.models import UserSession
from app.features.accounts.sessions import audit_session_access
from app.features.audit.models import AuditAction
from app.features.privacy.schemas import DeviceResponse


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
