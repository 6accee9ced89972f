"""GET /define."""

from flask import abort
from flask_smorest import Blueprint

from spellcomb.api.schemas import DefinitionQuerySchema, DefinitionSchema, ErrorSchema
from spellcomb.dictionary.lookup import find_definition

blueprint = Blueprint("define", __name__, description="Definition suggestions")


@blueprint.route("/define")
@blueprint.doc(operationId="getDefinition")
@blueprint.arguments(DefinitionQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, DefinitionSchema)
@blueprint.alt_response(404, schema=ErrorSchema, description="The word is not in the dictionary")
@blueprint.alt_response(422, schema=ErrorSchema, description="`word` is invalid")
@blueprint.alt_response(429, schema=ErrorSchema, description="The rate limit is exceeded")
def get_definition(word: str) -> dict[str, str]:
    """Get a definition for children that does not contain the word."""
    definition = find_definition(word)
    if definition is None:
        abort(404, "The dictionary has no entry for `word`.")
    return {"word": word, "definition": definition}
