import asyncio
import json
from datetime import datetime, timedelta

import pytest

from tests.intake.factories import (
    REQUIRED_ANSWERS,
    build_edits,
    get_answer_values,
    get_intake,
    save_answers,
)
from tests.support.clock import START_TIME
from tests.support.responses import get_error, get_json

EARLIER_TIME = START_TIME - timedelta(minutes=5)


async def test_new_patient_gets_first_form_as_empty_draft(patient):
    intake = await get_intake(patient)

    assert (intake["formVersion"], intake["status"], intake["answers"]) == (1, "draft", {})
    assert sum(len(section["questions"]) for section in intake["sections"]) == 39


async def test_patient_without_care_team_can_save(create_patient):
    patient = await create_patient(doctor=None, coordinator=None)

    await save_answers(patient, {"preferred_name": "Pat"})

    assert await get_answer_values(patient) == {"preferred_name": "Pat"}


@pytest.mark.parametrize(
    ("question_id", "value"),
    [
        ("preferred_name", "प्रिया <b>"),
        ("conception_attempt_months", 0),
        ("weight_kg", 58.5),
        ("last_period_date", "2027-01-11"),
        ("earliest_travel_date", "2027-06-01"),
        ("pronouns", "They/them"),
        ("medical_history", ["Diabetes", "Epilepsy"]),
        ("has_allergies", False),
    ],
)
async def test_valid_answer_is_stored_unchanged(patient, question_id, value):
    await save_answers(patient, {question_id: value})

    stored_value = (await get_answer_values(patient))[question_id]
    assert (stored_value, type(stored_value)) == (value, type(value))


@pytest.mark.parametrize(
    ("question_id", "value"),
    [
        ("preferred_name", 7),
        ("preferred_name", "a" * 2001),
        ("preferred_name", "nul\x00"),
        ("preferred_name", "\ud83d"),
        ("preferred_name", {"nested": "object"}),
        ("conception_attempt_months", "12"),
        ("conception_attempt_months", True),
        ("conception_attempt_months", -1),
        ("conception_attempt_months", 601),
        ("conception_attempt_months", 1.5),
        ("weight_kg", float("nan")),
        ("weight_kg", 10**400),
        ("last_period_date", "2026-02-30"),
        ("last_period_date", "0001-01-01"),
        ("last_period_date", "2027-01-12"),
        ("pronouns", "Not an option"),
        ("pronouns", ["She/her"]),
        ("medical_history", "Diabetes"),
        ("medical_history", [["Diabetes"]]),
        ("medical_history", ["Diabetes", "None"]),
        ("has_allergies", "yes"),
        ("has_allergies", 1),
    ],
    ids=lambda parameter: ascii(parameter)[:30],
)
async def test_wrong_value_is_refused_by_name_and_other_answers_are_saved(
    patient, question_id, value
):
    # httpx's own encoder refuses NaN and lone surrogates.
    body = json.dumps({"answers": build_edits({question_id: value, "phone_number": "123"})})

    response = await patient.client.patch(
        f"/patients/{patient.id}/intake/answers",
        content=body,
        headers={"Content-Type": "application/json"},
    )

    [refusal] = get_json(response)["refusals"]
    assert (refusal["questionId"], refusal["code"]) == (question_id, "invalid_answer")
    assert await get_answer_values(patient) == {"phone_number": "123"}


async def test_refused_value_keeps_previous_answer(patient):
    await save_answers(patient, {"height_cm": 170}, EARLIER_TIME)

    await save_answers(patient, {"height_cm": 1700})

    assert await get_answer_values(patient) == {"height_cm": 170}


async def test_unknown_question_is_refused(patient):
    [refusal] = (await save_answers(patient, {"shoe_size": 6}))["refusals"]

    assert (refusal["questionId"], refusal["code"]) == ("shoe_size", "unknown_question")


async def test_today_is_the_date_in_the_patients_time_zone(patient, clock):
    clock.advance(hours=10)  # 00:30 on 12 January in India

    assert (await save_answers(patient, {"last_period_date": "2027-01-12"}))["refusals"] == []


@pytest.mark.parametrize(
    ("question_id", "value", "blank"),
    [
        ("preferred_name", "Pat", None),
        ("preferred_name", "Pat", " "),
        ("care_goals", ["Surrogacy"], []),
    ],
)
async def test_blank_clears_answer(patient, question_id, value, blank):
    await save_answers(patient, {question_id: value}, EARLIER_TIME)

    await save_answers(patient, {question_id: blank})

    assert await get_answer_values(patient) == {}


@pytest.mark.parametrize("newer_value", ["Newer", None])
async def test_older_edit_does_not_replace_newer_one(patient, newer_value):
    await save_answers(patient, {"preferred_name": newer_value})

    result = await save_answers(patient, {"preferred_name": "Older"}, EARLIER_TIME)

    assert result["answers"]["preferred_name"]["value"] == newer_value


async def test_future_updated_at_is_clamped_to_now(patient):
    result = await save_answers(patient, {"preferred_name": "Pat"}, START_TIME + timedelta(days=9))

    assert datetime.fromisoformat(result["answers"]["preferred_name"]["updatedAt"]) == START_TIME


async def test_parallel_first_saves_lose_no_answer(patient):
    await asyncio.gather(
        *(save_answers(patient, dict([item])) for item in REQUIRED_ANSWERS.items())
    )

    assert await get_answer_values(patient) == REQUIRED_ANSWERS


async def test_hidden_answer_is_shown_to_patient_only(patient, doctor):
    values = {"has_allergies": False, "allergy_details": "Latex"}

    await save_answers(patient, values)

    assert await get_answer_values(patient) == values
    assert await get_answer_values(patient, doctor) == {"has_allergies": False}


async def test_staff_cannot_save_answers(patient, coordinator):
    body = {"answers": build_edits({"preferred_name": "Pat"})}

    response = await coordinator.client.patch(f"/patients/{patient.id}/intake/answers", json=body)

    assert get_error(response) == (403, "no_access")
