"""A stand-in for APNs, FCM and Google's OAuth endpoint, written from their documentation."""

import json
import re
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.http_server import serve_app

TEAM_ID = "ANARATEAM1"
TOPIC = "example.anara.portal"
PROJECT_ID = "anara-dev"
# Both services issue tokens of at least this length.
DEVICE_TOKEN_PATTERN = re.compile(r"[\w:-]{32,}")
FCM_ERROR_TYPE = "type.googleapis.com/google.firebase.fcm.v1.FcmError"

PrivateKey = ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey


@dataclass(frozen=True)
class ReceivedPush:
    device_token: str
    text: str
    data: dict[str, str]
    """What expo-notifications passes to the app."""
    payload: dict[str, Any]


def serialize_key(key: PrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def has_valid_signature(token: str, key: PrivateKey, algorithm: str) -> bool:
    """Check the signature only, because tests run on their own clock."""
    try:
        jwt.PyJWS().decode(token, jwt.Key.load(key.public_key(), algorithm), algorithms=[algorithm])
    except jwt.PyJWTError:
        return False
    return True


def create_fcm_error(status_code: int, error_code: str) -> Response:
    details = [{"@type": FCM_ERROR_TYPE, "errorCode": error_code}]
    return JSONResponse({"error": {"code": status_code, "details": details}}, status_code)


class FakePushServer:
    def __init__(self) -> None:
        self.pushes: list[ReceivedPush] = []
        self.unregistered_tokens: set[str] = set()
        self.is_apns_available = True
        self.is_fcm_available = True
        self._apns_key = ec.generate_private_key(ec.SECP256R1())
        self._fcm_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._access_token = secrets.token_urlsafe()

    def list_pushes(self, device_token: str) -> list[ReceivedPush]:
        return [push for push in self.pushes if push.device_token == device_token]

    async def _handle_apns_request(self, request: Request) -> Response:
        device_token = request.path_params["device_token"]
        provider_token = request.headers.get("authorization", "").removeprefix("bearer ")
        if not self.is_apns_available:
            return JSONResponse({"reason": "ServiceUnavailable"}, 503)
        if not has_valid_signature(provider_token, self._apns_key, "ES256"):
            return JSONResponse({"reason": "InvalidProviderToken"}, 403)
        if request.headers.get("apns-topic") != TOPIC:
            return JSONResponse({"reason": "TopicDisallowed"}, 400)
        if not DEVICE_TOKEN_PATTERN.fullmatch(device_token):
            return JSONResponse({"reason": "BadDeviceToken"}, 400)
        if device_token in self.unregistered_tokens:
            return JSONResponse({"reason": "Unregistered"}, 410)
        payload = await request.json()
        text = payload["aps"]["alert"]["body"]
        self.pushes.append(ReceivedPush(device_token, text, payload["body"], payload))
        return Response()

    async def _handle_oauth_request(self, request: Request) -> Response:
        assertion = str((await request.form()).get("assertion"))
        if not has_valid_signature(assertion, self._fcm_key, "RS256"):
            return JSONResponse({"error": "invalid_grant"}, 400)
        return JSONResponse(
            {"access_token": self._access_token, "token_type": "Bearer", "expires_in": 3600}
        )

    async def _handle_fcm_request(self, request: Request) -> Response:
        if not self.is_fcm_available:
            return create_fcm_error(503, "UNAVAILABLE")
        if request.headers.get("authorization") != f"Bearer {self._access_token}":
            return JSONResponse({"error": {"code": 401, "status": "UNAUTHENTICATED"}}, 401)
        message = (await request.json())["message"]
        if not DEVICE_TOKEN_PATTERN.fullmatch(message["token"]):
            return create_fcm_error(400, "INVALID_ARGUMENT")
        if message["token"] in self.unregistered_tokens:
            return create_fcm_error(404, "UNREGISTERED")
        text, data = message["notification"]["body"], json.loads(message["data"]["body"])
        self.pushes.append(ReceivedPush(message["token"], text, data, message))
        return JSONResponse({"name": f"projects/{PROJECT_ID}/messages/{len(self.pushes)}"})

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[dict[str, Any]]:
        """Listen on a free loopback port, and yield the `apns` and `fcm` settings for it."""
        handler_by_path = {
            "/3/device/{device_token}": self._handle_apns_request,
            "/token": self._handle_oauth_request,
            f"/v1/projects/{PROJECT_ID}/messages:send": self._handle_fcm_request,
        }
        routes = [
            Route(path, handler, methods=["POST"]) for path, handler in handler_by_path.items()
        ]
        async with serve_app(Starlette(routes=routes)) as url:
            service_account = {
                "project_id": PROJECT_ID,
                "client_email": "push@anara.example",
                "private_key": serialize_key(self._fcm_key),
                "token_uri": f"{url}/token",
            }
            yield {
                "apns": {
                    "url": url,
                    "team_id": TEAM_ID,
                    "key_id": "ANARAKEY01",
                    "private_key": serialize_key(self._apns_key),
                    "topic": TOPIC,
                },
                "fcm": {"url": url, "service_account": json.dumps(service_account)},
            }
