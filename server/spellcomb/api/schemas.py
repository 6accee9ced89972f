"""Request and response schemas, which validate input and generate openapi.json."""

from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from spellcomb.clips import DEFAULT_VOICE_ID, VOICE_IDS
from spellcomb.words import MAX_WORD_LENGTH, is_valid_word, normalize_word

_WORD_FORMAT = f"one word of 1-{MAX_WORD_LENGTH} letters, apostrophes and hyphens"


class WordField(fields.String):
    """A required string that loads as a normalised word."""

    def __init__(self) -> None:
        metadata = {"description": f"Exactly {_WORD_FORMAT}. Case-insensitive.", "example": "cat"}
        super().__init__(required=True, metadata=metadata)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        word = normalize_word(super()._deserialize(*args, **kwargs))
        if not is_valid_word(word):
            raise ValidationError(f"Must be {_WORD_FORMAT}.")
        return word


class DefinitionQuerySchema(Schema):
    word = WordField()


class DefinitionSchema(Schema):
    word = fields.String(required=True, metadata={"description": "The normalised word."})
    definition = fields.String(required=True)


class VoiceRequestSchema(Schema):
    text = WordField()
    voice_id = fields.String(
        data_key="voiceId", load_default=DEFAULT_VOICE_ID, validate=validate.OneOf(VOICE_IDS)
    )


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


class ErrorSchema(Schema):
    code = fields.Integer(required=True, metadata={"description": "The HTTP status code."})
    status = fields.String(required=True, metadata={"description": "The HTTP reason phrase."})
    message = fields.String(required=True, metadata={"description": "The cause, for developers."})
    errors = fields.Dict(
        required=True,
        metadata={"description": "Validation messages by location and field; otherwise empty."},
    )
