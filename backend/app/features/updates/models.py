from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import PatientRecord
from app.db.encrypted import Encrypted
from app.features.notifications.models import LinkType


class Update(PatientRecord):
    __tablename__ = "patient_update"
    __table_args__ = (Index(None, "patient_id", "created_at"),)

    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("user_account.id"))
    title: Mapped[str] = mapped_column(Encrypted(str))
    body: Mapped[str] = mapped_column(Encrypted(str))
    link_type: Mapped[LinkType | None]
    link_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
