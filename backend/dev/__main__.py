"""`python -m dev`: the API with sample data and stand-ins for the clinic's external services."""

import asyncio
import logging
import shutil
import signal
import socket
import sys
from pathlib import Path
from typing import Annotated

import structlog
import typer
import uvicorn
from asyncpg import PostgresError
from fastapi import APIRouter, FastAPI
from sqlalchemy.exc import DBAPIError
from starlette.middleware.cors import CORSMiddleware

from app.main import create_app
from dev import fixture_routes
from dev.database import (
    create_database,
    drop_database,
    execute_on_server,
    get_database_name,
    get_database_url,
)
from dev.http_server import EmbeddedServer
from dev.mailbox import create_mailbox_router, print_mail
from dev.seed import seed_database
from dev.settings import create_dev_settings
from dev.smtp_server import FakeSmtpServer
from dev.stand_ins import run_stand_ins

# Outside the checkout: all checkouts on a machine use one database, so they need the same keys.
DATA_ROOT = Path.home() / ".anara-dev"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"

STARTUP_MESSAGE = """API          {api_url}
Mailbox      {api_url}/dev/mailbox (sign-in codes are also printed here)
Test logins  patient@anara.example, new-patient@anara.example, doctor@anara.example,
             coordinator@anara.example, other-doctor@anara.example"""


def configure_dev_logging() -> None:
    """Log warnings and errors with their messages, which production redacts."""
    logging.basicConfig(level=logging.WARNING)
    structlog.configure(
        processors=[
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
        logger_factory=structlog.PrintLoggerFactory(sys.stderr),
    )


def create_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port} ({error.strerror}). Free it or set DEV_API_PORT.")


def check_database_server(database_url: str) -> None:
    try:
        asyncio.run(execute_on_server(database_url, "SELECT 1"))
    except (OSError, PostgresError, DBAPIError) as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL ({cause}). Start it or set DATABASE_URL.")


def delete_data(database_url: str, data_directory: Path) -> None:
    asyncio.run(drop_database(database_url))
    shutil.rmtree(data_directory, ignore_errors=True)


def create_server(app: FastAPI) -> uvicorn.Server:
    preview_app = CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        # A phone can read every response header, and the app reads the server's clock from Date.
        expose_headers=["*"],
    )
    config = uvicorn.Config(preview_app, log_config=None, timeout_graceful_shutdown=2)
    server = EmbeddedServer(config)

    # uvicorn's own handlers raise the signal again, which would skip the caller's cleanup, and
    # force an exit on the second SIGINT, which npm sends when it forwards Ctrl-C.
    def request_exit(*_: object) -> None:
        server.should_exit = True

    signal.signal(signal.SIGINT, request_exit)
    signal.signal(signal.SIGTERM, request_exit)
    return server


async def serve(listener: socket.socket, database_url: str, data_directory: Path) -> None:
    host, port = listener.getsockname()
    api_url = f"http://{host}:{port}"
    smtp_server = FakeSmtpServer(on_mail=print_mail)
    dev_router = APIRouter()

    await create_database(database_url)
    async with run_stand_ins(api_url, smtp_server, dev_router) as overrides:
        settings = create_dev_settings(
            database_url, data_directory, public_url=api_url, **overrides
        )
        app = create_app(settings)
        for router in (dev_router, create_mailbox_router(smtp_server), fixture_routes.router):
            app.include_router(router, include_in_schema=False)
        await seed_database(app.state.context)

        print(STARTUP_MESSAGE.format(api_url=api_url), flush=True)
        await create_server(app).serve([listener])


def main(
    host: str = "127.0.0.1",
    port: int = 8000,
    reset: Annotated[bool, typer.Option(help="Drop the database and its files first.")] = False,
    temporary: Annotated[
        bool, typer.Option(help="Use a new database, named after the port and dropped on exit.")
    ] = False,
) -> None:
    configure_dev_logging()
    # Binding first stops a second server before it drops the database of the running one.
    listener = create_listener(host, port)
    database_url = get_database_url(f"anara_temporary_{port}" if temporary else None)
    data_directory = DATA_ROOT / get_database_name(database_url)
    check_database_server(database_url)

    if reset or temporary:
        delete_data(database_url, data_directory)
    try:
        asyncio.run(serve(listener, database_url, data_directory))
    finally:
        if temporary:
            delete_data(database_url, data_directory)


if __name__ == "__main__":
    cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
    cli.command()(main)
    cli()
