from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from spellcomb.database import db


def test_migrated_schema_matches_the_models(connection):
    assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []
