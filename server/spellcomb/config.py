"""Settings, read from environment variables."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from sqlalchemy import URL, make_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
# Fits the longest word fully escaped, and keeps JSON nesting below the recursion limit.
MAX_BODY_BYTES = 512
DATABASE_CONNECT_TIMEOUT_SECONDS = 3


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration for `environment`. Only DATABASE_URL is required."""
    if "DATABASE_URL" not in environment:
        raise RuntimeError("DATABASE_URL is not set; expected postgresql://user@host/database")
    return {
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # Requests run independent statements, so BEGIN and ROLLBACK would only add round trips.
            "isolation_level": "AUTOCOMMIT",
            # Parameters are words, which must not appear in exception messages.
            "hide_parameters": True,
            "pool_recycle": 300,
            "connect_args": {"connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS},
        },
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "TRUSTED_PROXY_COUNT": int(environment.get("TRUSTED_PROXY_COUNT", 0)),
        "RATELIMIT_STORAGE_URI": environment.get("RATELIMIT_STORAGE_URI", "memory://"),
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "DEFINE_RATE_LIMIT": environment.get("DEFINE_RATE_LIMIT", "600/minute"),
        "VOICE_RATE_LIMIT": environment.get("VOICE_RATE_LIMIT", "300/minute"),
        "SYNTHESIS_TIMEOUT_SECONDS": float(environment.get("SYNTHESIS_TIMEOUT_SECONDS", 5)),
        "BUILTIN_WORDS_DIRECTORY": Path(
            environment.get("BUILTIN_WORDS_DIRECTORY", SERVER_DIRECTORY.parent / "data" / "words")
        ),
        "DICTIONARY_DIRECTORY": Path(
            environment.get("DICTIONARY_DIRECTORY", SERVER_DIRECTORY / "data")
        ),
        "WORDNET_DIRECTORY": Path(environment.get("WORDNET_DIRECTORY", "/usr/share/wordnet")),
        "API_TITLE": "Spellcomb API",
        "API_VERSION": "1.0.0",
        "OPENAPI_VERSION": "3.0.3",
    }


def parse_database_url(database_url: str) -> URL:
    """Parse a postgres:// or postgresql:// URL and select the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
