"""Settings, read from the environment."""

from typing import Literal

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")


class Settings(DatabaseSettings):
    """The settings of the API under every entry point."""

    jwt_secret: SecretStr = Field(min_length=32)
    database_pool_size: PositiveInt = 10
    sign_in_attempt_limit: PositiveInt = 5
    sign_in_hourly_limit_per_email: PositiveInt = 5
    sign_in_hourly_limit_per_ip: PositiveInt = 500


class SmtpSettings(BaseSettings):
    """The mail server of the production entry point."""

    smtp_host: str = Field(min_length=1)
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: str | None = None
    mail_from: str = Field(min_length=3)
