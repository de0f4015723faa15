import os
import shutil

import pytest


def find_program(name):
    """Return the program's path. Without it the test is skipped, except in CI."""
    path = shutil.which(name)
    if path is None and not os.environ.get("CI"):
        pytest.skip(f"{name} is not installed")
    return path
