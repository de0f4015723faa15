"""Settings, read from environment variables. Groups use a prefix, as in SMTP_HOST."""

from ipaddress import ip_address
from pathlib import Path
from typing import Annotated, Literal, Self
from urllib.parse import parse_qs, urlsplit

from pydantic import AfterValidator, BaseModel, EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.core.time import TimeZoneName


def is_local_host(host: str | None) -> bool:
    """Return whether a connection to `host` stays on this machine. None is a Unix socket."""
    if not host or host == "localhost" or host.startswith("/"):
        return True
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return False


def validate_service_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https") or not parts.hostname:
        raise ValueError("must be an http or https URL")
    if parts.scheme == "http" and not is_local_host(parts.hostname):
        raise ValueError("must use https unless the host is loopback")
    return url.rstrip("/")


def validate_database_url(url: SecretStr) -> SecretStr:
    parts = urlsplit(url.get_secret_value())
    if parts.scheme not in ("postgresql", "postgres"):
        raise ValueError("must start with postgresql://")
    query = {name: values[-1] for name, values in parse_qs(parts.query).items()}
    uses_tls = query.get("sslmode") in ("require", "verify-ca", "verify-full")
    if not uses_tls and not is_local_host(parts.hostname or query.get("host")):
        raise ValueError("must set sslmode=verify-full (or require) unless the host is loopback")
    return url


def validate_redis_url(url: SecretStr) -> SecretStr:
    parts = urlsplit(url.get_secret_value())
    if parts.scheme != "rediss" and not is_local_host(parts.hostname):
        raise ValueError("must start with rediss:// unless the host is loopback")
    return url


ServiceUrl = Annotated[str, AfterValidator(validate_service_url)]
SecretKey = Annotated[SecretStr, Field(min_length=32)]


class ClinicSettings(BaseModel):
    name: str
    address: str
    time_zone: TimeZoneName = "Europe/London"
    phone: str
    out_of_hours_phone: str
    support_email: EmailStr
    reply_time: str = "within one working day"
    terms_version: str = "1"
    terms_file: Path
    privacy_file: Path


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr
    security: Literal["starttls", "tls", "none"] = "starttls"

    @model_validator(mode="after")
    def validate_security(self) -> Self:
        if self.security == "none" and not is_local_host(self.host):
            raise ValueError("SMTP_SECURITY=none requires a loopback SMTP_HOST")
        return self


class PaymentSettings(BaseModel):
    url: ServiceUrl
    secret_key: SecretStr
    publishable_key: str
    webhook_key: SecretStr
    profile_id: str | None = None


class ApnsSettings(BaseModel):
    url: ServiceUrl = "https://api.push.apple.com"
    team_id: str
    key_id: str
    private_key: SecretStr
    topic: str


class FcmSettings(BaseModel):
    url: ServiceUrl = "https://fcm.googleapis.com"
    service_account: SecretStr


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="_",
        env_nested_max_split=1,
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    public_url: ServiceUrl
    database_url: Annotated[SecretStr, AfterValidator(validate_database_url)]
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: Annotated[SecretStr, AfterValidator(validate_redis_url)] | None = None
    storage_directory: Path
    purge_log_file: Path

    data_keyset: SecretStr
    file_keyset: SecretStr
    lookup_key: SecretKey
    token_key: SecretKey

    clinic: ClinicSettings
    smtp: SmtpSettings
    payment: PaymentSettings | None = None
    apns: ApnsSettings | None = None
    fcm: FcmSettings | None = None
