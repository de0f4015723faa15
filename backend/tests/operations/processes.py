"""Starts real server processes on loopback."""

import asyncio
import os
import shutil
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest

from tests.support.cli import build_environment

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def find_program(name):
    """Return the program's path. Without it the test is skipped, except in CI."""
    path = shutil.which(name)
    if path is None and not os.environ.get("CI"):
        pytest.skip(f"{name} is not installed")
    return path


async def wait_until(check):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await check():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_port(port):
    async def is_listening():
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", port)) == 0

    await wait_until(is_listening)


@contextmanager
def run_process(*arguments, **options):
    with subprocess.Popen(list(map(str, arguments)), **options) as process:
        try:
            yield process
        finally:
            process.terminate()


def run_server_process(settings, port, **variables):
    environment = os.environ | build_environment(settings) | variables
    command = Path(sys.executable).with_name("anara")
    return run_process(command, "serve", "--port", port, env=environment)
