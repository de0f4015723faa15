from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.core.actor import Role
from app.db.base import Base
from app.db.encrypted import Encrypted


class PatientStatus(StrEnum):
    REGISTERING = "registering"
    ACTIVE = "active"
    DISCHARGED = "discharged"


class UserAccount(Base):
    __tablename__ = "user_account"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[Role]
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(Encrypted(str))
    # A patient's name is in PatientProfile, under row-level security.
    staff_name: Mapped[str | None] = mapped_column(Encrypted(str))
    accepts_new_patients: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    deactivated_at: Mapped[datetime | None]


class PatientProfile(Base):
    """The patient's personal fields, and the assignment that every access check reads."""

    __tablename__ = "patient_profile"

    patient_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), primary_key=True
    )
    assigned_doctor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_account.id"), index=True
    )
    coordinator_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"), index=True)
    status: Mapped[PatientStatus] = mapped_column(default=PatientStatus.REGISTERING)
    full_name: Mapped[str] = mapped_column(Encrypted(str))
    date_of_birth: Mapped[date] = mapped_column(Encrypted(date))
    country: Mapped[str] = mapped_column(Encrypted(str))
    time_zone: Mapped[str] = mapped_column(Encrypted(str))
    terms_version: Mapped[str]
    terms_accepted_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]
    deletion_warned_at: Mapped[datetime | None]


class UserSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_session"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), index=True
    )
    device_id: Mapped[str]
    device_name: Mapped[str | None] = mapped_column(Encrypted(str))
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_code"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
