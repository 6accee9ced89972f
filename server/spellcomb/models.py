"""Database tables."""

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from spellcomb.database import Base


class DictionaryEntry(Base):
    __tablename__ = "dictionary_entries"

    word: Mapped[str] = mapped_column(Text, primary_key=True)
    definition: Mapped[str] = mapped_column(Text)
    source_digest: Mapped[str] = mapped_column(Text)
    """Identifies the inputs of the import that wrote the row."""


class VoiceClip(Base):
    __tablename__ = "voice_clips"

    word: Mapped[str] = mapped_column(Text, primary_key=True)
    voice_id: Mapped[str] = mapped_column(Text, primary_key=True)
    engine_version: Mapped[str] = mapped_column(Text, primary_key=True)
    mp3: Mapped[bytes]
