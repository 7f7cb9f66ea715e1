"""Runs `pacewell serve` as a process on loopback, over TLS, with an SMTP server of its own."""

import json
import os
import secrets
import ssl
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
import trustme
from websockets.sync.client import ClientConnection, connect

from dev.loopback import LOOPBACK_HOST, find_free_port, wait_until
from dev.smtp_server import SmtpInbox, run_smtp_server

SERVER_DIRECTORY = Path(__file__).parent.parent
CHECKOUT_COMMAND = (sys.executable, "-m", "pacewell")
# Shared by the servers that one process starts, as the hosts of one deployment share theirs.
JWT_SECRET = secrets.token_hex(32)
# A worker needs about 4 s of CPU to start, which can take a minute on a busy machine.
START_TIMEOUT_SECONDS = 180


@dataclass(frozen=True)
class ProductionServer:
    process: subprocess.Popen[bytes]
    port: int
    tls_context: ssl.SSLContext | None
    inbox: SmtpInbox
    log_file: Path

    @property
    def url(self) -> str:
        return f"{'https' if self.tls_context else 'http'}://{LOOPBACK_HOST}:{self.port}"

    @property
    def events_url(self) -> str:
        return f"{self.url.replace('http', 'ws', 1)}/events"

    def create_client(self, token: str | None = None) -> httpx2.Client:
        return httpx2.Client(
            base_url=self.url,
            headers={"Authorization": f"Bearer {token}"} if token else None,
            verify=self.tls_context or True,
            timeout=30,
            trust_env=False,
        )

    def sign_in(self, email: str) -> str:
        """Return a token for `email`, obtained with the mailed code."""
        with self.create_client() as client:
            client.post("/auth/code", json={"email": email}).raise_for_status()
            body = {"email": email, "code": self.inbox.get_latest_code(email)}
            return client.post("/auth/verify", json=body).raise_for_status().json()["token"]

    @contextmanager
    def open_socket(self, token: str, **options: bool) -> Iterator[ClientConnection]:
        with connect(self.events_url, ssl=self.tls_context, proxy=None) as socket:
            socket.send(json.dumps({"token": token, **options}))
            yield socket

    def read_log(self) -> str:
        return self.log_file.read_text()

    def list_started_worker_pids(self) -> list[int]:
        """Return the id of every worker that has finished starting, oldest first."""
        lines = self.read_log().splitlines()
        return [json.loads(line)["pid"] for line in lines if "Application startup complete" in line]

    def wait_for_workers(self, start_count: int) -> None:
        """Wait until `start_count` workers have started, replaced ones included."""
        try:
            wait_until(lambda: self._has_started(start_count), START_TIMEOUT_SECONDS)
        except (TimeoutError, RuntimeError) as error:
            lines = [line for line in self.read_log().splitlines() if "pacewell.access" not in line]
            error.add_note("\n".join(["The end of the server's log:", *lines[-30:]]))
            raise

    def _has_started(self, start_count: int) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"The server exited with status {self.process.returncode}")
        is_listening = "Uvicorn running" in self.read_log()
        return is_listening and len(self.list_started_worker_pids()) >= start_count


@contextmanager
def run_production_server(
    database_url: str,
    *,
    worker_count: int = 1,
    trusted_proxies: str | None = None,
    command: Sequence[str] = CHECKOUT_COMMAND,
) -> Iterator[ProductionServer]:
    """Yield a started server. With `trusted_proxies` it leaves TLS to a proxy."""
    with TemporaryDirectory() as directory_name, run_smtp_server(Path(directory_name)) as inbox:
        directory = Path(directory_name)
        port = find_free_port()
        environment = inbox.environment | {
            "DATABASE_URL": database_url,
            "JWT_SECRET": JWT_SECRET,
            "API_PORT": str(port),
            "WORKER_COUNT": str(worker_count),
            # One address and one manager stand for many here.
            "SIGN_IN_HOURLY_LIMIT_PER_IP": "100000",
            "INVITE_HOURLY_LIMIT_PER_MEMBER": "100000",
        }
        tls_context = None
        if trusted_proxies:
            environment["TRUSTED_PROXIES"] = trusted_proxies
        else:
            certificate_file = directory / "api.pem"
            tls_context = _issue_certificate(certificate_file)
            environment["TLS_CERTIFICATE_FILE"] = environment["TLS_KEY_FILE"] = str(
                certificate_file
            )

        log_file = directory / "api.log"
        with log_file.open("wb") as log:
            process = subprocess.Popen(
                [*command, "serve"],
                cwd=SERVER_DIRECTORY if command == CHECKOUT_COMMAND else directory,
                env=os.environ | environment,
                stdout=log,
                stderr=log,
            )
        server = ProductionServer(process, port, tls_context, inbox, log_file)
        try:
            server.wait_for_workers(worker_count)
            yield server
        finally:
            process.terminate()
            process.wait()


def _issue_certificate(certificate_file: Path) -> ssl.SSLContext:
    """Write a key and its certificate to `certificate_file`; return a context that trusts it."""
    authority = trustme.CA()
    certificate = authority.issue_cert(LOOPBACK_HOST)
    certificate.private_key_and_cert_chain_pem.write_to_path(certificate_file)
    return ssl.create_default_context(cadata=authority.cert_pem.bytes().decode())
