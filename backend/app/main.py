"""The ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI

from app.core import health
from app.core.context import create_context
from app.core.error_handlers import ErrorResponse, register_error_handlers
from app.core.logging import configure_logging
from app.core.middleware import RequestMiddleware
from app.core.scheduler import create_scheduler
from app.core.settings import Settings
from app.core.time import Clock, get_system_time
from app.features.accounts.sockets import register_socket_handlers
from app.features.registry import JOBS, ROUTERS

MAX_BODY_BYTES = 256 * 1024
# It exceeds the objects of one long list, so that a response is freed before it is scanned.
GC_THRESHOLD = 10_000


def create_app(settings: Settings, clock: Clock = get_system_time) -> FastAPI:
    context = create_context(settings, clock)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context, JOBS)
        scheduler.start()
        yield
        scheduler.shutdown()
        await context.engine.dispose()

    app = FastAPI(
        title="Anara",
        version=version("anara-server"),
        lifespan=run_lifespan,
        max_body_size=MAX_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # Telemetry would record exception messages, which can hold health data.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.state.context = context
    register_error_handlers(app)
    app.add_middleware(RequestMiddleware)
    for router in (health.router, *ROUTERS):
        app.include_router(router)

    register_socket_handlers(context)
    app.mount("/socket.io", socketio.ASGIApp(context.socket_server))
    return app


def create_production_app() -> FastAPI:
    """Build the app from environment variables. It is uvicorn's factory."""
    configure_logging()
    app = create_app(Settings())
    # A full collection would otherwise scan every object from startup, and block for 100 ms.
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD)
    return app
