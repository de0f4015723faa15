from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter


@asynccontextmanager
async def run_payment_stand_in(
    api_url: str, dev_router: APIRouter
) -> AsyncIterator[dict[str, Any]]:
    yield {}
