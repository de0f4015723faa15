from typing import Literal
from uuid import UUID

from app.core.schemas import CalendarDate, Email, FullName, RequestModel
from app.core.time import TimeZoneName
from app.features.accounts.schemas import CountryCode, Device


class PatientDetails(RequestModel):
    full_name: FullName
    date_of_birth: CalendarDate
    country: CountryCode
    time_zone: TimeZoneName


class RegistrationRequest(PatientDetails, Device):
    registration_token: str
    accepts_terms: Literal[True]
    accepts_disclaimer: Literal[True]


class InvitationRequest(RequestModel):
    email: Email
    full_name: FullName
    doctor_id: UUID


class InvitationDetails(InvitationRequest):
    coordinator_id: UUID
