"""Commands that move patients to another doctor or coordinator."""

from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select, update

from app.cli.parameters import EmailArgument, StaffEmailOption, parse_email
from app.cli.runner import create_progress_bar, run_in_transaction, run_with_context
from app.core.actor import STAFF_ROLES, Role
from app.core.context import AppContext
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.access import build_assignment_filter
from app.features.accounts.administration import get_account
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.accounts.service import get_active_staff_member
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.patients.care_team import reassign_patient
from app.features.registration.models import Invitation

INVITATION_COLUMN_BY_ROLE = {
    Role.DOCTOR: Invitation.doctor_id,
    Role.COORDINATOR: Invitation.coordinator_id,
}

cli = typer.Typer()


async def reassign_with_audit(
    transaction: Transaction, patient_id: UUID, successor: UserAccount
) -> None:
    await reassign_patient(transaction, patient_id, successor.role, successor.id)
    access = Access(AuditAction.UPDATE, AuditResource.CARE_TEAM)
    await write_audit_entries(transaction, [patient_id], access)


@cli.command("reassign")
def reassign_one_patient(email: EmailArgument, to: StaffEmailOption) -> None:
    """Give one patient another doctor or coordinator."""

    async def reassign(transaction: Transaction) -> Role:
        patient = await get_account(transaction, email, {Role.PATIENT})
        successor = await get_account(transaction, to, STAFF_ROLES)
        await reassign_with_audit(transaction, patient.id, successor)
        return successor.role

    typer.echo(f"{to} is now the {run_in_transaction(reassign)} of {email}.")


@cli.command("reassign-all")
def reassign_all_patients(
    from_email: Annotated[str, typer.Option("--from", parser=parse_email, metavar="EMAIL")],
    to: StaffEmailOption,
) -> None:
    """Move a staff member's patients and invitations to a colleague. Rerun it to resume."""

    async def reassign(context: AppContext) -> int:
        async with begin_system_transaction(context) as transaction:
            predecessor = await get_account(transaction, from_email, STAFF_ROLES)
            successor = await get_account(transaction, to, {predecessor.role})
            await get_active_staff_member(transaction, successor.id, successor.role)
            # Otherwise the next registration would be assigned to the person who is away.
            predecessor.accepts_new_patients = False
            column = INVITATION_COLUMN_BY_ROLE[successor.role]
            await transaction.db.execute(
                update(Invitation).where(column == predecessor.id).values({column: successor.id})
            )
            result = await transaction.db.scalars(
                select(PatientProfile.patient_id).where(build_assignment_filter(predecessor.id))
            )
            patient_ids = result.all()
        with create_progress_bar("Reassigning", len(patient_ids)) as advance:
            for patient_id in patient_ids:
                async with begin_system_transaction(context) as transaction:
                    await reassign_with_audit(transaction, patient_id, successor)
                advance(1)
        return len(patient_ids)

    patient_count = run_with_context(reassign)
    typer.echo(f"Patients moved: {patient_count}. {from_email} no longer accepts new patients.")
