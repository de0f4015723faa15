from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, PatientRecord
from app.db.encrypted import Encrypted
from app.features.cycles.models import CycleType

AnswerValue = bool | int | float | str | list[str]


class IntakeStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"


class EditRequestStatus(StrEnum):
    OPEN = "open"
    APPROVED = "approved"
    DECLINED = "declined"


class StoredAnswer(BaseModel):
    # None is a cleared answer. It keeps its timestamp, so that an older edit cannot restore it.
    value: AnswerValue | None
    updated_at: datetime


class IntakeForm(Base):
    __tablename__ = "intake_form"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    sections: Mapped[list[Any]] = mapped_column(JSONB)
    published_at: Mapped[datetime]


class IntakeResponse(PatientRecord):
    __tablename__ = "intake_response"
    __table_args__ = (
        UniqueConstraint("patient_id"),
        Index(None, "patient_id", "status", postgresql_where=text("reviewed_at IS NULL")),
    )

    form_version: Mapped[int] = mapped_column(ForeignKey("intake_form.version"))
    answers: Mapped[dict[str, StoredAnswer]] = mapped_column(Encrypted(dict[str, StoredAnswer]))
    status: Mapped[IntakeStatus]
    updated_at: Mapped[datetime]
    # The latest submission. It stays set while an approved edit request has reopened the form.
    submitted_at: Mapped[datetime | None]
    # When the doctor marked the latest submission as reviewed.
    reviewed_at: Mapped[datetime | None]


class PriorTreatment(PatientRecord):
    __tablename__ = "prior_treatment"
    __table_args__ = (Index(None, "patient_id"),)

    type: Mapped[CycleType] = mapped_column(Encrypted(CycleType))
    year: Mapped[int] = mapped_column(Encrypted(int))
    clinic_country: Mapped[str] = mapped_column(Encrypted(str))
    outcome: Mapped[str] = mapped_column(Encrypted(str))


class IntakeEditRequest(PatientRecord):
    __tablename__ = "intake_edit_request"
    __table_args__ = (
        Index(None, "patient_id", "created_at"),
        Index(None, "patient_id", unique=True, postgresql_where=text("status = 'open'")),
    )

    reason: Mapped[str] = mapped_column(Encrypted(str))
    status: Mapped[EditRequestStatus]
    decline_reason: Mapped[str | None] = mapped_column(Encrypted(str))
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
