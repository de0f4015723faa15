"""A handover or a purge commits after a request was authorized, and before it has finished."""

import asyncio

import pytest
from sqlalchemy import func, select

from app.db.transaction import begin_system_transaction
from app.features.privacy.purge import delete_patient_rows
from tests.support.database import (
    execute_statements,
    list_audit_entries,
    update_profile,
    wait_for_blocked_session,
)
from tests.support.responses import get_error

LOCK_KEY = 1

# After authorizing, each of these inserts a row that refers to the patient, or needs to find one.
STAFF_OPERATION_IDS = ["get_hormone_result", "save_cycle", "save_invoice_draft"]


@pytest.fixture
async def send_interrupted_request(context, case, send_request):
    """Return a function that pauses the request at its audit entry while `interruption` runs."""
    await execute_statements(
        context,
        f"""CREATE FUNCTION pause_request() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN PERFORM pg_advisory_xact_lock({LOCK_KEY}); RETURN NULL; END $$""",
        """CREATE TRIGGER pause_request AFTER INSERT ON audit_entry
           FOR EACH ROW WHEN (NEW.actor_id IS NOT NULL) EXECUTE FUNCTION pause_request()""",
    )

    async def send_with_interruption(interruption):
        async with begin_system_transaction(context) as transaction:
            await transaction.db.execute(select(func.pg_advisory_xact_lock(LOCK_KEY)))
            request = asyncio.create_task(send_request(case.actor.client))
            await wait_for_blocked_session(transaction)
            await interruption()
        return await request

    yield send_with_interruption
    await execute_statements(context, "DROP FUNCTION pause_request CASCADE")


@pytest.fixture
def hand_over(context, patient, other_doctor, other_coordinator):
    return lambda: update_profile(
        context, patient.id, assigned_doctor_id=other_doctor.id, coordinator_id=other_coordinator.id
    )


@pytest.fixture
def purge_patient(context, patient):
    async def delete_rows():
        async with begin_system_transaction(context) as transaction:
            await delete_patient_rows(transaction, patient.id)

    return delete_rows


@pytest.mark.parametrize("operation_id", [*STAFF_OPERATION_IDS, "issue_invoice"])
async def test_handover_during_request_gives_403(send_interrupted_request, hand_over):
    assert get_error(await send_interrupted_request(hand_over)) == (403, "no_access")


@pytest.mark.parametrize("operation_id", STAFF_OPERATION_IDS)
async def test_purge_during_request_gives_403(send_interrupted_request, purge_patient):
    assert get_error(await send_interrupted_request(purge_patient)) == (403, "no_access")


@pytest.mark.parametrize("operation_id", ["get_thread"])
async def test_purge_during_patients_own_request_gives_401(send_interrupted_request, purge_patient):
    assert get_error(await send_interrupted_request(purge_patient)) == (401, "unauthenticated")


@pytest.mark.parametrize("operation_id", ["save_invoice_draft"])
async def test_interrupted_request_is_audited_only_as_refused(
    context, patient, coordinator, send_interrupted_request, hand_over
):
    await send_interrupted_request(hand_over)

    [entry] = await list_audit_entries(context, patient.id, actor_id=coordinator.id)
    assert (entry.action, entry.resource, entry.is_refused) == ("create", "invoice", True)
