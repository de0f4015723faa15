"""Reads the feed, and handles the posts that staff write."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Row, Uuid, bindparam, select, tuple_, update

from app.core.actor import STAFF_ROLES, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError
from app.db.pagination import decode_cursor, encode_cursor
from app.db.tombstones import delete_record, require_not_deleted
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import (
    authorize_creation,
    authorize_patient_access,
    authorize_record_access,
)
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.events import publish_patient_update
from app.features.accounts.models import UserAccount
from app.features.audit.models import AuditAction, AuditResource
from app.features.notifications.schemas import Link
from app.features.updates.links import validate_link
from app.features.updates.models import Update
from app.features.updates.schemas import PostCreate, UpdatePage, UpdateResponse
from app.features.updates.service import create_update

FIRST_PAGE_KEY = (datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))

SELECT_UPDATES = (
    select(*Update.__table__.columns, UserAccount.staff_name)
    .outerjoin_from(Update, UserAccount, UserAccount.id == Update.author_id)
    .where(Update.patient_id == bindparam("patient_id"))
)
SELECT_UPDATE_PAGE = (
    SELECT_UPDATES.where(
        tuple_(Update.created_at, Update.id)
        < tuple_(
            bindparam("before_created_at", type_=DateTime(timezone=True)),
            bindparam("before_id", type_=Uuid),
        )
    )
    .order_by(Update.created_at.desc(), Update.id.desc())
    .limit(bindparam("limit"))
)
SELECT_POST = SELECT_UPDATES.where(Update.client_id == bindparam("client_id"))


def create_update_response(row: Row[*tuple[Any, ...]]) -> UpdateResponse:
    return UpdateResponse(
        id=row.id,
        patient_id=row.patient_id,
        author_id=row.author_id,
        author_name=row.staff_name,
        is_post=row.client_id is not None,
        title=row.title,
        body=row.body,
        link=Link(type=row.link_type, id=row.link_id) if row.link_type else None,
        created_at=row.created_at,
        read_at=row.read_at,
    )


async def load_updates(
    transaction: Transaction, patient_id: UUID, limit: int, cursor: str | None = None
) -> list[UpdateResponse]:
    """Return the latest entries before `cursor`. The caller authorizes."""
    created_at, update_id = decode_cursor(cursor) if cursor else FIRST_PAGE_KEY
    rows = await transaction.connection.execute(
        SELECT_UPDATE_PAGE,
        {
            "patient_id": patient_id,
            "before_created_at": created_at,
            "before_id": update_id,
            "limit": limit,
        },
    )
    return [create_update_response(row) for row in rows]


async def list_updates(
    caller: Caller, patient_id: UUID, cursor: str | None, limit: int
) -> UpdatePage:
    async with begin_patient_read(caller, patient_id, AuditResource.UPDATE) as transaction:
        updates = await load_updates(transaction, patient_id, limit + 1, cursor)
        items = updates[:limit]
        has_next_page = len(updates) > limit
        next_cursor = encode_cursor(items[-1].created_at, items[-1].id) if has_next_page else None
        return UpdatePage(items=items, next_cursor=next_cursor)


async def mark_updates_read(
    transaction: ActorTransaction, patient_id: UUID, update_ids: list[UUID]
) -> None:
    await authorize_patient_access(
        transaction, patient_id, AuditAction.READ, AuditResource.UPDATE, roles={Role.PATIENT}
    )
    result = await transaction.connection.execute(
        update(Update)
        .where(Update.patient_id == patient_id, Update.id.in_(update_ids), Update.read_at.is_(None))
        .values(read_at=transaction.now)
    )
    if result.rowcount:
        await publish_patient_update(transaction, patient_id)


async def create_post(
    transaction: ActorTransaction, patient_id: UUID, request: PostCreate
) -> UpdateResponse:
    """Add a post. Repeating a clientId returns the stored post and changes nothing."""
    update_id = uuid4()
    key = {"patient_id": patient_id, "client_id": request.client_id}
    stored_id = await authorize_creation(
        transaction,
        patient_id,
        AuditResource.UPDATE,
        update_id,
        select(Update.id).filter_by(**key).with_for_update(read=True, key_share=True),
        roles=STAFF_ROLES,
    )
    if stored_id is None:
        await require_not_deleted(transaction, Update, patient_id, request.client_id)
        if request.link:
            await validate_link(transaction, patient_id, request.link)
        await create_update(
            transaction,
            patient_id,
            request.title,
            request.body,
            link=request.link,
            update_id=update_id,
            client_id=request.client_id,
        )
        await publish_patient_update(transaction, patient_id)
    return create_update_response((await transaction.connection.execute(SELECT_POST, key)).one())


async def withdraw_post(transaction: ActorTransaction, update_id: UUID) -> None:
    post = await authorize_record_access(
        transaction, Update, update_id, AuditAction.DELETE, AuditResource.UPDATE, roles=STAFF_ROLES
    )
    if post.client_id is None or post.author_id != transaction.actor.user_id:
        raise ConflictError(ErrorCode.NOT_AUTHOR, "only a post's author can withdraw it")
    await delete_record(transaction, post, post.client_id)
    await publish_patient_update(transaction, post.patient_id)
