import pytest
from anyio import to_thread

from app.db.migrate import upgrade_database
from tests.operations.cluster import TemporaryCluster


@pytest.fixture
async def cluster():
    cluster = TemporaryCluster()
    cluster.create()
    await to_thread.run_sync(upgrade_database, cluster.database_url)
    yield cluster
    cluster.destroy()
