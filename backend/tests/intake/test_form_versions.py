from tests.intake.factories import (
    REQUIRED_ANSWERS,
    create_open_edit_request,
    get_answer_values,
    get_intake,
    publish_questions,
    save_answers,
    submit_intake,
)
from tests.support.responses import get_json

PHONE_QUESTION = {"id": "phone_number", "type": "text", "required": True}


async def test_new_version_keeps_draft_answers_whose_ids_remain(context, patient):
    await save_answers(patient, {"phone_number": "123", "preferred_name": "Pat"})

    await publish_questions(context, PHONE_QUESTION, {"id": "blood_group", "type": "text"})

    assert (await get_intake(patient))["formVersion"] == 2
    assert await get_answer_values(patient) == {"phone_number": "123"}


async def test_new_version_keeps_choices_that_remain(context, patient):
    await save_answers(patient, {"medical_history": ["Diabetes", "Epilepsy"]})

    await publish_questions(
        context, {"id": "medical_history", "type": "multi", "options": ["Asthma", "Epilepsy"]}
    )

    assert await get_answer_values(patient) == {"medical_history": ["Epilepsy"]}


async def test_answer_that_new_version_cannot_accept_is_asked_again(context, patient):
    await save_answers(patient, {"has_allergies": True})

    await publish_questions(context, {"id": "has_allergies", "type": "number"})

    assert await get_answer_values(patient) == {}


async def test_migrated_draft_is_submitted_with_new_version(context, patient):
    await save_answers(patient, {"phone_number": "123"})
    await publish_questions(context, PHONE_QUESTION)

    intake = get_json(await patient.client.post(f"/patients/{patient.id}/intake/submit"))

    assert (intake["status"], intake["formVersion"]) == ("submitted", 2)


async def test_submission_stays_with_its_version(context, patient):
    submission = await submit_intake(patient)

    await publish_questions(context, PHONE_QUESTION)

    assert await get_intake(patient) == submission


async def test_reopened_form_moves_to_latest_version(context, patient, coordinator):
    request_id = await create_open_edit_request(patient)
    await publish_questions(context, PHONE_QUESTION)

    await coordinator.client.post(
        f"/patients/{patient.id}/intake/edit-requests/{request_id}/approve"
    )

    assert await get_answer_values(patient) == {"phone_number": REQUIRED_ANSWERS["phone_number"]}
