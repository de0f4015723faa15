"""A client for the Apple Push Notification service, with token-based authentication."""

from functools import lru_cache

import httpx
import jwt

from app.core.settings import ApnsSettings
from app.core.time import Clock
from app.features.notifications.content import PushMessage
from app.features.notifications.errors import InvalidDeviceTokenError, PushError

# APNs refuses a provider token that is over an hour old, or renewed within 20 minutes.
PROVIDER_TOKEN_LIFETIME_SECONDS = 30 * 60
INVALID_TOKEN_REASONS = {"BadDeviceToken", "ExpiredToken", "Unregistered"}


@lru_cache(maxsize=1)
def sign_provider_token(team_id: str, key_id: str, private_key: str, issued_at: int) -> str:
    claims = {"iss": team_id, "iat": issued_at}
    return jwt.encode(
        claims, jwt.Key.load(private_key, "ES256"), algorithm="ES256", headers={"kid": key_id}
    )


class ApnsClient:
    def __init__(
        self, settings: ApnsSettings, http_client: httpx.AsyncClient, clock: Clock
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock

    def _get_provider_token(self) -> str:
        timestamp = int(self._clock().timestamp())
        return sign_provider_token(
            self._settings.team_id,
            self._settings.key_id,
            self._settings.private_key.get_secret_value(),
            issued_at=timestamp - timestamp % PROVIDER_TOKEN_LIFETIME_SECONDS,
        )

    async def send_message(self, device_token: str, message: PushMessage) -> None:
        response = await self._http_client.post(
            f"{self._settings.url}/3/device/{device_token}",
            headers={
                "authorization": f"bearer {self._get_provider_token()}",
                "apns-topic": self._settings.topic,
                "apns-push-type": "alert",
                "apns-collapse-id": message.collapse_id,
            },
            json={
                "aps": {
                    "alert": {"title": message.title, "body": message.text},
                    "sound": "default",
                },
                # expo-notifications passes this object to the app as the notification's data.
                "body": message.data,
            },
        )
        if response.is_success:
            return
        reason = response.json().get("reason")
        error_type = InvalidDeviceTokenError if reason in INVALID_TOKEN_REASONS else PushError
        raise error_type(f"APNs returned status={response.status_code} reason={reason}")
