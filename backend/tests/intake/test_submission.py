import pytest

from app.features.accounts.models import PatientStatus
from app.features.intake.models import IntakeResponse
from tests.intake.factories import (
    REQUIRED_ANSWERS,
    build_edits,
    get_answer_values,
    get_intake,
    save_answers,
    send_edits,
    submit_intake,
)
from tests.support.database import list_rows, update_profile
from tests.support.responses import get_error, get_json


async def post_intake_action(user, patient, action):
    return await user.client.post(f"/patients/{patient.id}/intake/{action}")


async def test_submit_names_missing_required_questions(patient):
    await save_answers(patient, REQUIRED_ANSWERS | {"phone_number": None, "has_allergies": True})

    response = await post_intake_action(patient, patient, "submit")

    assert get_error(response) == (422, "intake_incomplete")
    assert response.json()["values"] == ["phone_number", "allergy_details"]


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(PatientStatus.REGISTERING, "active"), (PatientStatus.DISCHARGED, "discharged")],
)
async def test_submit_activates_only_registering_patient(context, patient, status, expected_status):
    await update_profile(context, patient.id, status=status)

    await submit_intake(patient)

    profile = get_json(await patient.client.get(f"/patients/{patient.id}"))
    assert profile["status"] == expected_status


async def test_submit_deletes_hidden_answers(context, patient):
    await submit_intake(patient, allergy_details="Latex", previous_pregnancy="Yes", birth_count=1)

    [response] = await list_rows(context, IntakeResponse)
    assert response.answers.keys() == REQUIRED_ANSWERS.keys()


async def test_repeated_submit_changes_nothing(patient, clock):
    submission = await submit_intake(patient)
    clock.advance(minutes=1)

    assert get_json(await post_intake_action(patient, patient, "submit")) == submission


async def test_answer_after_submission_is_refused_by_name(patient):
    await submit_intake(patient)

    response = await send_edits(patient, build_edits({"preferred_name": "Pat"}))

    assert get_error(response) == (409, "intake_submitted")
    assert response.json()["values"] == ["preferred_name"]
    assert await get_answer_values(patient) == REQUIRED_ANSWERS


async def test_retry_of_submitted_answer_is_accepted(patient):
    await submit_intake(patient)

    assert (await save_answers(patient, {"nicotine_use": "Never"}))["refusals"] == []


async def test_submit_notifies_care_team(patient, doctor, connect_socket):
    await save_answers(patient, REQUIRED_ANSWERS)
    socket = await connect_socket(doctor)

    await post_intake_action(patient, patient, "submit")

    assert await socket.wait_for_event("patient:update") == {"patientId": str(patient.id)}


async def test_doctor_marks_submission_reviewed(patient, doctor):
    await submit_intake(patient)

    await post_intake_action(doctor, patient, "review")

    assert (await get_intake(patient, doctor))["reviewedAt"] == "2027-01-11T09:00:00Z"


async def test_draft_cannot_be_marked_reviewed(patient, doctor):
    response = await post_intake_action(doctor, patient, "review")

    assert get_error(response) == (409, "intake_not_submitted")


async def test_coordinator_cannot_mark_reviewed(patient, coordinator):
    await submit_intake(patient)

    assert get_error(await post_intake_action(coordinator, patient, "review")) == (403, "no_access")
