"""Starts the local servers that stand in for the clinic's SMTP, payment and push services."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter

from dev.payment.stand_in import run_payment_stand_in
from dev.push.stand_in import run_push_stand_in
from dev.settings import create_smtp_settings
from dev.smtp_server import FakeSmtpServer


@asynccontextmanager
async def run_stand_ins(
    api_url: str, smtp_server: FakeSmtpServer, dev_router: APIRouter
) -> AsyncIterator[dict[str, Any]]:
    """Yield the settings that point the production clients at the stand-ins.

    A stand-in may add routes to `dev_router`, which the dev server includes afterwards.
    """
    async with (
        smtp_server.listen(),
        run_payment_stand_in(api_url, dev_router) as payment_settings,
        run_push_stand_in(api_url, dev_router) as push_settings,
    ):
        yield {"smtp": create_smtp_settings(smtp_server.port), **payment_settings, **push_settings}
