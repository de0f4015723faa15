from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.actor import Role
from app.db.base import Base, PatientRecord
from app.db.encrypted import Encrypted


class AppointmentMode(StrEnum):
    VIDEO = "video"
    IN_PERSON = "in_person"


class SlotState(StrEnum):
    FREE = "free"
    HELD = "held"
    BOOKED = "booked"


class AppointmentStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    NO_SHOW = "no_show"


ACTIVE_STATUSES = (AppointmentStatus.REQUESTED, AppointmentStatus.CONFIRMED)


class Slot(Base):
    """A doctor's availability. The constraint ex_slot_overlap is defined in the migration."""

    __tablename__ = "slot"
    __table_args__ = (Index(None, "doctor_id", "start"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    mode: Mapped[AppointmentMode]
    state: Mapped[SlotState] = mapped_column(default=SlotState.FREE)
    holder_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("patient_profile.patient_id", ondelete="SET NULL"), unique=True
    )
    hold_expires_at: Mapped[datetime | None]


class Appointment(PatientRecord):
    __tablename__ = "appointment"
    __table_args__ = (
        Index(None, "patient_id", "start"),
        Index(None, "patient_id", postgresql_where=text("status IN ('requested', 'confirmed')")),
        Index(None, "status", "start"),
    )

    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    # Null once cancelled, so the constraint allows one live appointment per slot.
    slot_id: Mapped[UUID | None] = mapped_column(ForeignKey("slot.id"), unique=True)
    start: Mapped[datetime]
    end: Mapped[datetime]
    mode: Mapped[AppointmentMode]
    status: Mapped[AppointmentStatus]
    notes: Mapped[str] = mapped_column(Encrypted(str))
    video_url: Mapped[str | None] = mapped_column(Encrypted(str))
    cancelled_by: Mapped[Role | None]
    cancellation_reason: Mapped[str | None] = mapped_column(Encrypted(str))
    # The value of `start` for which a reminder was queued.
    reminded_start: Mapped[datetime | None]
    updated_at: Mapped[datetime]
