from uuid import UUID

from app.core.actor import Role
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_patient_access, authorize_role
from app.features.audit.models import AuditAction, AuditResource


async def authorize_own_access(
    transaction: ActorTransaction, action: AuditAction, resource: AuditResource
) -> UUID:
    """Require that the actor is a patient, audit the access to their record and return its id."""
    authorize_role(transaction.actor, {Role.PATIENT})
    await authorize_patient_access(transaction, transaction.actor.user_id, action, resource)
    return transaction.actor.user_id
