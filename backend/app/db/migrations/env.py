import asyncio
import os
from typing import Any, Literal

from alembic import context
from sqlalchemy import Connection, text

from app.db.encrypted import Encrypted
from app.db.engine import create_owner_engine
from app.features.tables import metadata


def render_item(kind: str, item: Any, _autogenerate_context: Any) -> str | Literal[False]:
    return "sa.LargeBinary()" if kind == "type" and isinstance(item, Encrypted) else False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        # Serializes servers that migrate at the same time.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('anara_migrations'))"))
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    async with create_owner_engine(database_url).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
