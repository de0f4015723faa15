import json
from pathlib import Path
from typing import Annotated

import typer

from app.cli.runner import exit_with_error, run_in_transaction
from app.features.intake import forms
from app.features.intake.definition import DefinitionError, FormDefinition, parse_form_definition

MAX_VERSION = 2**31 - 1

cli = typer.Typer(help="Manage the intake form.", no_args_is_help=True)

FormFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A JSON definition.")]


def read_definition(file: Path) -> FormDefinition:
    try:
        return parse_form_definition(json.loads(file.read_bytes()))
    except DefinitionError as error:
        exit_with_error(*error.messages)
    except ValueError as error:
        exit_with_error(f"{file} is not valid JSON: {error}")


@cli.command("check")
def check_form(file: FormFile) -> None:
    """Validate a definition without publishing it."""
    typer.echo(f"{file} is valid and has {len(read_definition(file).questions)} questions.")


@cli.command("publish")
def publish_form(file: FormFile) -> None:
    """Publish a definition as the next version. Drafts move to it; submissions do not."""
    definition = read_definition(file)
    version = run_in_transaction(lambda transaction: forms.publish_form(transaction, definition))
    typer.echo(f"Published version {version} with {len(definition.questions)} questions.")


@cli.command("show")
def show_form(
    version: Annotated[
        int | None, typer.Option(min=1, max=MAX_VERSION, help="Defaults to the latest.")
    ] = None,
) -> None:
    """Print a version as JSON that `publish` accepts."""
    form = run_in_transaction(lambda transaction: forms.load_form(transaction, version))
    if form is None:
        exit_with_error(f"version={version} does not exist")
    # JSONB does not keep the order of keys, and the model restores it.
    definition = FormDefinition.model_validate({"sections": form.sections})
    typer.echo(definition.model_dump_json(indent=2, by_alias=True, exclude_defaults=True))
