"""The production entry point: mail goes over SMTP, and sign-in codes are kept in PostgreSQL."""

import gc

import uvicorn
from starlette.types import ASGIApp

from pacewell.app import create_app
from pacewell.auth.code_store import PostgresCodeStore
from pacewell.config import ProductionSettings
from pacewell.log_format import LOG_CONFIG
from pacewell.mail import SmtpMailer
from pacewell.middleware.https import HttpsOnlyMiddleware
from pacewell.middleware.request_log import RequestLogMiddleware

# Python's default list also has CBC suites. All TLS 1.3 suites stay enabled.
TLS_1_2_CIPHERS = "ECDHE+AESGCM:ECDHE+CHACHA20"
# A client sends only its token over the event socket.
MAX_SOCKET_MESSAGE_BYTES = 4096
# Above the 60 s after which common load balancers drop an idle connection.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 30
# The supervisor kills a worker that takes longer to answer its ping, also while it starts.
WORKER_PING_TIMEOUT_SECONDS = 30


def create_production_app() -> ASGIApp:
    settings = ProductionSettings()
    app = create_app(settings, SmtpMailer(settings), PostgresCodeStore())
    # Otherwise every full collection scans the imported modules, and stalls all requests meanwhile.
    gc.freeze()
    # Wrapped from outside, so that the response to an unhandled exception passes through both.
    return RequestLogMiddleware(HttpsOnlyMiddleware(app))


def serve_api(settings: ProductionSettings) -> None:
    """Run the workers until SIGINT or SIGTERM. Each one calls `create_production_app`."""
    uvicorn.run(
        "pacewell.production:create_production_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.worker_count,
        ssl_certfile=settings.tls_certificate_file,
        ssl_keyfile=settings.tls_key_file,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        ssl_ciphers=TLS_1_2_CIPHERS,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_PING_TIMEOUT_SECONDS,
    )
