from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import insert

from app.db.transaction import begin_system_transaction
from app.features.audit.models import AuditEntry
from tests.support.clock import START_TIME
from tests.support.database import list_audit_entries
from tests.support.responses import get_error, get_json


async def list_groups(patient, actor_kind=None):
    groups, parameters = [], {}
    while True:
        page = get_json(await patient.client.get("/me/access-history", params=parameters))
        groups += page["items"]
        if page["nextCursor"] is None:
            return [group for group in groups if actor_kind in (None, group["actorKind"])]
        parameters = {"cursor": page["nextCursor"]}


def summarize_activities(group):
    return [
        (item["action"], item["resource"], item["isRefused"], item["entryCount"])
        for item in group["activities"]
    ]


async def insert_doctor_entries(context, patient, doctor, times):
    entry = {"actor_id": doctor.id, "actor_role": "doctor", "action": "read", "resource": "cycle"}
    rows = [{**entry, "patient_id": patient.id, "is_refused": False, "at": at} for at in times]
    async with begin_system_transaction(context) as transaction:
        await transaction.connection.execute(insert(AuditEntry), rows)


async def test_one_persons_day_is_one_group_with_their_name(clock, patient, doctor):
    await doctor.client.get(f"/patients/{patient.id}/messages")
    await doctor.client.get(f"/patients/{patient.id}/messages")
    clock.advance(hours=1)
    await doctor.client.post("/inbox/search", json={})

    [group] = await list_groups(patient, "doctor")

    assert (group["day"], group["staffName"]) == ("2027-01-11", "Dr Helen Marsh")
    assert summarize_activities(group) == [
        ("read", "inbox", False, 1),
        ("read", "message", False, 2),
    ]


async def test_refused_request_is_listed_with_the_staff_name(patient, other_doctor):
    await other_doctor.client.get(f"/patients/{patient.id}")

    [group] = await list_groups(patient, "doctor")

    assert group["staffName"] == "Dr Daniel Reyes"
    assert summarize_activities(group) == [("read", "profile", True, 1)]


async def test_another_patient_stays_anonymous(patient, other_patient):
    await other_patient.client.get(f"/patients/{patient.id}")

    [group] = await list_groups(patient, "other_patient")

    assert group["staffName"] is None
    assert str(other_patient.id) not in str(group)


async def test_entry_without_actor_belongs_to_the_system(patient):
    [group] = await list_groups(patient, "system")

    assert summarize_activities(group) == [("create", "account", False, 1)]


@pytest.mark.parametrize(
    ("time_zone", "midnight", "expected_days"),
    [
        ("Asia/Calcutta", datetime(2027, 1, 5, 18, 30, tzinfo=UTC), ["2027-01-06", "2027-01-05"]),
        # The clocks went back on 25 October, which had 25 hours.
        ("Europe/London", datetime(2026, 10, 24, 23, tzinfo=UTC), ["2026-10-25", "2026-10-24"]),
    ],
)
async def test_days_follow_the_patients_time_zone(
    context, create_patient, doctor, time_zone, midnight, expected_days
):
    patient = await create_patient(time_zone=time_zone)
    times = [midnight - timedelta(seconds=1), midnight]
    await insert_doctor_entries(context, patient, doctor, times)

    assert [group["day"] for group in await list_groups(patient, "doctor")] == expected_days


async def test_pages_count_each_of_thousands_of_entries_once(context, patient, doctor):
    times = [START_TIME - timedelta(minutes=31 * index) for index in range(5000)]
    await insert_doctor_entries(context, patient, doctor, [*times, START_TIME.replace(year=2020)])

    groups = await list_groups(patient, "doctor")

    entry_count = sum(item["entryCount"] for group in groups for item in group["activities"])
    assert entry_count == len(await list_audit_entries(context, patient.id, actor_id=doctor.id))
    days = [group["day"] for group in groups]
    assert days == sorted(set(days), reverse=True)


async def test_staff_have_no_access_history(doctor):
    assert get_error(await doctor.client.get("/me/access-history")) == (403, "no_access")


@pytest.mark.parametrize("cursor", ["yesterday", "0001-01-01", "9999-12-31"])
async def test_invalid_cursor_is_refused(patient, cursor):
    response = await patient.client.get("/me/access-history", params={"cursor": cursor})

    assert get_error(response) == (422, "invalid_request")
