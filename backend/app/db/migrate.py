"""Applies the migrations that ship in this package."""

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory


def create_alembic_config(**attributes: str) -> Config:
    config = Config(attributes=dict(attributes))
    config.set_main_option("script_location", "app.db:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    """Migrate to the latest revision. It runs its own event loop, so call it outside one."""
    command.upgrade(create_alembic_config(database_url=database_url), "head")


def get_head_revision() -> str | None:
    return ScriptDirectory.from_config(create_alembic_config()).get_current_head()
