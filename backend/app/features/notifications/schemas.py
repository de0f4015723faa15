from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from app.core.schemas import RequestModel, ResponseModel
from app.features.notifications.models import LinkType, NotificationCategory, PushPlatform


class Link(BaseModel):
    """The item that an update or a notification opens. Threads and intakes use the patient id."""

    type: LinkType
    id: UUID


class PushTokenRequest(RequestModel):
    platform: PushPlatform
    # The pattern keeps the token a single segment of the APNs request path.
    token: Annotated[str, Field(pattern=r"^[A-Za-z0-9_:-]+$", max_length=1024)]


class NotificationToggle(RequestModel):
    is_enabled: bool


class NotificationSettingsResponse(ResponseModel):
    disabled_categories: list[NotificationCategory]
