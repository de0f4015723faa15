from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base
from app.db.encrypted import Encrypted


class Invitation(Base):
    """The care team for a patient who has not registered yet. Registration deletes the row."""

    __tablename__ = "invitation"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(Encrypted(str))
    full_name: Mapped[str] = mapped_column(Encrypted(str))
    doctor_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    coordinator_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    created_at: Mapped[datetime]
    # When to mail the invitation. Null once it is sent, or if it needs no email.
    mail_due_at: Mapped[datetime | None]
