from contextlib import ExitStack

import pytest
from httpx import AsyncClient
from redis.asyncio import Redis

from app.features.registration.models import Invitation
from dev.processes import find_free_port, run_process, run_server_process, wait_for_port, wait_until
from tests.operations.programs import find_program
from tests.support.database import list_rows
from tests.support.events import RecordingSocket

pytestmark = pytest.mark.usefixtures("system_time")


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
async def start_two_servers(context, redis_port):
    """Return a function that starts two servers, joined by Redis, and returns their URLs."""
    with ExitStack() as processes:

        async def start():
            ports = [find_free_port(), find_free_port()]
            redis_options = ["--bind", "127.0.0.1", "--port", redis_port, "--save", ""]
            processes.enter_context(run_process(find_program("redis-server"), *redis_options))
            await wait_for_port(redis_port)
            for port in ports:
                processes.enter_context(
                    run_server_process(
                        context.settings, port, REDIS_URL=f"redis://127.0.0.1:{redis_port}"
                    )
                )
            for port in ports:
                await wait_for_port(port)
            return [f"http://127.0.0.1:{port}" for port in ports]

        yield start


async def wait_for_subscriber(redis_port):
    """A server subscribes in the background, after its first socket has connected."""
    async with Redis(host="127.0.0.1", port=redis_port) as redis:
        await wait_until(redis.pubsub_channels)


async def test_message_sent_through_one_server_reaches_socket_of_other(
    start_two_servers, redis_port, patient, doctor
):
    first_url, second_url = await start_two_servers()
    socket = RecordingSocket()
    await socket.connect(second_url, doctor.token)
    await socket.join_thread(patient.id)
    await wait_for_subscriber(redis_port)

    async with AsyncClient(
        base_url=first_url, headers=patient.client.headers, timeout=60
    ) as client:
        response = await client.post(
            f"/patients/{patient.id}/messages", json={"clientId": "a", "body": "Hello"}
        )

    assert (await socket.wait_for_event("message:new"))["messageId"] == response.json()["id"]
    await socket.client.disconnect()


async def test_job_handles_each_due_row_once(
    start_two_servers, context, smtp_server, doctor, coordinator
):
    emails = [f"patient{index:02}@example.com" for index in range(20)]
    for email in emails:
        body = {"email": email, "fullName": "New", "doctorId": str(doctor.id)}
        await coordinator.client.post("/invitations", json=body)

    async def is_all_mail_sent():
        return len(await list_rows(context, Invitation, mail_due_at=None)) == len(emails)

    await start_two_servers()
    await wait_until(is_all_mail_sent)

    assert sorted(mail.to for mail in smtp_server.mails) == emails
