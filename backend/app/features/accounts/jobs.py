from datetime import timedelta

from sqlalchemy import delete

from app.core.context import AppContext
from app.core.scheduler import Job
from app.db.rate_limits import RateLimitCounter
from app.db.transaction import begin_restricted_transaction
from app.features.accounts.models import SignInCode, UserSession


async def delete_expired_rows(context: AppContext) -> None:
    async with begin_restricted_transaction(context) as transaction:
        for column in (SignInCode.expires_at, UserSession.expires_at, RateLimitCounter.window_end):
            await transaction.db.execute(delete(column.class_).where(column <= transaction.now))


JOBS = [Job(delete_expired_rows, timedelta(minutes=5))]
