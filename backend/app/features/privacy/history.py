"""A patient's audit entries, grouped by day and actor.

A page covers PAGE_DAY_COUNT days, so its cost does not grow with the length of the history.
"""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, Row, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.actor import Role
from app.core.time import get_local_date
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.audit.models import AuditAction, AuditEntry, AuditResource
from app.features.privacy.access import authorize_own_access
from app.features.privacy.schemas import AccessActivity, AccessGroup, AccessGroupPage, ActorKind

PAGE_DAY_COUNT = 14

IS_ABOUT_PATIENT = AuditEntry.patient_id == bindparam("patient_id")
IS_BY_OTHER_PATIENT = (AuditEntry.actor_role == Role.PATIENT) & (
    AuditEntry.actor_id != AuditEntry.patient_id
)
SELECT_LATEST_TIME = select(func.max(AuditEntry.at)).where(IS_ABOUT_PATIENT)

# The day boundaries come from Python, because PostgreSQL may lack aliases such as Asia/Calcutta.
DAY_NUMBER = func.width_bucket(
    AuditEntry.at, bindparam("day_starts", type_=ARRAY(DateTime(timezone=True)))
)
GROUP_COLUMNS = (
    DAY_NUMBER.label("day_number"),
    # Another patient stays anonymous.
    case((IS_BY_OTHER_PATIENT, None), else_=AuditEntry.actor_id).label("visible_actor_id"),
    AuditEntry.actor_role,
    AuditEntry.action,
    AuditEntry.resource,
    AuditEntry.is_refused,
)
ACTIVITIES = (
    select(
        *GROUP_COLUMNS,
        func.count().label("entry_count"),
        func.min(AuditEntry.at).label("first_at"),
        func.max(AuditEntry.at).label("last_at"),
    )
    .where(IS_ABOUT_PATIENT, AuditEntry.at >= bindparam("start"), AuditEntry.at < bindparam("end"))
    .group_by(*GROUP_COLUMNS)
    .subquery()
)
SELECT_ACTIVITIES = (
    select(ACTIVITIES, UserAccount.staff_name)
    .outerjoin_from(ACTIVITIES, UserAccount, UserAccount.id == ACTIVITIES.c.visible_actor_id)
    .order_by(ACTIVITIES.c.last_at.desc(), ACTIVITIES.c.resource, ACTIVITIES.c.action)
)


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def get_actor_kind(row: Row[Any]) -> ActorKind:
    if row.actor_role is None:
        return ActorKind.SYSTEM
    if row.actor_role is Role.PATIENT:
        return ActorKind.SELF if row.visible_actor_id else ActorKind.OTHER_PATIENT
    return ActorKind(row.actor_role)


async def find_latest_day(
    transaction: Transaction, patient_id: UUID, time_zone: str, before: datetime | None = None
) -> date | None:
    statement = SELECT_LATEST_TIME.where(AuditEntry.at < before) if before else SELECT_LATEST_TIME
    latest_time = await transaction.connection.scalar(statement, {"patient_id": patient_id})
    return get_local_date(latest_time, time_zone) if latest_time else None


async def fetch_history_page(
    transaction: Transaction, patient_id: UUID, last_day: date | None
) -> AccessGroupPage:
    """Return the groups of the days up to `last_day`, latest first. The caller authorizes."""
    time_zone = (await transaction.db.get_one(PatientProfile, patient_id)).time_zone
    last_day = last_day or await find_latest_day(transaction, patient_id, time_zone)
    if last_day is None:
        return AccessGroupPage(items=[], next_cursor=None)

    days = [last_day - timedelta(days=offset) for offset in reversed(range(PAGE_DAY_COUNT))]
    day_starts = [get_day_start(day, time_zone) for day in days]
    end = get_day_start(last_day + timedelta(days=1), time_zone)
    rows = await transaction.connection.execute(
        SELECT_ACTIVITIES,
        {"patient_id": patient_id, "day_starts": day_starts, "start": day_starts[0], "end": end},
    )
    groups: dict[str, AccessGroup] = {}
    for row in rows:
        day, actor_kind = days[row.day_number - 1], get_actor_kind(row)
        group_id = f"{day}_{row.visible_actor_id or actor_kind}"
        if group_id not in groups:
            groups[group_id] = AccessGroup(
                id=group_id,
                day=day,
                actor_kind=actor_kind,
                staff_name=row.staff_name,
                activities=[],
            )
        groups[group_id].activities.append(AccessActivity.model_validate(row))

    next_day = await find_latest_day(transaction, patient_id, time_zone, before=day_starts[0])
    return AccessGroupPage(
        items=list(groups.values()), next_cursor=next_day.isoformat() if next_day else None
    )


async def fetch_full_history(transaction: Transaction, patient_id: UUID) -> list[AccessGroup]:
    page = await fetch_history_page(transaction, patient_id, None)
    groups = page.items
    while page.next_cursor:
        last_day = date.fromisoformat(page.next_cursor)
        page = await fetch_history_page(transaction, patient_id, last_day)
        groups += page.items
    return groups


async def list_access_history(
    transaction: ActorTransaction, last_day: date | None
) -> AccessGroupPage:
    patient_id = await authorize_own_access(
        transaction, AuditAction.READ, AuditResource.ACCESS_HISTORY
    )
    return await fetch_history_page(transaction, patient_id, last_day)
