from uuid import uuid4

import pytest
from sqlalchemy import delete, select, text, update
from sqlalchemy.exc import DBAPIError

from app.db.transaction import begin_restricted_transaction, begin_system_transaction
from app.features.accounts.authentication import Caller, begin_actor_transaction
from app.features.audit.models import AuditAction, AuditEntry, AuditResource
from app.features.messages.models import Thread
from tests.support.database import list_audit_entries, update_profile
from tests.support.responses import get_json


async def select_all_thread_owners(context, user):
    async with begin_actor_transaction(Caller(context, user.token)) as transaction:
        return list(await transaction.db.scalars(select(Thread.patient_id)))


async def test_unfiltered_query_returns_only_patients_own_rows(context, patient, other_patient):
    assert await select_all_thread_owners(context, patient) == [patient.id]


async def test_unfiltered_query_returns_only_assigned_patients_rows(
    context, patient, doctor, create_patient, other_doctor
):
    await create_patient(doctor=other_doctor)

    assert await select_all_thread_owners(context, doctor) == [patient.id]


async def test_query_without_actor_returns_no_rows(context, patient):
    await select_all_thread_owners(context, patient)

    async with begin_restricted_transaction(context) as transaction:
        assert list(await transaction.db.scalars(select(Thread))) == []


async def test_database_refuses_insert_for_other_patient(context, patient, other_patient):
    row = Thread(patient_id=other_patient.id)

    with pytest.raises(DBAPIError, match="row-level security"):
        async with begin_actor_transaction(Caller(context, patient.token)) as transaction:
            transaction.db.add(row)


async def test_database_refuses_audit_entry_in_other_name(context, clock, patient, doctor):
    entry = AuditEntry(
        actor_id=doctor.id,
        patient_id=patient.id,
        action=AuditAction.READ,
        resource=AuditResource.PROFILE,
        is_refused=False,
        at=clock.now,
    )

    with pytest.raises(DBAPIError, match="row-level security"):
        async with begin_actor_transaction(Caller(context, patient.token)) as transaction:
            transaction.db.add(entry)


@pytest.mark.parametrize(
    "statement",
    [update(AuditEntry).values(is_refused=True), delete(AuditEntry), text("TRUNCATE audit_entry")],
    ids=["update", "delete", "truncate"],
)
async def test_audit_log_is_append_only_for_table_owner(context, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        async with begin_system_transaction(context) as transaction:
            await transaction.connection.execute(statement)


async def test_audit_entry_names_actor_device_and_resource(context, patient, doctor, sign_in):
    session = await sign_in(doctor.id, "ward-phone")

    await session.client.get(f"/patients/{patient.id}/messages")

    [entry] = await list_audit_entries(context, patient.id, actor_id=doctor.id)
    assert (entry.actor_role, entry.device_id, entry.action, entry.resource, entry.is_refused) == (
        "doctor",
        "ward-phone",
        "read",
        "message",
        False,
    )


async def test_refusal_is_audited(context, patient, other_doctor):
    await other_doctor.client.get(f"/patients/{patient.id}")

    [entry] = await list_audit_entries(context, patient.id, actor_id=other_doctor.id)
    assert entry.is_refused


async def test_refusal_is_same_for_unknown_and_unassigned_patient(patient, other_doctor):
    unassigned = await other_doctor.client.get(f"/patients/{patient.id}")
    unknown = await other_doctor.client.get(f"/patients/{uuid4()}")

    assert (unassigned.status_code, unassigned.json()) == (unknown.status_code, unknown.json())


async def test_patient_access_omits_reassigned_patient(
    context, patient, other_patient, doctor, other_doctor
):
    await update_profile(context, other_patient.id, assigned_doctor_id=other_doctor.id)

    response = await doctor.client.post(
        "/me/patient-access", json={"patientIds": [str(patient.id), str(other_patient.id)]}
    )

    assert get_json(response)["patientIds"] == [str(patient.id)]
