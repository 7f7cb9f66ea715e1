"""The errors that the API answers with.

`message` is a sentence for the user. The app translates `code`, filling in `params`.
`params.field` names the request field at fault, where there is one.
"""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[HTTPStatus]

    def __init__(self, code: str, message: str, **params: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = params


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("unauthorized", "Your session has ended. Sign in again.")


class ForbiddenError(ApiError):
    """The caller's role lacks the action."""

    status_code = HTTPStatus.FORBIDDEN

    def __init__(
        self, code: str = "forbidden", message: str = "Your role doesn't allow this."
    ) -> None:
        super().__init__(code, message)


class NotFoundError(ApiError):
    """The id is unknown or outside the caller's scope; the two are indistinguishable."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, resource: str) -> None:
        message = f"This {resource} doesn't exist, or you no longer have access to it."
        super().__init__("not_found", message, resource=resource)


class ConflictError(ApiError):
    """The resource's current state does not allow the request."""

    status_code = HTTPStatus.CONFLICT


class TooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RuleViolationError(ApiError):
    """The request breaks a product rule."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    """A dependency is down; the same request can succeed later."""

    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class ServerUnavailableError(UnavailableError):
    """The database is unreachable, or a wait for a lock or a connection timed out."""

    def __init__(self) -> None:
        super().__init__("server_unavailable", "The server is busy. Try again in a moment.")


class MailUnavailableError(UnavailableError):
    def __init__(self) -> None:
        message = "We couldn't send the e-mail. Try again in a few minutes."
        super().__init__("mail_unavailable", message)


class IdReusedError(ConflictError):
    """A client-generated id belongs to a different write. Reveals nothing about that write."""

    def __init__(self) -> None:
        super().__init__("id_reused", "This change clashes with another one. Enter it again.")
