"""Synthesised clips and their cache."""

from functools import lru_cache

from sqlalchemy import bindparam, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import NoResultFound

from spellcomb.database import db
from spellcomb.models import DictionaryEntry, VoiceClip
from spellcomb.speech import ENGINE_VERSION, synthesize_word

DEFAULT_VOICE_ID = "otto"
VOICE_IDS = [DEFAULT_VOICE_ID]

_SELECT_CLIP = select(VoiceClip.mp3).where(
    VoiceClip.word == bindparam("word"),
    VoiceClip.voice_id == bindparam("voice_id"),
    VoiceClip.engine_version == ENGINE_VERSION,
)


def get_or_synthesize_clip(word: str, voice_id: str, *, timeout_seconds: float) -> bytes:
    """Return the mp3 of the normalised `word`. No connection is held during synthesis."""
    try:
        return read_cached_clip(word, voice_id)
    except NoResultFound:
        mp3 = synthesize_word(word, timeout_seconds=timeout_seconds)
        _cache_clip(word, voice_id, mp3)
        return mp3


@lru_cache(maxsize=1024)
def read_cached_clip(word: str, voice_id: str) -> bytes:
    """Return a stored clip, which never changes. A miss raises, so it is not memoised."""
    with db.engine.connect() as connection:
        return connection.execute(_SELECT_CLIP, {"word": word, "voice_id": voice_id}).scalar_one()


def _cache_clip(word: str, voice_id: str, mp3: bytes) -> None:
    """Store `mp3` if `word` is in the dictionary and no concurrent request stored it first."""
    row = select(
        DictionaryEntry.word, literal(voice_id), literal(ENGINE_VERSION), literal(mp3)
    ).where(DictionaryEntry.word == word)
    statement = (
        insert(VoiceClip)
        .from_select(["word", "voice_id", "engine_version", "mp3"], row)
        .on_conflict_do_nothing()
    )
    with db.engine.connect() as connection:
        connection.execute(statement)
