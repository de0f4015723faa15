"""Runs a command's coroutine, and turns expected failures into a message and an exit code."""

import asyncio
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import Any, NoReturn, TypeVar

import typer
from asyncpg import PostgresError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from tink import TinkError

from app.core.context import AppContext, create_context
from app.core.errors import DomainError
from app.core.settings import Settings
from app.db.transaction import Transaction, begin_system_transaction

Result = TypeVar("Result")

# These merge with the environment, so that an error names CLINIC_NAME rather than its group.
EMPTY_SETTING_GROUPS: dict[str, Any] = {"clinic": {}, "smtp": {}}


def exit_with_error(*messages: str) -> NoReturn:
    for message in messages:
        typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except DomainError as error:
        exit_with_error(error.detail)
    except TinkError:
        exit_with_error("DATA_KEYSET or FILE_KEYSET is malformed or does not match the stored data")
    except (OSError, PostgresError, DBAPIError) as error:
        exit_with_error(f"{str(error).splitlines()[0]}; run `anara check`")


@contextmanager
def create_progress_bar(label: str, length: int) -> Iterator[Callable[[int], None]]:
    """Yield a function that advances a bar on standard error."""
    with typer.progressbar(length=length, label=label, file=sys.stderr) as bar:
        yield bar.update


def load_settings() -> Settings:
    try:
        return Settings(**EMPTY_SETTING_GROUPS)
    except ValidationError as error:
        names = ["_".join(map(str, item["loc"])).upper() for item in error.errors()]
        messages = [item["msg"].removeprefix("Value error, ") for item in error.errors()]
        exit_with_error(*map("{}: {}".format, names, messages))


def run_with_context(function: Callable[[AppContext], Awaitable[Result]]) -> Result:
    async def run_and_dispose(context: AppContext) -> Result:
        try:
            return await function(context)
        finally:
            await context.engine.dispose()

    with report_errors():
        return asyncio.run(run_and_dispose(create_context(load_settings())))


def run_in_transaction(function: Callable[[Transaction], Awaitable[Result]]) -> Result:
    async def run_transaction(context: AppContext) -> Result:
        async with begin_system_transaction(context) as transaction:
            return await function(transaction)

    return run_with_context(run_transaction)
