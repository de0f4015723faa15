"""Runs the `anara` command against the app under test."""

import pytest
from anyio import to_thread
from pydantic import BaseModel, SecretStr
from typer.testing import CliRunner

from app.cli.main import cli


def build_environment(settings, prefix=""):
    """Return the environment variables that reproduce `settings`."""
    environment = {}
    for name, value in settings:
        variable = f"{prefix}{name.upper()}"
        if isinstance(value, BaseModel):
            environment |= build_environment(value, f"{variable}_")
        elif value is not None:
            is_secret = isinstance(value, SecretStr)
            environment[variable] = value.get_secret_value() if is_secret else str(value)
    return environment


@pytest.fixture
def run_cli(context):
    async def run(*arguments, **variables):
        environment = build_environment(context.settings) | variables
        # Commands start their own event loop, so they need another thread.
        return await to_thread.run_sync(
            lambda: CliRunner().invoke(
                cli, list(map(str, arguments)), env=environment, catch_exceptions=False
            )
        )

    return run
