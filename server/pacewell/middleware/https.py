"""Refuses unencrypted requests, and adds the security headers to every response."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from pacewell.error_handlers import build_error_response
from pacewell.errors import ForbiddenError

SECURITY_HEADERS = {
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'; sandbox",
}


class HttpsOnlyMiddleware:
    """Reads the scheme, which uvicorn takes from `X-Forwarded-Proto` for trusted proxies only.

    Plain HTTP gets an error and no redirect, which would hide that a client leaks its token.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        if scope["type"] == "lifespan" or scope["scheme"] in ("https", "wss"):
            await self.app(scope, receive, send_with_headers)
        elif scope["type"] == "websocket":
            await WebSocketClose()(scope, receive, send)
        else:
            error = ForbiddenError("https_required", "Use an encrypted (https) connection.")
            await build_error_response(error)(scope, receive, send)
