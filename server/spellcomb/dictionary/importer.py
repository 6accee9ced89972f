"""Loads the dictionary into PostgreSQL."""

from dataclasses import dataclass

from sqlalchemy import ARRAY, Connection, Text, delete, exists, func, insert, literal, select, text

from spellcomb.database import begin_transaction
from spellcomb.dictionary.builder import build_entries
from spellcomb.dictionary.sources import DictionarySources
from spellcomb.models import DictionaryEntry, VoiceClip
from spellcomb.speech import ENGINE_VERSION


@dataclass(frozen=True)
class ImportResult:
    entry_count: int
    has_changed: bool


def import_dictionary(sources: DictionarySources) -> ImportResult:
    """Make the tables match `sources` in one transaction. Readers are never blocked."""
    source_digest = sources.compute_digest()
    with begin_transaction() as connection:
        # Serialises concurrent imports; this lock mode still permits SELECT.
        connection.execute(text("LOCK TABLE dictionary_entries IN EXCLUSIVE MODE"))
        has_changed = _count_entries(connection, source_digest) == 0
        if has_changed:
            _replace_entries(connection, build_entries(sources), source_digest)
        _delete_stale_clips(connection)
        return ImportResult(_count_entries(connection, source_digest), has_changed)


def _count_entries(connection: Connection, source_digest: str) -> int:
    statement = select(func.count()).where(DictionaryEntry.source_digest == source_digest)
    return connection.execute(statement).scalar_one()


def _replace_entries(connection: Connection, entries: dict[str, str], source_digest: str) -> None:
    # Two array parameters load the rows in one statement, several times faster than executemany.
    rows = select(
        func.unnest(literal(list(entries), ARRAY(Text))),
        func.unnest(literal(list(entries.values()), ARRAY(Text))),
        literal(source_digest),
    )
    connection.execute(delete(DictionaryEntry))
    connection.execute(
        insert(DictionaryEntry).from_select(["word", "definition", "source_digest"], rows)
    )


def _delete_stale_clips(connection: Connection) -> None:
    has_entry = exists().where(DictionaryEntry.word == VoiceClip.word)
    connection.execute(
        delete(VoiceClip).where((VoiceClip.engine_version != ENGINE_VERSION) | ~has_entry)
    )
