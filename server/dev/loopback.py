"""Helpers for the servers that tests and benchmarks start on the loopback interface."""

import socket
import time
from collections.abc import Callable

LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def wait_until(is_done: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{is_done.__qualname__} stayed false for {timeout_seconds} s")
        time.sleep(0.05)
