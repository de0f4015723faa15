from uuid import uuid4

import pytest

from app.features.intake.models import PriorTreatment
from tests.intake.factories import (
    TREATMENT,
    get_intake,
    put_prior_treatment,
    save_answers,
    submit_intake,
)
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json


@pytest.fixture
async def treatment_id(patient):
    treatment_id = str(uuid4())
    await save_answers(patient, {"has_prior_treatment": True})
    (await put_prior_treatment(patient, treatment_id)).raise_for_status()
    return treatment_id


async def list_treatments(user, patient):
    return get_json(await user.client.get(f"/patients/{patient.id}/prior-treatments"))


async def delete_treatment(patient, treatment_id):
    return await patient.client.delete(f"/patients/{patient.id}/prior-treatments/{treatment_id}")


async def test_treatments_are_listed_latest_year_first(patient, doctor, treatment_id):
    await put_prior_treatment(patient, year=2026)
    await put_prior_treatment(patient, year=2019)

    assert [item["year"] for item in await list_treatments(doctor, patient)] == [2026, 2024, 2019]


async def test_put_with_same_id_replaces_treatment(patient, treatment_id):
    await put_prior_treatment(patient, treatment_id, type="IVF")

    expected = TREATMENT | {"id": treatment_id, "type": "IVF"}
    assert await list_treatments(patient, patient) == [expected]


async def test_delete_is_idempotent(patient, treatment_id):
    await delete_treatment(patient, treatment_id)

    assert (await delete_treatment(patient, treatment_id)).status_code == 204
    assert await list_treatments(patient, patient) == []


async def test_future_year_is_refused(patient):
    assert get_error(await put_prior_treatment(patient, year=2028)) == (422, "date_in_future")


async def test_treatments_are_hidden_from_staff_unless_answer_is_yes(patient, doctor):
    await save_answers(patient, {"has_prior_treatment": False})
    await put_prior_treatment(patient)

    assert await list_treatments(doctor, patient) == []
    assert (await get_intake(patient, doctor))["priorTreatments"] == []


async def test_submit_deletes_hidden_treatments(context, patient):
    await put_prior_treatment(patient)

    await submit_intake(patient, has_prior_treatment=False)

    assert await list_rows(context, PriorTreatment) == []


async def test_treatments_are_read_only_after_submission(patient, treatment_id):
    await submit_intake(patient, has_prior_treatment=True)

    responses = [
        await put_prior_treatment(patient),
        await put_prior_treatment(patient, treatment_id, year=2020),
        await delete_treatment(patient, treatment_id),
    ]

    assert set(map(get_error, responses)) == {(409, "intake_submitted")}


async def test_retry_after_submission_is_accepted(patient, treatment_id):
    await submit_intake(patient, has_prior_treatment=True)

    assert (await put_prior_treatment(patient, treatment_id)).status_code == 204


async def test_another_patients_treatment_id_is_refused(other_patient, treatment_id):
    assert get_error(await put_prior_treatment(other_patient, treatment_id)) == (403, "no_access")
