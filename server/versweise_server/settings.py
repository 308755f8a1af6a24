"""Settings, read from environment variables and the .env file."""

from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, EmailStr, PlainValidator, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from versweise_server.paths import ENV_FILE

DEFAULT_DATABASE_URL = make_url("postgresql://127.0.0.1:5432/versweise")


def parse_database_url(value: str | URL) -> URL:
    """Parse a PostgreSQL URL and select the psycopg driver."""
    error_message = "expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE"
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        # The parser's own message can contain the password.
        raise ValueError(error_message) from None
    if url.get_backend_name() not in {"postgresql", "postgres"} or not url.database:
        raise ValueError(error_message)
    return url.set(drivername="postgresql+psycopg")


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


DatabaseUrl = Annotated[URL, NoDecode, PlainValidator(parse_database_url)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=ENV_FILE, extra="ignore", hide_input_in_errors=True)

    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    cors_origins: list[str] = []
    events_rate_limit: RateLimit = "60/minute"
    celery_broker_url: SecretStr | None = None

    editor_emails: list[EmailStr] = []
    mail_from: EmailStr = "versweise@example.org"
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
