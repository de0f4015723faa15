from uuid import uuid4

from app.db.transaction import begin_system_transaction
from app.features.notifications.service import create_reminder


async def register_token(user, platform="android", token=None):
    token = token or uuid4().hex
    body = {"platform": platform, "token": token}
    (await user.client.put("/me/push-token", json=body)).raise_for_status()
    return token


async def set_category(user, category, is_enabled):
    url = f"/me/notification-settings/{category}"
    (await user.client.put(url, json={"isEnabled": is_enabled})).raise_for_status()


async def queue_reminder(context, patient):
    async with begin_system_transaction(context) as transaction:
        await create_reminder(transaction, patient.id, uuid4())
