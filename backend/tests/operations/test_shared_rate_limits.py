"""Alternates requests between this process and another, which share only the database."""

import os
import sys
from itertools import cycle, islice
from uuid import uuid4

import pytest
from httpx import AsyncClient

from app.features.accounts.codes import EMAIL_AND_IP_LIMIT as CODE_LIMIT
from app.features.documents.uploads import UPLOAD_LIMIT
from app.features.messages.sending import SEND_LIMIT
from app.features.support.service import EMAIL_AND_IP_LIMIT as SUPPORT_LIMIT
from dev.processes import find_free_port, run_process, wait_for_port
from dev.settings import build_environment
from tests.documents.factories import build_upload_request
from tests.support.server import BACKEND_DIRECTORY


@pytest.fixture
async def count_accepted_requests(context, clock, patient, create_client):
    """Return a function that sends one request more than `limit`, and counts those before 429."""
    port = find_free_port()
    # With the real time, the limit's window could end between two requests.
    command = [sys.executable, "-m", "tests.operations.fixed_clock_server", port, clock.now]
    environment = os.environ | build_environment(context.settings)
    local_client = create_client(patient.token, "127.0.0.1")
    remote_client = AsyncClient(
        base_url=f"http://127.0.0.1:{port}", headers=local_client.headers, timeout=60
    )

    async def count_requests(limit, send_request):
        clients = islice(cycle([local_client, remote_client]), limit.max_requests + 1)
        responses = [await send_request(client) for client in clients]
        assert responses[-1].status_code == 429
        return sum(not response.is_error for response in responses)

    with run_process(*command, cwd=BACKEND_DIRECTORY, env=environment):
        await wait_for_port(port)
        async with remote_client:
            yield count_requests


async def test_sign_in_code_limit_holds_across_processes(count_accepted_requests):
    def request_code(client):
        return client.post("/auth/code", json={"email": "a@example.com"})

    assert await count_accepted_requests(CODE_LIMIT, request_code) == 5


async def test_sending_limit_holds_across_processes(count_accepted_requests, patient):
    def send_message(client):
        message = {"clientId": uuid4().hex, "body": "Hello"}
        return client.post(f"/patients/{patient.id}/messages", json=message)

    assert await count_accepted_requests(SEND_LIMIT, send_message) == 60


async def test_upload_limit_holds_across_processes(count_accepted_requests):
    def upload_document(client):
        return client.post("/documents", **build_upload_request())

    assert await count_accepted_requests(UPLOAD_LIMIT, upload_document) == 60


async def test_support_form_limit_holds_across_processes(count_accepted_requests):
    def send_form(client):
        return client.post("/help", data={"email": "a@example.com", "message": "Help"})

    assert await count_accepted_requests(SUPPORT_LIMIT, send_form) == 3
