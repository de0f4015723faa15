"""The operator's changes to accounts. Each takes a system transaction."""

from collections.abc import Collection

from sqlalchemy import delete, func, or_, select, update

from app.core.actor import ALL_ROLES, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, NotFoundError
from app.db.transaction import Transaction
from app.features.accounts.access import build_assignment_filter
from app.features.accounts.models import UserAccount, UserSession
from app.features.accounts.service import delete_invitation, find_account
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.privacy.models import ExportRequest
from app.features.registration.models import Invitation

PATIENT_COUNT = (
    select(func.count()).where(build_assignment_filter(UserAccount.id.expression)).scalar_subquery()
)
INVITATION_COUNT = (
    select(func.count())
    .where(or_(Invitation.doctor_id == UserAccount.id, Invitation.coordinator_id == UserAccount.id))
    .scalar_subquery()
)


async def get_account(
    transaction: Transaction, email: str, roles: Collection[Role] = ALL_ROLES
) -> UserAccount:
    account = await find_account(transaction, email)
    if account is None or account.role not in roles:
        raise NotFoundError(
            ErrorCode.NOT_FOUND, f"no {' or '.join(sorted(roles))} has email={email}"
        )
    return account


async def audit_account_change(
    transaction: Transaction,
    account: UserAccount,
    action: AuditAction = AuditAction.UPDATE,
    resource: AuditResource = AuditResource.ACCOUNT,
) -> None:
    patient_id = account.id if account.role is Role.PATIENT else None
    await write_audit_entries(transaction, [patient_id], Access(action, resource, account.id))


async def list_staff_with_patient_counts(transaction: Transaction) -> list[tuple[UserAccount, int]]:
    rows = await transaction.db.execute(
        select(UserAccount, PATIENT_COUNT)
        .where(UserAccount.role != Role.PATIENT)
        .order_by(UserAccount.role, UserAccount.created_at)
    )
    return [(account, patient_count) for account, patient_count in rows]


async def lock_active_staff(transaction: Transaction) -> list[UserAccount]:
    """Return the active staff under share locks, which block their deactivation."""
    return list(
        await transaction.db.scalars(
            select(UserAccount)
            .where(UserAccount.role != Role.PATIENT, UserAccount.deactivated_at.is_(None))
            .with_for_update(read=True)
        )
    )


async def revoke_sessions(transaction: Transaction, account: UserAccount) -> int:
    """Sign the account out on every device, end its export link and return the session count."""
    # The link needs no session, so whoever held one could still download the whole record.
    await transaction.connection.execute(
        update(ExportRequest)
        .where(ExportRequest.patient_id == account.id, ExportRequest.expires_at > transaction.now)
        .values(expires_at=transaction.now)
    )
    result = await transaction.connection.execute(delete(UserSession).filter_by(user_id=account.id))
    await audit_account_change(transaction, account, AuditAction.DELETE, AuditResource.SESSION)
    return result.rowcount


async def change_email(transaction: Transaction, account: UserAccount, new_email: str) -> None:
    """Change the address and revoke the sessions, since the old mailbox may be compromised."""
    if await find_account(transaction, new_email):
        raise ConflictError(ErrorCode.EMAIL_IN_USE, f"an account already has email={new_email}")
    account.email = new_email
    account.email_hash = transaction.context.keys.compute_lookup_hash(new_email)
    await delete_invitation(transaction, new_email)
    await audit_account_change(transaction, account)
    await revoke_sessions(transaction, account)


async def deactivate_staff_member(transaction: Transaction, account: UserAccount) -> None:
    # The row lock waits for assignments in progress, which hold a share lock on the account.
    await transaction.db.refresh(account, with_for_update=True)
    result = await transaction.db.execute(
        select(PATIENT_COUNT, INVITATION_COUNT).select_from(UserAccount).filter_by(id=account.id)
    )
    patient_count, invitation_count = result.one()
    if patient_count or invitation_count:
        raise ConflictError(
            ErrorCode.INVALID_STAFF_MEMBER,
            f"{account.email} has {patient_count=} and {invitation_count=}; reassign them first",
        )
    account.deactivated_at = transaction.now
    await audit_account_change(transaction, account)
    await revoke_sessions(transaction, account)
