from uuid import uuid4

from tests.support.responses import get_json


async def post_message(sender, patient, body="Hello", **fields):
    request = {"clientId": uuid4().hex, "body": body, **fields}
    return await sender.client.post(f"/patients/{patient.id}/messages", json=request)


async def send_message(sender, patient, body="Hello", **fields):
    return get_json(await post_message(sender, patient, body, **fields))


async def get_message_page(reader, patient, **params):
    return get_json(await reader.client.get(f"/patients/{patient.id}/messages", params=params))


async def list_bodies(reader, patient, **params):
    page = await get_message_page(reader, patient, **params)
    return [message["body"] for message in page["items"]]


async def get_thread(reader, patient):
    return get_json(await reader.client.get(f"/patients/{patient.id}/thread"))


async def mark_read(reader, patient, sent_at):
    url = f"/patients/{patient.id}/messages/read"
    assert (await reader.client.post(url, json={"sentAt": sent_at})).status_code == 204
