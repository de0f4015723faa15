from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base


class NotificationCategory(StrEnum):
    MESSAGES = "messages"
    APPOINTMENTS = "appointments"
    UPDATES = "updates"
    BILLING = "billing"


class NotificationChannel(StrEnum):
    PUSH = "push"
    EMAIL = "email"


class LinkType(StrEnum):
    APPOINTMENT = "appointment"
    CYCLE = "cycle"
    DOCUMENT = "document"
    HORMONE_RESULT = "hormone_result"
    INTAKE = "intake"
    INVOICE = "invoice"
    THREAD = "thread"
    UPDATE = "update"


class Notification(Base):
    """A delivery that is still due. It holds ids only."""

    __tablename__ = "notification"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id", ondelete="CASCADE"))
    patient_id: Mapped[UUID] = mapped_column(
        ForeignKey("patient_profile.patient_id", ondelete="CASCADE")
    )
    category: Mapped[NotificationCategory]
    channel: Mapped[NotificationChannel]
    link_type: Mapped[LinkType]
    link_id: Mapped[UUID]
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(index=True)
