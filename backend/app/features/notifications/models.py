from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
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


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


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
    # The feed entry that caused it. Withdrawing the entry cancels the delivery.
    update_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("patient_update.id", ondelete="CASCADE")
    )
    is_reminder: Mapped[bool] = mapped_column(default=False)
    # The sessions that a retry skips.
    delivered_session_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(index=True)


class PushToken(Base):
    """A phone's APNs or FCM token. It belongs to one session at a time and ends with it."""

    __tablename__ = "push_token"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_session.id", ondelete="CASCADE"), index=True
    )


class NotificationOptOut(Base):
    """A category that the user has turned off, for push and email on all their devices."""

    __tablename__ = "notification_opt_out"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
