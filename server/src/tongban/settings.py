"""Configuration, read from environment variables or a `.env` file in the working directory."""

from pathlib import Path
from typing import Literal, TypeVar

from pydantic import AnyHttpUrl, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://", "postgresql+asyncpg://")):
            raise ValueError("expected a postgresql:// URL")
        return database_url


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str


class Settings(DatabaseSettings):
    """The settings that routes and jobs read, whichever adapters they run with."""

    secret_key: SecretStr
    public_url: AnyHttpUrl
    database_pool_size: PositiveInt = 10
    hourly_code_requests_per_email: PositiveInt = 10
    hourly_code_requests_per_client: PositiveInt = 1000
    hourly_failed_sign_ins_per_email: PositiveInt = 10
    hourly_failed_sign_ins_per_client: PositiveInt = 1000

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_strength(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if (
            len(secret) < MIN_SECRET_KEY_LENGTH
            or len(set(secret)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"expected at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate them with `openssl rand -hex 32`"
            )
        return secret_key

    @property
    def server_address(self) -> str:
        """`public_url` as users enter it on the Sign in screen."""
        return str(self.public_url).rstrip("/")


class ProductionSettings(Settings, SmtpSettings):
    """`Settings` plus the settings of the production adapters."""

    redis_url: str
    media_directory: Path


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
