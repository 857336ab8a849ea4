from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Environment variables that features read."""

    secret_key: SecretStr = Field(min_length=32)
    storage_directory: Path
    public_url: str
    storage_quota_bytes: int = 20 * 1024**3
    turn_url: str | None = None
    turn_secret: SecretStr | None = None
    speech_model_directory: Path | None = None
    ios_install_url: str | None = None
    android_install_url: str | None = None


class ProductionSettings(Settings):
    """Adds the environment variables that only the production adapters read."""

    redis_url: str
    smtp_url: SecretStr
    mail_from: str
