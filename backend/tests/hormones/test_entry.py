import asyncio
from uuid import uuid4

import pytest

from app.features.hormones.queries import select_latest_results
from app.features.hormones.schemas import HormoneResultResponse
from tests.documents.factories import upload_document
from tests.hormones.factories import create_result, post_result
from tests.support.responses import get_error, get_json

AFC = {"marker": "AFC", "unit": "count"}
FSH = {"marker": "FSH", "unit": "IU/L"}


async def list_results(patient):
    return get_json(await patient.client.get(f"/patients/{patient.id}/hormone-results"))["items"]


@pytest.mark.parametrize(
    ("fields", "expected_texts"),
    [
        ({"comparator": "<", "value": "0.01", "unit": "ng/mL"}, ["<0.07", "<0.01"]),
        ({"comparator": ">", "value": 23, "unit": "ng/mL"}, [">164.2", ">23"]),
        ({"value": "1,2", "unit": "ng/mL"}, ["8.57", "1.2"]),
        ({"value": "15.0"}, ["15.0", "2.10"]),
        ({"value": "0.03"}, ["0.03", "0.004"]),
        ({"value": "1e2"}, ["100", "14.0"]),
        (FSH | {"value": "7.45", "unit": "mIU/mL"}, ["7.45", "7.45"]),
        (AFC | {"value": 0}, ["0"]),
        (AFC | {"value": "100.0"}, ["100"]),
    ],
)
async def test_result_is_displayed_in_each_unit(patient, fields, expected_texts):
    await create_result(patient, patient, **fields)

    (result,) = await list_results(patient)

    assert [value["text"] for value in result["displayValues"]] == expected_texts


async def test_value_and_unit_are_stored_as_entered(patient):
    result = await create_result(patient, patient, value="1.80", unit="ng/mL")

    assert (result["value"], result["text"], result["unit"]) == (1.8, "1.80", "ng/mL")


@pytest.mark.parametrize(
    "fields",
    [
        {"value": 0},
        {"value": -1},
        {"value": "NaN"},
        {"value": "1e999999"},
        {"value": "0.0001"},
        {"value": "1,2,3"},
        {"unit": None},
        {"unit": "IU/L"},
        FSH | {"value": 0},
        AFC | {"value": 12.5},
        AFC | {"value": 101},
        AFC | {"value": 0, "comparator": "<"},
    ],
)
async def test_invalid_measurement_is_refused(patient, fields):
    assert get_error(await post_result(patient, patient, **fields)) == (422, "invalid_request")


async def test_future_date_is_refused(patient):
    response = await post_result(patient, patient, takenOn="2027-01-12")

    assert get_error(response) == (422, "date_in_future")


async def test_today_in_patient_time_zone_is_accepted(patient, clock):
    clock.advance(hours=10)

    assert (await post_result(patient, patient, takenOn="2027-01-12")).status_code == 201


async def test_coordinator_cannot_add_result(coordinator, patient):
    assert get_error(await post_result(coordinator, patient)) == (403, "no_access")


async def test_repeated_request_creates_one_result(patient):
    result_id = str(uuid4())

    await asyncio.gather(*(create_result(patient, patient, id=result_id) for _ in range(5)))

    assert len(await list_results(patient)) == 1


async def test_repeated_request_does_not_recreate_a_deleted_result(patient):
    result = await create_result(patient, patient)
    await patient.client.delete(f"/hormone-results/{result['id']}")

    response = await post_result(patient, patient, id=result["id"])

    assert get_error(response) == (409, "record_deleted")
    assert await list_results(patient) == []


async def test_repeated_id_with_another_value_is_refused(patient):
    result = await create_result(patient, patient)

    response = await post_result(patient, patient, id=result["id"], value="3")

    assert get_error(response) == (409, "result_changed")


async def test_id_of_another_patients_result_is_refused(patient, other_patient, doctor):
    result = await create_result(other_patient, other_patient)

    for user in (patient, doctor):
        assert (await post_result(user, patient, id=result["id"])).status_code == 409


async def test_result_names_linked_document(patient):
    document = await upload_document(patient, title="Mumbai lab")

    result = await create_result(patient, patient, documentId=document["id"])

    assert result["documentTitle"] == "Mumbai lab"


async def test_document_of_another_patient_cannot_be_linked(doctor, patient, other_patient):
    document = await upload_document(other_patient)

    response = await post_result(doctor, patient, documentId=document["id"])

    assert get_error(response) == (422, "document_not_stored")


async def test_deleting_linked_document_keeps_result(patient):
    document = await upload_document(patient)
    await create_result(patient, patient, documentId=document["id"])

    await patient.client.delete(f"/documents/{document['id']}")

    assert [result["documentId"] for result in await list_results(patient)] == [None]


async def test_list_is_sorted_by_test_date(patient):
    for taken_on in ("2026-03-01", "2027-01-02", "2025-06-30"):
        await create_result(patient, patient, takenOn=taken_on)

    dates = [result["takenOn"] for result in await list_results(patient)]

    assert dates == ["2027-01-02", "2026-03-01", "2025-06-30"]


async def test_latest_results_skip_removed_ones(patient, doctor):
    await create_result(doctor, patient, **AFC, value=11)
    await create_result(doctor, patient, value="17", takenOn="2025-01-01")
    await create_result(doctor, patient, value="15", takenOn="2026-01-01")
    removed = await create_result(doctor, patient, value="99")
    await doctor.client.post(f"/hormone-results/{removed['id']}/remove", json={"reason": "Typo"})
    results = [
        HormoneResultResponse.model_validate(item, by_alias=True)
        for item in await list_results(patient)
    ]

    assert [result.text for result in select_latest_results(results)] == ["15", "11"]
