"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from app.main import create_app
from dev.database import DEFAULT_DATABASE_URL
from dev.settings import create_dev_settings

OPENAPI_FILE = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    with TemporaryDirectory() as data_directory:
        app = create_app(create_dev_settings(DEFAULT_DATABASE_URL, Path(data_directory)))
    OPENAPI_FILE.write_text(json.dumps(app.openapi(), indent=2) + "\n")
