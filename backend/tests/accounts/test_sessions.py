import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.database import list_audit_entries
from tests.support.responses import get_error, get_json


async def test_sign_out_revokes_token(patient):
    await patient.client.post("/auth/sign-out")

    assert get_error(await patient.client.get("/me")) == (401, "unauthenticated")


async def test_sign_out_keeps_other_devices(patient, sign_in):
    other_device = await sign_in(patient.id)

    await patient.client.post("/auth/sign-out")

    assert (await other_device.client.get("/me")).status_code == 200


async def test_sign_in_replaces_session_on_same_device(patient, sign_in):
    earlier_session = await sign_in(patient.id, "phone")

    await sign_in(patient.id, "phone")

    assert (await earlier_session.client.get("/me")).status_code == 401


@pytest.mark.parametrize(
    ("days", "expected_statuses"), [(13, [200, 200]), (14, [200, 401]), (30, [401, 401])]
)
async def test_session_lasts_30_days_for_patients_and_14_for_staff(
    patient, doctor, clock, days, expected_statuses
):
    clock.advance(days=days)

    statuses = [(await user.client.get("/me")).status_code for user in (patient, doctor)]

    assert statuses == expected_statuses


async def test_token_with_altered_signature_is_refused(patient, create_client):
    unsigned_part = patient.token.rpartition(".")[0]

    response = await create_client(f"{unsigned_part}.{'A' * 43}").get("/me")

    assert get_error(response) == (401, "unauthenticated")


async def test_handshake_refuses_revoked_session(patient, connect_socket):
    await patient.client.post("/auth/sign-out")

    with pytest.raises(SocketConnectionError):
        await connect_socket(patient)


async def test_profile_update_keeps_omitted_fields(patient):
    response = await patient.client.patch("/me", json={"timeZone": "Europe/London"})

    profile = get_json(response)["patient"]
    assert (profile["timeZone"], profile["country"]) == ("Europe/London", "IN")


async def test_sign_out_is_audited(context, patient):
    await patient.client.post("/auth/sign-out")

    entry = (await list_audit_entries(context, patient.id))[-1]
    assert (entry.actor_id, entry.action, entry.resource) == (patient.id, "delete", "session")
