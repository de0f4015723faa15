import pytest
from pydantic import ValidationError

from dev.database import DEFAULT_DATABASE_URL
from dev.settings import create_dev_settings, create_smtp_settings

PAYMENT = {"secret_key": "a", "publishable_key": "b", "webhook_key": "c"}


@pytest.fixture
def create_settings(tmp_path):
    def create(database_url=DEFAULT_DATABASE_URL, **overrides):
        return create_dev_settings(database_url, tmp_path, **overrides)

    return create


@pytest.mark.parametrize("name", ["data_keyset", "file_keyset", "lookup_key", "token_key"])
def test_key_is_required(create_settings, name):
    with pytest.raises(ValidationError, match=name):
        create_settings(**{name: None})


@pytest.mark.parametrize(
    "overrides",
    [
        {"database_url": "postgresql://db.example/anara"},
        {"database_url": "postgresql://db.example/anara?sslmode=prefer"},
        {"database_url": "postgresql:///anara?host=db.example"},
        {"redis_url": "redis://cache.example"},
        {"public_url": "http://portal.example"},
        {"smtp": create_smtp_settings(25) | {"host": "mail.example"}},
        {"payment": PAYMENT | {"url": "http://pay.example"}},
    ],
)
def test_remote_connection_requires_tls(create_settings, overrides):
    with pytest.raises(ValidationError, match="loopback"):
        create_settings(**overrides)


def test_remote_database_with_tls_is_accepted(create_settings):
    url = "postgresql://db.example/anara?sslmode=verify-full"

    assert create_settings(url).database_url.get_secret_value() == url


def test_error_omits_secret_value(create_settings):
    with pytest.raises(ValidationError) as error:
        create_settings("postgresql://anara:hunter2@db.example/anara")

    assert "hunter2" not in str(error.value)
