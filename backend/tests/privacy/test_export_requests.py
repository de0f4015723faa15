import asyncio
from unittest.mock import Mock

import pytest
from anyio import from_thread
from httpx import AsyncClient
from structlog.testing import capture_logs

from app.features.documents.jobs import delete_orphaned_files
from app.features.privacy import archive, export_files
from app.features.privacy.export_files import build_pending_exports, delete_expired_exports
from tests.documents.factories import list_stored_files
from tests.privacy.factories import create_ready_export, get_export, purge_patient, request_export
from tests.support.database import list_audit_entries
from tests.support.responses import get_error


@pytest.fixture
async def link(context, patient):
    return (await create_ready_export(context, patient))["downloadUrl"]


@pytest.fixture
def build_with_interruption(context, patient, monkeypatch):
    """Return a function that builds an export, and runs `interruption` before the file is begun."""
    write_export_file = export_files.write_export_file

    async def build_interrupted_export(interruption):
        def interrupt_once(*arguments):
            monkeypatch.undo()
            from_thread.run(interruption)
            return write_export_file(*arguments)

        await request_export(patient)
        monkeypatch.setattr(export_files, "write_export_file", interrupt_once)
        with capture_logs() as events:
            await build_pending_exports(context)
        assert [event for event in events if event["event"] == "export_failed"] == []

    return build_interrupted_export


def is_refusal_page(response):
    return response.status_code == 410 and "<h1>This link no longer works</h1>" in response.text


async def test_there_is_no_export_before_a_request(patient):
    assert await get_export(patient) is None


async def test_pending_export_has_no_link(patient):
    export = await request_export(patient)

    assert (export["status"], export["downloadUrl"]) == ("pending", None)


async def test_parallel_requests_give_one_export(patient):
    exports = await asyncio.gather(*(request_export(patient) for _ in range(5)))

    assert len({export["id"] for export in exports}) == 1


async def test_parallel_jobs_build_an_export_once(context, patient):
    await request_export(patient)

    await asyncio.gather(build_pending_exports(context), build_pending_exports(context))

    assert len(await list_audit_entries(context, patient.id, action="export")) == 1


async def test_build_holds_no_database_connection(context, build_with_interruption):
    connection_counts = []

    async def count_connections():
        connection_counts.append(context.engine.pool.checkedout())

    await build_with_interruption(count_connections)

    assert connection_counts == [0]


async def test_purge_during_build_leaves_no_file(context, clock, patient, build_with_interruption):
    await build_with_interruption(lambda: purge_patient(context, clock, patient))

    assert list_stored_files(context) == []


async def test_slow_build_keeps_the_file_of_the_attempt_that_finished_first(
    context, clock, patient, build_with_interruption
):
    async def build_again():
        clock.advance(minutes=5)
        await build_pending_exports(context)

    await build_with_interruption(build_again)

    response = await patient.client.get((await get_export(patient))["downloadUrl"])
    assert (response.status_code, len(list_stored_files(context))) == (200, 1)


async def test_ready_export_is_not_deleted_as_an_orphan(context, clock, link, anonymous_client):
    clock.advance(days=2)

    await delete_orphaned_files(context)

    assert (await anonymous_client.get(link)).status_code == 200


async def test_ready_export_is_announced_on_the_socket(context, patient, connect_socket):
    socket = await connect_socket(patient)

    await create_ready_export(context, patient)

    assert await socket.wait_for_event("patient:update") == {"patientId": str(patient.id)}


async def test_link_downloads_without_a_session_until_its_seventh_day(
    clock, link, anonymous_client
):
    clock.advance(days=7, seconds=-1)

    response = await anonymous_client.get(link)

    assert (response.status_code, response.headers["content-type"]) == (200, "application/zip")


async def test_download_is_audited(context, patient, link, anonymous_client):
    await anonymous_client.get(link)

    [entry] = await list_audit_entries(context, patient.id, action="export", resource="export")
    assert (entry.actor_id, entry.is_refused) == (None, False)


async def test_export_is_stored_encrypted(context, link):
    [path] = list_stored_files(context)

    assert b"summary.html" not in path.read_bytes()


async def test_expired_link_is_refused(clock, link, anonymous_client):
    clock.advance(days=7)

    assert is_refusal_page(await anonymous_client.get(link))


@pytest.mark.parametrize(
    "alter_link",
    [
        lambda link: link[:-4],
        lambda link: link[:-10] + link[-10:].swapcase(),
        lambda link: link.replace(".eyJ", ".eyK"),
        lambda link: link.partition("?")[0],
        lambda link: f"{link}é",
    ],
    ids=["truncated", "signature", "claims", "no token", "suffix"],
)
async def test_altered_link_is_refused(link, anonymous_client, alter_link):
    assert is_refusal_page(await anonymous_client.get(alter_link(link)))


async def test_session_token_is_not_a_link(patient, link):
    assert is_refusal_page(await patient.client.get(f"/exports/download?token={patient.token}"))


async def test_new_request_ends_the_previous_link(patient, link, anonymous_client):
    await request_export(patient)

    assert is_refusal_page(await anonymous_client.get(link))


async def test_link_of_purged_patient_is_refused(context, clock, patient, link, anonymous_client):
    link_time = clock.now
    await purge_patient(context, clock, patient)
    clock.now = link_time

    assert is_refusal_page(await anonymous_client.get(link))


async def test_no_link_appears_in_a_log(link, server_url, caplog):
    token = link.partition("token=")[2]

    with capture_logs() as events:
        async with AsyncClient(base_url=server_url, timeout=60) as client:
            for value in (token, f"{token}x"):
                await client.get("/exports/download", params={"token": value})

    assert "/exports/download" in str(events)
    assert token not in f"{events} {caplog.text}"


async def test_export_expires_before_the_job_runs(clock, patient, link):
    clock.advance(days=7)

    export = await get_export(patient)

    assert (export["status"], export["downloadUrl"]) == ("expired", None)


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(6, 1), (7, 0)])
async def test_job_deletes_the_file_at_expiry(context, clock, link, day_count, expected_file_count):
    clock.advance(days=day_count)

    await delete_expired_exports(context)

    assert len(list_stored_files(context)) == expected_file_count


async def test_failed_build_is_retried_after_a_delay(context, clock, patient, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(archive, "render_summary", Mock(side_effect=OSError))
        assert (await create_ready_export(context, patient))["status"] == "pending"
    clock.advance(minutes=5)

    await build_pending_exports(context)

    assert (await get_export(patient))["status"] == "ready"


async def test_eleventh_export_in_a_day_is_refused(context, patient):
    for _ in range(10):
        await create_ready_export(context, patient)

    assert get_error(await patient.client.post("/me/export")) == (429, "rate_limited")
