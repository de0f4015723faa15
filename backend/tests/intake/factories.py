"""Puts a patient's intake into a state through the API."""

from uuid import uuid4

from app.db.transaction import begin_system_transaction
from app.features.intake.definition import parse_form_definition
from app.features.intake.forms import publish_form
from tests.support.clock import START_TIME
from tests.support.responses import get_json

# The shortest complete set of answers to version 1.
REQUIRED_ANSWERS = {
    "reproductive_anatomy": ["None of these"],
    "phone_number": "+44 7700 900123",
    "voicemail_allowed": False,
    "care_goals": ["A second opinion"],
    "family_arrangement": "On my own",
    "travels_from_abroad": False,
    "has_prior_treatment": False,
    "medical_history": ["None"],
    "current_medications": "none",
    "has_allergies": False,
    "nicotine_use": "Never",
}
TREATMENT = {"type": "IUI", "year": 2024, "clinicCountry": "IN", "outcome": "Two rounds"}


def build_edits(values, updated_at=START_TIME):
    return [
        {"questionId": question_id, "value": value, "updatedAt": updated_at.isoformat()}
        for question_id, value in values.items()
    ]


async def send_edits(patient, edits):
    url = f"/patients/{patient.id}/intake/answers"
    return await patient.client.patch(url, json={"answers": edits})


async def save_answers(patient, values, updated_at=START_TIME):
    return get_json(await send_edits(patient, build_edits(values, updated_at)))


async def get_intake(patient, reader=None):
    return get_json(await (reader or patient).client.get(f"/patients/{patient.id}/intake"))


async def get_answer_values(patient, reader=None):
    answers = (await get_intake(patient, reader))["answers"]
    return {key: answer["value"] for key, answer in answers.items() if answer["value"] is not None}


async def submit_intake(patient, **values):
    await save_answers(patient, REQUIRED_ANSWERS | values)
    return get_json(await patient.client.post(f"/patients/{patient.id}/intake/submit"))


async def put_prior_treatment(patient, treatment_id=None, **fields):
    url = f"/patients/{patient.id}/prior-treatments/{treatment_id or uuid4()}"
    return await patient.client.put(url, json=TREATMENT | fields)


async def request_edit(patient, reason="My number has changed"):
    url = f"/patients/{patient.id}/intake/edit-requests"
    return await patient.client.post(url, json={"reason": reason})


async def create_open_edit_request(patient):
    """Submit the intake, request an edit, and return the request's id."""
    await submit_intake(patient)
    (await request_edit(patient)).raise_for_status()
    return (await get_intake(patient))["editRequest"]["id"]


def build_form(*questions):
    """Return a definition with one section. A question's label defaults to its id."""
    questions = [{"label": question["id"]} | question for question in questions]
    return {"sections": [{"id": "main", "title": "Main", "questions": questions}]}


async def publish_questions(context, *questions):
    async with begin_system_transaction(context) as transaction:
        await publish_form(transaction, parse_form_definition(build_form(*questions)))
