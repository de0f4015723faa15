"""Creates and drops databases for development and tests."""

import os
from urllib.parse import urlsplit

from anyio import to_thread
from sqlalchemy import text

from app.db.engine import create_owner_engine
from app.db.migrate import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/anara_dev"


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, or the URL of `database_name` on the same server."""
    url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    return replace_database_name(url, database_name) if database_name else url


def replace_database_name(database_url: str, database_name: str) -> str:
    return urlsplit(database_url)._replace(path=f"/{database_name}").geturl()


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


async def execute_on_server(database_url: str, sql: str) -> int:
    """Run `sql` in the server's maintenance database, and return the row count."""
    engine = create_owner_engine(replace_database_name(database_url, "postgres"))
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        return (await connection.execute(text(sql))).rowcount


async def create_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = get_database_name(database_url)
    if not await execute_on_server(
        database_url, f"SELECT FROM pg_database WHERE datname = '{name}'"
    ):
        await execute_on_server(database_url, f'CREATE DATABASE "{name}"')
    await to_thread.run_sync(upgrade_database, database_url)


async def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    await execute_on_server(database_url, f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
