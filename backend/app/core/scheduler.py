"""Runs periodic jobs. Each must be idempotent and safe to run in several processes at once."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.core.context import AppContext
from app.core.time import get_system_time


@dataclass(frozen=True)
class Job:
    function: Callable[[AppContext], Awaitable[None]]
    interval: timedelta


def create_scheduler(context: AppContext, jobs: Iterable[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            job.function,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=get_system_time(),
            misfire_grace_time=None,
            coalesce=True,
        )
    return scheduler
