from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.actor import Role
from app.core.schemas import ClientId, Email, FullName, RequestModel, ResponseModel, Text
from app.core.time import TimeZoneName
from app.features.accounts.models import PatientStatus

CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$", description="ISO 3166-1 alpha-2")]
OneTimeCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class CodeRequest(RequestModel):
    email: Email


class Device(RequestModel):
    device_id: ClientId
    device_name: Annotated[Text, Field(max_length=120)] | None = None


class VerifyRequest(Device):
    email: Email
    code: OneTimeCode


class TokenResponse(ResponseModel):
    token: str
    role: Role | None
    """Null for an unknown email: `token` is then valid only for POST /auth/register."""
    user_id: UUID | None
    expires_at: datetime
    invited_name: str | None = None


class StaffMemberResponse(ResponseModel):
    id: UUID
    role: Role
    full_name: str


class PatientResponse(ResponseModel):
    id: UUID
    full_name: str
    date_of_birth: date
    country: str
    time_zone: str
    status: PatientStatus
    deletion_requested_at: datetime | None
    doctor: StaffMemberResponse | None
    coordinator: StaffMemberResponse | None


class CurrentUserResponse(ResponseModel):
    id: UUID
    role: Role
    email: str
    full_name: str
    created_at: datetime
    patient: PatientResponse | None
    """Null for staff."""


class ProfileUpdate(RequestModel):
    """Fields that are omitted or null keep their value."""

    full_name: FullName | None = None
    country: CountryCode | None = None
    time_zone: TimeZoneName | None = None


class PatientIdsRequest(RequestModel):
    patient_ids: list[UUID] = Field(max_length=5000)


class PatientIdsResponse(ResponseModel):
    patient_ids: list[UUID]
