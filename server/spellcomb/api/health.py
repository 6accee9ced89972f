"""GET /health."""

import shutil

from flask import abort
from flask_smorest import Blueprint

from spellcomb.api.schemas import ErrorSchema, HealthSchema
from spellcomb.dictionary.lookup import is_dictionary_empty

blueprint = Blueprint("health", __name__, description="Readiness check")


@blueprint.route("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, schema=ErrorSchema, description="A dependency is unavailable")
def get_health() -> dict[str, str]:
    """Check the database, the dictionary and the speech engine."""
    if is_dictionary_empty():
        abort(503, "The dictionary has not been imported.")
    if shutil.which("flite") is None:
        abort(503, "The flite executable is not on PATH.")
    return {"status": "ok"}
