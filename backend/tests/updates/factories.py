from uuid import uuid4

from tests.support.responses import get_json


def send_post(author, patient, **fields):
    body = {"clientId": uuid4().hex, "title": "Your plan", "body": "We start on Monday.", **fields}
    return author.client.post(f"/patients/{patient.id}/updates", json=body)


async def post_update(author, patient, **fields):
    return get_json(await send_post(author, patient, **fields))


async def list_feed(patient):
    return get_json(await patient.client.get(f"/patients/{patient.id}/updates"))["items"]
