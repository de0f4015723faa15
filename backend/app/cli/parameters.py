"""Command-line parameter types, validated by the API's rules."""

from collections.abc import Callable
from datetime import date
from typing import Annotated, Any

import typer
from pydantic import TypeAdapter, ValidationError

from app.core.schemas import CalendarDate, Email, FullName


def create_parser(value_type: Any) -> Callable[[str], Any]:
    def parse_value(value: str) -> Any:
        try:
            return TypeAdapter[Any](value_type).validate_python(value)
        except ValidationError as error:
            message = error.errors()[0]["msg"].removeprefix("Value error, ")
            raise typer.BadParameter(message) from error

    return parse_value


parse_email = create_parser(Email)

EmailArgument = Annotated[str, typer.Argument(parser=parse_email)]
StaffEmailOption = Annotated[str, typer.Option(parser=parse_email, metavar="EMAIL")]
NameOption = Annotated[str, typer.Option(parser=create_parser(FullName), metavar="TEXT")]
DateArgument = Annotated[
    date, typer.Argument(parser=create_parser(CalendarDate), help="YYYY-MM-DD")
]
