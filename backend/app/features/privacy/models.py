from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from app.db.base import PatientRecord


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    EXPIRED = "expired"


class ExportRequest(PatientRecord):
    __tablename__ = "export_request"
    __table_args__ = (Index(None, "patient_id", "requested_at"),)

    status: Mapped[ExportStatus]
    file_key: Mapped[str | None]
    requested_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
