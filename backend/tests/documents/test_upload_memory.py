"""Measures a real server process, so that the clients' buffers are not counted."""

import asyncio
import os
import socket
import sys

import anyio
import pytest
from httpx import AsyncClient
from pydantic import BaseModel, SecretStr

from app.core.time import get_system_time
from app.features.documents.uploads import MAX_UPLOAD_BYTES
from tests.documents.factories import SMALL_PDF, build_upload_request

MAX_SERVER_KILOBYTES = 1024 * 1024


def convert_to_environment(settings, prefix=""):
    environment = {}
    for name, value in settings:
        key = prefix + name.upper()
        if isinstance(value, BaseModel):
            environment |= convert_to_environment(value, f"{key}_")
        elif value is not None:
            environment[key] = (
                value.get_secret_value() if isinstance(value, SecretStr) else str(value)
            )
    return environment


@pytest.fixture
async def server_process(context):
    """Yield the process id and the URL. Connections queue on the listener while it starts."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = ["-m", "uvicorn", "--factory", "app.main:create_production_app"]
        process = await anyio.open_process(
            [sys.executable, *command, "--fd", str(listener.fileno())],
            env=os.environ | convert_to_environment(context.settings),
            pass_fds=[listener.fileno()],
            stdout=None,
            stderr=None,
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    async with process:
        yield process.pid, url
        process.terminate()


async def read_peak_kilobytes(process_id):
    status = await anyio.Path(f"/proc/{process_id}/status").read_text()
    return int(status.partition("VmHWM:")[2].split()[0])


@pytest.fixture
def current_time(clock, context):
    """The server process reads the system clock, so the session must be valid now."""
    clock.now = get_system_time()


@pytest.mark.skipif(sys.platform != "linux", reason="reads the peak memory from /proc")
async def test_ten_parallel_25_mb_uploads_stay_under_1_gb(current_time, patient, server_process):
    process_id, url = server_process
    content = SMALL_PDF.ljust(MAX_UPLOAD_BYTES)

    async with AsyncClient(
        base_url=url, headers=patient.client.headers, timeout=120, trust_env=False
    ) as client:
        responses = await asyncio.gather(
            *(client.post("/documents", **build_upload_request(content)) for _ in range(10))
        )

    assert [response.status_code for response in responses] == [201] * 10
    assert await read_peak_kilobytes(process_id) < MAX_SERVER_KILOBYTES
