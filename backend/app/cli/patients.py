"""Commands for patients' records."""

import typer

from app.cli import invitations, reassignment

cli = typer.Typer(help="Invite, reassign and export patients.", no_args_is_help=True)
cli.add_typer(invitations.cli)
cli.add_typer(reassignment.cli)
