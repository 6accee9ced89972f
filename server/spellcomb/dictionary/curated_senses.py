"""Infers the part of speech of a curated definition, so that only matching forms inherit it."""

import re

from spellcomb.dictionary.lexemes import Lexeme
from spellcomb.dictionary.wordnet import PartOfSpeech

# Modal verbs do not inflect: "canned" and "willing" belong to their homographs.
_MODAL_VERBS = {"can", "may", "might", "must", "will"}

_SENSE_SEPARATOR = re.compile(r"(?:, or|;) (?=(?:to|an?|the) )")
_VERB_OPENING = re.compile(r"to (?!(?:an?|the) )")
_NOUN_OPENING = re.compile(
    r"(?!a (?:little|bit|long way) |the same )(?:an?|the|someone|something) "
)


def classify_senses(
    word: str, definition: str, lexemes: list[Lexeme], *, is_inflected: bool
) -> dict[PartOfSpeech, str]:
    """Return the first sense in `definition` for each part of speech that can be identified."""
    senses: dict[PartOfSpeech, str] = {}
    for sense in _SENSE_SEPARATOR.split(definition):
        if _VERB_OPENING.match(sense):
            part_of_speech = None if word in _MODAL_VERBS else PartOfSpeech.VERB
        elif _NOUN_OPENING.match(sense):
            part_of_speech = PartOfSpeech.NOUN
        else:
            # The definition of "broke" describes a past tense, not WordNet's adjective.
            part_of_speech = None if is_inflected else _infer_from_lexemes(lexemes)
        if part_of_speech is not None:
            senses.setdefault(part_of_speech, sense)
    return senses


def _infer_from_lexemes(lexemes: list[Lexeme]) -> PartOfSpeech | None:
    """Classify a sense that opens with neither "to" nor an article."""
    candidates = [lexeme for lexeme in lexemes if lexeme.part_of_speech != PartOfSpeech.VERB]
    if not candidates:
        return None
    most_frequent = max(candidates, key=lambda lexeme: lexeme.frequency).part_of_speech
    if len(candidates) == 1 or most_frequent == PartOfSpeech.ADJECTIVE:
        return most_frequent
    return None
