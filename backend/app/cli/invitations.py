"""Commands that invite existing patients of the clinic."""

from pathlib import Path
from typing import Annotated

import typer

from app.cli.parameters import EmailArgument, NameOption, StaffEmailOption
from app.cli.runner import create_progress_bar, exit_with_error, run_in_transaction
from app.core.actor import Role
from app.db.transaction import Transaction
from app.features.accounts.administration import get_account, lock_active_staff
from app.features.registration import invitations
from app.features.registration.schemas import InvitationDetails
from app.features.registration.spreadsheet import SpreadsheetError, parse_invitations

MAX_FILE_BYTES = 20 * 1024 * 1024
BATCH_SIZE = 1000

cli = typer.Typer()


@cli.command("invite")
def invite_patient(
    email: EmailArgument, name: NameOption, doctor: StaffEmailOption, coordinator: StaffEmailOption
) -> None:
    """Choose the care team of a patient who has not registered, and email them an invitation."""

    async def invite(transaction: Transaction) -> bool:
        details = InvitationDetails(
            email=email,
            full_name=name,
            doctor_id=(await get_account(transaction, doctor, {Role.DOCTOR})).id,
            coordinator_id=(await get_account(transaction, coordinator, {Role.COORDINATOR})).id,
        )
        return await invitations.save_invitation(transaction, details)

    if not run_in_transaction(invite):
        exit_with_error(f"{email} already has an account; use `anara patients reassign`")
    typer.echo(f"Invited {email}.")


@cli.command("withdraw-invitation")
def withdraw_invitation(email: EmailArgument) -> None:
    """Delete an unused invitation, with its email and name."""
    run_in_transaction(lambda transaction: invitations.withdraw_invitation(transaction, email))
    typer.echo(f"Withdrew the invitation of {email}.")


def read_text_file(csv_file: Path) -> str:
    if csv_file.stat().st_size > MAX_FILE_BYTES:
        exit_with_error(f"{csv_file} exceeds {MAX_FILE_BYTES=}; split it")
    try:
        return csv_file.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError:
        exit_with_error(f'{csv_file} is not UTF-8 text; save it as "CSV UTF-8"')


@cli.command("import")
def import_patients(
    csv_file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="List, but save nothing.")] = False,
    send_mail: Annotated[bool, typer.Option("--send-mail", help="Email each new patient.")] = False,
) -> None:
    """Invite every patient in a CSV file with the columns email, name, doctor and coordinator."""
    text = read_text_file(csv_file)

    async def import_all(transaction: Transaction) -> tuple[int, int]:
        staff = await lock_active_staff(transaction)
        all_invitations = parse_invitations(text, staff)
        new_invitations = await invitations.filter_new_invitations(transaction, all_invitations)
        if dry_run:
            email_by_id = {member.id: member.email for member in staff}
            for details in new_invitations:
                team = f"{email_by_id[details.doctor_id]}\t{email_by_id[details.coordinator_id]}"
                typer.echo(f"{details.email}\t{details.full_name}\t{team}")
        else:
            with create_progress_bar("Importing", len(new_invitations)) as advance:
                for start in range(0, len(new_invitations), BATCH_SIZE):
                    batch = new_invitations[start : start + BATCH_SIZE]
                    await invitations.add_invitations(transaction, batch, send_mail)
                    advance(len(batch))
        return len(new_invitations), len(all_invitations) - len(new_invitations)

    try:
        new_count, known_count = run_in_transaction(import_all)
    except SpreadsheetError as error:
        exit_with_error(*error.messages, "nothing was imported")
    label = "Would invite" if dry_run else "Invited"
    typer.echo(f"{label}: {new_count}. Already invited or registered: {known_count}.")
