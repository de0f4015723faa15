"""The authenticated user of a request."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class Role(StrEnum):
    PATIENT = "patient"
    DOCTOR = "doctor"
    COORDINATOR = "coordinator"


ALL_ROLES = frozenset(Role)
STAFF_ROLES = frozenset({Role.DOCTOR, Role.COORDINATOR})


@dataclass(frozen=True, slots=True)
class Actor:
    user_id: UUID
    role: Role
    staff_name: str | None
    session_id: UUID
    device_id: str
