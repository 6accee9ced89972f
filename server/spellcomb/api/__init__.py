"""The HTTP API: one blueprint per resource."""

from flask import Flask
from flask_smorest import Api

from spellcomb.api import define, health, voice
from spellcomb.api.errors import register_error_handlers
from spellcomb.api.rate_limits import register_rate_limits
from spellcomb.api.schemas import ErrorSchema


class SpellcombApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask) -> SpellcombApi:
    api = SpellcombApi(app)
    for resource in (define, voice, health):
        api.register_blueprint(resource.blueprint)
    register_error_handlers(app)
    register_rate_limits(app)
    return api
