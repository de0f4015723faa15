"""Commands that prepare and run the server."""

from typing import Annotated

import typer
import uvicorn

from app.cli.checks import ALL_CHECKS, STARTUP_CHECKS, run_checks
from app.cli.runner import exit_with_error, load_settings, report_errors, run_with_context
from app.db.migrate import upgrade_database

SHUTDOWN_TIMEOUT_SECONDS = 8

cli = typer.Typer()


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    with report_errors():
        upgrade_database(load_settings().database_url.get_secret_value())
    typer.echo("The database schema is current.")


@cli.command("check")
def check_configuration() -> None:
    """Test the database, keys, files, SMTP, Redis, the payment service and push."""
    run_with_context(lambda context: run_checks(context, ALL_CHECKS))


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Keep it loopback, behind a TLS proxy.")] = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="More than one needs REDIS_URL.")] = 1,
) -> None:
    """Run the API, the sockets and the scheduled jobs."""
    if workers > 1 and not load_settings().redis_url:
        exit_with_error(f"{workers=} requires REDIS_URL, which carries events between processes")
    run_with_context(lambda context: run_checks(context, STARTUP_CHECKS))
    uvicorn.run(
        "app.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        # Events are under 200 bytes, and compression holds a zlib state for each socket.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
