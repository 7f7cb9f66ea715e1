"""The API with development stand-ins: no mail is sent, and anyone can read a sign-in code."""

from fastapi import FastAPI
from pydantic import SecretStr

from dev.databases import get_database_url
from dev.stand_ins import LoggingMailer, MemoryCodeStore
from pacewell.app import create_app
from pacewell.config import Settings
from pacewell.errors import NotFoundError


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        jwt_secret=SecretStr("pacewell-development-only-signing-key"),
        sign_in_hourly_limit_per_email=10_000,
        sign_in_hourly_limit_per_ip=100_000,
    )


def create_dev_app() -> FastAPI:
    mailer = LoggingMailer()
    app = create_app(build_dev_settings(get_database_url()), mailer, MemoryCodeStore())

    @app.get("/dev/sign-in-code", include_in_schema=False)
    def get_sign_in_code(email: str) -> dict[str, str]:
        code = mailer.find_latest_code(email.strip().lower())
        if code is None:
            raise NotFoundError("code")
        return {"code": code}

    return app
