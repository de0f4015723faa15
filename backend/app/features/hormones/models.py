from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Index, text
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


Comparator = Literal["<", ">"]
Unit = Literal["pmol/L", "ng/mL", "IU/L", "mIU/mL", "count"]


class Measurement(BaseModel):
    """A value as it was entered."""

    marker: Marker
    comparator: Comparator | None
    value: Decimal
    unit: Unit
    taken_on: date


class HormoneResult(PatientRecord):
    __tablename__ = "hormone_result"
    __table_args__ = (
        Index(None, "patient_id"),
        Index(None, "patient_id", "created_at", postgresql_where=text("verified_by IS NULL")),
    )

    measurement: Mapped[Measurement] = mapped_column(Encrypted(Measurement))
    source: Mapped[ResultSource]
    verified_by: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("document.id", ondelete="SET NULL"), index=True
    )
    # Increases with each edit, so that a doctor verifies only the value that they saw.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]
    removal_reason: Mapped[str | None] = mapped_column(Encrypted(str))
