"""Invitations, which choose the care team of a patient who has not registered yet."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, LargeBinary, any_, bindparam, select, union
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import NotFoundError
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_role
from app.features.accounts.models import UserAccount
from app.features.accounts.service import delete_invitation, find_account, get_active_staff_member
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.registration.models import Invitation
from app.features.registration.schemas import InvitationDetails, InvitationRequest

INVITATION_LIMIT = RateLimit("invitations_per_user", 60, timedelta(hours=1))

EMAIL_HASHES = any_(bindparam("email_hashes", type_=ARRAY(LargeBinary)))
SELECT_KNOWN_EMAIL_HASHES = union(
    select(UserAccount.email_hash).where(UserAccount.email_hash == EMAIL_HASHES),
    select(Invitation.email_hash).where(Invitation.email_hash == EMAIL_HASHES),
)


def build_invitation_row(
    transaction: Transaction, details: InvitationDetails, sends_mail: bool
) -> dict[str, Any]:
    return {
        **details.model_dump(),
        "id": uuid4(),
        "email_hash": transaction.context.keys.compute_lookup_hash(details.email),
        "created_at": transaction.now,
        "mail_due_at": transaction.now if sends_mail else None,
    }


async def audit_invitation(
    transaction: Transaction, invitation_id: UUID | None, action: AuditAction = AuditAction.CREATE
) -> None:
    access = Access(action, AuditResource.INVITATION, invitation_id)
    await write_audit_entries(transaction, [None], access)


async def save_invitation(transaction: Transaction, details: InvitationDetails) -> bool:
    """Create or replace the invitation and queue its email. Return False if an account exists."""
    await get_active_staff_member(transaction, details.doctor_id, Role.DOCTOR)
    await get_active_staff_member(transaction, details.coordinator_id, Role.COORDINATOR)
    if await find_account(transaction, details.email):
        return False
    row = build_invitation_row(transaction, details, sends_mail=True)
    await transaction.db.execute(
        insert(Invitation)
        .values(row)
        .on_conflict_do_update(index_elements=["email_hash"], set_=row)
    )
    await audit_invitation(transaction, row["id"])
    return True


async def invite_patient(transaction: ActorTransaction, request: InvitationRequest) -> None:
    """Invite a patient to the actor's team. The result hides whether the account exists."""
    actor = transaction.actor
    authorize_role(actor, {Role.COORDINATOR})
    await enforce_rate_limit(transaction, INVITATION_LIMIT, str(actor.user_id))
    await save_invitation(
        transaction, InvitationDetails(**request.model_dump(), coordinator_id=actor.user_id)
    )


async def withdraw_invitation(transaction: Transaction, email: str) -> None:
    invitation = await delete_invitation(transaction, email)
    if invitation is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"no invitation has email={email}")
    await audit_invitation(transaction, invitation.id, AuditAction.DELETE)


async def filter_new_invitations(
    transaction: Transaction, invitations: Sequence[InvitationDetails]
) -> list[InvitationDetails]:
    """Return those whose email has neither an account nor an invitation."""
    compute_hash = transaction.context.keys.compute_lookup_hash
    details_by_hash = {compute_hash(details.email): details for details in invitations}
    known_hashes = set(
        await transaction.connection.scalars(
            SELECT_KNOWN_EMAIL_HASHES, {"email_hashes": list(details_by_hash)}
        )
    )
    return [details for key, details in details_by_hash.items() if key not in known_hashes]


async def add_invitations(
    transaction: Transaction, invitations: Sequence[InvitationDetails], sends_mail: bool
) -> None:
    if invitations:
        rows = [build_invitation_row(transaction, details, sends_mail) for details in invitations]
        await transaction.connection.execute(insert(Invitation).on_conflict_do_nothing(), rows)
        await audit_invitation(transaction, None)
