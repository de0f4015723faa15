"""Settings of the sample clinic."""

import json
from pathlib import Path
from typing import Any

from pydantic import BaseModel, SecretStr

from app.core.keysets import generate_key_settings
from app.core.settings import Settings

SAMPLE_TEXT_DIRECTORY = Path(__file__).parent / "sample_text"


def load_or_generate_keys(keys_file: Path) -> dict[str, str]:
    if not keys_file.exists():
        keys_file.parent.mkdir(parents=True, exist_ok=True)
        keys_file.write_text(json.dumps(generate_key_settings()))
    keys: dict[str, str] = json.loads(keys_file.read_text())
    return keys


def create_dev_settings(database_url: str, data_directory: Path, **overrides: Any) -> Settings:
    """Return settings whose keys and files live in `data_directory`."""
    return Settings.model_validate(
        {
            "public_url": "http://localhost:8000",
            "database_url": database_url,
            "redis_url": None,
            "storage_directory": data_directory / "storage",
            "purge_log_file": data_directory / "purged-patients.log",
            **load_or_generate_keys(data_directory / "keys.json"),
            "clinic": {
                "name": "Anara Fertility Clinic",
                "address": "12 Orchard Mews, London W1G 0ZZ",
                "phone": "+44 20 7946 0123",
                "out_of_hours_phone": "+44 7700 900123",
                "support_email": "help@anara.example",
                "terms_file": SAMPLE_TEXT_DIRECTORY / "terms.txt",
                "privacy_file": SAMPLE_TEXT_DIRECTORY / "privacy.txt",
            },
            "smtp": create_smtp_settings(port=1025),
            **overrides,
        }
    )


def create_smtp_settings(port: int) -> dict[str, Any]:
    return {"host": "127.0.0.1", "port": port, "sender": "portal@anara.example", "security": "none"}


def build_environment(settings: BaseModel, prefix: str = "") -> dict[str, str]:
    """Return the environment variables that reproduce `settings`."""
    environment: dict[str, str] = {}
    for name, value in settings:
        variable = f"{prefix}{name.upper()}"
        if isinstance(value, BaseModel):
            environment |= build_environment(value, f"{variable}_")
        elif value is not None:
            is_secret = isinstance(value, SecretStr)
            environment[variable] = value.get_secret_value() if is_secret else str(value)
    return environment
