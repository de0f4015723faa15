import asyncio

import pytest

from app.features.intake.models import IntakeEditRequest
from app.features.updates.models import Update
from tests.intake.factories import (
    REQUIRED_ANSWERS,
    create_open_edit_request,
    get_answer_values,
    get_intake,
    request_edit,
    save_answers,
    submit_intake,
)
from tests.support.database import list_rows
from tests.support.responses import get_error


@pytest.fixture
async def request_id(patient):
    return await create_open_edit_request(patient)


async def decide(user, patient, request_id, decision, reason="Please tell your doctor"):
    url = f"/patients/{patient.id}/intake/edit-requests/{request_id}/{decision}"
    return await user.client.post(url, json={"reason": reason})


async def test_request_needs_submitted_intake(patient):
    assert get_error(await request_edit(patient)) == (409, "intake_not_submitted")


async def test_request_needs_reason(patient):
    await submit_intake(patient)

    assert get_error(await request_edit(patient, "  ")) == (422, "invalid_request")


async def test_second_open_request_is_refused(patient, request_id):
    assert get_error(await request_edit(patient, "Another reason")) == (409, "edit_request_open")


async def test_parallel_retries_create_one_request(context, patient):
    await submit_intake(patient)

    responses = await asyncio.gather(*(request_edit(patient) for _ in range(5)))

    assert {response.status_code for response in responses} == {204}
    assert len(await list_rows(context, IntakeEditRequest)) == 1


async def test_approval_reopens_form_with_its_answers(patient, coordinator, request_id, clock):
    await decide(coordinator, patient, request_id, "approve")
    clock.advance(minutes=1)

    await save_answers(patient, {"phone_number": "123"}, clock.now)

    assert await get_answer_values(patient) == REQUIRED_ANSWERS | {"phone_number": "123"}


async def test_resubmission_needs_new_review(patient, doctor, coordinator, request_id):
    await doctor.client.post(f"/patients/{patient.id}/intake/review")
    await decide(coordinator, patient, request_id, "approve")

    assert (await submit_intake(patient))["reviewedAt"] is None


async def test_decline_keeps_form_submitted_and_shows_reason(patient, coordinator, request_id):
    await decide(coordinator, patient, request_id, "decline", "Not needed")

    intake = await get_intake(patient)
    assert (intake["status"], intake["editRequest"]["declineReason"]) == ("submitted", "Not needed")


async def test_decline_needs_reason(patient, coordinator, request_id):
    response = await decide(coordinator, patient, request_id, "decline", "")

    assert get_error(response) == (422, "invalid_request")


async def test_patient_can_ask_again_after_decline(patient, coordinator, request_id):
    await decide(coordinator, patient, request_id, "decline")

    await request_edit(patient, "One more thing")

    assert (await get_intake(patient))["editRequest"]["reason"] == "One more thing"


@pytest.mark.parametrize("decision", ["approve", "decline"])
async def test_decision_creates_linked_feed_entry(
    context, patient, coordinator, request_id, decision
):
    await decide(coordinator, patient, request_id, decision)

    [update] = await list_rows(context, Update, patient_id=patient.id)
    assert (update.link_type, update.link_id) == ("intake", patient.id)


async def test_declined_request_cannot_be_approved(patient, coordinator, request_id):
    await decide(coordinator, patient, request_id, "decline")

    response = await decide(coordinator, patient, request_id, "approve")

    assert get_error(response) == (409, "edit_request_closed")


async def test_only_coordinator_decides(patient, doctor, request_id):
    for user in (patient, doctor):
        assert get_error(await decide(user, patient, request_id, "approve")) == (403, "no_access")


async def test_request_cannot_reopen_another_patients_form(other_patient, coordinator, request_id):
    response = await decide(coordinator, other_patient, request_id, "approve")

    assert get_error(response) == (404, "not_found")
