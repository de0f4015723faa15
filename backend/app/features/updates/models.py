from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import PatientRecord
from app.db.encrypted import Encrypted
from app.features.notifications.models import LinkType


class Update(PatientRecord):
    __tablename__ = "patient_update"
    __table_args__ = (
        Index(None, "patient_id", "created_at"),
        UniqueConstraint("patient_id", "client_id"),
    )

    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    # Set on a post that staff wrote, and null on an entry that an event created.
    client_id: Mapped[str | None]
    title: Mapped[str] = mapped_column(Encrypted(str))
    body: Mapped[str] = mapped_column(Encrypted(str))
    link_type: Mapped[LinkType | None]
    link_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
