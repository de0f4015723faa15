from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import with_config
from typing_extensions import TypedDict

from app.core.schemas import RESPONSE_CONFIG, Page, ResponseModel


class TaskType(StrEnum):
    """The members are in the order of the list."""

    CONFIRM_BOOKING = "confirm_booking"
    MOVE_APPOINTMENT = "move_appointment"
    ADD_VIDEO_LINK = "add_video_link"
    RESOLVE_PAYMENT = "resolve_payment"
    VERIFY_RESULT = "verify_result"
    REVIEW_INTAKE = "review_intake"
    DECIDE_EDIT_REQUEST = "decide_edit_request"
    REVIEW_DOCUMENT = "review_document"
    RECORD_OUTCOME = "record_outcome"
    OVERDUE_INVOICE = "overdue_invoice"
    PENDING_DELETION = "pending_deletion"


@with_config(RESPONSE_CONFIG)
class TaskResponse(TypedDict):
    type: TaskType
    record_id: UUID
    patient_id: UUID
    patient_name: str
    at: datetime
    """An appointment's start, midnight UTC of an invoice's due date, or when the task arose."""


class TaskPage(Page[TaskResponse]):
    pass


class TaskCount(ResponseModel):
    task_count: int
