"""Decodes an upload and decides its type and name from its content."""

import re
from base64 import b64decode
from codecs import BOM_UTF16_BE, BOM_UTF16_LE
from math import ceil

import filetype

from pacewell.errors import RuleViolationError, TooLargeError

MAX_SIZE_BYTES = 716_800
MAX_BASE64_LENGTH = 4 * ceil(MAX_SIZE_BYTES / 3)

CSV_MIME = "text/csv"
TEXT_MIME = "text/plain"
# The allowed types. The first extension is appended to a name that ends in none of them.
EXTENSIONS_BY_MIME = {
    "image/jpeg": (".jpg", ".jpeg"),
    "image/png": (".png",),
    "image/webp": (".webp",),
    "application/pdf": (".pdf",),
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document": (".docx",),
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": (".xlsx",),
    CSV_MIME: (".csv",),
    TEXT_MIME: (".txt",),
}

# Control characters other than tab, line breaks, form feed, end-of-file and escape.
BINARY_BYTE_PATTERN = re.compile(rb"[\x00-\x08\x0b\x0e-\x19\x1c-\x1f]")
# Path separators, characters that file systems reserve, and text direction overrides.
UNSAFE_NAME_PATTERN = re.compile(r'[\x00-\x1f\x7f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]')


def decode_data(encoded_data: str) -> bytes:
    size_error = TooLargeError(
        "attachment_too_large", "This file is larger than 700 KB.", max_size_bytes=MAX_SIZE_BYTES
    )
    if len(encoded_data) > MAX_BASE64_LENGTH:
        raise size_error
    try:
        data = b64decode(encoded_data, validate=True)
    except ValueError as cause:
        message = "Check data: it isn't valid base64."
        raise RuleViolationError("invalid_request", message, field="data") from cause
    if len(data) > MAX_SIZE_BYTES:
        raise size_error
    if not data:
        raise RuleViolationError("attachment_empty", "This file is empty.")
    return data


def detect_mime(data: bytes, name: str, declared_mime: str) -> str:
    """Return the allowed type of `data`. `name` and `declared_mime` only tell CSV from text."""
    mime: str | None = filetype.guess_mime(data)
    if mime is not None and mime in EXTENSIONS_BY_MIME:
        return mime
    # Text can start like another format: a CSV whose first header is "BMI" matches a bitmap.
    if data.startswith((BOM_UTF16_LE, BOM_UTF16_BE)) or not BINARY_BYTE_PATTERN.search(data):
        is_csv = declared_mime == CSV_MIME or name.lower().endswith(".csv")
        return CSV_MIME if is_csv else TEXT_MIME
    message = "Attach a JPEG, PNG, WebP, PDF, Word, Excel, CSV or text file."
    raise RuleViolationError("attachment_type_not_allowed", message)


def build_safe_name(name: str, mime: str) -> str:
    """Return `name` without path characters and with an extension that matches `mime`.

    A phone chooses the app that opens a file by its extension.
    """
    safe_name = UNSAFE_NAME_PATTERN.sub("_", name)
    extensions = EXTENSIONS_BY_MIME[mime]
    return safe_name if safe_name.lower().endswith(extensions) else safe_name + extensions[0]
