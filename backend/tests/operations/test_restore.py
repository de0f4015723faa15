"""Follows the backup and restore steps of docs/operations.md on a cluster of its own."""

import re
import shutil

import pytest

from app.features.accounts.models import UserAccount
from app.features.billing.models import InvoiceStatus
from dev.seed import seed_database
from tests.billing.factories import create_invoice
from tests.documents.factories import SMALL_PDF, upload_document
from tests.operations.snapshot import read_all_data
from tests.privacy.factories import purge_patient
from tests.support.database import list_rows
from tests.support.responses import get_json


@pytest.fixture
def app(create_test_app, cluster):
    return create_test_app(database_url=cluster.database_url)


@pytest.fixture
def create_backup(context, cluster, tmp_path):
    def create():
        context.settings.storage_directory.mkdir(exist_ok=True)
        url = cluster.database_url
        cluster.run_client("pg_dump", "--format=custom", "--file", tmp_path / "anara.dump", url)
        shutil.copytree(context.settings.storage_directory, tmp_path / "storage")

    return create


@pytest.fixture
def destroy_and_restore(context, cluster, tmp_path):
    async def restore():
        await context.engine.dispose()
        cluster.destroy()
        shutil.rmtree(context.settings.storage_directory)

        cluster.create()
        url = cluster.database_url
        cluster.run_client("psql", url, "-c", "CREATE ROLE anara_app NOLOGIN")
        cluster.run_client("psql", url, "-c", "GRANT anara_app TO CURRENT_USER")
        cluster.run_client("psql", url, "-c", "REVOKE CONNECT ON DATABASE anara FROM PUBLIC")
        cluster.run_client(
            "pg_restore", "--exit-on-error", "--no-owner", "--dbname", url, tmp_path / "anara.dump"
        )
        shutil.copytree(tmp_path / "storage", context.settings.storage_directory)

    return restore


async def test_restore_brings_back_every_row_and_file(context, create_backup, destroy_and_restore):
    await seed_database(context)
    expected_data = await read_all_data(context)
    create_backup()

    await destroy_and_restore()

    assert await read_all_data(context) == expected_data


async def test_restored_database_serves_requests(patient, create_backup, destroy_and_restore):
    document = await upload_document(patient)
    create_backup()

    await destroy_and_restore()

    assert (await patient.client.get(f"/documents/{document['id']}")).content == SMALL_PDF


async def test_replay_removes_patient_purged_after_backup(
    context, clock, patient, run_cli, create_backup, destroy_and_restore
):
    await upload_document(patient)
    create_backup()
    await purge_patient(context, clock, patient)
    await destroy_and_restore()

    result = await run_cli("patients", "replay-purges")

    assert result.stdout == "Patients purged again: 1.\n"
    assert await list_rows(context, UserAccount, id=patient.id) == []
    assert context.file_store.list_keys() == []


async def test_number_issued_after_backup_is_not_issued_again(
    context, patient, coordinator, run_cli, create_backup, destroy_and_restore, capfd
):
    async def issue_invoice():
        draft = await create_invoice(context, patient.id, status=InvoiceStatus.DRAFT)
        return get_json(await coordinator.client.post(f"/invoices/{draft.id}/issue"))["number"]

    await issue_invoice()
    create_backup()
    await issue_invoice()
    await destroy_and_restore()
    last_logged_number = re.findall(r"INV-[0-9-]+", capfd.readouterr().out)[-1]

    await run_cli("invoices", "continue-after", last_logged_number)

    assert await issue_invoice() == "INV-2027-0003"
