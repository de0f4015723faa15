"""The staff member's tasks: by type, then earliest first."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Subquery, bindparam, func, select, tuple_

from app.core.actor import STAFF_ROLES
from app.db.pagination import decode_cursor, encode_cursor
from app.db.rows import Fields, fetch_rows
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_role
from app.features.accounts.authentication import Caller, begin_actor_transaction
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.billing.service import get_clinic_date
from app.features.tasks.queries import TASK_TYPES, build_task_union
from app.features.tasks.schemas import TaskCount, TaskPage

FIRST_PAGE_KEY = (-1, datetime(1970, 1, 1, tzinfo=UTC), UUID(int=0))


def build_page_select(tasks: Subquery) -> Select[*tuple[Any, ...]]:
    sort_key = (tasks.c.type_index, tasks.c.at, tasks.c.record_id)
    cursor_key = [bindparam(f"after_{column.name}", type_=column.type) for column in sort_key]
    page = (
        select(tasks)
        .where(tuple_(*sort_key) > tuple_(*cursor_key))
        .order_by(*sort_key)
        .limit(bindparam("limit"))
        .subquery()
    )
    # As a subquery of the page, the name is looked up only for the rows that are returned.
    patient_name = select(PatientProfile.full_name).filter_by(patient_id=page.c.patient_id)
    return select(page, patient_name.label("patient_name")).order_by(
        page.c.type_index, page.c.at, page.c.record_id
    )


SELECT_PAGE_BY_ROLE = {role: build_page_select(build_task_union(role)) for role in STAFF_ROLES}
SELECT_COUNT_BY_ROLE = {
    role: select(func.count()).select_from(build_task_union(role)) for role in STAFF_ROLES
}


def get_task_parameters(transaction: ActorTransaction) -> dict[str, object]:
    return {
        "staff_id": transaction.actor.user_id,
        "now": transaction.now,
        "clinic_date": get_clinic_date(transaction),
    }


def decode_task_cursor(cursor: str) -> tuple[int, datetime, UUID]:
    type_index, _, position = cursor.partition("_")
    return int(type_index), *decode_cursor(position)


def encode_task_cursor(row: Fields) -> str:
    return f"{row['type_index']}_{encode_cursor(row['at'], row['record_id'])}"


async def list_tasks(caller: Caller, cursor: str | None, limit: int) -> TaskPage:
    type_index, at, record_id = decode_task_cursor(cursor) if cursor else FIRST_PAGE_KEY
    async with begin_actor_transaction(caller) as transaction:
        authorize_role(transaction.actor, STAFF_ROLES)
        rows = await fetch_rows(
            transaction,
            SELECT_PAGE_BY_ROLE[transaction.actor.role],
            {
                **get_task_parameters(transaction),
                "after_type_index": type_index,
                "after_at": at,
                "after_record_id": record_id,
                "limit": limit + 1,
            },
        )
        patient_ids = [row["patient_id"] for row in rows[:limit]]
        access = Access(AuditAction.READ, AuditResource.TASKS)
        await write_audit_entries(transaction, patient_ids, access)

    items = [row | {"type": TASK_TYPES[row["type_index"]]} for row in rows[:limit]]
    next_cursor = encode_task_cursor(rows[limit - 1]) if len(rows) > limit else None
    return TaskPage.model_validate({"items": items, "next_cursor": next_cursor})


async def count_tasks(transaction: ActorTransaction) -> TaskCount:
    authorize_role(transaction.actor, STAFF_ROLES)
    result = await transaction.connection.execute(
        SELECT_COUNT_BY_ROLE[transaction.actor.role], get_task_parameters(transaction)
    )
    return TaskCount(task_count=result.scalar_one())
