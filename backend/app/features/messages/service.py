"""Reads and writes a patient's thread."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import STAFF_ROLES, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError
from app.core.realtime import SocketEvent
from app.db.pagination import EPOCH, decode_cursor, encode_cursor
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.db.rows import Fields, fetch_rows
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import AccessDeniedError, authorize_patient_access
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.events import get_session_room, get_thread_room, list_member_session_ids
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access
from app.features.documents.models import Document
from app.features.documents.service import find_stored_document
from app.features.messages.models import Message, MessageContent, ReadCursor, Thread
from app.features.messages.queries import UNREAD_COUNT
from app.features.messages.schemas import (
    AttachmentResponse,
    MessageCreate,
    MessagePage,
    MessageResponse,
    ThreadResponse,
)
from app.features.notifications.models import LinkType, NotificationCategory
from app.features.notifications.schemas import Link
from app.features.notifications.service import create_notifications

SEND_LIMIT = RateLimit("messages_per_user", 60, timedelta(minutes=1))
MILLISECOND = timedelta(milliseconds=1)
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
SELECT_MESSAGE_BY_CLIENT_ID = SELECT_MESSAGES.where(
    Message.patient_id == bindparam("patient_id"),
    Message.sender_id == bindparam("sender_id"),
    Message.client_id == bindparam("client_id"),
)
SELECT_THREAD = (
    select(
        *Thread.__table__.columns, PatientProfile.assigned_doctor_id, PatientProfile.coordinator_id
    )
    .join_from(Thread, PatientProfile)
    .where(Thread.patient_id == bindparam("patient_id"))
)
SELECT_THREAD_WITH_UNREAD = SELECT_THREAD.add_columns(UNREAD_COUNT.label("unread_count"))
SELECT_READ_CURSORS = select(ReadCursor.reader_id, ReadCursor.read_until).where(
    ReadCursor.patient_id == bindparam("patient_id")
)
LOCK_THREAD = SELECT_THREAD.with_for_update(of=Thread)
INSERTED_MESSAGE = (
    insert(Message)
    .values({column: bindparam(f"new_{column.name}") for column in Message.__table__.columns})
    .on_conflict_do_nothing(index_elements=["sender_id", "client_id"])
    .returning(Message.thread_id, Message.sent_at)
    .cte()
)
# It changes no row when the clientId was used before.
APPEND_MESSAGE = (
    update(Thread)
    .where(Thread.id == INSERTED_MESSAGE.c.thread_id)
    .values(last_message_at=INSERTED_MESSAGE.c.sent_at, needs_reply_at=bindparam("awaits_reply_at"))
)

AnyRow = Row[*tuple[Any, ...]]


def create_message_response(row: Fields) -> MessageResponse:
    """`row` has a message's columns and, if its attachment exists, those of the document."""
    attachment = row if row.get("mime_type") else None
    return MessageResponse.model_validate(row | vars(row["content"]) | {"attachment": attachment})


def get_staff_ids(thread: AnyRow) -> list[UUID]:
    return [staff_id for staff_id in (thread.assigned_doctor_id, thread.coordinator_id) if staff_id]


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


async def get_thread(caller: Caller, patient_id: UUID) -> ThreadResponse:
    async with begin_patient_read(caller, patient_id, AuditResource.MESSAGE) as transaction:
        result = await transaction.connection.execute(
            SELECT_THREAD_WITH_UNREAD,
            {"patient_id": patient_id, "reader_id": transaction.actor.user_id},
        )
        thread = result.one()
        cursors = await transaction.connection.execute(
            SELECT_READ_CURSORS, {"patient_id": patient_id}
        )
        return ThreadResponse(
            id=thread.id,
            patient_id=patient_id,
            member_ids=[patient_id, *get_staff_ids(thread)],
            last_message_at=thread.last_message_at,
            unread_count=thread.unread_count,
            needs_reply=transaction.actor.role in STAFF_ROLES and thread.needs_reply_at is not None,
            read_until={cursor.reader_id: cursor.read_until for cursor in cursors},
        )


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
        items = [create_message_response(row) for row in rows[:limit]]
        next_cursor = encode_cursor(items[-1].sent_at, items[-1].id) if len(rows) > limit else None
        return MessagePage(items=items, next_cursor=next_cursor)


async def load_attachment(
    transaction: Transaction, patient_id: UUID, document_id: UUID
) -> AttachmentResponse:
    document = await find_stored_document(transaction, patient_id, document_id)
    if document is None:
        raise InvalidInputError(
            ErrorCode.INVALID_ATTACHMENT, "attachmentId is not a stored document of this patient"
        )
    return AttachmentResponse.model_validate(document)


