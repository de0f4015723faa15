import pytest

from app.features.updates.models import Update
from tests.hormones.factories import build_result_body, create_result
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json

VERSION = {"version": 1}
REASON = {"reason": "This is the LH value"}


@pytest.fixture
async def result_url(patient):
    return f"/hormone-results/{(await create_result(patient, patient))['id']}"


async def test_patient_entry_is_unverified_and_not_in_feed(patient, context):
    result = await create_result(patient, patient)

    assert (result["source"], result["verifiedBy"]) == ("patient", None)
    assert await list_rows(context, Update) == []


async def test_doctor_entry_is_verified(doctor, patient):
    result = await create_result(doctor, patient)

    assert (result["source"], result["verifiedBy"]) == ("clinic", str(doctor.id))


async def test_doctor_entry_creates_one_neutral_feed_entry(doctor, patient, context):
    result = await create_result(doctor, patient)
    await create_result(doctor, patient, id=result["id"])

    (update,) = await list_rows(context, Update)

    assert (update.title, update.body) == ("You have a new result", "")
    assert (update.link_type, str(update.link_id)) == ("hormone_result", result["id"])


async def test_verify_names_doctor_and_keeps_source(doctor, result_url):
    result = get_json(await doctor.client.post(f"{result_url}/verify", json=VERSION))

    assert (result["source"], result["verifiedByName"]) == ("patient", "Dr Helen Marsh")


async def test_repeated_verify_creates_one_feed_entry(doctor, result_url, context):
    for _ in range(2):
        get_json(await doctor.client.post(f"{result_url}/verify", json=VERSION))

    (update,) = await list_rows(context, Update)
    assert update.title == "Your doctor has verified a result"


async def test_verify_is_refused_after_patient_edit(patient, doctor, result_url):
    get_json(await patient.client.put(result_url, json=build_result_body(value="1.29")))

    response = await doctor.client.post(f"{result_url}/verify", json=VERSION)

    assert get_error(response) == (409, "result_changed")


async def test_verify_is_refused_after_removal(doctor, result_url):
    get_json(await doctor.client.post(f"{result_url}/remove", json=REASON))

    response = await doctor.client.post(f"{result_url}/verify", json=VERSION)

    assert get_error(response) == (409, "result_changed")


@pytest.mark.parametrize("action", ["verify", "remove"])
async def test_only_doctor_verifies_or_removes(patient, coordinator, result_url, action):
    for user in (patient, coordinator):
        response = await user.client.post(f"{result_url}/{action}", json=VERSION | REASON)

        assert get_error(response) == (403, "no_access")


async def test_patient_edits_unverified_result(patient, result_url):
    await patient.client.put(result_url, json=build_result_body(value="1.8", unit="ng/mL"))

    result = get_json(await patient.client.get(result_url))

    assert (result["text"], result["unit"], result["version"]) == ("1.8", "ng/mL", 2)


async def test_patient_deletes_unverified_result(patient, result_url):
    await patient.client.delete(result_url)

    response = await patient.client.get(f"/patients/{patient.id}/hormone-results")

    assert get_json(response)["items"] == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_verified_result_is_read_only_for_patient(patient, doctor, result_url, method):
    get_json(await doctor.client.post(f"{result_url}/verify", json=VERSION))

    response = await patient.client.request(method, result_url, json=build_result_body())

    assert get_error(response) == (409, "result_verified")


async def test_patient_reads_reason_of_removal(patient, doctor, result_url):
    get_json(await doctor.client.post(f"{result_url}/remove", json=REASON))

    result = get_json(await patient.client.get(result_url))

    assert result["removedAt"] is not None
    assert result["removalReason"] == REASON["reason"]


async def test_removal_requires_reason(doctor, result_url):
    response = await doctor.client.post(f"{result_url}/remove", json={"reason": " "})

    assert get_error(response) == (422, "invalid_request")
