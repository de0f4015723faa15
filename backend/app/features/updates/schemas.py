from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.core.schemas import ClientId, Page, RequestModel, RequiredText, ResponseModel
from app.features.notifications.models import LinkType
from app.features.notifications.schemas import Link


class PostCreate(RequestModel):
    client_id: ClientId
    title: Annotated[RequiredText, Field(max_length=80)]
    body: Annotated[RequiredText, Field(max_length=2000)]
    link: Link | None = None


class UpdateIds(RequestModel):
    update_ids: list[UUID] = Field(max_length=1000)


class UpdateResponse(ResponseModel):
    id: UUID
    patient_id: UUID
    author_id: UUID | None
    author_name: str | None
    is_post: bool
    """True when staff wrote it, and false when an event created it."""
    title: str
    body: str
    link: Link | None
    created_at: datetime
    read_at: datetime | None
    """When the patient first saw it."""


class UpdatePage(Page[UpdateResponse]):
    pass


class LinkTarget(ResponseModel):
    type: LinkType
    id: UUID
    name: str
    """The marker, document title, cycle type, appointment mode or invoice number."""
    dated_at: datetime | date


class LinkTargetList(ResponseModel):
    items: list[LinkTarget]
