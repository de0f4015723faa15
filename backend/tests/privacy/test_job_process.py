"""Tests that need the jobs in a separate process: to kill it, or to measure its memory."""

import hashlib
import os
import signal
import sys
from pathlib import Path

import anyio
import pytest
from httpx import AsyncClient

from app.features.accounts.models import PatientProfile
from app.features.documents.jobs import delete_orphaned_files
from app.features.documents.uploads import MAX_UPLOAD_BYTES
from app.features.privacy.export_files import build_pending_exports
from app.features.privacy.purge import purge_due_patients
from dev.settings import build_environment
from tests.documents.factories import list_stored_files, upload_document
from tests.privacy.factories import get_export, request_deletion, request_export
from tests.support.database import list_rows
from tests.support.server import BACKEND_DIRECTORY

LARGE_DOCUMENT_COUNT = 20
MAX_EXTRA_MEMORY_BYTES = 200_000_000


async def run_job_process(context, *arguments):
    return await anyio.run_process(
        [sys.executable, "-m", "tests.privacy.job_process", str(context.clock()), *arguments],
        cwd=BACKEND_DIRECTORY,
        env=os.environ | build_environment(context.settings),
        check=False,
    )


async def kill_jobs_at(context, function_name):
    process = await run_job_process(context, f"app.features.privacy.{function_name}")
    assert process.returncode == -signal.SIGKILL, process.stderr.decode()


@pytest.fixture
async def killed_export(context, patient):
    await request_export(patient)
    await kill_jobs_at(context, "archive.render_summary")


async def test_export_killed_halfway_is_built_again(context, clock, patient, killed_export):
    clock.advance(minutes=5)

    await build_pending_exports(context)

    assert (await get_export(patient))["status"] == "ready"


async def test_partial_file_of_killed_export_is_deleted(context, clock, killed_export):
    assert len(list_stored_files(context)) == 1
    clock.advance(hours=24)

    await delete_orphaned_files(context)

    assert list_stored_files(context) == []


@pytest.mark.parametrize(
    "function_name",
    ["write_audit_entries", "append_to_purge_log", "delete_purged_files"],
    ids=["before the commit", "before the log", "before the files"],
)
async def test_purge_killed_halfway_finishes_on_the_next_run(
    context, clock, patient, function_name
):
    await upload_document(patient)
    await request_deletion(patient)
    clock.advance(days=30)
    await kill_jobs_at(context, f"purge.{function_name}")

    await purge_due_patients(context)

    assert await list_rows(context, PatientProfile) == []
    assert list_stored_files(context) == []
    assert context.settings.purge_log_file.read_text() == f"{patient.id}\n"


async def upload_large_documents(patient):
    """Return each document's SHA-256 by its title."""
    digests = {}
    random_bytes = os.urandom(MAX_UPLOAD_BYTES)
    for index in range(LARGE_DOCUMENT_COUNT):
        content = (f"%PDF-{index}".encode() + random_bytes)[:MAX_UPLOAD_BYTES]
        await upload_document(patient, content, title=f"Scan {index:02d}")
        digests[f"Scan {index:02d}"] = hashlib.sha256(content).hexdigest()
    return digests


async def download_export(server_url, patient, path):
    query = (await get_export(patient))["downloadUrl"].partition("?")[2]
    async with (
        AsyncClient(base_url=server_url, timeout=None) as client,
        client.stream("GET", f"/exports/download?{query}") as response,
        await anyio.open_file(path, "wb") as file,
    ):
        async for chunk in response.aiter_bytes(1024 * 1024):
            await file.write(chunk)


def compute_digest(path):
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


async def test_500_mb_export_unzips_intact_in_bounded_memory(context, patient, server_url):
    expected_digests = await upload_large_documents(patient)
    await request_export(patient)

    process = await run_job_process(context)

    assert int(process.stdout) < MAX_EXTRA_MEMORY_BYTES
    async with anyio.TemporaryDirectory() as directory:
        await download_export(server_url, patient, f"{directory}/export.zip")
        await anyio.run_process(["unzip", "-q", "export.zip"], cwd=directory)
        paths = [path async for path in anyio.Path(directory, "documents").iterdir()]
        digests = {path.stem.partition(" ")[2]: compute_digest(Path(path)) for path in paths}
    assert digests == expected_digests
