import pytest
from anyio import to_thread

from app.db.migrate import upgrade_database
from tests.operations.cluster import TemporaryCluster


@pytest.fixture
def empty_cluster():
    cluster = TemporaryCluster()
    cluster.create()
    yield cluster
    cluster.destroy()


@pytest.fixture
async def cluster(empty_cluster):
    await to_thread.run_sync(upgrade_database, empty_cluster.database_url)
    return empty_cluster
