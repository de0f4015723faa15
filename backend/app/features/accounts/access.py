"""Access checks. Each one that passes writes its audit entry in the same transaction."""

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, or_

from app.core.actor import ALL_ROLES, Actor, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ForbiddenError
from app.db.base import PatientRecord
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, build_audit_insert, get_audit_parameters

Record = TypeVar("Record", bound=PatientRecord)

PROFILE_UPDATE = Access(AuditAction.UPDATE, AuditResource.PROFILE)


class AccessDeniedError(ForbiddenError):
    """A refusal. Its response is the same for unknown and for unassigned ids."""

    def __init__(
        self,
        access: Access,
        patient_id: UUID | None = None,
        record_type: type[PatientRecord] | None = None,
    ) -> None:
        super().__init__(ErrorCode.NO_ACCESS, "the actor has no access to this resource")
        self.access = access
        self.patient_id = patient_id
        self.record_type = record_type


def build_assignment_filter(staff_id: ColumnElement[UUID] | UUID) -> ColumnElement[bool]:
    """Return the condition that a PatientProfile is assigned to `staff_id`."""
    return or_(
        PatientProfile.assigned_doctor_id == staff_id, PatientProfile.coordinator_id == staff_id
    )


def build_membership_filter(user_id: ColumnElement[UUID] | UUID) -> ColumnElement[bool]:
    """Return the condition that `user_id` is a PatientProfile's patient or on their care team."""
    return or_(PatientProfile.patient_id == user_id, build_assignment_filter(user_id))


TARGET_PATIENT_ID = bindparam("target_patient_id", type_=Uuid)
INSERT_ENTRY_IF_AUTHORIZED = build_audit_insert(
    PatientProfile.patient_id == TARGET_PATIENT_ID,
    build_membership_filter(bindparam("member_id", type_=Uuid)),
    patient_id=TARGET_PATIENT_ID,
)


async def authorize_patient_access(
    transaction: ActorTransaction,
    patient_id: UUID,
    action: AuditAction,
    resource: AuditResource,
    resource_id: UUID | None = None,
    *,
    roles: Collection[Role] = ALL_ROLES,
) -> None:
    """Require that the actor has one of `roles` and is the patient or on their care team."""
    actor = transaction.actor
    access = Access(action, resource, resource_id)
    if actor.role not in roles:
        raise AccessDeniedError(access, patient_id)
    parameters = get_audit_parameters(transaction, actor, access)
    result = await transaction.connection.execute(
        INSERT_ENTRY_IF_AUTHORIZED,
        {**parameters, "target_patient_id": patient_id, "member_id": actor.user_id},
    )
    if result.rowcount == 0:
        raise AccessDeniedError(access, patient_id)
    transaction.authorized_accesses[patient_id] = access


async def authorize_record_access(
    transaction: ActorTransaction,
    record_type: type[Record],
    record_id: UUID,
    action: AuditAction,
    resource: AuditResource,
    *,
    roles: Collection[Role] = ALL_ROLES,
) -> Record:
    """Load a record and authorize access to its patient. An update or delete locks the row."""
    is_write = action in (AuditAction.UPDATE, AuditAction.DELETE)
    record = await transaction.db.get(record_type, record_id, with_for_update=is_write or None)
    if record is None:
        raise AccessDeniedError(Access(action, resource, record_id), record_type=record_type)
    await authorize_patient_access(
        transaction, record.patient_id, action, resource, record_id, roles=roles
    )
    return record


def authorize_role(actor: Actor, roles: Collection[Role]) -> None:
    """Require one of `roles`, for a route that names no patient."""
    if actor.role not in roles:
        raise ForbiddenError(ErrorCode.NO_ACCESS, f"role={actor.role} may not call this route")


async def lock_patient(
    transaction: Transaction, patient_id: UUID, access: Access = PROFILE_UPDATE
) -> PatientProfile:
    """Lock and return the profile, which serializes changes that span a patient's rows.

    It refuses `access` if row-level security hides the profile or a purge has deleted it, also
    when that happened while this transaction waited for the lock.
    """
    profile = await transaction.db.get(
        PatientProfile, patient_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if profile is None:
        raise AccessDeniedError(access, patient_id)
    return profile


async def authorize_creation(
    transaction: ActorTransaction,
    patient_id: UUID,
    resource: AuditResource,
    record_id: UUID,
    select_stored_id: Select[UUID],
    *,
    roles: Collection[Role] = ALL_ROLES,
) -> UUID | None:
    """Lock the patient and authorize the creation of `record_id`.

    If `select_stored_id` finds the record of an earlier attempt, audit a read and return its id.
    """
    access = Access(AuditAction.CREATE, resource, record_id)
    await lock_patient(transaction, patient_id, access)
    stored_id = await transaction.db.scalar(select_stored_id)
    action = AuditAction.READ if stored_id else AuditAction.CREATE
    await authorize_patient_access(
        transaction, patient_id, action, resource, stored_id or record_id, roles=roles
    )
    return stored_id
