"""Turns a session token into a transaction for its user."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPBearer
from sqlalchemy import Text, bindparam, cast, func, select

from app.core.actor import Actor
from app.core.context import AppContext, get_context
from app.core.error_codes import ErrorCode
from app.core.errors import UnauthenticatedError
from app.db.transaction import ActorTransaction, Transaction, begin_restricted_transaction
from app.features.accounts.access import AccessDeniedError, audit_refusal
from app.features.accounts.models import PatientProfile, UserAccount, UserSession

LOAD_ACTOR = (
    select(
        UserAccount.id,
        UserAccount.role,
        UserAccount.staff_name,
        UserSession.device_id,
        # Sets the transaction-local id that the row-level security policies read.
        func.set_config("app.actor_id", cast(UserAccount.id, Text), True),
    )
    .join_from(UserSession, UserAccount)
    .where(
        UserSession.id == bindparam("session_id"),
        UserSession.expires_at > bindparam("now"),
        UserAccount.deactivated_at.is_(None),
    )
)


class SessionTokenScheme(HTTPBearer):
    """Declares bearer authentication in OpenAPI, and refuses in the API's error format."""

    async def __call__(self, request: Request) -> str:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "bearer token is missing")
        return credentials.credentials


get_session_token = SessionTokenScheme(auto_error=False)
SessionToken = Annotated[str, Depends(get_session_token)]


async def load_actor(transaction: Transaction, session_id: UUID) -> Actor:
    result = await transaction.connection.execute(
        LOAD_ACTOR, {"session_id": session_id, "now": transaction.now}
    )
    row = result.first()
    if row is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "session is revoked or expired")
    return Actor(row.id, row.role, row.staff_name, session_id, row.device_id)


async def recheck_access(failed: ActorTransaction) -> None:
    """Raise the refusal that is due if a handover, purge or revocation committed during `failed`.

    Authorization takes no lock, so such a commit hides or deletes rows between two statements.
    """
    async with begin_restricted_transaction(failed.context) as transaction:
        await load_actor(transaction, failed.actor.session_id)
        visible_ids = set(
            await transaction.db.scalars(
                select(PatientProfile.patient_id).where(
                    PatientProfile.patient_id.in_(failed.authorized_accesses)
                )
            )
        )
    for patient_id, access in failed.authorized_accesses.items():
        if patient_id not in visible_ids:
            error = AccessDeniedError(access, patient_id)
            await audit_refusal(failed.context, failed.actor, error)
            raise error


@asynccontextmanager
async def begin_actor_transaction(
    context: AppContext, token: str
) -> AsyncIterator[ActorTransaction]:
    """Begin a transaction as the token's user, and audit a refusal raised inside it."""
    session_id = context.token_signer.read_subject(token, "session", context.clock())
    if session_id is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "token is invalid or expired")
    actor_transaction = None
    try:
        async with begin_restricted_transaction(context) as transaction:
            actor = await load_actor(transaction, UUID(session_id))
            actor_transaction = ActorTransaction(**vars(transaction), actor=actor)
            yield actor_transaction
    except AccessDeniedError as error:
        await audit_refusal(context, actor, error)
        raise
    except Exception:
        if actor_transaction:
            await recheck_access(actor_transaction)
        raise


async def get_request_transaction(
    request: Request, token: SessionToken
) -> AsyncIterator[ActorTransaction]:
    async with begin_actor_transaction(await get_context(request), token) as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a failed commit is an error response.
RequestTransaction = Annotated[ActorTransaction, Depends(get_request_transaction, scope="function")]
PatientId = Annotated[UUID, Path(alias="patientId")]
