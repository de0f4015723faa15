"""Loads the actor that a session names, which sets their id for row-level security."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select, true

from app.core.actor import Actor
from app.core.error_codes import ErrorCode
from app.core.errors import UnauthenticatedError
from app.db.transaction import Transaction
from app.features.accounts.access import TARGET_PATIENT_ID, build_membership_filter
from app.features.accounts.models import PatientProfile, UserAccount, UserSession
from app.features.audit.service import Access, build_audit_insert, get_audit_parameters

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

ACTOR = LOAD_ACTOR.add_columns(
    func.coalesce(TARGET_PATIENT_ID, UserAccount.id).label("patient_id")
).cte("actor")
# The subquery depends on ACTOR's row, so it runs after set_config.
IS_MEMBER = select(true()).where(
    PatientProfile.patient_id == ACTOR.c.patient_id, build_membership_filter(ACTOR.c.id)
)
CHECKED_ACTOR = select(ACTOR, IS_MEMBER.label("is_member")).cte("checked_actor")
INSERT_ENTRY_IF_MEMBER = build_audit_insert(
    CHECKED_ACTOR.c.is_member,
    actor_id=CHECKED_ACTOR.c.id,
    actor_role=CHECKED_ACTOR.c.role,
    device_id=CHECKED_ACTOR.c.device_id,
    patient_id=CHECKED_ACTOR.c.patient_id,
)
LOAD_ACTOR_AND_AUDIT = select(CHECKED_ACTOR).add_cte(INSERT_ENTRY_IF_MEMBER.cte())


@dataclass(frozen=True, slots=True)
class PatientAccess:
    patient_id: UUID | None
    """None stands for the actor's own record."""
    access: Access


async def load_actor(
    transaction: Transaction, session_id: UUID, target: PatientAccess | None = None
) -> tuple[Actor, bool]:
    """Return the actor, and whether `target` is authorized, in which case it is also audited."""
    parameters = {"session_id": session_id, "now": transaction.now}
    if target:
        parameters |= get_audit_parameters(transaction, None, target.access)
        parameters["target_patient_id"] = target.patient_id
    statement = LOAD_ACTOR_AND_AUDIT if target else LOAD_ACTOR
    row = (await transaction.connection.execute(statement, parameters)).first()
    if row is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "session is revoked or expired")
    actor = Actor(row.id, row.role, row.staff_name, session_id, row.device_id)
    return actor, bool(target and row.is_member)
