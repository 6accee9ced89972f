"""Alembic's environment, run by `flask db` inside the application context."""

from alembic import context

from spellcomb.database import begin_transaction, db

if context.is_offline_mode():
    context.configure(url=db.engine.url, target_metadata=db.metadata, literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()
else:
    with begin_transaction() as connection:
        context.configure(connection=connection, target_metadata=db.metadata)
        context.run_migrations()
