"""Turns a session token into a transaction for its user."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.security import HTTPBearer

from app.core.context import AppContext, get_context
from app.core.error_codes import ErrorCode
from app.core.errors import UnauthenticatedError
from app.db.transaction import ActorTransaction, begin_restricted_transaction
from app.features.accounts.access import AccessDeniedError
from app.features.accounts.actors import PatientAccess, load_actor
from app.features.accounts.refusals import audit_refusal, recheck_access
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access


@dataclass(frozen=True, slots=True)
class Caller:
    """A session token that is not verified yet, and the context to verify it in."""

    context: AppContext
    token: str

    def read_session_id(self) -> UUID:
        context = self.context
        session_id = context.token_signer.read_subject(self.token, "session", context.clock())
        if session_id is None:
            raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "token is invalid or expired")
        return UUID(session_id)


class SessionTokenScheme(HTTPBearer):
    """Declares bearer authentication in OpenAPI, and refuses in the API's error format."""

    async def __call__(self, request: Request) -> Caller:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "bearer token is missing")
        return Caller(await get_context(request), credentials.credentials)


get_caller = SessionTokenScheme(auto_error=False)
RequestCaller = Annotated[Caller, Depends(get_caller)]


@asynccontextmanager
async def begin_actor_transaction(
    caller: Caller, target: PatientAccess | None = None
) -> AsyncIterator[ActorTransaction]:
    """Begin a transaction as the token's user, and audit a refusal raised inside it.

    The statement that loads the session also authorizes and audits `target`.
    """
    session_id = caller.read_session_id()
    actor_transaction = None
    try:
        async with begin_restricted_transaction(caller.context) as transaction:
            actor, is_authorized = await load_actor(transaction, session_id, target)
            actor_transaction = ActorTransaction(**vars(transaction), actor=actor)
            if target:
                if not is_authorized:
                    raise AccessDeniedError(target.access, target.patient_id)
                patient_id = target.patient_id or actor.user_id
                actor_transaction.authorized_accesses[patient_id] = target.access
            yield actor_transaction
    except AccessDeniedError as error:
        await audit_refusal(caller.context, actor, error)
        raise
    except Exception:
        if actor_transaction:
            await recheck_access(actor_transaction)
        raise


def begin_patient_read(
    caller: Caller, patient_id: UUID | None, resource: AuditResource
) -> AbstractAsyncContextManager[ActorTransaction]:
    """Begin a transaction that is authorized and audited to read the patient's `resource`.

    A `patient_id` of None stands for the actor's own record, so it refuses staff.
    """
    target = PatientAccess(patient_id, Access(AuditAction.READ, resource))
    return begin_actor_transaction(caller, target)


async def get_request_transaction(caller: RequestCaller) -> AsyncIterator[ActorTransaction]:
    async with begin_actor_transaction(caller) as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a failed commit is an error response.
RequestTransaction = Annotated[ActorTransaction, Depends(get_request_transaction, scope="function")]
PatientId = Annotated[UUID, Path(alias="patientId")]
