"""Gives routes what the entry point passed to `create_app`."""

from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pacewell.config import Settings
from pacewell.mail import Mailer


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return cast(Mailer, connection.app.state.mailer)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
