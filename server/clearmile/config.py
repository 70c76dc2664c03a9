"""Flask configuration, read from environment variables."""

import secrets
from datetime import timedelta
from pathlib import Path
from typing import Any

from environs import Env
from marshmallow.validate import OneOf, Range

BYTES_PER_MB = 1_000_000
MIN_SECRET_KEY_LENGTH = 32
DEFAULT_DATA_DIRECTORY = Path(__file__).parent.parent / "instance"
REDIS_TIMEOUTS_S = {"socket_connect_timeout": 1, "socket_timeout": 2}
SQLITE_BUSY_TIMEOUT_S = 30

env = Env()


class ConfigurationError(Exception):
    pass


def read_secret_key() -> str:
    app_env = env.str("APP_ENV", "production", validate=OneOf(["production", "development"]))
    secret_key = env.str("SECRET_KEY", "")
    if app_env == "development":
        return secret_key or secrets.token_hex()
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(
            f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters when "
            "APP_ENV=production. Generate one with `openssl rand -hex 32`."
        )
    return secret_key


def load_config() -> dict[str, Any]:
    data_directory = env.path("DATA_DIRECTORY", DEFAULT_DATA_DIRECTORY).resolve()
    redis_url = env.str("REDIS_URL", "redis://127.0.0.1:6379/0")
    account_quota_mb = env.int("ACCOUNT_QUOTA_MB", 20_000, validate=Range(min=1))
    return {
        "SECRET_KEY": read_secret_key(),
        "DATA_DIRECTORY": data_directory,
        "MEDIA_DIRECTORY": env.path("MEDIA_DIRECTORY", data_directory / "media").resolve(),
        "REDIS_URL": redis_url,
        "TRUSTED_PROXY_COUNT": env.int("TRUSTED_PROXY_COUNT", 0, validate=Range(min=0)),
        "ACCOUNT_QUOTA_BYTES": account_quota_mb * BYTES_PER_MB,
        "MAX_CONTENT_LENGTH": 16 * BYTES_PER_MB,
        "SQLALCHEMY_DATABASE_URI": f"sqlite:///{data_directory / 'clearmile.sqlite3'}",
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": {"timeout": SQLITE_BUSY_TIMEOUT_S},
            # Bound parameters include coordinates, which must stay out of logged exceptions.
            "hide_parameters": True,
            "max_overflow": -1,
        },
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        # A refresh token is valid for as long as its row in auth_sessions.
        "JWT_REFRESH_TOKEN_EXPIRES": False,
        "MAIL_SERVER": env.str("MAIL_SERVER", "127.0.0.1"),
        "MAIL_PORT": env.int("MAIL_PORT", 25),
        "MAIL_USE_TLS": env.bool("MAIL_USE_TLS", False),
        "MAIL_USE_SSL": env.bool("MAIL_USE_SSL", False),
        "MAIL_USERNAME": env.str("MAIL_USERNAME", None),
        "MAIL_PASSWORD": env.str("MAIL_PASSWORD", None),
        "MAIL_DEFAULT_SENDER": env.str("MAIL_DEFAULT_SENDER", "Clearmile <no-reply@localhost>"),
        "MAIL_DEBUG": False,
        "RATELIMIT_ENABLED": env.bool("RATELIMIT_ENABLED", True),
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": dict(REDIS_TIMEOUTS_S),
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_HEADERS_ENABLED": True,
        "CELERY": {
            "broker_url": redis_url,
            "task_default_queue": env.str("TASK_QUEUE_NAME", "clearmile"),
            # Publishing fails immediately without Redis instead of blocking the request.
            "task_publish_retry": False,
            "broker_transport_options": {"max_retries": 0, **REDIS_TIMEOUTS_S},
            "broker_connection_max_retries": None,
            "task_ignore_result": True,
            "beat_schedule_filename": str(data_directory / "beat-schedule"),
        },
        "API_TITLE": "Clearmile API",
        "API_VERSION": "1.0.0",
        "OPENAPI_VERSION": "3.1.0",
    }
