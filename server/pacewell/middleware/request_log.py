"""Gives each request an id, and logs one line for it."""

import logging
import secrets
import time
from urllib.parse import quote

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pacewell.log_format import current_request_id

logger = logging.getLogger("pacewell.access")


class RequestLogMiddleware:
    """Logs no query string, header or body: they hold search terms, tokens and codes."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        # Never reset: uvicorn logs an unhandled exception later in the same task.
        current_request_id.set(request_id)
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
                _log_response(scope, message["status"], time.perf_counter() - start_time)
            await send(message)

        await self.app(scope, receive, send_and_log)


def _log_response(scope: Scope, status_code: int, duration_seconds: float) -> None:
    client_host = scope["client"][0] if scope.get("client") else "-"
    logger.info(
        "%s %s %s %d %.0fms",
        quote(client_host, safe=":"),
        scope["method"],
        quote(scope["path"]),
        status_code,
        duration_seconds * 1000,
    )
