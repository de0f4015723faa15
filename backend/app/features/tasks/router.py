from typing import Annotated

from fastapi import APIRouter, Query

from app.db.pagination import DEFAULT_PAGE_SIZE, PageSize
from app.features.accounts.authentication import RequestCaller, RequestTransaction
from app.features.tasks import service
from app.features.tasks.schemas import TaskCount, TaskPage

router = APIRouter(tags=["tasks"])

TaskCursor = Annotated[str | None, Query(pattern=r"^[0-9]{1,2}_[0-9]{1,16}_[0-9a-f]{32}$")]


@router.get("/tasks")
async def list_tasks(
    caller: RequestCaller, cursor: TaskCursor = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> TaskPage:
    """List what waits for the actor, by type and then earliest first."""
    return await service.list_tasks(caller, cursor, limit)


@router.get("/tasks/count")
async def count_tasks(transaction: RequestTransaction) -> TaskCount:
    return await service.count_tasks(transaction)
