"""The application factory."""

import os
from collections.abc import Mapping

from flask import Flask
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from spellcomb.api import register_api
from spellcomb.config import SERVER_DIRECTORY, load_config
from spellcomb.database import db
from spellcomb.dictionary.commands import dictionary_commands
from spellcomb.log_privacy import record_matched_route


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    app = Flask("spellcomb", static_folder=None)
    app.config.update(load_config(environment))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0
    )
    db.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    register_api(app)
    app.after_request(record_matched_route)
    app.cli.add_command(dictionary_commands)
    return app
