"""A server process with a fixed clock. Arguments: the port and the clock's time."""

import sys
from datetime import datetime

import uvicorn

from app.core.settings import Settings
from app.main import create_app

if __name__ == "__main__":
    port, time = sys.argv[1:]
    app = create_app(Settings(), lambda: datetime.fromisoformat(time))
    # Without the lifespan, no job runs.
    uvicorn.run(app, port=int(port), lifespan="off")
