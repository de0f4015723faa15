"""Liveness and readiness routes."""

from fastapi import APIRouter
from sqlalchemy import text

from app.core.context import Context

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeed while the process serves requests."""


@router.get("/ready", status_code=204)
async def check_readiness(context: Context) -> None:
    """Succeed while the database answers."""
    async with context.engine.connect() as connection:
        await connection.execute(text("SELECT 1"))
