import pytest


@pytest.fixture
def app(payment_app):
    """The payment routes succeed only with a configured service."""
    return payment_app
