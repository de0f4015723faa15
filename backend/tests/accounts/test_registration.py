from datetime import date

import pytest

from app.core.actor import Role
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.registration.service import calculate_age
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json


@pytest.fixture
def register_and_get_profile(register, create_client):
    async def send(**overrides):
        token = get_json(await register(**overrides))["token"]
        return get_json(await create_client(token).get("/me"))["patient"]

    return send


async def test_registration_creates_patient(register):
    assert get_json(await register(role="doctor"))["role"] == "patient"


async def test_registration_records_terms_version_and_time(register, context, clock):
    await register()

    [profile] = await list_rows(context, PatientProfile)
    assert (profile.terms_version, profile.terms_accepted_at) == ("1", clock.now)


@pytest.mark.parametrize("full_name", ["Sukarno", "प्रिया नायर"])
async def test_registration_keeps_name(register_and_get_profile, full_name):
    assert (await register_and_get_profile(fullName=full_name))["fullName"] == full_name


async def test_registration_accepts_time_zone_alias(register_and_get_profile):
    profile = await register_and_get_profile(timeZone="Asia/Calcutta")

    assert profile["timeZone"] == "Asia/Calcutta"


async def test_registration_under_18_creates_no_account(register, context):
    response = await register(dateOfBirth="2009-01-12")

    assert get_error(response) == (422, "under_age")
    assert await list_rows(context, UserAccount) == []


async def test_registration_succeeds_on_18th_birthday(register):
    assert (await register(dateOfBirth="2009-01-11")).status_code == 201


@pytest.mark.parametrize(("today", "age"), [(date(2026, 2, 28), 17), (date(2026, 3, 1), 18)])
def test_leap_day_birthday_counts_from_first_of_march(today, age):
    assert calculate_age(date(2008, 2, 29), today) == age


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("acceptsTerms", False),
        ("acceptsDisclaimer", False),
        ("timeZone", "Mars/Olympus"),
        ("fullName", "  "),
        ("fullName", "a\x00b"),
    ],
)
async def test_registration_names_invalid_field(register, field, value):
    assert (await register(**{field: value})).json()["values"] == [field]


async def test_registration_token_opens_no_other_route(registration_token, create_client):
    assert get_error(await create_client(registration_token).get("/me")) == (401, "unauthenticated")


async def test_registration_token_expires(register, clock):
    clock.advance(hours=1)

    assert get_error(await register()) == (422, "registration_expired")


async def test_registration_token_creates_one_account(register):
    await register()

    assert get_error(await register()) == (409, "email_in_use")


async def test_patient_gets_accepting_doctor_with_fewest_patients(
    register_and_get_profile, create_staff_member, create_patient
):
    busy_doctor = await create_staff_member(Role.DOCTOR, accepts_new_patients=True)
    expected_doctor = await create_staff_member(Role.DOCTOR, accepts_new_patients=True)
    for doctor in (busy_doctor, busy_doctor, expected_doctor):
        await create_patient(doctor=doctor)

    assert (await register_and_get_profile())["doctor"]["id"] == str(expected_doctor.id)


async def test_patient_registers_without_any_staff(register_and_get_profile):
    profile = await register_and_get_profile()

    assert (profile["doctor"], profile["coordinator"]) == (None, None)


async def test_adding_staff_assigns_backlog(create_patient, create_staff_member):
    patient = await create_patient(doctor=None)

    new_doctor = await create_staff_member(Role.DOCTOR, accepts_new_patients=True)

    assert (await new_doctor.client.get(f"/patients/{patient.id}")).status_code == 200


async def test_assigning_the_backlog_refreshes_the_patients_app(
    create_patient, create_staff_member, connect_socket
):
    patient = await create_patient(doctor=None)
    socket = await connect_socket(patient)

    await create_staff_member(Role.DOCTOR, accepts_new_patients=True)

    assert await socket.drain_events() == [("patient:update", {"patientId": str(patient.id)})]
