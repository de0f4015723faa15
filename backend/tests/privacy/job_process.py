"""Runs the privacy jobs once in a process of their own, which a test can kill or measure.

Arguments: the clock's time, and optionally the dotted name of a function at which the process
kills itself. It prints by how many bytes its peak memory grew.
"""

import asyncio
import os
import signal
import sys
from contextlib import nullcontext
from datetime import datetime
from unittest.mock import patch

import psutil

from app.core.context import create_context
from app.core.settings import Settings
from app.features.privacy.jobs import JOBS

SAMPLE_INTERVAL_SECONDS = 0.002


def kill_process(*_):
    os.kill(os.getpid(), signal.SIGKILL)


async def sample_memory(samples):
    """Record the resident size. getrusage would report the peak of the parent process."""
    while True:
        samples.append(psutil.Process().memory_info().rss)
        await asyncio.sleep(SAMPLE_INTERVAL_SECONDS)


async def run_jobs(time, kill_point=None):
    context = create_context(Settings(), lambda: datetime.fromisoformat(time))
    samples = []
    sampler = asyncio.create_task(sample_memory(samples))
    with patch(kill_point, kill_process) if kill_point else nullcontext():
        for job in JOBS:
            await job.function(context)
    await context.engine.dispose()
    sampler.cancel()
    print(max(samples) - samples[0])


if __name__ == "__main__":
    asyncio.run(run_jobs(*sys.argv[1:]))
