from fastapi import APIRouter

from app.features.accounts.authentication import RequestTransaction
from app.features.notifications import preferences
from app.features.notifications.models import NotificationCategory
from app.features.notifications.schemas import (
    NotificationSettingsResponse,
    NotificationToggle,
    PushTokenRequest,
)

router = APIRouter(tags=["notifications"])


@router.put("/me/push-token", status_code=204)
async def register_push_token(transaction: RequestTransaction, body: PushTokenRequest) -> None:
    await preferences.register_push_token(transaction, body)


@router.get("/me/notification-settings")
async def get_notification_settings(
    transaction: RequestTransaction,
) -> NotificationSettingsResponse:
    return await preferences.get_notification_settings(transaction)


@router.put("/me/notification-settings/{category}", status_code=204)
async def set_notification_category(
    transaction: RequestTransaction, category: NotificationCategory, body: NotificationToggle
) -> None:
    await preferences.set_category_enabled(transaction, category, body.is_enabled)
