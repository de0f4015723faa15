"""Appends a message to a patient's thread, once per clientId."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Boolean, DateTime, bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.db.rows import Fields, fetch_rows
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_patient_access
from app.features.accounts.actors import PatientAccess
from app.features.accounts.authentication import Caller, begin_actor_transaction
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access
from app.features.documents.service import find_stored_document
from app.features.messages.events import publish_thread_events
from app.features.messages.models import Message, MessageContent, Thread
from app.features.messages.schemas import AttachmentResponse, MessageCreate, MessageResponse
from app.features.messages.service import SELECT_MESSAGES, create_message_response, get_staff_ids
from app.features.notifications.models import LinkType, NotificationCategory
from app.features.notifications.schemas import Link
from app.features.notifications.service import create_notifications

SEND_LIMIT = RateLimit("messages_per_user", 60, timedelta(minutes=1))

IS_FROM_PATIENT = bindparam("is_from_patient", type_=Boolean)
NEXT_SENT_AT = func.greatest(
    bindparam("now", type_=DateTime(timezone=True)),
    Thread.last_message_at + timedelta(milliseconds=1),
)
# The row lock serializes sends, so messages commit in sent_at order and `after` misses none.
THREAD = (
    update(Thread)
    .where(
        Thread.patient_id == bindparam("new_patient_id"),
        PatientProfile.patient_id == Thread.patient_id,
    )
    .values(
        last_message_at=NEXT_SENT_AT,
        last_patient_message_at=case(
            (IS_FROM_PATIENT, NEXT_SENT_AT), else_=Thread.last_patient_message_at
        ),
        needs_reply=IS_FROM_PATIENT,
    )
    .returning(
        Thread.id.label("thread_id"),
        Thread.last_message_at.label("sent_at"),
        PatientProfile.assigned_doctor_id,
        PatientProfile.coordinator_id,
    )
    .cte()
)
NEW_MESSAGE = select(
    *(
        THREAD.c.get(column.name, bindparam(f"new_{column.name}", type_=column.type))
        for column in Message.__table__.columns
    )
)
INSERTED_MESSAGE = (
    insert(Message)
    .from_select(list(Message.__table__.columns), NEW_MESSAGE)
    .on_conflict_do_nothing(index_elements=["sender_id", "client_id"])
    .returning(Message.id)
    .cte()
)
# It returns no row when the clientId was used before.
APPEND_MESSAGE = select(THREAD).where(select(INSERTED_MESSAGE).exists())
SELECT_MESSAGE_BY_CLIENT_ID = SELECT_MESSAGES.where(
    Message.patient_id == bindparam("patient_id"),
    Message.sender_id == bindparam("sender_id"),
    Message.client_id == bindparam("client_id"),
)


class DuplicateClientIdError(Exception):
    """Rolls back the thread's update and the audit entry of the creation."""


def truncate_to_millisecond(instant: datetime) -> datetime:
    """The app sends a sentAt back as a position, and its dates have millisecond precision."""
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


async def load_attachment(
    transaction: Transaction, patient_id: UUID, document_id: UUID
) -> AttachmentResponse:
    document = await find_stored_document(transaction, patient_id, document_id)
    if document is None:
        raise InvalidInputError(
            ErrorCode.INVALID_ATTACHMENT, "attachmentId is not a stored document of this patient"
        )
    return AttachmentResponse.model_validate(document)


async def announce_message(transaction: Transaction, message: Fields) -> None:
    patient_id = message["patient_id"]
    await create_notifications(
        transaction,
        patient_id,
        get_staff_ids(message) if message["sender_role"] is Role.PATIENT else [patient_id],
        NotificationCategory.MESSAGES,
        Link(type=LinkType.THREAD, id=patient_id),
    )
    payload = {"messageId": str(message["id"]), "sentAt": message["sent_at"].isoformat()}
    await publish_thread_events(transaction, patient_id, {"message:new": payload})


async def append_message(
    transaction: ActorTransaction, patient_id: UUID, message_id: UUID, request: MessageCreate
) -> MessageResponse:
    actor = transaction.actor
    message: Fields = {
        "id": message_id,
        "patient_id": patient_id,
        "sender_id": actor.user_id,
        "sender_role": actor.role,
        "client_id": request.client_id,
        "content": MessageContent(body=request.body, sender_name=actor.staff_name),
        "attachment_id": request.attachment_id,
        "read_by": {},
    }
    parameters = {
        **{f"new_{name}": value for name, value in message.items()},
        "now": truncate_to_millisecond(transaction.now),
        "is_from_patient": actor.role is Role.PATIENT,
    }
    rows = await fetch_rows(transaction, APPEND_MESSAGE, parameters)
    if not rows:
        raise DuplicateClientIdError
    message |= rows[0]
    await enforce_rate_limit(transaction, SEND_LIMIT, str(actor.user_id))

    response = create_message_response(message)
    if request.attachment_id:
        response["attachment"] = await load_attachment(
            transaction, patient_id, request.attachment_id
        )
    await announce_message(transaction, message)
    return response


async def get_sent_message(
    transaction: ActorTransaction, patient_id: UUID, client_id: str
) -> MessageResponse:
    key = {"patient_id": patient_id, "sender_id": transaction.actor.user_id, "client_id": client_id}
    rows = await fetch_rows(transaction, SELECT_MESSAGE_BY_CLIENT_ID, key)
    message_id = rows[0]["id"] if rows else None
    await authorize_patient_access(
        transaction, patient_id, AuditAction.READ, AuditResource.MESSAGE, message_id
    )
    if not rows:
        raise ConflictError(ErrorCode.INVALID_REQUEST, "clientId was used in another thread")
    return create_message_response(rows[0])


async def send_message(caller: Caller, patient_id: UUID, request: MessageCreate) -> MessageResponse:
    """Store a message. Repeating a clientId returns the stored message and changes nothing."""
    message_id = uuid4()
    access = Access(AuditAction.CREATE, AuditResource.MESSAGE, message_id)
    with suppress(DuplicateClientIdError):
        async with begin_actor_transaction(
            caller, PatientAccess(patient_id, access)
        ) as transaction:
            return await append_message(transaction, patient_id, message_id, request)
    async with begin_actor_transaction(caller) as transaction:
        return await get_sent_message(transaction, patient_id, request.client_id)
