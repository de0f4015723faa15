from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, PatientRecord
from app.db.encrypted import Encrypted


class DocumentCategory(StrEnum):
    REPORT = "report"
    SCAN = "scan"
    LAB = "lab"
    OTHER = "other"


class DocumentStatus(StrEnum):
    UPLOADING = "uploading"
    STORED = "stored"
    FAILED = "failed"


class Document(PatientRecord):
    __tablename__ = "document"
    __table_args__ = (
        UniqueConstraint("uploader_id", "client_id"),
        Index(None, "patient_id", "created_at"),
        Index(None, "patient_id", postgresql_where=text("reviewed_at IS NULL")),
    )

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id", ondelete="CASCADE"))
    client_id: Mapped[str]
    category: Mapped[DocumentCategory]
    title: Mapped[str] = mapped_column(Encrypted(str))
    file_name: Mapped[str] = mapped_column(Encrypted(str))
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str]
    status: Mapped[DocumentStatus]
    created_at: Mapped[datetime]
    # When a member of the care team first opened it. Null means that it is new to them.
    reviewed_at: Mapped[datetime | None]

    @property
    def idempotency_key(self) -> str:
        return f"{self.uploader_id}/{self.client_id}"


class FileDeletion(Base):
    """A file that no document or export refers to. The row commits before it can be an orphan."""

    __tablename__ = "file_deletion"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
