"""The socket events of a thread."""

from uuid import UUID

from app.core.realtime import SocketEvent
from app.db.transaction import Transaction
from app.features.accounts.events import get_session_room, get_thread_room, list_member_session_ids


async def publish_thread_events(
    transaction: Transaction, patient_id: UUID, payload_by_name: dict[str, dict[str, str]]
) -> None:
    """Send `payload_by_name` to the thread's room, and thread:update to each member."""
    session_ids = await list_member_session_ids(transaction, patient_id)
    reference = {"patientId": str(patient_id)}
    thread_rooms = [get_thread_room(patient_id, session_id) for session_id in session_ids]
    for name, payload in payload_by_name.items():
        transaction.events.append(SocketEvent(name, reference | payload, thread_rooms))
    session_rooms = list(map(get_session_room, session_ids))
    transaction.events.append(SocketEvent("thread:update", reference, session_rooms))
