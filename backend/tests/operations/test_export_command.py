import json
from zipfile import ZipFile

import pytest

from tests.documents.factories import SMALL_PDF, list_stored_files, upload_document
from tests.support.database import list_audit_entries


@pytest.fixture
def zip_file(tmp_path):
    return tmp_path / "export.zip"


async def test_export_holds_documents(run_cli, patient, zip_file):
    await upload_document(patient, title="Scan")

    await run_cli("patients", "export", patient.email, zip_file)

    assert ZipFile(zip_file).read("documents/001 Scan.pdf") == SMALL_PDF


async def test_export_is_audited(run_cli, context, patient, zip_file):
    await run_cli("patients", "export", patient.email, zip_file)

    assert len(await list_audit_entries(context, patient.id, action="export")) == 1


async def test_export_is_readable_by_owner_only(run_cli, patient, zip_file):
    await run_cli("patients", "export", patient.email, zip_file)

    assert zip_file.stat().st_mode & 0o777 == 0o600


async def test_export_keeps_existing_file(run_cli, patient, zip_file):
    zip_file.write_text("earlier export")

    result = await run_cli("patients", "export", patient.email, zip_file)

    assert (result.exit_code, zip_file.read_text()) == (1, "earlier export")


async def test_export_of_unknown_patient_leaves_no_file(run_cli, zip_file):
    result = await run_cli("patients", "export", "unknown@example.com", zip_file)

    assert (result.exit_code, zip_file.exists()) == (1, False)


async def test_export_to_standard_output_logs_to_standard_error(run_cli, context, patient):
    await upload_document(patient)
    list_stored_files(context)[0].unlink()

    result = await run_cli("patients", "export", patient.email, "-")

    assert b"export_document_unreadable" not in result.stdout_bytes
    assert json.loads(result.stderr.splitlines()[0])["exception"] == "FileNotFoundError"
