"""Applies the migrations that ship in this package."""

from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str) -> None:
    """Migrate to the latest revision. It runs its own event loop, so call it outside one."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "app.db:migrations")
    command.upgrade(config, "head")
