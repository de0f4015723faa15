"""Command-line parameter types, validated by the API's rules."""

from collections.abc import Callable
from typing import Annotated, Any

import typer
from pydantic import TypeAdapter, ValidationError

from app.core.schemas import Email, FullName


def create_parser(value_type: Any) -> Callable[[str], str]:
    def parse_value(value: str) -> str:
        try:
            return TypeAdapter[str](value_type).validate_python(value)
        except ValidationError as error:
            raise typer.BadParameter(error.errors()[0]["msg"]) from error

    return parse_value


parse_email = create_parser(Email)

EmailArgument = Annotated[str, typer.Argument(parser=parse_email)]
StaffEmailOption = Annotated[str, typer.Option(parser=parse_email, metavar="EMAIL")]
NameOption = Annotated[str, typer.Option(parser=create_parser(FullName), metavar="TEXT")]
