import pytest

from app.core.time import get_system_time


@pytest.fixture
def system_time(context, clock):
    """Set the test clock to the real time, so that a server process accepts the test's sessions."""
    clock.now = get_system_time()
