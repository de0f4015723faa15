from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.core.actor import Role
from app.db.base import PatientRecord
from app.db.encrypted import Encrypted


class MessageContent(BaseModel):
    body: str
    # The staff member's name when they wrote. Null for the patient.
    sender_name: str | None


class Thread(PatientRecord):
    """A patient's one thread. Its members are the patient and their current care team."""

    __tablename__ = "thread"
    __table_args__ = (UniqueConstraint("patient_id"),)

    last_message_at: Mapped[datetime | None]
    last_patient_message_at: Mapped[datetime | None]
    # The patient wrote last, and staff have not resolved it.
    needs_reply: Mapped[bool] = mapped_column(default=False)
    # By reader id, the ISO 8601 sent_at of the last message that they have read.
    read_until: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)


class Message(PatientRecord):
    __tablename__ = "message"
    __table_args__ = (
        UniqueConstraint("sender_id", "client_id"),
        UniqueConstraint("patient_id", "sent_at"),
    )

    thread_id: Mapped[UUID]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id", ondelete="CASCADE"))
    sender_role: Mapped[Role]
    client_id: Mapped[str]
    content: Mapped[MessageContent] = mapped_column(Encrypted(MessageContent))
    # No foreign key: the id remains after the document is deleted, so the thread can say so.
    attachment_id: Mapped[UUID | None]
    sent_at: Mapped[datetime]
    # ISO 8601 timestamps by reader id.
    read_by: Mapped[dict[str, str]] = mapped_column(JSONB)
