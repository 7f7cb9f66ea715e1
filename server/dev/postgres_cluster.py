"""A PostgreSQL cluster in a temporary directory, which a script may stop and crash."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

from dev.loopback import LOOPBACK_HOST, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name: str) -> Path:
    """Ask pg_config, because Debian keeps the server's programs off PATH."""
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


@dataclass(frozen=True)
class PostgresCluster:
    directory: Path
    port: int

    @property
    def database_url(self) -> str:
        return f"postgresql://pacewell@{LOOPBACK_HOST}:{self.port}/pacewell"

    def initialise_directory(self) -> None:
        if SYSTEM_USER:
            shutil.chown(self.directory, SYSTEM_USER)
        self._run_program("initdb", "--username=pacewell", "--auth=trust", "--encoding=UTF8")

    def start_server(self) -> None:
        options = f"-h {LOOPBACK_HOST} -p {self.port} -k ''"
        self._run_program("pg_ctl", "start", "--wait", "--log=postgres.log", f"--options={options}")

    def stop_server(self, mode: Literal["fast", "immediate"]) -> None:
        """`immediate` is a crash: the next start recovers from the write-ahead log."""
        self._run_program("pg_ctl", "stop", "--wait", f"--mode={mode}")

    def is_running(self) -> bool:
        return (self.directory / "data" / "postmaster.pid").exists()

    def _run_program(self, name: str, *arguments: str) -> None:
        subprocess.run(
            [find_postgres_program(name), f"--pgdata={self.directory / 'data'}", *arguments],
            cwd=self.directory,
            user=SYSTEM_USER,
            stdout=subprocess.DEVNULL,
            check=True,
        )


@contextmanager
def run_postgres_cluster() -> Iterator[PostgresCluster]:
    with TemporaryDirectory(prefix="pacewell-postgres-") as directory_name:
        cluster = PostgresCluster(Path(directory_name), find_free_port())
        cluster.initialise_directory()
        cluster.start_server()
        try:
            yield cluster
        finally:
            if cluster.is_running():
                cluster.stop_server("immediate")
