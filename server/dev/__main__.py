"""Prepares the development database, then runs gunicorn with this command's arguments."""

import os
import sys

import click
import psycopg

from dev.app import create_development_app
from dev.database import create_and_migrate_database
from spellcomb.config import SERVER_DIRECTORY
from spellcomb.dictionary.commands import run_import


def prepare_database() -> None:
    app = create_development_app()
    try:
        create_and_migrate_database(app)
        with app.app_context():
            run_import.main([], standalone_mode=False)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable. Start it or set DATABASE_URL ({reason}).")
    except click.ClickException as error:
        sys.exit(error.message)


def run_gunicorn(arguments: list[str]) -> None:
    os.chdir(SERVER_DIRECTORY)
    command = [sys.executable, "-m", "gunicorn", "--workers=1", *arguments]
    os.execv(sys.executable, [*command, "dev.app:create_development_app()"])


if __name__ == "__main__":
    prepare_database()
    run_gunicorn(sys.argv[1:])
