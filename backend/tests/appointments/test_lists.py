from app.features.appointments.models import AppointmentStatus
from tests.appointments.factories import create_appointment
from tests.appointments.steps import get_ids, get_schedule, hold_slot
from tests.support.responses import get_error, get_json


async def list_appointments(patient, **params):
    url = f"/patients/{patient.id}/appointments"
    page = get_json(await patient.client.get(url, params=params))
    return [item["id"] for item in page["items"]], page["nextCursor"]


async def test_upcoming_lists_active_appointments_until_they_end(context, patient, doctor):
    later = await create_appointment(context, patient, doctor, 50)
    in_progress = await create_appointment(context, patient, doctor, -0.25)
    await create_appointment(context, patient, doctor, -5)
    await create_appointment(context, patient, doctor, 60, AppointmentStatus.CANCELLED)

    assert await list_appointments(patient) == (get_ids(in_progress, later), None)


async def test_past_pages_ended_and_cancelled_appointments(context, patient, doctor, appointment):
    oldest = await create_appointment(context, patient, doctor, -50, AppointmentStatus.COMPLETED)
    ended = await create_appointment(context, patient, doctor, -5)
    cancelled = await create_appointment(context, patient, doctor, 60, AppointmentStatus.CANCELLED)

    first_ids, cursor = await list_appointments(patient, period="past", limit=2)
    second_page = await list_appointments(patient, period="past", limit=2, cursor=cursor)

    assert first_ids == get_ids(cancelled, ended)
    assert second_page == (get_ids(oldest), None)


async def test_schedule_names_an_assigned_patient(doctor, appointment):
    [slot] = get_json(await get_schedule(doctor, doctor))["slots"]

    assert slot["appointment"]["id"] == str(appointment.id)
    assert slot["appointment"]["patientName"] == "Priya Nair"


async def test_schedule_shows_only_booked_outside_the_team(doctor, other_coordinator, appointment):
    [slot] = get_json(await get_schedule(other_coordinator, doctor))["slots"]

    assert (slot["state"], slot["appointment"]) == ("booked", None)


async def test_schedule_does_not_name_a_holder(patient, doctor, slot):
    await hold_slot(patient, slot)

    response = await get_schedule(doctor, doctor)

    assert get_json(response)["slots"][0]["state"] == "held"
    assert str(patient.id) not in response.text


async def test_schedule_shows_an_expired_hold_as_free(clock, patient, doctor, slot):
    await hold_slot(patient, slot)
    clock.advance(minutes=5)

    assert get_json(await get_schedule(doctor, doctor))["slots"][0]["state"] == "free"


async def test_schedule_omits_past_slots_unless_booked(clock, doctor, slot, appointment):
    clock.advance(hours=100)

    slots = get_json(await get_schedule(doctor, doctor))["slots"]

    assert [item["id"] for item in slots] == [str(appointment.slot_id)]


async def test_schedule_is_refused_to_patients_and_other_doctors(patient, doctor, other_doctor):
    for actor in (patient, other_doctor):
        assert get_error(await get_schedule(actor, doctor)) == (403, "no_access")


async def test_schedule_range_is_limited(doctor):
    assert get_error(await get_schedule(doctor, doctor, 43)) == (422, "invalid_request")


async def test_doctors_who_share_patients_come_first(
    create_patient, doctor, other_doctor, coordinator
):
    await create_patient(doctor=other_doctor)

    items = get_json(await coordinator.client.get("/schedule/doctors"))["items"]

    assert [item["id"] for item in items] == get_ids(other_doctor, doctor)
