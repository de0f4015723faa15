"""A client for the Firebase Cloud Messaging HTTP v1 API, authorized by a service account."""

import asyncio
import json
from datetime import timedelta
from functools import lru_cache

import httpx
import jwt
from pydantic import BaseModel, SecretStr

from app.core.settings import FcmSettings, ServiceUrl
from app.core.time import Clock
from app.features.notifications.content import PushMessage
from app.features.notifications.errors import InvalidDeviceTokenError, PushError

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=10)
# The channel that the app creates on Android.
CHANNEL_ID = "default"
# INVALID_ARGUMENT can only mean the token, because the rest of the message has a fixed shape.
INVALID_TOKEN_CODES = {"UNREGISTERED", "INVALID_ARGUMENT"}


class ServiceAccount(BaseModel):
    """The fields of Google's key file that the client uses."""

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: ServiceUrl


@lru_cache(maxsize=1)
def load_signing_key(private_key: str) -> jwt.Key:
    """Cached, because validating an RSA key blocks the event loop."""
    return jwt.Key.load(private_key, "RS256")


class FcmClient:
    """It keeps its first access token, which lasts an hour, so use one client per batch."""

    def __init__(self, settings: FcmSettings, http_client: httpx.AsyncClient, clock: Clock) -> None:
        self._settings = settings
        self._http_client = http_client
        self._clock = clock
        self._access_token_request: asyncio.Task[str] | None = None

    async def _request_access_token(self, account: ServiceAccount) -> str:
        now = self._clock()
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        key = load_signing_key(account.private_key.get_secret_value())
        assertion = jwt.encode(claims, key, algorithm="RS256")
        response = await self._http_client.post(
            account.token_uri, data={"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        )
        if not response.is_success:
            raise PushError(f"the OAuth token endpoint returned status={response.status_code}")
        return str(response.json()["access_token"])

    async def send_message(self, device_token: str, message: PushMessage) -> None:
        account = ServiceAccount.model_validate_json(
            self._settings.service_account.get_secret_value()
        )
        # Concurrent sends share one request, and also its failure.
        if self._access_token_request is None:
            self._access_token_request = asyncio.create_task(self._request_access_token(account))
        access_token = await self._access_token_request
        response = await self._http_client.post(
            f"{self._settings.url}/v1/projects/{account.project_id}/messages:send",
            headers={"Authorization": f"Bearer {access_token}"},
            json={
                "message": {
                    "token": device_token,
                    "notification": {"title": message.title, "body": message.text},
                    # expo-notifications parses this string into the notification's data.
                    "data": {"body": json.dumps(message.data)},
                    "android": {
                        "priority": "high",
                        "notification": {"channel_id": CHANNEL_ID, "tag": message.collapse_id},
                    },
                }
            },
        )
        if response.is_success:
            return
        details = response.json().get("error", {}).get("details", [])
        code = next((detail["errorCode"] for detail in details if "errorCode" in detail), None)
        error_type = InvalidDeviceTokenError if code in INVALID_TOKEN_CODES else PushError
        raise error_type(f"FCM returned status={response.status_code} errorCode={code}")
