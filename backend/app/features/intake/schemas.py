from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from app.core.error_codes import ErrorCode
from app.core.schemas import (
    MAX_YEAR,
    MIN_YEAR,
    Instant,
    RequestModel,
    RequiredText,
    ResponseModel,
    Text,
)
from app.features.accounts.schemas import CountryCode
from app.features.cycles.models import CycleType
from app.features.intake.definition import DefinitionId, IntakeSection
from app.features.intake.models import AnswerValue, EditRequestStatus, IntakeStatus


class AnswerEdit(RequestModel):
    question_id: DefinitionId
    value: Any
    """Checked against the question, so that a wrong one refuses only this edit. Null clears."""
    updated_at: Instant
    """When the patient made the edit. A future time counts as now."""


class AnswersUpdate(RequestModel):
    answers: list[AnswerEdit] = Field(max_length=500)


class AnswerResponse(ResponseModel):
    value: AnswerValue | None
    updated_at: datetime


class AnswerRefusal(ResponseModel):
    question_id: str
    code: ErrorCode
    detail: str


class SavedAnswersResponse(ResponseModel):
    answers: dict[str, AnswerResponse]
    """Every answer after the merge, by question id."""
    refusals: list[AnswerRefusal]


class PriorTreatmentInput(RequestModel):
    type: CycleType
    year: int = Field(ge=MIN_YEAR, le=MAX_YEAR)
    clinic_country: CountryCode
    outcome: Annotated[Text, Field(max_length=1000)]


class PriorTreatmentResponse(ResponseModel):
    id: UUID
    type: CycleType
    year: int
    clinic_country: str
    outcome: str


class EditRequestReason(RequestModel):
    reason: Annotated[RequiredText, Field(max_length=1000)]


class EditRequestResponse(ResponseModel):
    id: UUID
    status: EditRequestStatus
    reason: str
    decline_reason: str | None
    created_at: datetime
    decided_at: datetime | None


class IntakeDetailResponse(ResponseModel):
    patient_id: UUID
    form_version: int
    sections: list[IntakeSection]
    answers: dict[str, AnswerResponse]
    """By question id. Staff do not get the answers to hidden questions."""
    prior_treatments: list[PriorTreatmentResponse]
    status: IntakeStatus
    updated_at: datetime | None
    submitted_at: datetime | None
    """The latest submission. It stays set while the form is reopened."""
    reviewed_at: datetime | None
    edit_request: EditRequestResponse | None
    """The latest request."""


class IntakeProgress(ResponseModel):
    status: IntakeStatus
    submitted_at: datetime | None
    reviewed_at: datetime | None
    required_count: int
    answered_count: int
    """How many of the visible required questions have an answer."""
    percent: int
    remaining_question_count: int
    """The unanswered questions that no answer has ruled out, optional ones included."""
    has_open_edit_request: bool
