"""Runs the push stand-in beside the dev server."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter

from dev.push.server import FakePushServer, ReceivedPush


@asynccontextmanager
async def run_push_stand_in(api_url: str, dev_router: APIRouter) -> AsyncIterator[dict[str, Any]]:
    server = FakePushServer()

    @dev_router.get("/dev/pushes")
    async def list_pushes(token: str | None = None) -> list[ReceivedPush]:
        return server.list_pushes(token) if token else server.pushes

    async with server.listen() as settings:
        yield settings
