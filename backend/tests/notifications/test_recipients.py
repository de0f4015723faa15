import pytest

from app.features.notifications.delivery import deliver_notifications
from app.features.notifications.models import PushToken
from tests.messages.factories import send_message
from tests.notifications.factories import queue_reminder, register_token, set_category
from tests.support.database import list_rows, update_profile
from tests.support.responses import get_error, get_json
from tests.updates.factories import post_update


def list_notified_tokens(push_server):
    return sorted(push.device_token for push in push_server.pushes)


async def test_push_reaches_each_of_the_users_phones(
    context, push_server, patient, doctor, sign_in
):
    tokens = [await register_token(patient), await register_token(await sign_in(patient.id), "ios")]
    await post_update(doctor, patient)

    await deliver_notifications(context)

    assert list_notified_tokens(push_server) == sorted(tokens)


async def test_push_does_not_reach_a_phone_after_sign_out(context, push_server, patient, doctor):
    await register_token(patient)
    await post_update(doctor, patient)
    await patient.client.post("/auth/sign-out")

    await deliver_notifications(context)

    assert push_server.pushes == []


async def test_next_user_of_a_phone_receives_nothing_for_a_session_that_was_not_revoked(
    context, push_server, patient, other_patient, doctor
):
    token = await register_token(patient)
    await post_update(doctor, patient)
    await register_token(other_patient, token=token)
    await post_update(doctor, other_patient)

    await deliver_notifications(context)

    assert [push.data["recipientId"] for push in push_server.pushes] == [str(other_patient.id)]


async def test_push_does_not_reach_an_expired_session(context, push_server, patient, clock):
    await register_token(patient)
    clock.advance(days=31)
    await queue_reminder(context, patient)

    await deliver_notifications(context)

    assert push_server.pushes == []


async def test_push_does_not_reach_a_former_team_member(
    context, push_server, patient, doctor, coordinator, other_doctor
):
    await register_token(doctor)
    coordinator_token = await register_token(coordinator)
    await send_message(patient, patient)
    await update_profile(context, patient.id, assigned_doctor_id=other_doctor.id)

    await deliver_notifications(context)

    assert list_notified_tokens(push_server) == [coordinator_token]


async def test_new_token_replaces_the_sessions_token(context, patient):
    await register_token(patient)

    token = await register_token(patient)

    assert [row.token for row in await list_rows(context, PushToken)] == [token]


@pytest.mark.parametrize("token", ["", "a/b", "..", "a" * 1025])
async def test_register_refuses_a_malformed_token(patient, token):
    response = await patient.client.put("/me/push-token", json={"platform": "ios", "token": token})

    assert get_error(response) == (422, "invalid_request")


async def test_category_turned_off_after_queueing_sends_no_push_or_email(
    context, push_server, smtp_server, patient
):
    await register_token(patient)
    await queue_reminder(context, patient)
    await set_category(patient, "appointments", False)

    await deliver_notifications(context)

    assert (push_server.pushes, smtp_server.mails) == ([], [])


async def test_category_turned_off_leaves_other_categories_on(
    context, push_server, patient, doctor
):
    await register_token(patient)
    await set_category(patient, "updates", False)
    await post_update(doctor, patient)
    await send_message(doctor, patient)

    await deliver_notifications(context)

    assert [push.text for push in push_server.pushes] == ["You have a new message"]


async def test_settings_list_the_users_own_disabled_categories(patient, other_patient):
    await set_category(other_patient, "updates", False)
    for category, is_enabled in [("billing", False), ("messages", False), ("messages", True)]:
        await set_category(patient, category, is_enabled)

    settings = get_json(await patient.client.get("/me/notification-settings"))

    assert settings == {"disabledCategories": ["billing"]}


async def test_withdrawing_a_post_cancels_its_notification(context, push_server, patient, doctor):
    await register_token(patient)
    update = await post_update(doctor, patient)
    await doctor.client.delete(f"/updates/{update['id']}")

    await deliver_notifications(context)

    assert push_server.pushes == []
