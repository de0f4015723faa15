"""Runs a command's coroutine, and turns expected failures into a message and an exit code."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError

from app.core.context import AppContext, create_context
from app.core.errors import DomainError
from app.core.settings import Settings
from app.db.transaction import Transaction, begin_system_transaction

Result = TypeVar("Result")


def exit_with_error(*messages: str) -> NoReturn:
    for message in messages:
        typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        exit_with_error(
            *(
                f"{'_'.join(map(str, item['loc'])).upper()}: {item['msg']}"
                for item in error.errors()
            )
        )


def run_with_context(function: Callable[[AppContext], Awaitable[Result]]) -> Result:
    async def run_and_dispose(context: AppContext) -> Result:
        try:
            return await function(context)
        finally:
            await context.engine.dispose()

    try:
        return asyncio.run(run_and_dispose(create_context(load_settings())))
    except DomainError as error:
        exit_with_error(error.detail)


def run_in_transaction(function: Callable[[Transaction], Awaitable[Result]]) -> Result:
    async def run_transaction(context: AppContext) -> Result:
        async with begin_system_transaction(context) as transaction:
            return await function(transaction)

    return run_with_context(run_transaction)
