"""The staff Inbox: every assigned patient, unread first, then by latest message."""

import unicodedata
from typing import Any

from sqlalchemy import Row, and_, any_, bindparam, func, select, tuple_

from app.core.actor import STAFF_ROLES
from app.db.pagination import EPOCH, decode_cursor, encode_cursor
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_role, build_assignment_filter
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.documents.models import Document
from app.features.messages.models import Message, Thread
from app.features.messages.queries import HAS_UNREAD, READER_ID, UNREAD_COUNT
from app.features.messages.schemas import (
    InboxCounts,
    InboxPage,
    InboxRow,
    InboxSearch,
    MessagePreview,
)

PREVIEW_LENGTH = 120
# The block of accents that NFKD splits from Latin letters. Indic vowel signs lie outside it.
ACCENT_REMOVAL_TABLE = dict.fromkeys(range(0x0300, 0x0370))
# Letters with a stroke have no decomposition, and keyboards differ in their apostrophe.
SEARCH_TABLE = ACCENT_REMOVAL_TABLE | str.maketrans("øłđı’", "oldi'")

NEEDS_REPLY = Thread.needs_reply_at.is_not(None)
SELECT_ASSIGNED_THREADS = (
    select(Thread.patient_id).join(PatientProfile).where(build_assignment_filter(READER_ID))
)
SELECT_NAMES = SELECT_ASSIGNED_THREADS.add_columns(PatientProfile.full_name)
SELECT_COUNTS = SELECT_ASSIGNED_THREADS.with_only_columns(
    func.count().filter(HAS_UNREAD).label("unread_thread_count"),
    func.count().filter(NEEDS_REPLY).label("needs_reply_count"),
    maintain_column_froms=True,
)
SORT_KEY = (
    HAS_UNREAD.label("has_unread"),
    func.coalesce(Thread.last_message_at, EPOCH).label("activity_at"),
    Thread.patient_id,
)
SELECT_SORT_KEYS = SELECT_ASSIGNED_THREADS.with_only_columns(*SORT_KEY).order_by(
    *(column.desc() for column in SORT_KEY)
)
SELECT_ROWS = (
    select(
        Thread.patient_id,
        PatientProfile.full_name,
        PatientProfile.status,
        UNREAD_COUNT.label("unread_count"),
        NEEDS_REPLY.label("needs_reply"),
        Message.sender_id,
        Message.sender_role,
        Message.content,
        Message.sent_at,
        Document.title,
    )
    .join_from(Thread, PatientProfile)
    .outerjoin(
        Message,
        and_(Message.patient_id == Thread.patient_id, Message.sent_at == Thread.last_message_at),
    )
    .outerjoin(Document, Document.id == Message.attachment_id)
    .where(Thread.patient_id == any_(bindparam("patient_ids")))
)


def normalize_for_search(text: str) -> str:
    return unicodedata.normalize("NFKD", text.casefold()).translate(SEARCH_TABLE)


def matches_search(full_name: str, words: list[str]) -> bool:
    normalized_name = normalize_for_search(full_name)
    return all(word in normalized_name for word in words)


def create_inbox_row(row: Row[*tuple[Any, ...]]) -> InboxRow:
    preview = row.content and MessagePreview(
        sender_id=row.sender_id,
        sender_role=row.sender_role,
        sender_name=row.content.sender_name,
        text=row.content.body[:PREVIEW_LENGTH],
        attachment_title=row.title,
        sent_at=row.sent_at,
    )
    return InboxRow(
        patient_id=row.patient_id,
        full_name=row.full_name,
        status=row.status,
        unread_count=row.unread_count,
        needs_reply=row.needs_reply,
        last_message=preview,
    )


async def search_inbox(transaction: ActorTransaction, search: InboxSearch) -> InboxPage:
    authorize_role(transaction.actor, STAFF_ROLES)
    connection = transaction.connection
    parameters = {"reader_id": transaction.actor.user_id}

    statement = SELECT_SORT_KEYS.limit(search.limit + 1)
    if words := normalize_for_search(search.term).split():
        # Names are encrypted, so they are matched here instead of in SQL.
        names = await connection.execute(SELECT_NAMES, parameters)
        matching_ids = [patient_id for patient_id, name in names if matches_search(name, words)]
        statement = statement.where(Thread.patient_id.in_(matching_ids))
    if search.needs_reply:
        statement = statement.where(NEEDS_REPLY)
    if search.cursor:
        has_unread, _, position = search.cursor.partition("_")
        statement = statement.where(
            tuple_(*SORT_KEY) < (has_unread == "1", *decode_cursor(position))
        )
    keys = (await connection.execute(statement, parameters)).all()

    patient_ids = [key.patient_id for key in keys[: search.limit]]
    rows = await connection.execute(SELECT_ROWS, {**parameters, "patient_ids": patient_ids})
    items = sorted(map(create_inbox_row, rows), key=lambda row: patient_ids.index(row.patient_id))
    await write_audit_entries(
        transaction, patient_ids, Access(AuditAction.READ, AuditResource.INBOX)
    )

    next_cursor = None
    if len(keys) > search.limit:
        last = keys[search.limit - 1]
        next_cursor = f"{last.has_unread:d}_{encode_cursor(last.activity_at, last.patient_id)}"
    return InboxPage(items=items, next_cursor=next_cursor)


async def count_inbox_threads(transaction: ActorTransaction) -> InboxCounts:
    authorize_role(transaction.actor, STAFF_ROLES)
    result = await transaction.connection.execute(
        SELECT_COUNTS, {"reader_id": transaction.actor.user_id}
    )
    return InboxCounts.model_validate(result.one())
