import asyncio

import pytest

from app.core.actor import Role
from app.features.notifications.models import Notification
from app.features.updates.models import Update
from tests.intake.factories import submit_intake
from tests.messages.factories import send_message
from tests.support.database import list_audit_entries, list_rows
from tests.support.responses import get_error, get_json


async def hand_over(user, patient, role, member):
    body = {"role": role, "staffId": str(member.id)}
    return await user.client.post(f"/patients/{patient.id}/handover", json=body)


async def get_patient(user, patient):
    return await user.client.get(f"/patients/{patient.id}")


@pytest.mark.parametrize("role", ["doctor", "coordinator"])
async def test_handover_moves_access(
    patient, doctor, coordinator, other_doctor, other_coordinator, role
):
    members = {"doctor": (doctor, other_doctor), "coordinator": (coordinator, other_coordinator)}
    former_member, new_member = members[role]

    assert (await hand_over(coordinator, patient, role, new_member)).status_code == 204

    assert get_json(await get_patient(new_member, patient))[role]["id"] == str(new_member.id)
    assert get_error(await get_patient(former_member, patient)) == (403, "no_access")


async def test_former_member_gets_one_event_and_no_further_one(
    patient, doctor, coordinator, other_doctor, connect_socket
):
    socket = await connect_socket(doctor)
    await socket.join_thread(patient.id)

    await hand_over(coordinator, patient, "doctor", other_doctor)
    await send_message(patient, patient)
    await submit_intake(patient)

    assert await socket.drain_events() == [("patient:update", {"patientId": str(patient.id)})]


async def test_new_member_gets_event(patient, coordinator, other_doctor, connect_socket):
    socket = await connect_socket(other_doctor)

    await hand_over(coordinator, patient, "doctor", other_doctor)

    assert await socket.wait_for_event("patient:update") == {"patientId": str(patient.id)}


async def test_handover_deletes_former_members_pending_notifications(
    context, patient, doctor, coordinator, other_doctor
):
    await send_message(patient, patient)
    assert await list_rows(context, Notification, recipient_id=doctor.id)

    await hand_over(coordinator, patient, "doctor", other_doctor)

    assert await list_rows(context, Notification, recipient_id=doctor.id) == []


async def test_repeated_handover_tells_patient_once(context, patient, coordinator, other_doctor):
    for _ in range(2):
        await hand_over(coordinator, patient, "doctor", other_doctor)

    updates = await list_rows(context, Update, patient_id=patient.id)
    assert [update.body for update in updates] == ["Dr Daniel Reyes is now your doctor."]


async def test_handover_to_wrong_role_is_refused_and_not_audited(
    context, patient, coordinator, other_patient
):
    response = await hand_over(coordinator, patient, "doctor", other_patient)

    assert get_error(response) == (422, "invalid_staff_member")
    assert await list_audit_entries(context, patient.id, actor_id=coordinator.id) == []


@pytest.fixture
async def parallel_handovers(patient, coordinator, create_staff_member):
    members = [await create_staff_member(Role.COORDINATOR) for _ in range(3)]
    return await asyncio.gather(
        *(hand_over(coordinator, patient, "coordinator", member) for member in members)
    )


async def test_one_of_parallel_coordinator_handovers_wins(parallel_handovers):
    assert sorted(response.status_code for response in parallel_handovers) == [204, 403, 403]


async def test_losing_handovers_are_audited_as_refused(
    parallel_handovers, context, patient, coordinator
):
    entries = await list_audit_entries(
        context, patient.id, actor_id=coordinator.id, resource="care_team"
    )

    assert sorted(entry.is_refused for entry in entries) == [False, True, True]


@pytest.mark.parametrize("action", ["handover", "discharge", "reactivate"])
async def test_only_coordinator_manages_care(patient, doctor, other_doctor, action):
    body = {"role": "doctor", "staffId": str(other_doctor.id)}

    for user in (patient, doctor):
        response = await user.client.post(f"/patients/{patient.id}/{action}", json=body)

        assert get_error(response) == (403, "no_access")


async def change_status(coordinator, patient, action):
    await coordinator.client.post(f"/patients/{patient.id}/{action}")
    return get_json(await get_patient(coordinator, patient))["status"]


async def test_discharge_sets_status(patient, coordinator):
    assert await change_status(coordinator, patient, "discharge") == "discharged"


async def test_reactivation_after_submission_gives_active(patient, coordinator):
    await submit_intake(patient)
    await change_status(coordinator, patient, "discharge")

    assert await change_status(coordinator, patient, "reactivate") == "active"


async def test_reactivation_before_submission_gives_registering(patient, coordinator):
    await change_status(coordinator, patient, "discharge")

    assert await change_status(coordinator, patient, "reactivate") == "registering"
