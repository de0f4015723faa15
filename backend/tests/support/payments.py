"""Fixtures for the stand-in payment service. Override `app` with `payment_app` to use it."""

import asyncio

import pytest
from starlette.responses import Response

from dev.http_server import serve_app
from dev.payment.routes import create_payment_app
from dev.payment.server import FakePaymentServer
from dev.payment.stand_in import create_payment_settings


class PaymentProxy:
    """Records the requests to the stand-in, and injects transport faults."""

    def __init__(self, clock):
        self.clock = clock
        self.reset()

    def reset(self):
        self.server = FakePaymentServer(self.clock)
        self.app = create_payment_app(self.server)
        self.requests = []
        self.is_available = True
        # The stand-in processes a request for this path, then disconnects before the body.
        self.lost_response_path = None

    async def __call__(self, scope, receive, send):
        request = {"path": scope["path"], "headers": dict(scope["headers"]), "body": b""}
        self.requests.append(request)

        async def record_body():
            message = await receive()
            request["body"] += message.get("body", b"")
            return message

        if not self.is_available:
            await Response("Bad Gateway", 502)(scope, receive, send)
        elif scope["path"] == self.lost_response_path:
            await self.app(scope, record_body, asyncio.Queue().put)
            # uvicorn closes the connection when the app returns without sending the body.
            await send({"type": "http.response.start", "status": 200})
        else:
            await self.app(scope, record_body, send)


@pytest.fixture(scope="session")
def session_payment_proxy(clock):
    return PaymentProxy(clock)


@pytest.fixture
def payment_proxy(session_payment_proxy):
    session_payment_proxy.reset()
    return session_payment_proxy


@pytest.fixture(scope="session")
async def payment_app(create_test_app, session_payment_proxy):
    async with serve_app(session_payment_proxy) as url:
        yield create_test_app(payment=create_payment_settings(url))
