import pytest

from dev.push.server import FakePushServer


@pytest.fixture(scope="session")
def shared_push_server():
    return FakePushServer()


@pytest.fixture(scope="session")
async def push_settings(shared_push_server):
    async with shared_push_server.listen() as settings:
        yield settings


@pytest.fixture(scope="session")
def push_app(create_test_app, push_settings):
    return create_test_app(**push_settings)


@pytest.fixture
def app(push_app):
    return push_app


@pytest.fixture(autouse=True)
def push_server(shared_push_server):
    shared_push_server.pushes.clear()
    shared_push_server.unregistered_tokens.clear()
    shared_push_server.is_apns_available = True
    shared_push_server.is_fcm_available = True
    return shared_push_server
