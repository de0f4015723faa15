"""Database engines."""

from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from tink.aead import Aead

from app.core.settings import Settings
from app.db.encrypted import register_cipher

RESTRICTED_ROLE = "anara_app"
# The address goes to asyncpg as a DSN, because SQLAlchemy's URL parser rejects sslmode.
DRIVER_URL = "postgresql+asyncpg://"


def create_restricted_engine(settings: Settings, cipher: Aead) -> AsyncEngine:
    """Return a pool whose connections see no patient rows until an actor id is set."""
    engine = create_async_engine(
        DRIVER_URL,
        connect_args={
            "dsn": settings.database_url.get_secret_value(),
            "server_settings": {"role": RESTRICTED_ROLE, "jit": "off"},
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )
    register_cipher(engine.dialect, cipher)
    return engine


def create_owner_engine(database_url: str) -> AsyncEngine:
    """Return an unpooled engine with the URL's own role, for schema changes."""
    return create_async_engine(DRIVER_URL, connect_args={"dsn": database_url}, poolclass=NullPool)
