"""The staff Inbox: every assigned patient, unread first, then by latest message."""

import unicodedata
from datetime import datetime
from uuid import UUID

from sqlalchemy import Boolean, DateTime, Uuid, and_, bindparam, func, or_, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.actor import STAFF_ROLES
from app.db.pagination import EPOCH, decode_cursor, encode_cursor
from app.db.rows import Fields, fetch_rows
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_role, build_assignment_filter
from app.features.accounts.authentication import Caller, begin_actor_transaction
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.documents.models import Document
from app.features.messages.models import Message, Thread
from app.features.messages.queries import HAS_UNREAD_FOR_STAFF, READER_ID, UNREAD_COUNT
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

SELECT_ASSIGNED_THREADS = (
    select(Thread.patient_id).join(PatientProfile).where(build_assignment_filter(READER_ID))
)
SELECT_NAMES = select(PatientProfile.patient_id, PatientProfile.full_name).where(
    build_assignment_filter(READER_ID)
)
SELECT_COUNTS = SELECT_ASSIGNED_THREADS.with_only_columns(
    func.count().filter(HAS_UNREAD_FOR_STAFF).label("unread_thread_count"),
    func.count().filter(Thread.needs_reply).label("needs_reply_count"),
    maintain_column_froms=True,
)
SORT_KEY = (
    HAS_UNREAD_FOR_STAFF.label("has_unread"),
    func.coalesce(Thread.last_message_at, EPOCH).label("activity_at"),
    Thread.patient_id,
)
CURSOR_KEY = (
    bindparam("cursor_has_unread", type_=Boolean),
    bindparam("cursor_activity_at", type_=DateTime(timezone=True)),
    bindparam("cursor_patient_id", type_=Uuid),
)
MATCHING_IDS = bindparam("matching_ids", type_=ARRAY(Uuid))
# A filter whose parameter is null or false keeps every thread.
PAGE = (
    SELECT_ASSIGNED_THREADS.with_only_columns(
        *SORT_KEY,
        PatientProfile.full_name,
        PatientProfile.status,
        UNREAD_COUNT.label("unread_count"),
        Thread.needs_reply,
    )
    .where(
        or_(MATCHING_IDS.is_(None), Thread.patient_id.in_(select(func.unnest(MATCHING_IDS)))),
        or_(~bindparam("only_needs_reply", type_=Boolean), Thread.needs_reply),
        or_(CURSOR_KEY[0].is_(None), tuple_(*SORT_KEY) < tuple_(*CURSOR_KEY)),
    )
    .order_by(*(column.desc() for column in SORT_KEY))
    .limit(bindparam("limit"))
    .subquery()
)
SELECT_PAGE = (
    select(
        PAGE,
        Message.sender_id,
        Message.sender_role,
        Message.content,
        Message.sent_at,
        Document.title.label("attachment_title"),
    )
    .outerjoin_from(
        PAGE,
        Message,
        and_(Message.patient_id == PAGE.c.patient_id, Message.sent_at == PAGE.c.activity_at),
    )
    .outerjoin(Document, Document.id == Message.attachment_id)
    .order_by(PAGE.c.has_unread.desc(), PAGE.c.activity_at.desc(), PAGE.c.patient_id.desc())
)


def normalize_for_search(text: str) -> str:
    return unicodedata.normalize("NFKD", text.casefold()).translate(SEARCH_TABLE)


def matches_search(full_name: str, words: list[str]) -> bool:
    normalized_name = normalize_for_search(full_name)
    return all(word in normalized_name for word in words)


def create_inbox_row(row: Fields) -> InboxRow:
    preview: MessagePreview | None = None
    if content := row["content"]:
        preview = {
            "sender_id": row["sender_id"],
            "sender_role": row["sender_role"],
            "sender_name": content.sender_name,
            "text": content.body[:PREVIEW_LENGTH],
            "attachment_title": row["attachment_title"],
            "sent_at": row["sent_at"],
        }
    return {
        "patient_id": row["patient_id"],
        "full_name": row["full_name"],
        "status": row["status"],
        "unread_count": row["unread_count"],
        "needs_reply": row["needs_reply"],
        "last_message": preview,
    }


async def find_matching_ids(transaction: ActorTransaction, term: str) -> list[UUID] | None:
    """Return None for an empty term. Names are encrypted, so SQL cannot match them."""
    words = normalize_for_search(term).split()
    if not words:
        return None
    names = await transaction.connection.execute(
        SELECT_NAMES, {"reader_id": transaction.actor.user_id}
    )
    return [patient_id for patient_id, name in names.all() if matches_search(name, words)]


def decode_inbox_cursor(cursor: str) -> tuple[bool, datetime, UUID]:
    has_unread, _, position = cursor.partition("_")
    return has_unread == "1", *decode_cursor(position)


def encode_inbox_cursor(row: Fields) -> str:
    return f"{row['has_unread']:d}_{encode_cursor(row['activity_at'], row['patient_id'])}"


async def fetch_inbox_rows(transaction: ActorTransaction, search: InboxSearch) -> list[Fields]:
    """Return the page's rows, and the first of the next page if there is one."""
    has_unread, activity_at, patient_id = (
        decode_inbox_cursor(search.cursor) if search.cursor else (None, None, None)
    )
    parameters = {
        "reader_id": transaction.actor.user_id,
        "matching_ids": await find_matching_ids(transaction, search.term),
        "only_needs_reply": search.needs_reply,
        "cursor_has_unread": has_unread,
        "cursor_activity_at": activity_at,
        "cursor_patient_id": patient_id,
        "limit": search.limit + 1,
    }
    return await fetch_rows(transaction, SELECT_PAGE, parameters)


async def search_inbox(caller: Caller, search: InboxSearch) -> InboxPage:
    async with begin_actor_transaction(caller) as transaction:
        authorize_role(transaction.actor, STAFF_ROLES)
        rows = await fetch_inbox_rows(transaction, search)
        items = [create_inbox_row(row) for row in rows[: search.limit]]
        access = Access(AuditAction.READ, AuditResource.INBOX)
        await write_audit_entries(transaction, [item["patient_id"] for item in items], access)
    next_cursor = encode_inbox_cursor(rows[search.limit - 1]) if len(rows) > search.limit else None
    return InboxPage(items=items, next_cursor=next_cursor)


async def count_inbox_threads(transaction: ActorTransaction) -> InboxCounts:
    authorize_role(transaction.actor, STAFF_ROLES)
    result = await transaction.connection.execute(
        SELECT_COUNTS, {"reader_id": transaction.actor.user_id}
    )
    return InboxCounts.model_validate(result.one())
