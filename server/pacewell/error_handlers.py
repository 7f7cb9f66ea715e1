"""Converts exceptions into `{code, message, params}` responses."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from pacewell.errors import ApiError, RuleViolationError, ServerUnavailableError, TooLargeError
from pacewell.middleware.body_limit import BodyTooLargeError
from pacewell.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorBody(ApiModel):
    code: str
    message: str
    params: dict[str, Any]


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused"},
    "5XX": {"model": ErrorBody, "description": "The server failed; the request can be retried"},
}


def build_error_response(error: ApiError) -> JSONResponse:
    params = {to_camel(name): value for name, value in error.params.items()}
    body = {"code": error.code, "message": error.message, "params": jsonable_encoder(params)}
    is_unauthorized = error.status_code == HTTPStatus.UNAUTHORIZED
    headers = {"WWW-Authenticate": "Bearer"} if is_unauthorized else None
    return JSONResponse(body, error.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        field = [part for part in first_error["loc"] if isinstance(part, str)][-1]
        message = f"Check {field}: {first_error['msg'].removeprefix('Value error, ')}."
        return build_error_response(RuleViolationError("invalid_request", message, field=field))

    @app.exception_handler(BodyTooLargeError)
    async def handle_oversized_body(_request: Request, error: BodyTooLargeError) -> JSONResponse:
        message = f"This is too large to send. The limit is {error.max_bytes // 2**20} MB."
        return build_error_response(
            TooLargeError("request_too_large", message, max_bytes=error.max_bytes)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        body = ErrorBody(code=code, message=f"{error.detail}.", params={})
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_request: Request, error: OperationalError) -> JSONResponse:
        logger.warning("Database operation failed: %s", type(error.orig).__name__)
        return build_error_response(ServerUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorBody(code="server_error", message="Something went wrong. Try again.", params={})
        return JSONResponse(body.model_dump(), HTTPStatus.INTERNAL_SERVER_ERROR)
