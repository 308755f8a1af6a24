"""Runs servers as subprocesses on loopback, for the benchmark, the evaluation and tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx2
from sqlalchemy import URL

from versweise_server.paths import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    log_file: Path

    @property
    def base_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    @property
    def updates_url(self) -> str:
        return f"ws://{LOOPBACK_HOST}:{self.port}/topics/updates"

    def create_client(self) -> httpx2.Client:
        return httpx2.Client(base_url=self.base_url, trust_env=False)

    def wait_for_log(self, message: str, count: int = 1) -> None:
        def is_logged() -> bool:
            log = self.log_file.read_text()
            if self.process.poll() is not None:
                raise RuntimeError(f"server exited with status {self.process.returncode}:\n{log}")
            return log.count(message) >= count

        wait_until(is_logged)

    def wait_for_search_index(self) -> None:
        self.wait_for_log("passages for semantic search")


@contextmanager
def run_server(module_arguments: list[str], environment: dict[str, str]) -> Iterator[ServerProcess]:
    """Run `python -m MODULE_ARGUMENTS --port PORT` until the context exits."""
    port = find_free_port()
    with NamedTemporaryFile(suffix=".log") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *module_arguments, "--port", str(port)],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        try:
            server = ServerProcess(process, port, Path(log_file.name))
            server.wait_for_log("Uvicorn running on")
            yield server
        finally:
            process.terminate()
            process.wait()


@contextmanager
def run_api_server(database_url: URL, worker_count: int = 1) -> Iterator[ServerProcess]:
    """Run the `serve` command, and yield once every worker listens for notifications."""
    arguments = ["versweise_server", "serve", "--workers", str(worker_count)]
    environment = {"DATABASE_URL": database_url.render_as_string(hide_password=False)}
    with run_server(arguments, environment) as server:
        server.wait_for_log("Listening for database notifications", count=worker_count)
        yield server
