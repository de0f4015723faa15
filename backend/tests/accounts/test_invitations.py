import pytest

from app.features.registration.jobs import delete_expired_invitations, mail_invitations
from app.features.registration.models import Invitation
from tests.accounts.conftest import EMAIL
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json


@pytest.fixture
def invite(coordinator, other_doctor):
    async def send(email=EMAIL, sender=coordinator, doctor=other_doctor):
        body = {"email": email, "fullName": "Alex Morgan", "doctorId": str(doctor.id)}
        return await sender.client.post("/invitations", json=body)

    return send


async def test_invitation_sets_care_team(
    invite, register, create_client, other_doctor, coordinator
):
    await invite()

    token = get_json(await register())["token"]

    profile = get_json(await create_client(token).get("/me"))["patient"]
    team_ids = (profile["doctor"]["id"], profile["coordinator"]["id"])
    assert team_ids == (str(other_doctor.id), str(coordinator.id))


async def test_registration_deletes_invitation(invite, register, context):
    await invite()

    await register()

    assert await list_rows(context, Invitation) == []


async def test_adding_a_staff_member_deletes_the_invitation_to_their_email(
    invite, run_cli, context
):
    await invite()

    await run_cli("staff", "add", EMAIL, "--name", "Alex Morgan", "--role", "doctor")

    assert await list_rows(context, Invitation) == []


async def test_withdrawn_invitation_reveals_no_name(invite, run_cli, request_code, verify_code):
    await invite()

    await run_cli("patients", "withdraw-invitation", EMAIL)

    assert get_json(await verify_code(await request_code()))["invitedName"] is None


async def test_withdrawal_fails_without_an_invitation(run_cli):
    result = await run_cli("patients", "withdraw-invitation", EMAIL)

    assert (result.exit_code, result.stderr) == (1, f"error: no invitation has email={EMAIL}\n")


async def test_verify_returns_invited_name(invite, request_code, verify_code):
    await invite()

    assert get_json(await verify_code(await request_code()))["invitedName"] == "Alex Morgan"


async def test_invitation_neither_reveals_nor_changes_account(invite, patient, other_doctor):
    assert (await invite(patient.email)).status_code == 204
    assert (await other_doctor.client.get(f"/patients/{patient.id}")).status_code == 403


async def test_doctor_cannot_invite(invite, doctor):
    assert get_error(await invite(sender=doctor)) == (403, "no_access")


async def test_invitation_needs_a_doctor(invite, coordinator):
    assert get_error(await invite(doctor=coordinator)) == (422, "invalid_staff_member")


async def test_invitation_is_mailed_once(invite, context, clock, smtp_server):
    await invite()

    await mail_invitations(context)
    clock.advance(hours=1)
    await mail_invitations(context)

    assert [mail.to for mail in smtp_server.mails] == [EMAIL]


async def test_invitation_mail_is_retried(invite, context, clock, smtp_server):
    await invite()
    smtp_server.is_available = False
    await mail_invitations(context)
    smtp_server.is_available = True
    clock.advance(minutes=15)

    await mail_invitations(context)

    assert [mail.to for mail in smtp_server.mails] == [EMAIL]


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(89, 1), (90, 0)])
async def test_unused_invitation_is_deleted_after_90_days(
    invite, context, clock, day_count, expected_row_count
):
    await invite()
    clock.advance(days=day_count)

    await delete_expired_invitations(context)

    assert len(await list_rows(context, Invitation)) == expected_row_count


async def test_inviting_again_restarts_the_90_days(invite, context, clock):
    await invite()
    clock.advance(days=10)
    await invite()
    clock.advance(days=89)

    await delete_expired_invitations(context)

    assert len(await list_rows(context, Invitation)) == 1
