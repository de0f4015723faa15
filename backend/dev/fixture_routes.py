"""Routes through which end-to-end tests create isolated users and sign in without a code."""

from datetime import date, datetime
from uuid import UUID, uuid4

from fastapi import APIRouter, HTTPException

from app.core.actor import Role
from app.core.context import Context
from app.core.schemas import Email, RequestModel, ResponseModel
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.models import PatientProfile
from app.features.accounts.schemas import Device
from app.features.accounts.service import find_account
from app.features.accounts.sessions import create_session
from app.features.registration.schemas import PatientDetails
from app.features.registration.service import add_staff_member, create_patient
from dev import appointment_routes

router = APIRouter(prefix="/dev")
router.include_router(appointment_routes.router)


class FixtureUser(ResponseModel):
    id: UUID
    email: str
    full_name: str


class FixtureCareTeam(ResponseModel):
    doctor: FixtureUser
    coordinator: FixtureUser


class FixtureSession(ResponseModel):
    token: str
    user_id: UUID
    role: Role
    expires_at: datetime
    device_id: str
    time_zone: str


class CareTeamRequest(RequestModel):
    coordinator_name: str = "Nadia Brooks"


class PatientRequest(RequestModel):
    doctor_id: UUID
    coordinator_id: UUID
    full_name: str = "Maya Shah"
    country: str = "GB"
    time_zone: str = "Europe/London"


class SessionRequest(RequestModel):
    email: Email


def generate_email(role: Role) -> str:
    return f"{role}-{uuid4().hex[:12]}@anara.example"


async def create_staff_member(transaction: Transaction, role: Role, full_name: str) -> FixtureUser:
    email = generate_email(role)
    # Not accepting new patients, so another test's registration is never assigned here.
    account = await add_staff_member(transaction, role, email, full_name, False)
    return FixtureUser(id=account.id, email=email, full_name=full_name)


@router.post("/care-teams")
async def create_fixture_care_team(context: Context, body: CareTeamRequest) -> FixtureCareTeam:
    async with begin_system_transaction(context) as transaction:
        return FixtureCareTeam(
            doctor=await create_staff_member(transaction, Role.DOCTOR, "Dr Laura Finch"),
            coordinator=await create_staff_member(
                transaction, Role.COORDINATOR, body.coordinator_name
            ),
        )


@router.post("/patients")
async def create_fixture_patient(context: Context, request: PatientRequest) -> FixtureUser:
    email = generate_email(Role.PATIENT)
    details = PatientDetails(
        full_name=request.full_name,
        date_of_birth=date(1991, 5, 14),
        country=request.country,
        time_zone=request.time_zone,
    )
    async with begin_system_transaction(context) as transaction:
        account = await create_patient(
            transaction, email, details, request.doctor_id, request.coordinator_id
        )
        return FixtureUser(id=account.id, email=email, full_name=request.full_name)


@router.post("/sessions")
async def create_fixture_session(context: Context, request: SessionRequest) -> FixtureSession:
    device = Device(device_id=str(uuid4()), device_name="Browser preview")
    async with begin_system_transaction(context) as transaction:
        account = await find_account(transaction, request.email)
        if account is None:
            raise HTTPException(404, f"no account has email={request.email}")
        session = await create_session(transaction, account, device)
        profile = await transaction.db.get(PatientProfile, account.id)
        return FixtureSession(
            token=session.token,
            user_id=account.id,
            role=account.role,
            expires_at=session.expires_at,
            device_id=device.device_id,
            time_zone=profile.time_zone if profile else context.settings.clinic.time_zone,
        )
