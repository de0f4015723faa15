"""The operator's `anara` command."""

import typer

from app.cli import forms, keys, staff
from app.cli.runner import load_settings
from app.db.migrate import upgrade_database

cli = typer.Typer(
    help="Operate an Anara server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(keys.cli, name="keys")
cli.add_typer(staff.cli, name="staff")
cli.add_typer(forms.cli, name="forms")


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    upgrade_database(load_settings().database_url.get_secret_value())
    typer.echo("The database schema is current.")
