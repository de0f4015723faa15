"""The operator's `anara` command."""

import typer

from app.cli import accounts, forms, keys, patients, server, staff

cli = typer.Typer(
    help="Operate an Anara server. Settings come from environment variables.",
    epilog="Exit codes: 0 for success, 1 for a failure, 2 for wrong usage.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(server.cli)
cli.add_typer(keys.cli, name="keys")
cli.add_typer(staff.cli, name="staff")
cli.add_typer(patients.cli, name="patients")
cli.add_typer(accounts.cli, name="accounts")
cli.add_typer(forms.cli, name="forms")
