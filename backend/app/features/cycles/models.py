from datetime import date, datetime
from enum import StrEnum

from pydantic import BaseModel
from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import PatientRecord
from app.db.encrypted import Encrypted


class CycleType(StrEnum):
    IVF = "IVF"
    ICSI = "ICSI"
    IUI = "IUI"
    FET = "FET"
    EGG_FREEZING = "egg_freezing"
    OTHER = "other"


class CycleStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class CycleContent(BaseModel):
    type: CycleType
    start_date: date
    end_date: date | None
    status: CycleStatus
    notes: str


class Cycle(PatientRecord):
    __tablename__ = "cycle"
    __table_args__ = (Index(None, "patient_id"),)

    content: Mapped[CycleContent] = mapped_column(Encrypted(CycleContent))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
