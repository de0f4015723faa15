"""Keyset pagination over a timestamp column and the row id."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.db.base import PatientRecord

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
DEFAULT_PAGE_SIZE = 50

Record = TypeVar("Record", bound=PatientRecord)
Cursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,16}_[0-9a-f]{32}$")]
PageSize = Annotated[int, Query(ge=1, le=200)]


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return f"{(timestamp - EPOCH) // MICROSECOND}_{row_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, row_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(row_id)


async def fetch_page(
    db: AsyncSession,
    statement: Select[Record],
    sort_column: InstrumentedAttribute[datetime],
    cursor: str | None,
    limit: int,
) -> tuple[list[Record], str | None]:
    """Return up to `limit` records, latest `sort_column` first, and the next page's cursor."""
    id_column = sort_column.class_.id
    if cursor:
        statement = statement.where(tuple_(sort_column, id_column) < decode_cursor(cursor))
    statement = statement.order_by(sort_column.desc(), id_column.desc()).limit(limit + 1)
    records = list(await db.scalars(statement))
    if len(records) <= limit:
        return records, None
    last_record = records[limit - 1]
    return records[:limit], encode_cursor(getattr(last_record, sort_column.key), last_record.id)
