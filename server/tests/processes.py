"""Real Redis and worker processes for the tests of outages."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

from pydantic import SecretStr

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is still false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


def build_environment(settings):
    """Return the PARTRUN_* variables for the scalar values of `settings`."""
    return {
        f"PARTRUN_{name.upper()}": value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None and not isinstance(value, tuple | list)
    }


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_redis_server(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, stdout=subprocess.PIPE, text=True) as process:
        assert any("Ready to accept connections" in line for line in process.stdout)
        yield process


def run_worker_process(settings):
    executable = Path(sys.executable).with_name("partrun")
    return run_process([executable, "worker"], env=os.environ | build_environment(settings))
