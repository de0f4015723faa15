"""Reads the rows of long lists."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Executable

from app.db.transaction import Transaction

Fields = dict[str, Any]


async def fetch_rows(
    transaction: Transaction, statement: Executable, parameters: Mapping[str, Any]
) -> list[Fields]:
    """Return dictionaries, which Pydantic validates three times as fast as Row or RowMapping."""
    result = await transaction.connection.execute(statement, parameters)
    names = tuple(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]
