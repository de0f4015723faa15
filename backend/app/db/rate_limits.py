"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import RateLimitError
from app.db.base import Base
from app.db.pagination import EPOCH
from app.db.transaction import Transaction, begin_restricted_transaction


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counter"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    window_end: Mapped[datetime] = mapped_column(primary_key=True)
    request_count: Mapped[int]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key_hash=bindparam("key"), window_end=bindparam("end"), request_count=1)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_hash, RateLimitCounter.window_end],
        set_={"request_count": RateLimitCounter.request_count + 1},
    )
    .returning(RateLimitCounter.request_count)
)


async def enforce_rate_limit(transaction: Transaction, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject`. A rollback of `transaction` undoes the count."""
    window_end = transaction.now + limit.window - (transaction.now - EPOCH) % limit.window
    key_hash = transaction.context.keys.compute_lookup_hash(f"{limit.name}:{subject}")
    result = await transaction.connection.execute(
        INCREMENT_COUNTER, {"key": key_hash, "end": window_end}
    )
    if result.scalar_one() > limit.max_requests:
        raise RateLimitError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} exceeds max_requests={limit.max_requests} per {limit.window}",
        )


async def commit_rate_limits(context: AppContext, subjects: dict[RateLimit, str]) -> None:
    """Count one request in its own transaction, so that it counts even if it then fails."""
    async with begin_restricted_transaction(context) as transaction:
        for limit, subject in subjects.items():
            await enforce_rate_limit(transaction, limit, subject)
