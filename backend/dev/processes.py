"""Starts real server processes on loopback, for tests and benchmarks."""

import asyncio
import os
import socket
import subprocess
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import AbstractContextManager, contextmanager
from pathlib import Path
from typing import Any

from app.core.settings import Settings
from dev.settings import build_environment

ANARA_COMMAND = Path(sys.executable).with_name("anara")
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1

Process = subprocess.Popen[bytes]

port_reservations: list[socket.socket] = []


def find_free_port() -> int:
    """Return a port for a child process. On Linux it stays reserved until this process exits.

    The kernel gives a bound port to no other caller, but Linux lets a server that sets
    SO_REUSEADDR listen on it.
    """
    reservation = socket.socket()
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    reservation.bind(("127.0.0.1", 0))
    port: int = reservation.getsockname()[1]
    if sys.platform == "linux":
        port_reservations.append(reservation)
    else:
        reservation.close()
    return port


async def wait_until(check: Callable[[], Awaitable[object]]) -> None:
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await check():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_port(port: int) -> None:
    async def is_listening() -> bool:
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", port)) == 0

    await wait_until(is_listening)


@contextmanager
def run_process(*arguments: object, **options: Any) -> Iterator[Process]:
    with subprocess.Popen(list(map(str, arguments)), **options) as process:
        try:
            yield process
        finally:
            process.terminate()


def run_server_process(
    settings: Settings, port: int, **variables: str
) -> AbstractContextManager[Process]:
    environment = os.environ | build_environment(settings) | variables
    return run_process(ANARA_COMMAND, "serve", "--port", port, env=environment)
