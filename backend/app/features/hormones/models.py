from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import PatientRecord
from app.db.encrypted import Encrypted


class Marker(StrEnum):
    AMH = "AMH"
    FSH = "FSH"
    AFC = "AFC"


class ResultSource(StrEnum):
    CLINIC = "clinic"
    PATIENT = "patient"


class Measurement(BaseModel):
    marker: Marker
    comparator: Literal["<", ">"] | None
    value: Decimal
    unit: str
    taken_on: date


class HormoneResult(PatientRecord):
    __tablename__ = "hormone_result"
    __table_args__ = (Index(None, "patient_id"),)

    measurement: Mapped[Measurement] = mapped_column(Encrypted(Measurement))
    source: Mapped[ResultSource]
    verified_by: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("document.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]
    removal_reason: Mapped[str | None] = mapped_column(Encrypted(str))
