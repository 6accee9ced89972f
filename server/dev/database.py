"""Prepares a database for development, tests or benchmarks."""

import psycopg
from flask import Flask
from flask_migrate import upgrade
from psycopg import sql

from spellcomb.config import DATABASE_CONNECT_TIMEOUT_SECONDS


def create_and_migrate_database(app: Flask) -> None:
    """Create the database of `app` if it is missing, then apply the migrations."""
    database_url = app.config["SQLALCHEMY_DATABASE_URI"]
    maintenance_url = database_url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        maintenance_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=DATABASE_CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        name = database_url.database
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if cursor.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    with app.app_context():
        upgrade()
