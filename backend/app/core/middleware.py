"""Wraps every HTTP request: response headers, the request log and the last error handler."""

import time

import structlog
from asyncpg import CannotConnectNowError, DeadlockDetectedError
from sqlalchemy import exc
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.error_codes import ErrorCode
from app.core.error_handlers import create_error_response

RESPONSE_HEADERS = [
    # React Native's HTTP cache would otherwise store responses unencrypted.
    (b"cache-control", b"no-store"),
    (b"x-content-type-options", b"nosniff"),
    (b"referrer-policy", b"no-referrer"),
]

# A purge or a key rotation locks rows in bulk, so it can deadlock with any request.
TRANSIENT_SQLSTATES = {CannotConnectNowError.sqlstate, DeadlockDetectedError.sqlstate}

logger = structlog.get_logger()


def is_transient_error(error: Exception) -> bool:
    """Return whether the same request can succeed later."""
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None)
        return error.connection_invalidated or sqlstate in TRANSIENT_SQLSTATES
    return isinstance(error, ConnectionError | exc.TimeoutError | CannotConnectNowError)


class RequestMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message.get("headers", []), *RESPONSE_HEADERS]
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            if status_code is not None:
                raise
            logger.error("request_failed", exc_info=error)
            response = (
                create_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "database unavailable")
                if is_transient_error(error)
                else create_error_response(500, ErrorCode.INTERNAL_ERROR, "unexpected error")
            )
            await response(scope, receive, send_with_headers)

        logger.info(
            "request",
            method=scope["method"],
            # The route template, because the path and query can hold ids and signed links.
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
        )
