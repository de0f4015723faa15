"""Runs `anara keys rotate`, and kills the process in the middle of writing its second file."""

import os
import shutil
import signal
from itertools import count
from unittest.mock import patch

from app.cli.main import cli

file_numbers = count(1)
copy_stream = shutil.copyfileobj


def copy_or_kill(source, destination):
    if next(file_numbers) == 2:
        destination.write(source.read(1))
        os.kill(os.getpid(), signal.SIGKILL)
    copy_stream(source, destination)


if __name__ == "__main__":
    with patch.object(shutil, "copyfileobj", copy_or_kill):
        cli(["keys", "rotate"])
