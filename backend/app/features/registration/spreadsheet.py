"""Parses a CSV file of patients into invitations."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from app.core.actor import Role
from app.core.schemas import Email, FullName
from app.features.accounts.models import UserAccount
from app.features.registration.schemas import InvitationDetails

DELIMITERS = ",;\t"
MAX_HEADER_ROW = 20
# Titles are compared in lower case, with everything but letters removed.
TITLES_BY_COLUMN = {
    "email": {"email", "emailaddress", "patientemail"},
    "name": {"name", "fullname", "patient", "patientname"},
    "doctor": {"doctor", "doctoremail", "assigneddoctor"},
    "coordinator": {"coordinator", "coordinatoremail", "carecoordinator"},
}
VALIDATOR_BY_COLUMN: dict[str, TypeAdapter[str]] = {
    "email": TypeAdapter(Email),
    "name": TypeAdapter(FullName),
}
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")


class SpreadsheetError(Exception):
    def __init__(self, *messages: str) -> None:
        super().__init__(*messages)
        self.messages = messages


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    width: int
    index_by_column: dict[str, int]


def read_rows(text: str, delimiter: str, strict: bool) -> Iterator[list[str]]:
    return csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )


def find_header(text: str) -> Header:
    """Return the first row that names all four columns, which also settles the delimiter."""
    missing_columns = list(TITLES_BY_COLUMN)
    for delimiter in DELIMITERS:
        for row_number, cells in zip(
            range(1, MAX_HEADER_ROW + 1), read_rows(text, delimiter, strict=False), strict=False
        ):
            titles = [re.sub(r"[^a-z]", "", cell.lower()) for cell in cells]
            indexes_by_column = {
                column: [index for index, title in enumerate(titles) if title in known_titles]
                for column, known_titles in TITLES_BY_COLUMN.items()
            }
            missing = [column for column, indexes in indexes_by_column.items() if not indexes]
            missing_columns = min(missing_columns, missing, key=len)
            if missing:
                continue
            for column, indexes in indexes_by_column.items():
                if len(indexes) > 1:
                    raise SpreadsheetError(f"row {row_number}, column {column}: appears twice")
            index_by_column = {column: indexes[0] for column, indexes in indexes_by_column.items()}
            return Header(row_number, delimiter, len(cells), index_by_column)
    raise SpreadsheetError(f"the header row lacks these columns: {', '.join(missing_columns)}")


def normalize_name(name: str) -> str:
    """Remove the differences that a reader does not see, or that autocorrect makes."""
    return " ".join(unicodedata.normalize("NFC", name).replace("’", "'").casefold().split())


def find_staff_id(staff: Sequence[UserAccount], role: Role, email_or_name: str) -> UUID:
    key = normalize_name(email_or_name)
    matches = [
        member.id
        for member in staff
        if member.role is role and key in (member.email, normalize_name(member.staff_name or ""))
    ]
    if not matches:
        raise ValueError(f"is not the email or name of an active {role}")
    if len(matches) > 1:
        raise ValueError(f"is the name of several {role}s; use the email")
    return matches[0]


def parse_cell(column: str, value: str, staff: Sequence[UserAccount]) -> str | UUID:
    if not value:
        raise ValueError("is empty")
    if match := CONTROL_CHARACTER.search(value):
        description = "a NUL byte" if match[0] == "\0" else "a control character"
        raise ValueError(
            f"contains {description} (U+{ord(match[0]):04X}); "
            'retype the cell, or save the file as "CSV UTF-8"'
        )
    if column not in VALIDATOR_BY_COLUMN:
        return find_staff_id(staff, Role(column), value)
    try:
        return VALIDATOR_BY_COLUMN[column].validate_python(value)
    except ValidationError as error:
        reason = error.errors()[0]["msg"].removeprefix("Value error, ")
        raise ValueError(f"is invalid: {reason}") from error


def parse_row(
    row_number: int, cells: list[str], header: Header, staff: Sequence[UserAccount]
) -> InvitationDetails:
    if any(cell.strip() for cell in cells[header.width :]):
        raise SpreadsheetError(
            f"row {row_number}: has more cells than the header; "
            f"quote a value that contains {header.delimiter!r}"
        )
    values: dict[str, Any] = {}
    messages = []
    for column, index in header.index_by_column.items():
        value = " ".join(cells[index].split()) if index < len(cells) else ""
        try:
            values[column] = parse_cell(column, value, staff)
        except ValueError as error:
            messages.append(f"row {row_number}, column {column}: {value[:80]!r} {error}")
    if messages:
        raise SpreadsheetError(*messages)
    # model_construct skips a second, slow validation of the email.
    return InvitationDetails.model_construct(
        email=values["email"],
        full_name=values["name"],
        doctor_id=values["doctor"],
        coordinator_id=values["coordinator"],
    )


def parse_invitations(text: str, staff: Sequence[UserAccount]) -> list[InvitationDetails]:
    """Return one invitation per distinct email, or raise SpreadsheetError with every problem."""
    if not text.strip():
        raise SpreadsheetError("the file is empty")
    text = unicodedata.normalize("NFC", text)
    first_row_by_email: dict[str, tuple[int, InvitationDetails]] = {}
    messages: list[str] = []
    row_number = 0
    try:
        header = find_header(text)
        for row_number, cells in enumerate(read_rows(text, header.delimiter, strict=True), 1):
            if row_number <= header.row_number or not "".join(cells).strip():
                continue
            try:
                details = parse_row(row_number, cells, header, staff)
            except SpreadsheetError as error:
                messages += error.messages
                continue
            first_row = first_row_by_email.setdefault(details.email, (row_number, details))
            if first_row[1] != details:
                messages.append(
                    f"row {row_number}, column email: {details.email!r} is also in row "
                    f"{first_row[0]} with other values; each patient needs their own address"
                )
    except csv.Error as error:
        messages.append(f"row {row_number + 1}: is not valid CSV ({error}); check its quotes")
    if messages:
        raise SpreadsheetError(*messages)
    return [details for _, details in first_row_by_email.values()]
