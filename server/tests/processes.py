"""Runs the server's real processes for integration tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
TIMEOUT_S = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline_s = time.monotonic() + TIMEOUT_S
    while not (result := get_result()):
        if time.monotonic() > deadline_s:
            raise TimeoutError(f"get_result stayed falsy for {TIMEOUT_S} s")
        time.sleep(0.02)
    return result


@contextmanager
def run_module(arguments, environment, **popen_options):
    """Run `python -m arguments` with `environment` added to the inherited variables."""
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        **popen_options,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(arguments, environment, **popen_options):
    """Yield (url, process). The port accepts connections immediately."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        command = [
            "gunicorn",
            f"--bind=fd://{descriptor}",
            "--graceful-timeout=1",
            "--no-control-socket",
            *arguments,
        ]
        with run_module(command, environment, pass_fds=[descriptor], **popen_options) as process:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}", process
