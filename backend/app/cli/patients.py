"""Commands for patients' records."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, BinaryIO

import typer

from app.cli import invitations, reassignment
from app.cli.parameters import DateArgument, EmailArgument
from app.cli.runner import exit_with_error, load_settings, run_in_transaction, run_with_context
from app.core.actor import Role
from app.core.context import AppContext
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.administration import get_account
from app.features.privacy.archive import load_archive_content, write_zip
from app.features.privacy.purge import replay_purge_log
from app.features.registration.service import set_date_of_birth

cli = typer.Typer(help="Invite, reassign, correct and export patients.", no_args_is_help=True)
cli.add_typer(invitations.cli)
cli.add_typer(reassignment.cli)


@contextmanager
def open_output(path: Path) -> Iterator[BinaryIO]:
    """Create a file that only its owner can read, and delete it if the block fails."""
    if path == Path("-"):
        yield sys.stdout.buffer
        return
    try:
        descriptor = os.open(path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, 0o600)
    except OSError as error:
        exit_with_error(f"cannot create {path}: {error.strerror}")
    try:
        with os.fdopen(descriptor, "wb") as file:
            yield file
    except BaseException:
        path.unlink()
        raise


@cli.command("export")
def export_patient(
    email: EmailArgument,
    zip_file: Annotated[Path, typer.Argument(help="A new file, or - for standard output.")],
) -> None:
    """Write a patient's whole record as an unencrypted ZIP."""
    with open_output(zip_file) as stream:

        async def export(context: AppContext) -> None:
            async with begin_system_transaction(context) as transaction:
                patient = await get_account(transaction, email, {Role.PATIENT})
                content = await load_archive_content(transaction, patient.id)
            write_zip(stream, context.file_store, content)

        run_with_context(export)
    typer.echo(f"Exported {email} to {zip_file}.", err=True)


@cli.command("set-date-of-birth")
def correct_date_of_birth(email: EmailArgument, date_of_birth: DateArgument) -> None:
    """Correct a patient's date of birth, which they cannot change in the app."""

    async def correct(transaction: Transaction) -> None:
        patient = await get_account(transaction, email, {Role.PATIENT})
        await set_date_of_birth(transaction, patient.id, date_of_birth)

    run_in_transaction(correct)
    typer.echo(f"The date of birth of {email} is now {date_of_birth}.")


@cli.command("replay-purges")
def replay_purges() -> None:
    """After a restore, delete again every patient in PURGE_LOG_FILE. Run it before `serve`."""
    log_file = load_settings().purge_log_file
    if not log_file.exists():
        exit_with_error(
            f"PURGE_LOG_FILE={log_file} does not exist; restore its newest copy, "
            "or create it empty if no patient has been purged"
        )
    typer.echo(f"Patients purged again: {run_with_context(replay_purge_log)}.")
