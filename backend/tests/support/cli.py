"""Runs the `anara` command against the app under test, with the test clock."""

from functools import partial

import pytest
from anyio import to_thread
from typer.testing import CliRunner

from app.cli import runner
from app.cli.main import cli
from app.core.context import create_context
from app.core.logging import configure_logging
from dev.settings import build_environment


@pytest.fixture
def run_cli(context, clock, monkeypatch):
    monkeypatch.setattr(runner, "create_context", partial(create_context, clock=clock))

    async def run(*arguments, **variables):
        environment = build_environment(context.settings) | variables
        # Commands start their own event loop, so they need another thread.
        result = await to_thread.run_sync(
            lambda: CliRunner().invoke(
                cli, list(map(str, arguments)), env=environment, catch_exceptions=False
            )
        )
        # The command directed the process's log to its own standard error, which is closed now.
        configure_logging()
        return result

    return run
