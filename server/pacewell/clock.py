"""The current time. Rules read it here, never from the database, so that tests can move it."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    """Return the current date in the IANA zone `time_zone`."""
    return datetime.now(ZoneInfo(time_zone)).date()
