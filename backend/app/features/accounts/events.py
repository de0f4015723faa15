"""Addresses socket events to the live sessions of a patient and their current care team.

Room membership grants nothing: each event names its rooms by session id, read in the
transaction, so a revocation or handover takes effect in every process at once.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select

from app.core.realtime import SocketEvent
from app.db.transaction import Transaction
from app.features.accounts.models import PatientProfile, UserSession

SELECT_LIVE_SESSIONS = select(UserSession.id).where(UserSession.expires_at > bindparam("now"))
SELECT_MEMBER_SESSIONS = SELECT_LIVE_SESSIONS.where(
    PatientProfile.patient_id == bindparam("patient_id"),
    UserSession.user_id.in_(
        [
            PatientProfile.patient_id,
            PatientProfile.assigned_doctor_id,
            PatientProfile.coordinator_id,
        ]
    ),
)


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_thread_room(patient_id: UUID, session_id: UUID) -> str:
    return f"thread:{patient_id}:{session_id}"


async def list_member_session_ids(transaction: Transaction, patient_id: UUID) -> list[UUID]:
    parameters = {"patient_id": patient_id, "now": transaction.now}
    return list(await transaction.connection.scalars(SELECT_MEMBER_SESSIONS, parameters))


async def publish_to_users(
    transaction: Transaction, user_ids: Collection[UUID], name: str, payload: dict[str, str]
) -> None:
    session_ids = await transaction.connection.scalars(
        SELECT_LIVE_SESSIONS.where(UserSession.user_id.in_(user_ids)), {"now": transaction.now}
    )
    transaction.events.append(SocketEvent(name, payload, list(map(get_session_room, session_ids))))


async def publish_patient_update(transaction: Transaction, patient_id: UUID) -> None:
    """Tell the patient's and the care team's apps to refetch this patient's data."""
    rooms = list(map(get_session_room, await list_member_session_ids(transaction, patient_id)))
    transaction.events.append(SocketEvent("patient:update", {"patientId": str(patient_id)}, rooms))
