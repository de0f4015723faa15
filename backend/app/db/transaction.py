"""The unit of work that services receive."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from app.core.actor import Actor
from app.core.context import AppContext
from app.core.realtime import SocketEvent, emit_event

RESET_ROLE = text("SET LOCAL ROLE NONE")


@dataclass
class Transaction:
    context: AppContext
    now: datetime
    db: AsyncSession
    connection: AsyncConnection
    """The session's connection, for Core statements on busy paths. It does not autoflush `db`."""
    events: list[SocketEvent]
    """Socket events to emit after the commit. A rollback discards them."""


@dataclass
class ActorTransaction(Transaction):
    """A transaction that row-level security limits to the patients of `actor`."""

    actor: Actor
    authorized_accesses: dict[UUID, Any] = field(default_factory=dict)
    """The audit `Access` that was last authorized, by patient id."""


@asynccontextmanager
async def begin_restricted_transaction(context: AppContext) -> AsyncIterator[Transaction]:
    """Begin a transaction that sees no patient rows, and commit it when the block succeeds."""
    events: list[SocketEvent] = []
    async with context.engine.begin() as connection:
        db = AsyncSession(connection, expire_on_commit=False)
        yield Transaction(context, context.clock(), db, connection, events)
        await db.flush()
    for event in events:
        await emit_event(context.socket_server, event)


async def disable_row_level_security(transaction: Transaction) -> None:
    """Show every patient's rows until `transaction` ends. The caller has authorized."""
    await transaction.connection.execute(RESET_ROLE)


@asynccontextmanager
async def begin_system_transaction(context: AppContext) -> AsyncIterator[Transaction]:
    """Begin a transaction without row-level security. The caller audits what it touches."""
    async with begin_restricted_transaction(context) as transaction:
        await disable_row_level_security(transaction)
        yield transaction
