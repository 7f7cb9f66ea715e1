"""Refuses an oversized request body before it is read whole.

FastAPI's `max_body_size` is not used because it answers in plain text, which the app takes for
a network fault and retries.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# A 700 KB attachment in base64, and its other fields.
MAX_JSON_BYTES = 2**20
# A 10 MB spreadsheet, and the form's other fields.
MAX_MULTIPART_BYTES = 10 * 2**20 + 2**18


class BodyTooLargeError(HTTPException):
    """An `HTTPException`, the only kind that FastAPI's body parser passes on unchanged."""

    def __init__(self, max_bytes: int) -> None:
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
        self.max_bytes = max_bytes


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = _limit_body(receive, Headers(scope=scope))
        await self.app(scope, receive, send)


def _limit_body(receive: Receive, headers: Headers) -> Receive:
    is_multipart = headers.get("content-type", "").lower().startswith("multipart/form-data")
    max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
    declared_bytes = int(headers.get("content-length", 0))
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        if declared_bytes > max_bytes:
            raise BodyTooLargeError(max_bytes)
        message = await receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > max_bytes:
            raise BodyTooLargeError(max_bytes)
        return message

    return receive_within_limit
