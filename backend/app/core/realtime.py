"""The Socket.IO server. Events carry ids and timestamps only, never content."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import socketio

from app.core.settings import Settings

MAX_EVENT_BYTES = 4096
REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True, slots=True)
class SocketEvent:
    name: str
    payload: Mapping[str, str]
    rooms: Sequence[str]


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    client_manager = None
    if settings.redis_url:
        client_manager = socketio.AsyncRedisManager(
            settings.redis_url.get_secret_value(),
            redis_options={
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            },
        )
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=client_manager,
        transports=["websocket"],
        # Authentication uses a token and no cookies, so the Origin check protects nothing.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_EVENT_BYTES,
    )


async def emit_event(server: socketio.AsyncServer, event: SocketEvent) -> None:
    # An empty `to` would broadcast to every client.
    if event.rooms:
        await server.emit(event.name, dict(event.payload), to=list(event.rooms))
