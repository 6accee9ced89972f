"""Generates and ranks the possible definitions of each spelling."""

from collections.abc import Iterator
from dataclasses import dataclass

from spellcomb.dictionary.glosses import reveals_spelling
from spellcomb.dictionary.inflections import Inflection, Inflector
from spellcomb.dictionary.lexemes import Lexeme

# Lets a curated sense outrank a slightly more frequent WordNet sense.
_CURATED_FREQUENCY_BONUS = 5

# The labels use no grammar terms and name no letters.
_TEMPLATES = {
    None: "{}",
    Inflection.PLURAL: "{} (more than one)",
    Inflection.THIRD_PERSON: "{}",
    Inflection.PRESENT_PARTICIPLE: "{} (happening now)",
    Inflection.PAST: "{} (in the past)",
    Inflection.COMPARATIVE: "{} (more than another)",
    Inflection.SUPERLATIVE: "{} (most of all)",
}


@dataclass(frozen=True, slots=True)
class Candidate:
    word: str
    definition: str
    lexeme: Lexeme
    inflection: Inflection | None


def generate_candidates(lexeme: Lexeme, inflector: Inflector) -> Iterator[Candidate]:
    """Yield the first non-revealing definition of the lemma and of each inflected form."""
    forms = {**inflector.generate_forms(lexeme.lemma, lexeme.part_of_speech), lexeme.lemma: None}
    for word, inflection in forms.items():
        for definition in map(_TEMPLATES[inflection].format, lexeme.definitions):
            if not reveals_spelling(definition, word, forms):
                yield Candidate(word, definition, lexeme, inflection)
                break


def rank_candidate(candidate: Candidate) -> tuple[bool, int, bool]:
    """Return a sort key that is greatest for the best candidate.

    A spelling's own entry ("painting"), a past tense and a form of a curated word outrank other
    forms. Frequency decides between them, and the own entry wins a tie.
    """
    is_lemma = candidate.inflection is None
    is_preferred = candidate.inflection in (None, Inflection.PAST) or candidate.lexeme.is_curated
    bonus = _CURATED_FREQUENCY_BONUS if candidate.lexeme.is_curated else 0
    return is_preferred, candidate.lexeme.frequency + bonus, is_lemma