def get_next_sent_at(now: datetime, last_message_at: datetime | None) -> datetime:
    """Return a whole millisecond after `last_message_at`, because JavaScript dates hold no less."""
    rounded_now = now.replace(microsecond=now.microsecond // 1000 * 1000)
    return max(rounded_now, (last_message_at or EPOCH) + MILLISECOND)


async def send_message(
    transaction: ActorTransaction, patient_id: UUID, request: MessageCreate
) -> MessageResponse:
    """Store a message. Repeating a clientId returns the stored message and changes nothing."""
    actor, connection = transaction.actor, transaction.connection
    # FOR UPDATE serializes sends, so messages commit in sent_at order and `after` misses none.
    thread = (await connection.execute(LOCK_THREAD, {"patient_id": patient_id})).first()
    if thread is None:
        raise AccessDeniedError(Access(AuditAction.CREATE, AuditResource.MESSAGE), patient_id)

    key = {"patient_id": patient_id, "sender_id": actor.user_id, "client_id": request.client_id}
    if rows := await fetch_rows(transaction, SELECT_MESSAGE_BY_CLIENT_ID, key):
        await authorize_patient_access(
            transaction, patient_id, AuditAction.READ, AuditResource.MESSAGE, rows[0]["id"]
        )
        return create_message_response(rows[0])

    message_id = uuid4()
    await authorize_patient_access(
        transaction, patient_id, AuditAction.CREATE, AuditResource.MESSAGE, message_id
    )
    await enforce_rate_limit(transaction, SEND_LIMIT, str(actor.user_id))
    sent_at = get_next_sent_at(transaction.now, thread.last_message_at)
    message = {
        **key,
        "id": message_id,
        "thread_id": thread.id,
        "sender_role": actor.role,
        "content": MessageContent(body=request.body, sender_name=actor.staff_name),
        "attachment_id": request.attachment_id,
        "sent_at": sent_at,
        "read_by": {},
    }
    result = await connection.execute(
        APPEND_MESSAGE,
        {
            **{f"new_{name}": value for name, value in message.items()},
            "awaits_reply_at": sent_at if actor.role is Role.PATIENT else None,
        },
    )
    if result.rowcount == 0:
        raise ConflictError(ErrorCode.INVALID_REQUEST, "clientId was used in another thread")

    response = create_message_response(message)
    if request.attachment_id:
        response.attachment = await load_attachment(transaction, patient_id, request.attachment_id)
    await announce_message(transaction, thread, message_id, sent_at)
    return response


async def announce_message(
    transaction: ActorTransaction, thread: AnyRow, message_id: UUID, sent_at: datetime
) -> None:
    is_from_patient = transaction.actor.role is Role.PATIENT
    await create_notifications(
        transaction,
        thread.patient_id,
        get_staff_ids(thread) if is_from_patient else [thread.patient_id],
        NotificationCategory.MESSAGES,
        Link(type=LinkType.THREAD, id=thread.patient_id),
    )
    payload = {"messageId": str(message_id), "sentAt": sent_at.isoformat()}
    await publish_thread_events(transaction, thread.patient_id, {"message:new": payload})


async def mark_messages_read(
    transaction: ActorTransaction, patient_id: UUID, sent_at: datetime
) -> None:
    reader_id = transaction.actor.user_id
    await authorize_patient_access(transaction, patient_id, AuditAction.READ, AuditResource.MESSAGE)
    thread = (await transaction.connection.execute(LOCK_THREAD, {"patient_id": patient_id})).one()
    read_until = min(sent_at, thread.last_message_at or EPOCH)
    cursor = await transaction.db.scalar(
        select(ReadCursor).filter_by(patient_id=patient_id, reader_id=reader_id)
    ) or ReadCursor(patient_id=patient_id, reader_id=reader_id, read_until=EPOCH)
    if read_until <= cursor.read_until:
        return

    receipt = func.jsonb_build_object(str(reader_id), transaction.now.isoformat())
    await transaction.connection.execute(
        update(Message)
        .where(
            Message.patient_id == patient_id,
            Message.sent_at > cursor.read_until,
            Message.sent_at <= read_until,
            Message.sender_id != reader_id,
        )
        .values(read_by=Message.read_by.concat(receipt))
    )
    cursor.read_until = read_until
    transaction.db.add(cursor)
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
        .where(Thread.patient_id == patient_id, Thread.needs_reply_at <= sent_at)
        .values(needs_reply_at=None)
    )
    await publish_thread_events(transaction, patient_id, {})
