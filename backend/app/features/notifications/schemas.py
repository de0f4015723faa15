from uuid import UUID

from pydantic import BaseModel

from app.features.notifications.models import LinkType


class Link(BaseModel):
    """The item that an update or a notification opens. Threads and intakes use the patient id."""

    type: LinkType
    id: UUID
