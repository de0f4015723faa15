from uuid import uuid4

from tests.support.responses import get_json


def build_result_body(**fields):
    defaults = {"marker": "AMH", "value": "12.9", "unit": "pmol/L", "takenOn": "2027-01-08"}
    return {"id": str(uuid4()), **defaults, **fields}


async def post_result(user, patient, **fields):
    url = f"/patients/{patient.id}/hormone-results"
    return await user.client.post(url, json=build_result_body(**fields))


async def create_result(user, patient, **fields):
    """Add a result as `user`, the patient or their doctor, and return the response body."""
    return get_json(await post_result(user, patient, **fields))
