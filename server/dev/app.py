"""The API with development stand-ins: no mail is sent, and anyone can sign in as anyone."""

from fastapi import FastAPI
from pydantic import SecretStr

from dev.databases import get_database_url
from dev.stand_ins import LoggingMailer, MemoryCodeStore
from pacewell.app import create_app
from pacewell.auth.schemas import CodeRequest, SignInOut
from pacewell.auth.sign_in import sign_in_user
from pacewell.config import Settings
from pacewell.database import DatabaseSession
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
    settings = build_dev_settings(get_database_url())
    app = create_app(settings, mailer, MemoryCodeStore())

    @app.get("/dev/sign-in-code", include_in_schema=False)
    def get_sign_in_code(email: str) -> dict[str, str]:
        code = mailer.find_latest_code(email.strip().lower())
        if code is None:
            raise NotFoundError("code")
        return {"code": code}

    @app.post("/dev/session", include_in_schema=False)
    def create_session(session: DatabaseSession, body: CodeRequest) -> SignInOut:
        """Sign in without a code: an address has only one, for which parallel tests would race."""
        return sign_in_user(session, settings, body.email, body.language)

    return app
