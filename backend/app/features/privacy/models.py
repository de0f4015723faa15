from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, PatientRecord


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    EXPIRED = "expired"


class ExportRequest(PatientRecord):
    __tablename__ = "export_request"
    __table_args__ = (Index(None, "patient_id", "requested_at"),)

    status: Mapped[ExportStatus]
    file_key: Mapped[str | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    requested_at: Mapped[datetime]
    # When the job next tries to build the file. Null unless the status is pending.
    build_due_at: Mapped[datetime | None] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]


class UnloggedPurge(Base):
    """A purge that has committed but is not in the purge log yet.

    Appending before the commit could log a patient who then cancels the deletion.
    """

    __tablename__ = "unlogged_purge"

    patient_id: Mapped[UUID] = mapped_column(primary_key=True)
