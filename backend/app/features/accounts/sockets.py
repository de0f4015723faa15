"""The Socket.IO handshake and thread rooms."""

from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial
from uuid import UUID

import structlog
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import UnauthenticatedError
from app.core.schemas import RequestModel
from app.features.accounts.authentication import Caller, begin_actor_transaction
from app.features.accounts.events import get_session_room, get_thread_room

# Any id can be joined, so a client could otherwise fill the memory with rooms.
MAX_ROOMS_PER_SOCKET = 50

logger = structlog.get_logger()


class HandshakeAuth(RequestModel):
    token: str


class ThreadReference(RequestModel):
    patient_id: UUID


def register_socket_handlers(context: AppContext) -> None:
    server = context.socket_server

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            token = HandshakeAuth.model_validate(auth).token
            async with begin_actor_transaction(Caller(context, token)) as transaction:
                session_id = transaction.actor.session_id
        except (ValidationError, UnauthenticatedError) as error:
            raise HandshakeRefusedError(ErrorCode.UNAUTHENTICATED.value) from error
        except Exception as error:
            # Any other exception type would leave the client waiting for the handshake.
            logger.error("handshake_failed", exc_info=error)
            raise HandshakeRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from error
        await server.save_session(socket_id, {"session_id": session_id})
        await server.enter_room(socket_id, get_session_room(session_id))

    async def change_thread_room(
        change_room: Callable[[str, str], Awaitable[None]], socket_id: str, payload: object = None
    ) -> None:
        session = await server.get_session(socket_id)
        with suppress(ValidationError):
            patient_id = ThreadReference.model_validate(payload).patient_id
            await change_room(socket_id, get_thread_room(patient_id, session["session_id"]))

    async def enter_room(socket_id: str, room: str) -> None:
        if len(server.rooms(socket_id)) < MAX_ROOMS_PER_SOCKET:
            await server.enter_room(socket_id, room)

    server.on("connect", handle_connect)
    server.on("thread:join", partial(change_thread_room, enter_room))
    server.on("thread:leave", partial(change_thread_room, server.leave_room))
