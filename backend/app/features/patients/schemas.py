from typing import Literal
from uuid import UUID

from app.core.actor import Role
from app.core.schemas import RequestModel


class HandoverRequest(RequestModel):
    role: Literal[Role.DOCTOR, Role.COORDINATOR]
    staff_id: UUID
