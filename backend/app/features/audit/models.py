from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.actor import Role
from app.db.base import Base


class AuditAction(StrEnum):
    READ = "read"
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    EXPORT = "export"


class AuditResource(StrEnum):
    ACCESS_HISTORY = "access_history"
    ACCOUNT = "account"
    APPOINTMENT = "appointment"
    CARE_TEAM = "care_team"
    CYCLE = "cycle"
    DELETION_REQUEST = "deletion_request"
    DOCUMENT = "document"
    EXPORT = "export"
    HORMONE_RESULT = "hormone_result"
    INTAKE = "intake"
    INVOICE = "invoice"
    MESSAGE = "message"
    PROFILE = "profile"
    SESSION = "session"
    SUMMARY = "summary"
    UPDATE = "update"
    # These concern no patient.
    INVITATION = "invitation"
    KEYS = "keys"
    # The patient appeared in a list of many patients.
    INBOX = "inbox"
    SCHEDULE = "schedule"
    TASKS = "tasks"


class AuditEntry(Base):
    """An append-only record of one access. It has no foreign keys, so it outlives a purge."""

    __tablename__ = "audit_entry"
    __table_args__ = (Index(None, "patient_id", "at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    actor_id: Mapped[UUID | None]
    actor_role: Mapped[Role | None]
    device_id: Mapped[str | None]
    patient_id: Mapped[UUID | None]
    action: Mapped[AuditAction]
    resource: Mapped[AuditResource]
    resource_id: Mapped[UUID | None]
    is_refused: Mapped[bool]
    at: Mapped[datetime]
