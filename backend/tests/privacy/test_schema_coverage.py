"""Derives the patient tables from the schema, so a new table fails until it is covered."""

import re

import pytest
from sqlalchemy import func, select, text

from app.db.transaction import begin_system_transaction
from app.features.privacy.export_data import DATA_FILES
from app.features.tables import metadata
from tests.privacy.factories import (
    PUSH_TOKEN,
    create_full_record,
    download_archive,
    purge_patient,
    read_archive_text,
    read_data_file,
)

# An invitation refers only to staff, and an unlogged purge exists only after the patient is gone.
TABLES_WITHOUT_PATIENTS = {"invitation", "unlogged_purge"}
REASON_BY_UNEXPORTED_TABLE = {
    "notification": "a delivery queue that holds ids only",
    "push_token": "a credential",
    "slot": "the doctor's availability, which the appointment repeats",
    "tombstone": "the idempotency keys of deleted records, without their content",
}


def find_patient_tables():
    """Return the tables that have a patient_id, or reach an account through foreign keys."""
    names = {"user_account"}
    # Each table is sorted after those that it refers to.
    for table in metadata.sorted_tables:
        referred_names = {key.column.table.name for key in table.foreign_keys}
        if "patient_id" in table.columns or referred_names & names:
            names.add(table.name)
    return names - TABLES_WITHOUT_PATIENTS


async def count_rows(context, table_names):
    async with begin_system_transaction(context) as transaction:
        return {
            name: await transaction.db.scalar(
                select(func.count()).select_from(metadata.tables[name])
            )
            for name in table_names
        }


async def find_tables_that_mention(context, value):
    async with begin_system_transaction(context) as transaction:
        return {
            name
            for name in metadata.tables
            if await transaction.db.scalar(
                text(f"SELECT true FROM {name} r WHERE strpos(r::text, :value) > 0 LIMIT 1"),
                {"value": str(value)},
            )
        }


@pytest.fixture
async def full_record(context, patient, doctor):
    await create_full_record(context, patient, doctor)


def test_every_patient_table_is_exported_or_has_a_reason():
    exported_tables = {file.model.__tablename__ for file in DATA_FILES}

    assert find_patient_tables() - exported_tables == REASON_BY_UNEXPORTED_TABLE.keys()


async def test_full_record_has_a_row_in_every_patient_table(context, full_record):
    row_counts = await count_rows(context, find_patient_tables())

    assert [name for name, row_count in row_counts.items() if row_count == 0] == []


async def test_export_of_full_record_has_rows_in_every_file(context, patient, full_record):
    archive = await download_archive(context, patient)

    assert [file.name for file in DATA_FILES if not read_data_file(archive, file.name)] == []


async def test_export_holds_no_secret(context, patient, full_record):
    archive_text = read_archive_text(await download_archive(context, patient))

    assert re.findall(r'"\w*(?:token|secret|hash|key)\w*":', archive_text, re.IGNORECASE) == []
    assert PUSH_TOKEN not in archive_text


async def test_export_holds_nothing_of_another_patient(
    context, patient, other_patient, full_record
):
    await patient.client.get(f"/patients/{other_patient.id}")

    archive_text = read_archive_text(await download_archive(context, other_patient))

    assert [
        value for value in (str(patient.id), patient.email, "Priya") if value in archive_text
    ] == []


async def test_purge_empties_every_patient_table(context, clock, patient, full_record):
    await purge_patient(context, clock, patient)

    row_counts = await count_rows(context, find_patient_tables())
    remaining_tables = {name for name, row_count in row_counts.items() if row_count}
    # The staff's accounts and sessions, and the doctor's slots, remain.
    assert remaining_tables == {"audit_entry", "slot", "user_account", "user_session"}


async def test_only_audit_entries_mention_a_purged_id(context, clock, patient, full_record):
    await purge_patient(context, clock, patient)

    assert await find_tables_that_mention(context, patient.id) == {"audit_entry"}
