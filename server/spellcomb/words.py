"""Normalisation and validation of the words that clients send."""

import re
import unicodedata

MAX_WORD_LENGTH = 30

_APOSTROPHE_VARIANTS = re.compile("[\u2018\u2019\u201b\u02bc\u2032\u00b4`]")
_HYPHEN_VARIANTS = re.compile("[\u2010\u2011]")


def normalize_word(text: str) -> str:
    """Return `text` trimmed, in lowercase NFC, with ASCII apostrophes and hyphens."""
    word = unicodedata.normalize("NFC", text.strip().lower())
    return _HYPHEN_VARIANTS.sub("-", _APOSTROPHE_VARIANTS.sub("'", word))


def is_valid_word(word: str) -> bool:
    """Return whether `word` is 1-30 letters, apostrophes and hyphens, with at least one letter."""
    return len(word) <= MAX_WORD_LENGTH and word.replace("'", "").replace("-", "").isalpha()


def remove_accents(word: str) -> str:
    characters = unicodedata.normalize("NFD", word)
    return "".join(character for character in characters if not unicodedata.combining(character))
