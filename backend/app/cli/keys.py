import typer

from app.core.encryption import generate_key_settings

cli = typer.Typer(help="Manage the secret keys.", no_args_is_help=True)


@cli.command("generate")
def generate_keys() -> None:
    """Print new keys as lines for an environment file."""
    for name, value in generate_key_settings().items():
        typer.echo(f"{name.upper()}='{value}'")
