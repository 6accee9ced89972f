"""Defines -ly adverbs and -ness nouns from their adjective.

WordNet's own glosses ("in a careful manner") give away most of the spelling.
"""

from collections.abc import Iterable, Mapping

from spellcomb.dictionary.glosses import reveals_spelling
from spellcomb.dictionary.lexemes import Lexeme
from spellcomb.dictionary.suffixes import add_ly_suffix, add_suffix
from spellcomb.dictionary.wordnet import DERIVATION_POINTERS, PartOfSpeech, WordNet


def derive_definitions(
    lexemes: Iterable[Lexeme], wordnet: WordNet, definitions: Mapping[str, str]
) -> dict[str, str]:
    """Return the derived definitions that improve on `definitions`."""
    derived_definitions = {}
    for lexeme in lexemes:
        if lexeme.part_of_speech != PartOfSpeech.ADJECTIVE or not lexeme.definitions:
            continue
        for word, definition in _generate_derivations(lexeme).items():
            if not _is_derived_from(word, lexeme.lemma, wordnet):
                continue
            if reveals_spelling(definition, word, [lexeme.lemma]):
                continue
            is_missing_or_revealing = word not in definitions or lexeme.lemma in definitions[word]
            # A word with several senses may no longer mean what its adjective does: "shortly".
            if is_missing_or_revealing or (lexeme.is_curated and len(wordnet.index[word]) == 1):
                derived_definitions[word] = definition
    return derived_definitions


def _is_derived_from(word: str, adjective: str, wordnet: WordNet) -> bool:
    return any(
        adjective in wordnet.synsets[target].lemma_counts
        for synset in wordnet.index.get(word, [])
        if synset.part_of_speech != PartOfSpeech.ADJECTIVE
        for target in synset.get_targets(*DERIVATION_POINTERS)
    )


def _generate_derivations(adjective: Lexeme) -> dict[str, str]:
    return {
        add_ly_suffix(adjective.lemma): f"in this way: {adjective.definitions[0]}",
        add_suffix(adjective.lemma, "ness"): f"being this way: {adjective.definitions[0]}",
    }
