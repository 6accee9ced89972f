"""Defines -ly adverbs and -ness nouns from their adjective.

WordNet's own glosses ("in a careful manner") give away most of the spelling.
"""

from collections.abc import Container, Iterable, Mapping

from spellcomb.dictionary.glosses import reveals_spelling
from spellcomb.dictionary.lexemes import Lexeme
from spellcomb.dictionary.suffixes import add_ly_suffix, add_suffix
from spellcomb.dictionary.wordnet import PartOfSpeech


def derive_definitions(
    lexemes: Iterable[Lexeme], headwords: Container[str], definitions: Mapping[str, str]
) -> dict[str, str]:
    """Define the derived `headwords` whose entry in `definitions` is missing or revealing."""
    derived_definitions = {}
    for lexeme in lexemes:
        if lexeme.part_of_speech != PartOfSpeech.ADJECTIVE or not lexeme.definitions:
            continue
        adjective, meaning = lexeme.lemma, lexeme.definitions[0]
        derivations = {
            add_ly_suffix(adjective): f"in this way: {meaning}",
            add_suffix(adjective, "ness"): f"being this way: {meaning}",
        }
        for word, definition in derivations.items():
            is_needed = word not in definitions or adjective in definitions[word]
            if (
                word in headwords
                and is_needed
                and not reveals_spelling(definition, word, [adjective])
            ):
                derived_definitions[word] = definition
    return derived_definitions
