"""Runs the stand-in payment service, and delivers its events to the API after a delay."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import httpx
import structlog
from fastapi import APIRouter

from dev.http_server import serve_app
from dev.payment.routes import create_payment_app
from dev.payment.server import (
    PUBLISHABLE_KEY,
    SECRET_KEY,
    WEBHOOK_KEY,
    FakePaymentServer,
    SignedEvent,
)

EVENT_DELAY_SECONDS = 1.5

logger = structlog.get_logger()


def create_payment_settings(url: str) -> dict[str, str]:
    return {
        "url": url,
        "secret_key": SECRET_KEY,
        "publishable_key": PUBLISHABLE_KEY,
        "webhook_key": WEBHOOK_KEY,
    }


class WebhookSender:
    def __init__(self, webhook_url: str) -> None:
        self.webhook_url = webhook_url
        self.release_signals: dict[str, asyncio.Event] = {}

    async def hold_events(self, payment_id: str) -> None:
        self.release_signals[payment_id] = asyncio.Event()

    async def release_events(self, payment_id: str) -> None:
        self.release_signals[payment_id].set()

    async def send_event(self, client: httpx.AsyncClient, event: SignedEvent) -> None:
        await asyncio.sleep(EVENT_DELAY_SECONDS)
        if release_signal := self.release_signals.get(event.payment_id):
            await release_signal.wait()
        try:
            response = await client.post(
                self.webhook_url, content=event.body, headers=event.headers
            )
            response.raise_for_status()
        except httpx.HTTPError as error:
            logger.warning("payment_event_not_delivered", error=repr(error))

    async def send_events(self, events: asyncio.Queue[SignedEvent]) -> None:
        async with httpx.AsyncClient() as client, asyncio.TaskGroup() as tasks:
            while True:
                tasks.create_task(self.send_event(client, await events.get()))


@asynccontextmanager
async def run_payment_stand_in(
    api_url: str, dev_router: APIRouter
) -> AsyncIterator[dict[str, Any]]:
    server = FakePaymentServer()
    sender = WebhookSender(f"{api_url}/payments/webhook")
    # End-to-end tests hold a payment's events to observe the app before the confirmation.
    dev_router.post("/dev/payments/{payment_id}/hold-events")(sender.hold_events)
    dev_router.post("/dev/payments/{payment_id}/release-events")(sender.release_events)

    async with serve_app(create_payment_app(server)) as url:
        print(f"Payments     {url} (test cards: docs/payments.md)", flush=True)
        sending_task = asyncio.create_task(sender.send_events(server.events))
        try:
            yield {"payment": create_payment_settings(url)}
        finally:
            sending_task.cancel()
