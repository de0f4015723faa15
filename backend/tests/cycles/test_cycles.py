from app.features.notifications.models import Notification
from app.features.updates.models import Update
from tests.cycles.factories import create_cycle, put_cycle
from tests.support.database import list_audit_entries, list_rows
from tests.support.responses import get_error, get_json


async def list_cycles(patient):
    return get_json(await patient.client.get(f"/patients/{patient.id}/cycles"))["items"]


async def test_patient_sees_cycles_latest_start_first(doctor, patient):
    for start_date in ("2026-05-11", "2027-01-04", "2026-09-02"):
        await create_cycle(doctor, patient, startDate=start_date)

    start_dates = [cycle["startDate"] for cycle in await list_cycles(patient)]

    assert start_dates == ["2027-01-04", "2026-09-02", "2026-05-11"]


async def test_save_with_same_id_replaces_cycle(doctor, patient):
    cycle = await create_cycle(doctor, patient)
    changes = {"status": "completed", "endDate": "2027-01-10", "notes": "9 eggs collected."}

    await put_cycle(doctor, patient, cycle["id"], **changes)

    assert await list_cycles(patient) == [cycle | changes]


async def test_audit_distinguishes_create_from_update(doctor, patient, context):
    cycle = await create_cycle(doctor, patient)
    await put_cycle(doctor, patient, cycle["id"])

    entries = await list_audit_entries(context, patient.id, resource="cycle")

    assert [entry.action for entry in entries] == ["create", "update"]


async def test_save_sends_no_notification(doctor, patient, context):
    cycle = await create_cycle(doctor, patient)

    get_json(await put_cycle(doctor, patient, cycle["id"], status="cancelled"))

    assert await list_rows(context, Notification) == []
    assert await list_rows(context, Update) == []


async def test_end_before_start_is_refused(doctor, patient):
    response = await put_cycle(doctor, patient, endDate="2027-01-03")

    assert get_error(response) == (422, "invalid_request")


async def test_only_doctor_changes_cycles(doctor, coordinator, patient):
    cycle = await create_cycle(doctor, patient)

    for user in (patient, coordinator):
        assert get_error(await put_cycle(user, patient)) == (403, "no_access")
        assert get_error(await user.client.delete(f"/cycles/{cycle['id']}")) == (403, "no_access")


async def test_id_of_another_patients_cycle_is_refused(doctor, patient, other_patient):
    cycle = await create_cycle(doctor, other_patient)

    response = await put_cycle(doctor, patient, cycle["id"], notes="Wrong record")

    assert response.status_code == 409
    assert await list_cycles(other_patient) == [cycle]


async def test_doctor_deletes_cycle(doctor, patient):
    cycle = await create_cycle(doctor, patient)

    await doctor.client.delete(f"/cycles/{cycle['id']}")

    assert await list_cycles(patient) == []
