"""Where a user's notifications go, and which categories they receive."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.db.transaction import ActorTransaction
from app.features.notifications.models import NotificationCategory, NotificationOptOut, PushToken
from app.features.notifications.schemas import NotificationSettingsResponse, PushTokenRequest


async def register_push_token(transaction: ActorTransaction, request: PushTokenRequest) -> None:
    """Make `request.token` the session's only token, taking it from any other session.

    A sign-out while offline leaves its session alive, and it must not reach the next user's phone.
    """
    session_id = transaction.actor.session_id
    values = {"session_id": session_id, "platform": request.platform}
    await transaction.db.execute(delete(PushToken).filter_by(session_id=session_id))
    await transaction.db.execute(
        insert(PushToken)
        .values(token=request.token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )


async def get_notification_settings(transaction: ActorTransaction) -> NotificationSettingsResponse:
    categories = await transaction.db.scalars(
        select(NotificationOptOut.category).filter_by(user_id=transaction.actor.user_id)
    )
    return NotificationSettingsResponse(disabled_categories=sorted(categories))


async def set_category_enabled(
    transaction: ActorTransaction, category: NotificationCategory, is_enabled: bool
) -> None:
    key = {"user_id": transaction.actor.user_id, "category": category}
    await transaction.db.execute(
        delete(NotificationOptOut).filter_by(**key)
        if is_enabled
        else insert(NotificationOptOut).values(key).on_conflict_do_nothing()
    )
