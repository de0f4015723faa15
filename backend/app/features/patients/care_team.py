"""Handover, discharge and reactivation."""

from uuid import UUID

from sqlalchemy import delete

from app.core.actor import Role
from app.db.transaction import (
    ActorTransaction,
    Transaction,
    disable_row_level_security,
)
from app.features.accounts.access import authorize_patient_access, lock_patient
from app.features.accounts.events import publish_patient_update, publish_to_users
from app.features.accounts.models import PatientProfile, PatientStatus
from app.features.accounts.service import get_active_staff_member
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access
from app.features.intake.state import load_intake_state
from app.features.notifications.models import Notification
from app.features.patients.schemas import HandoverRequest
from app.features.updates.service import create_update

HANDOVER_TITLE = "Your care team has changed"
HANDOVER_BODY_BY_ROLE = {
    Role.DOCTOR: "{name} is now your doctor.",
    Role.COORDINATOR: "{name} is now your care coordinator.",
}


async def reassign_patient(
    transaction: Transaction, patient_id: UUID, role: Role, staff_id: UUID
) -> None:
    """Make `staff_id` the patient's `role`, in a transaction without row-level security.

    The caller authorizes and audits. The former member gets one last `patient:update`.
    """
    profile = await lock_patient(transaction, patient_id)
    member = await get_active_staff_member(transaction, staff_id, role)
    if role is Role.DOCTOR:
        former_id, profile.assigned_doctor_id = profile.assigned_doctor_id, staff_id
    else:
        former_id, profile.coordinator_id = profile.coordinator_id, staff_id
    if former_id == staff_id:
        return
    await transaction.db.flush()

    if former_id:
        await transaction.db.execute(
            delete(Notification).filter_by(recipient_id=former_id, patient_id=patient_id)
        )
        payload = {"patientId": str(patient_id)}
        await publish_to_users(transaction, [former_id], "patient:update", payload)
    body = HANDOVER_BODY_BY_ROLE[role].format(name=member.staff_name)
    await create_update(transaction, patient_id, HANDOVER_TITLE, body)
    await publish_patient_update(transaction, patient_id)


async def lock_as_coordinator(
    transaction: ActorTransaction, patient_id: UUID, resource: AuditResource
) -> PatientProfile:
    await authorize_patient_access(
        transaction, patient_id, AuditAction.UPDATE, resource, roles={Role.COORDINATOR}
    )
    return await lock_patient(transaction, patient_id, Access(AuditAction.UPDATE, resource))


async def hand_over_patient(
    transaction: ActorTransaction, patient_id: UUID, request: HandoverRequest
) -> None:
    await lock_as_coordinator(transaction, patient_id, AuditResource.CARE_TEAM)
    # Row-level security refuses an update that removes the actor's own access.
    await disable_row_level_security(transaction)
    await reassign_patient(transaction, patient_id, request.role, request.staff_id)


async def discharge_patient(transaction: ActorTransaction, patient_id: UUID) -> None:
    profile = await lock_as_coordinator(transaction, patient_id, AuditResource.PROFILE)
    profile.status = PatientStatus.DISCHARGED
    await publish_patient_update(transaction, patient_id)


async def reactivate_patient(transaction: ActorTransaction, patient_id: UUID) -> None:
    """A patient who has never submitted the intake returns to `registering`."""
    profile = await lock_as_coordinator(transaction, patient_id, AuditResource.PROFILE)
    if profile.status is not PatientStatus.DISCHARGED:
        return
    intake = await load_intake_state(transaction, patient_id)
    profile.status = PatientStatus.ACTIVE if intake.submitted_at else PatientStatus.REGISTERING
    await publish_patient_update(transaction, patient_id)
