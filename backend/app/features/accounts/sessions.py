"""Signing in and out."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from app.core.actor import Actor, Role
from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import ForbiddenError
from app.db.transaction import ActorTransaction, Transaction, begin_system_transaction
from app.features.accounts.codes import consume_code
from app.features.accounts.models import UserAccount, UserSession
from app.features.accounts.schemas import Device, TokenResponse, VerifyRequest
from app.features.accounts.service import find_account
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.registration.models import Invitation

PATIENT_SESSION_LIFETIME = timedelta(days=30)
STAFF_SESSION_LIFETIME = timedelta(days=14)
REGISTRATION_TOKEN_LIFETIME = timedelta(hours=1)


async def create_session(
    transaction: Transaction, account: UserAccount, device: Device
) -> TokenResponse:
    """Create a session, which replaces the user's earlier session on the same device."""
    await transaction.db.execute(
        delete(UserSession).where(
            UserSession.user_id == account.id, UserSession.device_id == device.device_id
        )
    )
    is_patient = account.role is Role.PATIENT
    lifetime = PATIENT_SESSION_LIFETIME if is_patient else STAFF_SESSION_LIFETIME
    session = UserSession(
        id=uuid4(),
        user_id=account.id,
        device_id=device.device_id,
        device_name=device.device_name,
        created_at=transaction.now,
        expires_at=transaction.now + lifetime,
    )
    transaction.db.add(session)
    await write_audit_entries(
        transaction,
        [account.id if is_patient else None],
        Access(AuditAction.CREATE, AuditResource.SESSION, session.id),
        actor=Actor(account.id, account.role, account.staff_name, session.id, device.device_id),
    )
    signer = transaction.context.token_signer
    return TokenResponse(
        token=signer.create_token("session", str(session.id), session.expires_at),
        role=account.role,
        user_id=account.id,
        expires_at=session.expires_at,
    )


async def create_registration_token(transaction: Transaction, email: str) -> TokenResponse:
    context = transaction.context
    expires_at = transaction.now + REGISTRATION_TOKEN_LIFETIME
    invited_name = await transaction.db.scalar(
        select(Invitation.full_name).where(
            Invitation.email_hash == context.keys.compute_lookup_hash(email)
        )
    )
    return TokenResponse(
        token=context.token_signer.create_token("registration", email, expires_at),
        role=None,
        user_id=None,
        expires_at=expires_at,
        invited_name=invited_name,
    )


async def sign_in(context: AppContext, request: VerifyRequest) -> TokenResponse:
    await consume_code(context, request.email, request.code)
    async with begin_system_transaction(context) as transaction:
        account = await find_account(transaction, request.email)
        if account is None:
            return await create_registration_token(transaction, request.email)
        if account.deactivated_at:
            raise ForbiddenError(ErrorCode.ACCOUNT_DEACTIVATED, "the account is deactivated")
        return await create_session(transaction, account, request)


async def audit_session_access(
    transaction: ActorTransaction, action: AuditAction, session_id: UUID | None = None
) -> None:
    actor = transaction.actor
    patient_id = actor.user_id if actor.role is Role.PATIENT else None
    access = Access(action, AuditResource.SESSION, session_id)
    await write_audit_entries(transaction, [patient_id], access)


async def sign_out(transaction: ActorTransaction, session_id: UUID) -> None:
    """Revoke one of the actor's sessions. Any other id changes nothing, so a retry succeeds."""
    result = await transaction.connection.execute(
        delete(UserSession).filter_by(id=session_id, user_id=transaction.actor.user_id)
    )
    if result.rowcount:
        await audit_session_access(transaction, AuditAction.DELETE, session_id)
