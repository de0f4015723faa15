"""The resources that one server or CLI process shares."""

from dataclasses import dataclass
from typing import Annotated

import socketio
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from app.core.encryption import Keys, load_keys
from app.core.file_store import EncryptedFileStore
from app.core.realtime import create_socket_server
from app.core.settings import Settings
from app.core.time import Clock, get_system_time
from app.core.tokens import TokenSigner
from app.db.engine import create_restricted_engine


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    keys: Keys
    token_signer: TokenSigner
    engine: AsyncEngine
    file_store: EncryptedFileStore
    socket_server: socketio.AsyncServer


def create_context(settings: Settings, clock: Clock = get_system_time) -> AppContext:
    keys = load_keys(settings)
    return AppContext(
        settings=settings,
        clock=clock,
        keys=keys,
        token_signer=TokenSigner(settings.token_key.get_secret_value()),
        engine=create_restricted_engine(settings, keys.data_cipher),
        file_store=EncryptedFileStore(settings.storage_directory, keys.file_cipher),
        socket_server=create_socket_server(settings),
    )


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


Context = Annotated[AppContext, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
