"""The operator's `anara` command."""

import sys

import typer

from app.cli import accounts, forms, invoices, keys, patients, server, staff
from app.core.logging import configure_logging

cli = typer.Typer(
    help="Operate an Anara server. Settings come from environment variables.",
    epilog="Exit codes: 0 for success, 1 for a failure, 2 for wrong usage.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
    # Rich's table truncates long option names in an 80-column terminal.
    rich_markup_mode=None,
)
cli.add_typer(server.cli)
cli.add_typer(keys.cli, name="keys")
cli.add_typer(staff.cli, name="staff")
cli.add_typer(patients.cli, name="patients")
cli.add_typer(accounts.cli, name="accounts")
cli.add_typer(invoices.cli, name="invoices")
cli.add_typer(forms.cli, name="forms")


@cli.callback()
def configure_command_logging() -> None:
    # Standard output can be an export, and the default format prints exceptions' local variables.
    configure_logging(sys.stderr)
