"""Creates patients and staff, and assigns care teams."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select, update

from app.core.actor import Role
from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import InvalidInputError
from app.core.time import get_local_date
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.access import PROFILE_UPDATE, lock_patient
from app.features.accounts.events import publish_patient_update
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.accounts.schemas import TokenResponse
from app.features.accounts.service import create_account, delete_invitation
from app.features.accounts.sessions import create_session
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.messages.models import Thread
from app.features.registration.schemas import PatientDetails, RegistrationRequest

MINIMUM_AGE = 18
ASSIGNMENT_COLUMN_BY_ROLE = {
    Role.DOCTOR: PatientProfile.assigned_doctor_id,
    Role.COORDINATOR: PatientProfile.coordinator_id,
}


def calculate_age(date_of_birth: date, today: date) -> int:
    """Return the age in years. In a common year, a 29 February birthday counts from 1 March."""
    is_before_birthday = (today.month, today.day) < (date_of_birth.month, date_of_birth.day)
    return today.year - date_of_birth.year - is_before_birthday


def validate_date_of_birth(date_of_birth: date, today: date) -> None:
    if date_of_birth > today:
        raise InvalidInputError(ErrorCode.DATE_IN_FUTURE, "dateOfBirth is in the future")
    if calculate_age(date_of_birth, today) < MINIMUM_AGE:
        raise InvalidInputError(ErrorCode.UNDER_AGE, f"age is below MINIMUM_AGE={MINIMUM_AGE}")


async def find_least_assigned_staff_id(transaction: Transaction, role: Role) -> UUID | None:
    patient_count = (
        select(func.count())
        .where(ASSIGNMENT_COLUMN_BY_ROLE[role] == UserAccount.id)
        .scalar_subquery()
    )
    return await transaction.db.scalar(
        select(UserAccount.id)
        .where(
            UserAccount.role == role,
            UserAccount.accepts_new_patients,
            UserAccount.deactivated_at.is_(None),
        )
        .order_by(patient_count, UserAccount.created_at)
        .limit(1)
        .with_for_update(read=True, of=UserAccount)
    )


async def create_patient(
    transaction: Transaction,
    email: str,
    details: PatientDetails,
    doctor_id: UUID | None,
    coordinator_id: UUID | None,
) -> UserAccount:
    account = await create_account(transaction, Role.PATIENT, email)
    transaction.db.add(
        PatientProfile(
            patient_id=account.id,
            assigned_doctor_id=doctor_id,
            coordinator_id=coordinator_id,
            full_name=details.full_name,
            date_of_birth=details.date_of_birth,
            country=details.country,
            time_zone=details.time_zone,
            terms_version=transaction.context.settings.clinic.terms_version,
            terms_accepted_at=transaction.now,
        )
    )
    await transaction.db.flush()
    transaction.db.add(Thread(patient_id=account.id))
    await write_audit_entries(
        transaction, [account.id], Access(AuditAction.CREATE, AuditResource.ACCOUNT, account.id)
    )
    await publish_patient_update(transaction, account.id)
    return account


async def choose_care_team(transaction: Transaction, email: str) -> tuple[UUID | None, UUID | None]:
    """Return the doctor's and the coordinator's id, and consume the invitation if there is one."""
    if invitation := await delete_invitation(transaction, email):
        return invitation.doctor_id, invitation.coordinator_id
    return (
        await find_least_assigned_staff_id(transaction, Role.DOCTOR),
        await find_least_assigned_staff_id(transaction, Role.COORDINATOR),
    )


async def register_patient(context: AppContext, request: RegistrationRequest) -> TokenResponse:
    now = context.clock()
    email = context.token_signer.read_subject(request.registration_token, "registration", now)
    if email is None:
        raise InvalidInputError(
            ErrorCode.REGISTRATION_EXPIRED, "registrationToken is invalid or expired"
        )
    validate_date_of_birth(request.date_of_birth, get_local_date(now, request.time_zone))

    async with begin_system_transaction(context) as transaction:
        doctor_id, coordinator_id = await choose_care_team(transaction, email)
        account = await create_patient(transaction, email, request, doctor_id, coordinator_id)
        return await create_session(transaction, account, request)


async def set_date_of_birth(transaction: Transaction, patient_id: UUID, value: date) -> None:
    """Correct what the patient entered at registration, in a system transaction."""
    profile = await lock_patient(transaction, patient_id)
    validate_date_of_birth(value, get_local_date(transaction.now, profile.time_zone))
    profile.date_of_birth = value
    await write_audit_entries(transaction, [patient_id], PROFILE_UPDATE)
    await publish_patient_update(transaction, patient_id)


async def activate_staff_member(
    transaction: Transaction, account: UserAccount, accepts_new_patients: bool
) -> None:
    """Activate the account. If it accepts new patients, it gets those who have no such member."""
    account.deactivated_at = None
    account.accepts_new_patients = accepts_new_patients
    if accepts_new_patients:
        column = ASSIGNMENT_COLUMN_BY_ROLE[account.role]
        result = await transaction.db.scalars(
            update(PatientProfile)
            .where(column.is_(None))
            .values({column: account.id})
            .returning(PatientProfile.patient_id)
        )
        patient_ids = result.all()
        await write_audit_entries(
            transaction, patient_ids, Access(AuditAction.UPDATE, AuditResource.CARE_TEAM)
        )
        for patient_id in patient_ids:
            await publish_patient_update(transaction, patient_id)


async def add_staff_member(
    transaction: Transaction, role: Role, email: str, full_name: str, accepts_new_patients: bool
) -> UserAccount:
    account = await create_account(transaction, role, email, full_name)
    await delete_invitation(transaction, email)
    await write_audit_entries(
        transaction, [None], Access(AuditAction.CREATE, AuditResource.ACCOUNT, account.id)
    )
    await activate_staff_member(transaction, account, accepts_new_patients)
    return account
