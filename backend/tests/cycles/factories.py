from uuid import uuid4

from tests.support.responses import get_json

CYCLE_BODY = {"type": "ICSI", "startDate": "2027-01-04", "status": "in_progress"}


async def put_cycle(user, patient, cycle_id=None, **fields):
    url = f"/patients/{patient.id}/cycles/{cycle_id or uuid4()}"
    return await user.client.put(url, json=CYCLE_BODY | fields)


async def create_cycle(doctor, patient, **fields):
    return get_json(await put_cycle(doctor, patient, **fields))
