from tests.support.responses import get_json


async def list_devices(user):
    return get_json(await user.client.get("/me/devices"))


async def get_session_id(user):
    return (await list_devices(user))[0]["sessionId"]


async def test_current_device_is_listed_first(clock, doctor, sign_in):
    clock.advance(hours=1)
    await sign_in(doctor.id)

    assert [device["isCurrent"] for device in await list_devices(doctor)] == [True, False]


async def test_expired_session_is_not_listed(clock, patient, sign_in):
    clock.advance(days=31)

    assert len(await list_devices(await sign_in(patient.id))) == 1


async def test_signing_out_a_device_revokes_only_its_token(patient, sign_in):
    tablet = await sign_in(patient.id)

    await patient.client.delete(f"/me/devices/{await get_session_id(tablet)}")

    assert (await tablet.client.get("/me")).status_code == 401
    assert (await patient.client.get("/me")).status_code == 200


async def test_another_users_device_cannot_be_signed_out(patient, doctor):
    await doctor.client.delete(f"/me/devices/{await get_session_id(patient)}")

    assert (await patient.client.get("/me")).status_code == 200
