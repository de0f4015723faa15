"""Accounts and patient profiles."""

from uuid import UUID, uuid4

from sqlalchemy import ScalarSelect, SQLColumnExpression, bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import STAFF_ROLES, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError
from app.db.rows import fetch_rows
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import (
    authorize_patient_access,
    authorize_role,
    build_membership_filter,
)
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.accounts.schemas import (
    CurrentUserResponse,
    PatientResponse,
    ProfileUpdate,
    StaffMemberResponse,
)
from app.features.audit.models import AuditAction, AuditResource
from app.features.registration.models import Invitation

SELECT_STAFF = select(UserAccount.id, UserAccount.role, UserAccount.staff_name.label("full_name"))


def build_staff_name_select(staff_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str | None]:
    return select(UserAccount.staff_name).where(UserAccount.id == staff_id).scalar_subquery()


SELECT_PATIENT = select(
    *PatientProfile.__table__.columns,
    build_staff_name_select(PatientProfile.assigned_doctor_id).label("doctor_name"),
    build_staff_name_select(PatientProfile.coordinator_id).label("coordinator_name"),
).where(PatientProfile.patient_id == bindparam("patient_id"))


async def find_account(transaction: Transaction, email: str) -> UserAccount | None:
    email_hash = transaction.context.keys.compute_lookup_hash(email)
    return await transaction.db.scalar(
        select(UserAccount).where(UserAccount.email_hash == email_hash)
    )


async def delete_invitation(transaction: Transaction, email: str) -> Invitation | None:
    email_hash = transaction.context.keys.compute_lookup_hash(email)
    return await transaction.db.scalar(
        delete(Invitation).filter_by(email_hash=email_hash).returning(Invitation)
    )


async def create_account(
    transaction: Transaction, role: Role, email: str, staff_name: str | None = None
) -> UserAccount:
    account = await transaction.db.scalar(
        insert(UserAccount)
        .values(
            id=uuid4(),
            role=role,
            email=email,
            email_hash=transaction.context.keys.compute_lookup_hash(email),
            staff_name=staff_name,
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(UserAccount)
    )
    if account is None:
        raise ConflictError(ErrorCode.EMAIL_IN_USE, "an account with this email already exists")
    return account


async def get_active_staff_member(
    transaction: Transaction, staff_id: UUID, role: Role
) -> UserAccount:
    """Return the account under a share lock, which blocks a concurrent deactivation."""
    account = await transaction.db.get(UserAccount, staff_id, with_for_update={"read": True})
    if account is None or account.role is not role or account.deactivated_at:
        raise InvalidInputError(
            ErrorCode.INVALID_STAFF_MEMBER, f"id={staff_id} is not an active {role}"
        )
    return account


async def list_active_staff(transaction: ActorTransaction) -> list[StaffMemberResponse]:
    authorize_role(transaction.actor, STAFF_ROLES)
    rows = await transaction.db.execute(
        SELECT_STAFF.where(UserAccount.role != Role.PATIENT, UserAccount.deactivated_at.is_(None))
    )
    staff = [StaffMemberResponse.model_validate(row) for row in rows]
    return sorted(staff, key=lambda member: member.full_name.casefold())


async def load_patient(transaction: Transaction, patient_id: UUID) -> PatientResponse:
    """Return the profile with its care team. The caller authorizes."""
    [row] = await fetch_rows(transaction, SELECT_PATIENT, {"patient_id": patient_id})
    care_team = {
        role.value: {"id": staff_id, "role": role, "full_name": name} if staff_id else None
        for role, staff_id, name in (
            (Role.DOCTOR, row["assigned_doctor_id"], row["doctor_name"]),
            (Role.COORDINATOR, row["coordinator_id"], row["coordinator_name"]),
        )
    }
    return PatientResponse.model_validate(row | care_team | {"id": patient_id})


async def get_patient(caller: Caller, patient_id: UUID) -> PatientResponse:
    async with begin_patient_read(caller, patient_id, AuditResource.PROFILE) as transaction:
        return await load_patient(transaction, patient_id)


async def get_current_user(transaction: ActorTransaction) -> CurrentUserResponse:
    account = await transaction.db.get_one(UserAccount, transaction.actor.user_id)
    patient = None
    if account.role is Role.PATIENT:
        await authorize_patient_access(
            transaction, account.id, AuditAction.READ, AuditResource.PROFILE
        )
        patient = await load_patient(transaction, account.id)
    return CurrentUserResponse(
        id=account.id,
        role=account.role,
        email=account.email,
        full_name=patient.full_name if patient else account.staff_name,
        created_at=account.created_at,
        patient=patient,
    )


async def update_profile(transaction: ActorTransaction, changes: ProfileUpdate) -> None:
    authorize_role(transaction.actor, {Role.PATIENT})
    patient_id = transaction.actor.user_id
    await authorize_patient_access(
        transaction, patient_id, AuditAction.UPDATE, AuditResource.PROFILE
    )
    profile = await transaction.db.get_one(PatientProfile, patient_id)
    profile.full_name = changes.full_name or profile.full_name
    profile.country = changes.country or profile.country
    profile.time_zone = changes.time_zone or profile.time_zone


async def filter_accessible_patient_ids(
    transaction: ActorTransaction, patient_ids: list[UUID]
) -> list[UUID]:
    return list(
        await transaction.db.scalars(
            select(PatientProfile.patient_id).where(
                PatientProfile.patient_id.in_(patient_ids),
                build_membership_filter(transaction.actor.user_id),
            )
        )
    )
