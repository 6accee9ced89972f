"""Converts text to the ASCII tokens that Flite and CMUdict accept."""

import re
import unicodedata

from spellcomb.words import remove_accents

TOKEN_PATTERN = re.compile(r"[A-Za-z]+(?:['-][A-Za-z]+)*")
"""One word, including its internal apostrophes and hyphens."""

# Characters that Unicode decomposition does not reduce to ASCII.
_ASCII_REPLACEMENTS = str.maketrans(
    {
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{LEFT DOUBLE QUOTATION MARK}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
        "Æ": "Ae",
        "æ": "ae",
        "Œ": "Oe",
        "œ": "oe",
        "Ø": "O",
        "ø": "o",
        "ß": "ss",
    }
)


def transliterate_text(text: str) -> str:
    """Remove accents, expand ligatures and straighten quotes. Other characters are unchanged."""
    return remove_accents(unicodedata.normalize("NFKD", text).translate(_ASCII_REPLACEMENTS))


def find_tokens(text: str) -> list[str]:
    """Return the words of `text` in lowercase ASCII."""
    return TOKEN_PATTERN.findall(transliterate_text(text).lower())
