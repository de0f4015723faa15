"""Fixtures for signed-in users. `patient` is assigned to `doctor` and `coordinator`."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID, uuid4

import pytest
from httpx import AsyncClient

from app.core.actor import Role
from app.db.transaction import begin_system_transaction
from app.features.accounts.models import UserAccount
from app.features.accounts.schemas import Device
from app.features.accounts.sessions import create_session
from app.features.registration import service as registration
from app.features.registration.schemas import PatientDetails


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    token: str
    client: AsyncClient


def generate_email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
def sign_in(context, create_client):
    """Return a function that opens another session, for instance after the clock has advanced."""

    async def create(user_id, device_id=None):
        async with begin_system_transaction(context) as transaction:
            account = await transaction.db.get_one(UserAccount, user_id)
            device = Device(device_id=device_id or uuid4().hex)
            token = (await create_session(transaction, account, device)).token
        return SignedInUser(account.id, account.email, token, create_client(token))

    return create


@pytest.fixture
def create_staff_member(context, sign_in):
    async def create(role, full_name="Sam Staff", accepts_new_patients=False):
        async with begin_system_transaction(context) as transaction:
            account = await registration.add_staff_member(
                transaction, role, generate_email(), full_name, accepts_new_patients
            )
        return await sign_in(account.id)

    return create


@pytest.fixture
def create_patient(context, sign_in, doctor, coordinator):
    async def create(full_name="Pat Ient", doctor=doctor, coordinator=coordinator, **details):
        defaults = {
            "date_of_birth": date(1990, 4, 12),
            "country": "IN",
            "time_zone": "Asia/Kolkata",
        }
        async with begin_system_transaction(context) as transaction:
            account = await registration.create_patient(
                transaction,
                generate_email(),
                PatientDetails(full_name=full_name, **defaults | details),
                doctor and doctor.id,
                coordinator and coordinator.id,
            )
        return await sign_in(account.id)

    return create


@pytest.fixture
async def doctor(create_staff_member):
    return await create_staff_member(Role.DOCTOR, "Dr Helen Marsh")


@pytest.fixture
async def coordinator(create_staff_member):
    return await create_staff_member(Role.COORDINATOR, "Amara Okafor")


@pytest.fixture
async def patient(create_patient):
    return await create_patient("Priya Nair")


@pytest.fixture
async def other_patient(create_patient):
    """Another patient of the same care team."""
    return await create_patient("Sophie Whitlock")


@pytest.fixture
async def other_doctor(create_staff_member):
    return await create_staff_member(Role.DOCTOR, "Dr Daniel Reyes")


@pytest.fixture
async def other_coordinator(create_staff_member):
    return await create_staff_member(Role.COORDINATOR, "Noor Haddad")
