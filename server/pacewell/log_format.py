"""The production log: one JSON object a line, on standard error."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        fields = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "requestId": current_request_id.get(),
            "message": record.getMessage(),
        }
        if record.exc_info and record.exc_info[1]:
            fields["exception"] = _describe_exception(record.exc_info[1])
        return json.dumps(fields)


def _describe_exception(error: BaseException) -> str:
    """Return the stack and type of `error` and its causes.

    The exception's message is omitted: database and validation errors quote users' data in it.
    """
    stack = "".join(traceback.format_tb(error.__traceback__))
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    cause_descriptions = [_describe_exception(cause) for cause in causes if cause]
    return "\nCaused by:\n".join([f"{stack}{type(error).__qualname__}", *cause_descriptions])


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "pacewell.log_format.JsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"pacewell": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}
