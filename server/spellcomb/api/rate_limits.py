"""Rate limits per client address and endpoint."""

import logging
import math
import time

from flask import Flask, Response
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address

from spellcomb.api import define, voice
from spellcomb.api.errors import build_error_response


def register_rate_limits(app: Flask) -> None:
    # At INFO, Flask-Limiter logs the address of every client that it rejects.
    logging.getLogger("flask-limiter").setLevel(logging.WARNING)
    limiter = Limiter(get_remote_address, app=app, on_breach=_build_breach_response)
    limiter.limit(app.config["DEFINE_RATE_LIMIT"])(define.blueprint)
    limiter.limit(app.config["VOICE_RATE_LIMIT"], methods=["POST"])(voice.blueprint)


def _build_breach_response(request_limit: RequestLimit) -> Response:
    response = build_error_response(429, f"Rate limit of {request_limit.limit} exceeded.")
    response.headers["Retry-After"] = math.ceil(request_limit.reset_at - time.time())
    return response
