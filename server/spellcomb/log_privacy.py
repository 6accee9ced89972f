"""Keeps words and client addresses out of the logs."""

import logging
import traceback

from flask import Response, request

ROUTE_ENVIRON_KEY = "spellcomb.route"

# gunicorn completes these messages with the client address or the request URI.
_SENSITIVE_MESSAGE_PREFIXES = ("Invalid request", "Error handling request")


def record_matched_route(response: Response) -> Response:
    """Expose the matched route to the access log. An unmatched path may contain a word."""
    if request.url_rule is not None:
        request.environ[ROUTE_ENVIRON_KEY] = request.url_rule.rule
    return response


def redact_gunicorn_record(record: logging.LogRecord) -> bool:
    """Logging filter that truncates gunicorn's messages about a request to their prefix."""
    for prefix in _SENSITIVE_MESSAGE_PREFIXES:
        if record.getMessage().startswith(prefix):
            record.msg, record.args = prefix, ()
    return True


def format_redacted_traceback(error: BaseException) -> str:
    """Return the stack and type of `error` without its message, which may quote the request."""
    return "".join(traceback.format_tb(error.__traceback__)) + type(error).__qualname__
