"""Gives routes what the entry point passed to `create_app`."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pacewell.concurrency import hold_semaphore
from pacewell.config import Settings
from pacewell.errors import MailUnavailableError
from pacewell.mail import Mailer

MAIL_RESERVATION_TIMEOUT_SECONDS = 5


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return cast(Mailer, connection.app.state.mailer)


async def reserve_mailer(connection: HTTPConnection) -> AsyncIterator[None]:
    """Limit the requests that send mail to a part of the connection pool.

    Mail is sent inside the request's transaction, so that a failed delivery rolls it back.
    Without the limit, a stalled SMTP server would occupy every database connection.
    """
    semaphore = connection.app.state.mail_semaphore
    async with hold_semaphore(semaphore, MAIL_RESERVATION_TIMEOUT_SECONDS, MailUnavailableError):
        yield


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
# Goes in the `dependencies` of every route that sends mail; those resolve before the session.
MailReservation = Depends(reserve_mailer, scope="function")
