"""Turns WordNet glosses into short definitions."""

import re
from collections.abc import Collection

# With the longest form label, this stays within the app's limit of 200 characters.
MAX_CLAUSE_LENGTH = 160

_PARENTHETICAL = re.compile(r"\s*\((?:[^()]|\([^()]*\))*\)")
_MARKUP = re.compile(r"[()`\[\]]|e\.g\.,?$")
_INFLECTIONAL_SUFFIX = re.compile(r"(?<=....)(?:ed|ing|s)$")
_TOKEN = re.compile(r"[^\W\d_]+")


def extract_definition(gloss: str) -> str | None:
    """Return the first clause of `gloss` without parentheticals, if it is usable."""
    clause = _PARENTHETICAL.sub("", gloss).strip(" ;:,").partition(";")[0]
    definition = " ".join(clause.split()).strip(" :,")
    if not 0 < len(definition) <= MAX_CLAUSE_LENGTH or _MARKUP.search(definition):
        return None
    return definition


def reveals_spelling(definition: str, word: str, forms: Collection[str]) -> bool:
    """Return whether `definition` contains `word`, its stem or one of its `forms`."""
    text = definition.lower()
    if word.replace("-", " ") in text.replace("-", " "):
        return True
    prefixes = (_INFLECTIONAL_SUFFIX.sub("", word), *forms)
    return any(token.startswith(prefixes) for token in _TOKEN.findall(text))
