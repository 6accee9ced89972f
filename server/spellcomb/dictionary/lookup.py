"""Queries the imported dictionary."""

from sqlalchemy import bindparam, select

from spellcomb.database import db
from spellcomb.models import DictionaryEntry
from spellcomb.words import remove_accents

_SELECT_DEFINITION = select(DictionaryEntry.definition).where(
    DictionaryEntry.word == bindparam("word")
)


def find_definition(word: str) -> str | None:
    """Return the definition of the normalised `word`, or else of its unaccented spelling."""
    with db.engine.connect() as connection:
        definition = connection.scalar(_SELECT_DEFINITION, {"word": word})
        if definition is None and not word.isascii():
            definition = connection.scalar(_SELECT_DEFINITION, {"word": remove_accents(word)})
    return definition


def is_dictionary_empty() -> bool:
    with db.engine.connect() as connection:
        return connection.scalar(select(DictionaryEntry.word).limit(1)) is None
