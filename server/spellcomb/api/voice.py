"""POST /voice."""

from flask import Response, current_app
from flask_smorest import Blueprint

from spellcomb.api.schemas import ErrorSchema, VoiceRequestSchema
from spellcomb.clips import get_or_synthesize_clip

MP3_MEDIA_TYPE = "audio/mpeg"

blueprint = Blueprint("voice", __name__, description="Studio voice")


@blueprint.route("/voice", methods=["POST"])
@blueprint.doc(operationId="createVoiceClip")
@blueprint.arguments(VoiceRequestSchema(), as_kwargs=True)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type=MP3_MEDIA_TYPE)
@blueprint.alt_response(413, schema=ErrorSchema, description="The body is too large")
@blueprint.alt_response(422, schema=ErrorSchema, description="Invalid or unpronounceable input")
@blueprint.alt_response(429, schema=ErrorSchema, description="The rate limit is exceeded")
@blueprint.alt_response(503, schema=ErrorSchema, description="The engine or database failed")
@blueprint.alt_response(504, schema=ErrorSchema, description="Synthesis timed out")
def create_voice_clip(text: str, voice_id: str) -> Response:
    """Synthesise one word as an mp3."""
    timeout_seconds = current_app.config["SYNTHESIS_TIMEOUT_SECONDS"]
    mp3 = get_or_synthesize_clip(text, voice_id, timeout_seconds=timeout_seconds)
    return Response(mp3, mimetype=MP3_MEDIA_TYPE)
