from typing import Annotated, Literal

import typer

from app.cli.runner import run_in_transaction
from app.core.actor import Role
from app.core.schemas import normalize_email
from app.features.registration.service import add_staff_member

cli = typer.Typer(help="Manage doctors and coordinators.", no_args_is_help=True)


@cli.command("add")
def add_staff(
    email: Annotated[str, typer.Argument(parser=normalize_email)],
    name: Annotated[str, typer.Option(help="The name that patients see.")],
    role: Annotated[Literal["doctor", "coordinator"], typer.Option()],
    accepts_new_patients: Annotated[
        bool, typer.Option(help="Assign self-registered patients to this person.")
    ] = True,
) -> None:
    """Create a staff account."""
    account = run_in_transaction(
        lambda transaction: add_staff_member(
            transaction, Role(role), email, name, accepts_new_patients
        )
    )
    typer.echo(f"Added {role} {email} with id {account.id}.")
