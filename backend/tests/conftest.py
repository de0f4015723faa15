pytest_plugins = [
    "tests.support.server",
    "tests.support.users",
    "tests.support.events",
    "tests.support.payments",
    "tests.support.cli",
]
