from unittest.mock import AsyncMock

import asyncpg
import pytest

from tests.messages.factories import list_bodies, post_message
from tests.support.database import execute_statements
from tests.support.responses import get_error


@pytest.fixture
def error_name():
    return "raise_exception"


@pytest.fixture
async def failing_commit(context, error_name):
    """Make COMMIT fail after a message insert. The error text quotes the row."""
    await execute_statements(
        context,
        f"""CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN RAISE 'row value %', NEW.client_id USING ERRCODE = '{error_name}'; END $$""",
        """CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON message
           INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()""",
    )
    yield
    await execute_statements(context, "DROP FUNCTION fail_commit CASCADE")


async def test_failed_commit_gives_error_response(failing_commit, patient):
    assert get_error(await post_message(patient, patient)) == (500, "internal_error")
    assert await list_bodies(patient, patient) == []


@pytest.mark.parametrize("error_name", ["deadlock_detected"])
async def test_deadlock_asks_for_a_retry(failing_commit, patient):
    assert get_error(await post_message(patient, patient)) == (503, "service_unavailable")


async def test_starting_database_asks_for_a_retry(app, patient, monkeypatch):
    await app.state.context.engine.dispose()
    error = asyncpg.CannotConnectNowError("the database system is starting up")
    monkeypatch.setattr(asyncpg, "connect", AsyncMock(side_effect=error))

    assert get_error(await post_message(patient, patient)) == (503, "service_unavailable")


async def test_failed_commit_emits_no_event(failing_commit, patient, connect_socket):
    socket = await connect_socket(patient)

    await post_message(patient, patient)

    assert await socket.drain_events() == []


async def test_error_log_omits_exception_message(failing_commit, patient, capsys):
    response = await post_message(patient, patient, clientId="private-value")

    log = capsys.readouterr().out
    assert "request_failed" in log
    assert "private-value" not in log + response.text
