import pytest
from anyio import to_thread

from app.core.time import get_system_time
from app.db.migrate import upgrade_database
from tests.operations.cluster import TemporaryCluster


@pytest.fixture
def system_time(context, clock):
    """Set the test clock to the real time, so that a server process accepts the test's sessions."""
    clock.now = get_system_time()


@pytest.fixture
async def cluster():
    cluster = TemporaryCluster()
    cluster.create()
    await to_thread.run_sync(upgrade_database, cluster.database_url)
    yield cluster
    cluster.destroy()
