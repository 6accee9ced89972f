import os
import socket

import pytest
from flask_migrate import downgrade, upgrade
from hypothesis import settings
from sqlalchemy import insert, text

from dev.database import create_and_migrate_database
from spellcomb.app import create_app
from spellcomb.clips import read_cached_clip
from spellcomb.database import db
from spellcomb.models import DictionaryEntry

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")

SEEDED_DEFINITIONS = {
    "cafe": "a small restaurant",
    "cat": "a small furry pet animal",
    "don't": "the short form of do not",
}


@pytest.fixture(scope="session")
def database_url():
    return os.environ.get("TEST_DATABASE_URL", "postgresql://localhost/spellcomb_test")


@pytest.fixture(scope="session")
def migrated_app(database_url):
    """An application whose schema has just been rebuilt from the migrations."""
    app = create_app({"DATABASE_URL": database_url})
    create_and_migrate_database(app)
    with app.app_context():
        downgrade(revision="base")
        upgrade()
    return app


@pytest.fixture
def connection(migrated_app):
    """An autocommit connection to a database that holds only `SEEDED_DEFINITIONS`."""
    rows = [
        {"word": word, "definition": definition, "source_digest": "seed"}
        for word, definition in SEEDED_DEFINITIONS.items()
    ]
    with migrated_app.app_context():
        engine = db.engine
    with engine.connect() as connection:
        connection.execute(text("TRUNCATE dictionary_entries, voice_clips"))
        connection.execute(insert(DictionaryEntry), rows)
        yield connection


@pytest.fixture
def build_app(database_url, connection):
    """Return a factory that takes settings as keyword arguments."""
    read_cached_clip.cache_clear()
    apps = []

    def build_app(**environment):
        apps.append(create_app({"DATABASE_URL": database_url, **environment}))
        return apps[-1]

    yield build_app
    for app in apps:
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def client(build_app):
    return build_app().test_client()


@pytest.fixture
def unreachable_database_url():
    """The URL of a loopback port that is reserved but not listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://127.0.0.1:{reserved_socket.getsockname()[1]}/spellcomb"
