"""Fixtures for the app under test: one database per worker, emptied before each test."""

import shutil
from pathlib import Path
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete

from app.core.logging import configure_logging
from app.core.time import get_system_time
from app.db.transaction import begin_system_transaction
from app.features.intake.models import IntakeForm
from app.features.tables import metadata
from app.main import create_app
from dev.database import create_database, drop_database, get_database_url
from dev.http_server import serve_app
from dev.processes import WAIT_TIMEOUT_SECONDS
from dev.settings import create_dev_settings, create_smtp_settings
from dev.smtp_server import FakeSmtpServer
from tests.support.clock import START_TIME, FakeClock

BACKEND_DIRECTORY = Path(__file__).parents[2]
PRODUCTION_TIMEOUT_NAMES = [
    "app.core.mail.SMTP_TIMEOUT_SECONDS",
    "app.features.billing.payment_client.REQUEST_TIMEOUT_SECONDS",
    "app.features.documents.previews.RENDER_TIMEOUT_SECONDS",
    "app.features.notifications.push.PUSH_TIMEOUT_SECONDS",
]
# Audit entries cannot be deleted, so tests filter them by patient id.
PERSISTENT_TABLES = {"audit_entry", "intake_form"}


@pytest.fixture(scope="session", autouse=True)
def production_logging():
    configure_logging()


@pytest.fixture(scope="session", autouse=True)
def long_timeouts():
    """On a busy machine, a stand-in or the render worker can exceed the production timeouts."""
    with pytest.MonkeyPatch.context() as patch:
        for name in PRODUCTION_TIMEOUT_NAMES:
            patch.setattr(name, WAIT_TIMEOUT_SECONDS)
        yield


@pytest.fixture(scope="session")
async def database_url():
    url = get_database_url(f"anara_test_{uuid4().hex}")
    await create_database(url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def smtp_server():
    server = FakeSmtpServer()
    async with server.listen():
        yield server


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
async def create_test_app(database_url, smtp_server, clock, tmp_path_factory):
    """Return a factory that takes settings overrides. Its apps share database, keys and files."""
    data_directory = tmp_path_factory.mktemp("data")
    apps = []

    def create(**overrides):
        defaults = {"database_url": database_url, "smtp": create_smtp_settings(smtp_server.port)}
        settings = create_dev_settings(data_directory=data_directory, **defaults | overrides)
        apps.append(create_app(settings, clock))
        return apps[-1]

    yield create
    for app in apps:
        await app.state.context.engine.dispose()


@pytest.fixture(scope="session")
def default_app(create_test_app):
    return create_test_app()


@pytest.fixture
def app(default_app):
    """The app that the other fixtures use. Override it to test with other settings."""
    return default_app


@pytest.fixture
async def context(app, clock, smtp_server):
    context = app.state.context
    clock.now = START_TIME
    smtp_server.mails.clear()
    smtp_server.is_available = True
    shutil.rmtree(context.settings.storage_directory, ignore_errors=True)
    context.settings.purge_log_file.unlink(missing_ok=True)
    async with begin_system_transaction(context) as transaction:
        for table in reversed(metadata.sorted_tables):
            if table.name not in PERSISTENT_TABLES:
                await transaction.db.execute(delete(table))
        await transaction.db.execute(delete(IntakeForm).where(IntakeForm.version > 1))
    return context


@pytest.fixture
def system_time(context, clock):
    """Set the test clock to the real time, so that a server process accepts the test's sessions."""
    clock.now = get_system_time()


@pytest.fixture
def create_client(app, context):
    def create(token=None, client_address="192.0.2.1"):
        return AsyncClient(
            transport=ASGITransport(app, client=(client_address, 0)),
            base_url="http://localhost",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    return create


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def server_url(app, context):
    """The URL of the app on a real loopback socket."""
    async with serve_app(app) as url:
        yield url
