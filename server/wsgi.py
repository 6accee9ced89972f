"""The entry point for gunicorn and the `flask` command."""

from spellcomb.app import create_app

app = create_app()
