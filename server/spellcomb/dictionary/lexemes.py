"""Groups WordNet's usable senses by lemma and part of speech."""

from dataclasses import dataclass

from spellcomb.dictionary.content_filter import ContentFilter
from spellcomb.dictionary.glosses import extract_definition
from spellcomb.dictionary.wordnet import (
    INSTANCE_POINTER,
    TOPIC_POINTER,
    PartOfSpeech,
    Synset,
    WordNet,
)
from spellcomb.words import is_valid_word

# Lexicographer file numbers, from lexnames(5WN).
_ANIMAL_FILE = 5
_LOCATION_FILE = 15
_NATURAL_OBJECT_FILE = 17
_PLANT_FILE = 20


@dataclass(frozen=True, slots=True)
class Lexeme:
    lemma: str
    part_of_speech: PartOfSpeech
    frequency: int
    """Occurrences in WordNet's tagged corpus."""
    definitions: list[str]
    """Suitable definitions, most frequent sense first. Empty for an excluded lemma."""
    is_curated: bool = False
    """Whether the first definition is the project's own."""


def collect_lexemes(wordnet: WordNet, content_filter: ContentFilter) -> dict[str, list[Lexeme]]:
    """Return the lexemes of every one-word lemma."""
    return {
        lemma: _build_lexemes(lemma, synsets, content_filter)
        for lemma, synsets in wordnet.index.items()
        if is_valid_word(lemma)
    }


def _build_lexemes(
    lemma: str, synsets: list[Synset], content_filter: ContentFilter
) -> list[Lexeme]:
    senses = [synset for synset in synsets if _is_vocabulary_sense(lemma, synset)]
    senses.sort(key=lambda synset: _get_sort_key(lemma, synset))
    is_allowed = content_filter.is_word_allowed(lemma)
    lexemes = []
    for part_of_speech in PartOfSpeech:
        group = [synset for synset in senses if synset.part_of_speech == part_of_speech]
        if group:
            frequency = sum(_get_tag_count(lemma, synset) for synset in group)
            definitions = _extract_definitions(group, content_filter) if is_allowed else []
            if part_of_speech == PartOfSpeech.VERB:
                definitions = [f"to {text.removeprefix('to ')}" for text in definitions]
            lexemes.append(Lexeme(lemma, part_of_speech, frequency, definitions))
    return lexemes


def _extract_definitions(synsets: list[Synset], content_filter: ContentFilter) -> list[str]:
    glosses = [synset.gloss for synset in synsets if content_filter.is_synset_allowed(synset)]
    return [definition for gloss in glosses if (definition := extract_definition(gloss))]


def _get_sort_key(lemma: str, synset: Synset) -> tuple[int, bool, bool]:
    """Order by frequency, then put proper nouns and specialist senses last."""
    is_proper_noun = lemma not in synset.lemma_counts
    has_subject_label = synset.gloss.startswith("(") and bool(synset.get_targets(TOPIC_POINTER))
    return -_get_tag_count(lemma, synset), is_proper_noun, has_subject_label


def _get_tag_count(lemma: str, synset: Synset) -> int:
    return synset.lemma_counts.get(lemma, 0) or synset.lemma_counts.get(lemma.title(), 0)


def _is_vocabulary_sense(lemma: str, synset: Synset) -> bool:
    """Return False for abbreviations, Latin taxa, and names of anything but places."""
    if synset.get_targets(INSTANCE_POINTER):
        is_named_place = synset.lexicographer_file in (_LOCATION_FILE, _NATURAL_OBJECT_FILE)
        if not is_named_place:
            return False
    if lemma in synset.lemma_counts:
        return True
    is_taxon = synset.lexicographer_file in (_ANIMAL_FILE, _PLANT_FILE) and "genus" in synset.gloss
    return lemma.title() in synset.lemma_counts and len(lemma) > 3 and not is_taxon
