from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator, with_config
from typing_extensions import TypedDict

from app.core.actor import Role
from app.core.schemas import (
    RESPONSE_CONFIG,
    ClientId,
    Instant,
    Page,
    RequestModel,
    ResponseModel,
    Text,
)
from app.features.accounts.models import PatientStatus


class MessageCreate(RequestModel):
    client_id: ClientId
    body: Annotated[Text, Field(max_length=4000)]
    attachment_id: UUID | None = None

    @model_validator(mode="after")
    def validate_not_empty(self) -> Self:
        if not self.body and self.attachment_id is None:
            raise ValueError("body or attachmentId is required")
        return self


class ThreadPosition(RequestModel):
    sent_at: Instant
    """The sentAt of the last message that the app displayed."""


class AttachmentResponse(ResponseModel):
    title: str
    mime_type: str
    size_bytes: int


@with_config(RESPONSE_CONFIG)
class MessageResponse(TypedDict):
    id: UUID
    thread_id: UUID
    sender_id: UUID
    sender_role: Role
    sender_name: str | None
    """Null when the patient sent it."""
    body: str
    attachment_id: UUID | None
    attachment: AttachmentResponse | None
    """Null without an attachment, and after the attached document was deleted."""
    client_id: str
    sent_at: datetime
    read_by: dict[str, datetime]


class MessagePage(Page[MessageResponse]):
    pass


class ThreadResponse(ResponseModel):
    id: UUID
    patient_id: UUID
    member_ids: list[UUID]
    last_message_at: datetime | None
    unread_count: int
    needs_reply: bool
    read_until: dict[UUID, datetime]
    """By reader id, the sentAt of the last message that they have read."""


class InboxSearch(RequestModel):
    term: Annotated[Text, Field(max_length=120)] = ""
    needs_reply: bool = False
    cursor: Annotated[str, Field(pattern=r"^[01]_[0-9]{1,16}_[0-9a-f]{32}$")] | None = None
    limit: int = Field(default=30, ge=1, le=200)


@with_config(RESPONSE_CONFIG)
class MessagePreview(TypedDict):
    sender_id: UUID
    sender_role: Role
    sender_name: str | None
    text: str
    """The start of the body."""
    attachment_title: str | None
    sent_at: datetime


@with_config(RESPONSE_CONFIG)
class InboxRow(TypedDict):
    patient_id: UUID
    full_name: str
    status: PatientStatus
    unread_count: int
    needs_reply: bool
    last_message: MessagePreview | None


class InboxPage(Page[InboxRow]):
    pass


class InboxCounts(ResponseModel):
    unread_thread_count: int
    needs_reply_count: int
