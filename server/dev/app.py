"""The application with development defaults."""

import os

from flask import Flask
from flask_cors import CORS

from spellcomb.app import create_app

DEFAULT_DATABASE_URL = "postgresql://localhost/spellcomb_development"


def create_development_app() -> Flask:
    app = create_app({"DATABASE_URL": DEFAULT_DATABASE_URL, **os.environ})
    # The browser preview is served from another origin.
    CORS(app)
    return app
