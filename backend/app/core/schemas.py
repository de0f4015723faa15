"""Base classes and field types for request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from email_validator import validate_email
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2199

Item = TypeVar("Item")
DateType = TypeVar("DateType", bound=date)


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        # Any length constraint makes Pydantic reject lone surrogates.
        str_max_length=100_000,
        use_attribute_docstrings=True,
    )


# The items of the longest lists are TypedDicts with this config, which cost less than models.
RESPONSE_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    validate_by_alias=False,
    from_attributes=True,
    json_schema_serialization_defaults_required=True,
    use_attribute_docstrings=True,
)


class ResponseModel(BaseModel):
    model_config = RESPONSE_CONFIG


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def normalize_email(address: str) -> str:
    result = validate_email(address.strip(), allow_smtputf8=False, check_deliverability=False)
    return (result.ascii_email or result.normalized).lower()


def validate_year(value: DateType) -> DateType:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# Trimmed and free of NUL, which PostgreSQL cannot store. Add a max_length at each use.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
RequiredText = Annotated[Text, Field(min_length=1)]
FullName = Annotated[RequiredText, Field(max_length=120)]
ClientId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]{1,64}$")]
Email = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
