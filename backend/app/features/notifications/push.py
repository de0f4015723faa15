"""Sends a push message through the service of the phone's platform."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
import jwt

from app.core.http import create_http_client
from app.core.settings import Settings
from app.core.time import Clock, get_system_time
from app.features.notifications.apns import ApnsClient
from app.features.notifications.content import PushMessage
from app.features.notifications.errors import InvalidDeviceTokenError, PushError
from app.features.notifications.fcm import FcmClient
from app.features.notifications.models import PushPlatform

PUSH_TIMEOUT_SECONDS = 10
# It is not a valid token on either platform, so no phone receives the probe.
PROBE_TOKEN = "configuration-check"
PROBE_MESSAGE = PushMessage(title="Anara", text="Configuration check", data={}, collapse_id="probe")

PushClient = ApnsClient | FcmClient


@asynccontextmanager
async def open_push_clients(
    settings: Settings, clock: Clock
) -> AsyncIterator[dict[PushPlatform, PushClient]]:
    """Yield a client for each platform that is configured."""
    async with create_http_client(PUSH_TIMEOUT_SECONDS) as http_client:
        clients: dict[PushPlatform, PushClient] = {}
        if settings.apns:
            clients[PushPlatform.IOS] = ApnsClient(settings.apns, http_client, clock)
        if settings.fcm:
            clients[PushPlatform.ANDROID] = FcmClient(settings.fcm, http_client, clock)
        yield clients


async def send_push(client: PushClient, device_token: str, message: PushMessage) -> None:
    """Send `message`, and report every kind of failure as a PushError."""
    try:
        await client.send_message(device_token, message)
    # The original messages are left out: they can quote the device token or the key.
    except httpx.HTTPError as error:
        raise PushError(f"the request failed with {type(error).__name__}") from error
    except (jwt.PyJWTError, ValueError, LookupError, AttributeError) as error:
        raise PushError(
            f"the credentials or the response are malformed ({type(error).__name__})"
        ) from error


async def check_push_configuration(settings: Settings) -> dict[PushPlatform, str | None]:
    """Return the problem of each configured platform, or None where its credentials work."""
    async with open_push_clients(settings, get_system_time) as clients:
        problems: dict[PushPlatform, str | None] = dict.fromkeys(clients)
        for platform, client in clients.items():
            try:
                await send_push(client, PROBE_TOKEN, PROBE_MESSAGE)
            except InvalidDeviceTokenError:
                continue
            except PushError as error:
                problems[platform] = str(error)
    return problems
