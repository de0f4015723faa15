from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.schemas import CalendarDate, RequestModel, ResponseModel, Text
from app.features.cycles.models import CycleStatus, CycleType


class CycleEdit(RequestModel):
    type: CycleType
    start_date: CalendarDate
    end_date: CalendarDate | None = None
    status: CycleStatus
    notes: Annotated[Text, Field(max_length=2000)] = ""
    """Visible to the patient."""

    @model_validator(mode="after")
    def validate_dates(self) -> Self:
        if self.end_date and self.end_date < self.start_date:
            raise ValueError("endDate must not be before startDate")
        return self


class CycleResponse(ResponseModel):
    id: UUID
    patient_id: UUID
    type: CycleType
    start_date: date
    end_date: date | None
    status: CycleStatus
    notes: str
    updated_at: datetime


class CycleList(ResponseModel):
    items: list[CycleResponse]
