"""Commands for doctors and coordinators."""

from typing import Annotated, Literal

import typer

from app.cli.parameters import EmailArgument, NameOption
from app.cli.runner import run_in_transaction
from app.core.actor import STAFF_ROLES, Role
from app.db.transaction import Transaction
from app.features.accounts import administration
from app.features.accounts.models import UserAccount
from app.features.registration.service import activate_staff_member, add_staff_member

cli = typer.Typer(help="Manage doctors and coordinators.", no_args_is_help=True)

AcceptsNewPatientsOption = Annotated[
    bool, typer.Option(help="Assign self-registered patients to this person.")
]


@cli.command("add")
def add_staff(
    email: EmailArgument,
    name: NameOption,
    role: Annotated[Literal["doctor", "coordinator"], typer.Option()],
    accepts_new_patients: AcceptsNewPatientsOption = True,
) -> None:
    """Create a staff account, under the name that patients see."""
    account = run_in_transaction(
        lambda transaction: add_staff_member(
            transaction, Role(role), email, name, accepts_new_patients
        )
    )
    typer.echo(f"Added {role} {email} with id {account.id}.")


def describe_availability(account: UserAccount) -> str:
    if account.deactivated_at:
        return "deactivated"
    return "accepting" if account.accepts_new_patients else "not accepting"


@cli.command("list")
def list_staff() -> None:
    """Print the staff as tab-separated columns."""
    rows = run_in_transaction(administration.list_staff_with_patient_counts)
    typer.echo("email\tname\trole\tpatients\tstate")
    for account, patient_count in rows:
        cells = (account.email, account.staff_name, account.role, patient_count)
        typer.echo("\t".join(map(str, (*cells, describe_availability(account)))))


@cli.command("activate")
def activate_staff(
    email: EmailArgument, accepts_new_patients: AcceptsNewPatientsOption = True
) -> None:
    """Set whether a staff member accepts new patients, and undo a deactivation."""

    async def activate(transaction: Transaction) -> UserAccount:
        account = await administration.get_account(transaction, email, STAFF_ROLES)
        await activate_staff_member(transaction, account, accepts_new_patients)
        await administration.audit_account_change(transaction, account)
        return account

    typer.echo(f"{email} is {describe_availability(run_in_transaction(activate))} new patients.")


@cli.command("deactivate")
def deactivate_staff(email: EmailArgument) -> None:
    """Sign a staff member out and block their sign-in. They must have no patients."""

    async def deactivate(transaction: Transaction) -> None:
        account = await administration.get_account(transaction, email, STAFF_ROLES)
        await administration.deactivate_staff_member(transaction, account)

    run_in_transaction(deactivate)
    typer.echo(f"Deactivated {email}.")
