"""Converts every failure to the JSON shape of `ErrorSchema`."""

from typing import Any

from flask import Flask, Response, current_app, jsonify
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, MethodNotAllowed
from werkzeug.http import HTTP_STATUS_CODES

from spellcomb.log_privacy import format_redacted_traceback
from spellcomb.speech import SynthesisError, SynthesisTimeoutError, UnpronounceableWordError


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(UnpronounceableWordError, _handle_unpronounceable_word)
    app.register_error_handler(SynthesisTimeoutError, _handle_synthesis_timeout)
    app.register_error_handler(SynthesisError, _handle_synthesis_error)
    app.register_error_handler(OperationalError, _handle_database_error)
    app.register_error_handler(Exception, _handle_unexpected_error)


def build_error_response(
    status_code: int, message: str, errors: dict[str, Any] | None = None
) -> Response:
    status = HTTP_STATUS_CODES[status_code]
    response = jsonify(code=status_code, status=status, message=message, errors=errors or {})
    response.status_code = status_code
    return response


def _handle_http_error(error: HTTPException) -> Response:
    if isinstance(error.response, Response):
        return error.response
    # webargs attaches its validation messages to the exception as `data`.
    errors = getattr(error, "data", {}).get("messages")
    message = "The request failed validation." if errors else str(error.description)
    response = build_error_response(error.code or 500, message, errors)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def _handle_unpronounceable_word(_error: UnpronounceableWordError) -> Response:
    return build_error_response(422, "The voice cannot pronounce `text` as a word.")


def _handle_synthesis_timeout(error: SynthesisTimeoutError) -> Response:
    current_app.logger.error("Synthesis timed out: %s", error)
    return build_error_response(504, "Speech synthesis timed out.")


def _handle_synthesis_error(error: SynthesisError) -> Response:
    current_app.logger.error("Synthesis failed: %s", error)
    return build_error_response(503, "Speech synthesis is unavailable.")


def _handle_database_error(error: OperationalError) -> Response:
    current_app.logger.error("Database unavailable: %s", type(error.orig).__name__)
    return build_error_response(503, "The database is unavailable.")


def _handle_unexpected_error(error: Exception) -> Response:
    current_app.logger.error("Unhandled exception:\n%s", format_redacted_traceback(error))
    return build_error_response(500, "The server failed to process the request.")
