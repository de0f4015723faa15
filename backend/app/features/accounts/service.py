"""Accounts and patient profiles."""

from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import STAFF_ROLES, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import (
    authorize_patient_access,
    authorize_role,
    build_assignment_filter,
)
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
    profile = await transaction.db.get_one(PatientProfile, patient_id)
    rows = await transaction.db.execute(
        SELECT_STAFF.where(UserAccount.id.in_([profile.assigned_doctor_id, profile.coordinator_id]))
    )
    staff_by_role = {row.role: StaffMemberResponse.model_validate(row) for row in rows}
    return PatientResponse(
        id=patient_id,
        full_name=profile.full_name,
        date_of_birth=profile.date_of_birth,
        country=profile.country,
        time_zone=profile.time_zone,
        status=profile.status,
        deletion_requested_at=profile.deletion_requested_at,
        doctor=staff_by_role.get(Role.DOCTOR),
        coordinator=staff_by_role.get(Role.COORDINATOR),
    )


async def get_patient(transaction: ActorTransaction, patient_id: UUID) -> PatientResponse:
    await authorize_patient_access(transaction, patient_id, AuditAction.READ, AuditResource.PROFILE)
    return await load_patient(transaction, patient_id)


async def get_current_user(transaction: ActorTransaction) -> CurrentUserResponse:
    account = await transaction.db.get_one(UserAccount, transaction.actor.user_id)
    patient = await get_patient(transaction, account.id) if account.role is Role.PATIENT else None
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
    actor_id = transaction.actor.user_id
    return list(
        await transaction.db.scalars(
            select(PatientProfile.patient_id).where(
                PatientProfile.patient_id.in_(patient_ids),
                (PatientProfile.patient_id == actor_id) | build_assignment_filter(actor_id),
            )
        )
    )
