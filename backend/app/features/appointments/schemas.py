from dataclasses import dataclass
from datetime import datetime, time, timedelta
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AnyUrl, Field, UrlConstraints, model_validator

from app.core.actor import Role
from app.core.schemas import CalendarDate, Instant, Page, RequestModel, ResponseModel, Text
from app.features.appointments.models import AppointmentMode, AppointmentStatus, SlotState

MAX_DATE_RANGE = timedelta(days=366)
MAX_SLOTS_PER_DAY = 48

Notes = Annotated[Text, Field(max_length=500)]
HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], max_length=2000)]
WallTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:MM")]
DurationMinutes = Annotated[int, Field(ge=5, le=240)]
IsoWeekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday")]


class AppointmentPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class BookingRestriction(StrEnum):
    """A reason why a patient cannot book. Each value is also an ErrorCode."""

    PATIENT_DISCHARGED = "patient_discharged"
    DELETION_PENDING = "deletion_pending"
    NO_DOCTOR_ASSIGNED = "no_doctor_assigned"
    APPOINTMENT_LIMIT_REACHED = "appointment_limit_reached"


class AppointmentResponse(ResponseModel):
    id: UUID
    patient_id: UUID
    doctor_id: UUID
    doctor_name: str
    slot_id: UUID | None
    """Null once cancelled."""
    start: datetime
    end: datetime
    mode: AppointmentMode
    status: AppointmentStatus
    notes: str
    video_url: str | None
    cancelled_by: Role | None
    cancellation_reason: str | None
    updated_at: datetime


class AppointmentPage(Page[AppointmentResponse]):
    pass


class SlotSelection(RequestModel):
    slot_id: UUID


class AppointmentCreate(SlotSelection):
    notes: Notes = ""


class AppointmentConfirmation(RequestModel):
    start: Instant
    """The start that the doctor saw. The request is refused if the appointment has moved."""


class AppointmentCancellation(RequestModel):
    reason: Notes = ""
    """Required from staff, and visible to the patient."""


class AppointmentOutcome(RequestModel):
    status: Literal[AppointmentStatus.COMPLETED, AppointmentStatus.NO_SHOW]


class VideoUrlUpdate(RequestModel):
    video_url: HttpsUrl | None


# A dataclass, because validating the hundreds of slots in a response would dominate its cost.
@dataclass(slots=True)
class SlotResponse:
    id: UUID
    start: datetime
    end: datetime
    mode: AppointmentMode


class SlotHoldResponse(ResponseModel):
    slot_id: UUID
    expires_at: datetime


class AvailabilityResponse(ResponseModel):
    restriction: BookingRestriction | None
    """appointment_limit_reached does not prevent moving an upcoming appointment."""
    slots: list[SlotResponse]


class ScheduleDoctor(ResponseModel):
    id: UUID
    full_name: str


class ScheduleDoctorList(ResponseModel):
    items: list[ScheduleDoctor]


class ScheduleAppointment(ResponseModel):
    id: UUID
    patient_id: UUID
    patient_name: str
    status: AppointmentStatus
    has_video_url: bool


@dataclass(slots=True)
class ScheduleSlot(SlotResponse):
    state: SlotState
    appointment: ScheduleAppointment | None
    """Null also for a booked slot whose patient is not assigned to the actor."""


class ScheduleResponse(ResponseModel):
    slots: list[ScheduleSlot]


class SlotDetails(RequestModel):
    """One slot, in the clinic's wall time."""

    date: CalendarDate
    start_time: WallTime
    duration_minutes: DurationMinutes
    mode: AppointmentMode


class SlotCreate(SlotDetails):
    doctor_id: UUID


class SlotRange(RequestModel):
    """An inclusive range of dates in the clinic's time zone."""

    doctor_id: UUID
    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def validate_date_range(self) -> Self:
        if not timedelta() <= self.end_date - self.start_date <= MAX_DATE_RANGE:
            raise ValueError(f"endDate must be 0 to {MAX_DATE_RANGE.days} days after startDate")
        return self


class SlotPattern(SlotRange):
    """Consecutive slots from startTime to endTime on each of `weekdays`, in wall time."""

    weekdays: list[IsoWeekday] = Field(min_length=1, max_length=7)
    start_time: WallTime
    end_time: WallTime
    duration_minutes: DurationMinutes
    mode: AppointmentMode

    def list_start_times(self) -> list[time]:
        first_minute, last_minute = map(parse_minute_of_day, (self.start_time, self.end_time))
        step = self.duration_minutes
        minutes = range(first_minute, last_minute - step + 1, step)
        return [time(*divmod(minute, 60)) for minute in minutes]

    @model_validator(mode="after")
    def validate_daily_count(self) -> Self:
        if not 1 <= len(self.list_start_times()) <= MAX_SLOTS_PER_DAY:
            raise ValueError(f"startTime to endTime must span 1 to {MAX_SLOTS_PER_DAY} slots")
        return self


class SlotPatternResponse(ResponseModel):
    created_count: int


class SlotClearResponse(ResponseModel):
    removed_count: int
    booked_count: int
    """The future slots in the range that remain because they are booked."""


def parse_minute_of_day(wall_time: str) -> int:
    parsed = time.fromisoformat(wall_time)
    return parsed.hour * 60 + parsed.minute
