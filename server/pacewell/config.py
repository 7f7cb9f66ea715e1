"""Settings, read from the environment. Each field is the upper-case variable of its name."""

import ssl
from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    FilePath,
    IPvAnyNetwork,
    NameEmail,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "development", "example", "password", "secret")

Port = Annotated[int, Field(ge=1, le=65_535)]


class EnvironmentSettings(BaseSettings):
    # Values can be secrets, so a validation error never repeats them.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """The settings that migrations need."""

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")


class Settings(DatabaseSettings):
    """The settings of the API under every entry point."""

    jwt_secret: SecretStr = Field(min_length=32)
    # Below the 40 threads that FastAPI runs synchronous code in.
    database_pool_size: int = Field(default=10, ge=2, le=30)
    upload_concurrency: PositiveInt = 2
    sign_in_attempt_limit: PositiveInt = 5
    sign_in_hourly_limit_per_email: PositiveInt = 5
    sign_in_hourly_limit_per_ip: PositiveInt = 500
    invite_hourly_limit_per_member: PositiveInt = 120


class SmtpSettings(EnvironmentSettings):
    """The mail server of the production entry point."""

    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_ca_file: FilePath | None = None
    mail_from: NameEmail

    @field_validator("smtp_ca_file")
    @classmethod
    def require_loadable_authority(cls, path: FilePath | None) -> FilePath | None:
        if path:
            try:
                ssl.create_default_context(cafile=path)
            except OSError as error:
                raise ValueError(f"Must be a readable PEM certificate: {error}") from error
        return path

    @model_validator(mode="after")
    def require_complete_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("Set both SMTP_USERNAME and SMTP_PASSWORD, or neither")
        return self


class ProductionSettings(Settings, SmtpSettings):
    """Everything that `pacewell serve` reads."""

    api_host: str = "127.0.0.1"
    api_port: Port = 8000
    worker_count: PositiveInt = 2
    tls_certificate_file: FilePath | None = None
    tls_key_file: FilePath | None = None
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value().lower()
        is_placeholder = any(word in value for word in PLACEHOLDER_WORDS)
        if is_placeholder or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("Must be random; generate it with `openssl rand -hex 32`")
        return secret

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_proxy_list(cls, value: object) -> object:
        return [part.strip() for part in value.split(",")] if isinstance(value, str) else value

    @model_validator(mode="after")
    def require_encrypted_transport(self) -> Self:
        if (self.tls_certificate_file is None) != (self.tls_key_file is None):
            raise ValueError("Set both TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or neither")
        if self.tls_certificate_file is None and not self.trusted_proxies:
            raise ValueError(
                "Set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, "
                "or TRUSTED_PROXIES if a proxy terminates TLS"
            )
        if any(network.prefixlen == 0 for network in self.trusted_proxies):
            raise ValueError("TRUSTED_PROXIES must not contain a network of all addresses")
        return self

    @model_validator(mode="after")
    def require_loadable_certificate(self) -> Self:
        """Otherwise each worker fails while it starts, and uvicorn replaces it without end."""
        if self.tls_certificate_file:
            context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
            try:
                # An empty password refuses an encrypted key; none would prompt for it.
                context.load_cert_chain(self.tls_certificate_file, self.tls_key_file, password="")
            except OSError as error:
                raise ValueError(
                    "TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be a readable PEM certificate "
                    f"and its unencrypted key: {error}"
                ) from error
        return self
