"""Reads a patient's thread, and records how far each member has read it."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from app.core.actor import STAFF_ROLES
from app.db.pagination import EPOCH, decode_cursor, encode_cursor
from app.db.rows import Fields, fetch_rows
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_patient_access
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.documents.models import Document
from app.features.messages.events import publish_thread_events
from app.features.messages.models import Message, Thread
from app.features.messages.queries import UNREAD_COUNT
from app.features.messages.schemas import (
    AttachmentResponse,
    MessagePage,
    MessageResponse,
    ThreadResponse,
)

END_OF_TIME = datetime(9999, 1, 1, tzinfo=UTC)

SELECT_MESSAGES = select(
    *Message.__table__.columns, Document.title, Document.mime_type, Document.size_bytes
).outerjoin_from(Message, Document, Document.id == Message.attachment_id)
SELECT_MESSAGE_PAGE = (
    SELECT_MESSAGES.where(
        Message.patient_id == bindparam("patient_id"),
        Message.sent_at > bindparam("after"),
        Message.sent_at < bindparam("before"),
    )
    .order_by(Message.sent_at.desc())
    .limit(bindparam("limit"))
)
SELECT_THREAD = (
    select(
        *Thread.__table__.columns,
        PatientProfile.assigned_doctor_id,
        PatientProfile.coordinator_id,
        UNREAD_COUNT.label("unread_count"),
    )
    .join_from(Thread, PatientProfile)
    .where(Thread.patient_id == bindparam("patient_id"))
)
LOCK_THREAD = select(Thread).where(Thread.patient_id == bindparam("patient_id")).with_for_update()


def create_message_response(row: Fields) -> MessageResponse:
    """`row` has a message's columns and, if its attachment exists, those of the document."""
    return {
        "id": row["id"],
        "thread_id": row["thread_id"],
        "sender_id": row["sender_id"],
        "sender_role": row["sender_role"],
        "sender_name": row["content"].sender_name,
        "body": row["content"].body,
        "attachment_id": row["attachment_id"],
        "attachment": AttachmentResponse.model_validate(row) if row.get("mime_type") else None,
        "client_id": row["client_id"],
        "sent_at": row["sent_at"],
        "read_by": row["read_by"],
    }


def get_staff_ids(row: Fields) -> list[UUID]:
    return [staff_id for staff_id in (row["assigned_doctor_id"], row["coordinator_id"]) if staff_id]


async def get_thread(caller: Caller, patient_id: UUID) -> ThreadResponse:
    async with begin_patient_read(caller, patient_id, AuditResource.MESSAGE) as transaction:
        actor = transaction.actor
        parameters = {"patient_id": patient_id, "reader_id": actor.user_id}
        [thread] = await fetch_rows(transaction, SELECT_THREAD, parameters)
    thread["member_ids"] = [patient_id, *get_staff_ids(thread)]
    thread["needs_reply"] = thread["needs_reply"] and actor.role in STAFF_ROLES
    return ThreadResponse.model_validate(thread)


async def list_messages(
    caller: Caller,
    patient_id: UUID,
    cursor: str | None,
    after: datetime | None,
    limit: int,
) -> MessagePage:
    async with begin_patient_read(caller, patient_id, AuditResource.MESSAGE) as transaction:
        rows = await fetch_rows(
            transaction,
            SELECT_MESSAGE_PAGE,
            {
                "patient_id": patient_id,
                "after": after or EPOCH,
                "before": decode_cursor(cursor)[0] if cursor else END_OF_TIME,
                "limit": limit + 1,
            },
        )
    page = MessagePage(items=list(map(create_message_response, rows[:limit])), next_cursor=None)
    if len(rows) > limit:
        page.next_cursor = encode_cursor(page.items[-1]["sent_at"], page.items[-1]["id"])
    return page


async def mark_messages_read(
    transaction: ActorTransaction, patient_id: UUID, sent_at: datetime
) -> None:
    reader_id = transaction.actor.user_id
    await authorize_patient_access(transaction, patient_id, AuditAction.READ, AuditResource.MESSAGE)
    thread = (await transaction.db.scalars(LOCK_THREAD, {"patient_id": patient_id})).one()
    stored_text = thread.read_until.get(str(reader_id))
    previous_read_until = datetime.fromisoformat(stored_text) if stored_text else EPOCH
    read_until = min(sent_at, thread.last_message_at or EPOCH)
    if read_until <= previous_read_until:
        return

    receipt = func.jsonb_build_object(str(reader_id), transaction.now.isoformat())
    await transaction.connection.execute(
        update(Message)
        .where(
            Message.patient_id == patient_id,
            Message.sent_at > previous_read_until,
            Message.sent_at <= read_until,
            Message.sender_id != reader_id,
        )
        .values(read_by=Message.read_by.concat(receipt))
    )
    thread.read_until = thread.read_until | {str(reader_id): read_until.isoformat()}
    payload = {"readerId": str(reader_id), "readUntil": read_until.isoformat()}
    await publish_thread_events(transaction, patient_id, {"message:read": payload})


async def resolve_thread(
    transaction: ActorTransaction, patient_id: UUID, sent_at: datetime
) -> None:
    """Clear "Needs reply", unless the patient wrote again after `sent_at`."""
    await authorize_patient_access(
        transaction, patient_id, AuditAction.UPDATE, AuditResource.MESSAGE, roles=STAFF_ROLES
    )
    await transaction.connection.execute(
        update(Thread)
        .where(Thread.patient_id == patient_id, Thread.last_patient_message_at <= sent_at)
        .values(needs_reply=False)
    )
    await publish_thread_events(transaction, patient_id, {})
