"""The requests that the appointment tests share."""

from datetime import timedelta

from tests.support.clock import START_TIME
from tests.support.responses import get_json


def book_slot(patient, slot, actor=None, **body):
    client = (actor or patient).client
    return client.post(
        f"/patients/{patient.id}/appointments", json={"slotId": str(slot.id), **body}
    )


def hold_slot(patient, slot):
    return patient.client.put(f"/patients/{patient.id}/slots/{slot.id}/hold")


def move_appointment(actor, appointment, slot):
    url = f"/appointments/{appointment.id}/reschedule"
    return actor.client.post(url, json={"slotId": str(slot.id)})


def cancel_appointment(actor, appointment, **body):
    return actor.client.post(f"/appointments/{appointment.id}/cancel", json=body)


def confirm_appointment(actor, appointment):
    url = f"/appointments/{appointment.id}/confirm"
    return actor.client.post(url, json={"start": appointment.start.isoformat()})


async def get_appointment(actor, appointment):
    return get_json(await actor.client.get(f"/appointments/{appointment.id}"))


async def get_availability(patient):
    return get_json(await patient.client.get(f"/patients/{patient.id}/slots"))


async def list_available_ids(patient):
    return [slot["id"] for slot in (await get_availability(patient))["slots"]]


def get_schedule(actor, doctor, day_count=42):
    end = START_TIME + timedelta(days=day_count)
    params = {"doctorId": str(doctor.id), "start": START_TIME.isoformat(), "end": end.isoformat()}
    return actor.client.get("/schedule", params=params)


def get_ids(*rows):
    return [str(row.id) for row in rows]


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)
