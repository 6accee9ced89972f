"""Applies content_filter.toml to WordNet."""

import re
import tomllib
from collections import defaultdict
from pathlib import Path

from spellcomb.dictionary.wordnet import HYPERNYM_POINTER, USAGE_POINTER, Synset, SynsetId, WordNet

_RULES_PATH = Path(__file__).with_suffix(".toml")


class ContentFilter:
    def __init__(self, wordnet: WordNet) -> None:
        rules = tomllib.loads(_RULES_PATH.read_text(encoding="utf-8"))
        headword_rules = rules["headwords"]
        self._word_pattern = _compile_patterns(headword_rules["word_patterns"])
        self._gloss_pattern = _compile_patterns(headword_rules["gloss_patterns"])
        self._excluded_words = {
            lemma.lower()
            for synset_id in _find_matching_synsets(wordnet, headword_rules)
            for lemma in wordnet.synsets[synset_id].lemma_counts
        }
        self._excluded_synsets = _find_matching_synsets(wordnet, rules["senses"])

    def is_word_allowed(self, word: str) -> bool:
        return not (
            word in self._excluded_words
            or self._word_pattern.search(word)
            or self._gloss_pattern.search(word)
        )

    def is_synset_allowed(self, synset: Synset) -> bool:
        if synset.id in self._excluded_synsets:
            return False
        return not self._word_pattern.search(synset.gloss.lower())


def _compile_patterns(patterns: list[str]) -> re.Pattern[str]:
    return re.compile(rf"\b(?=\w)(?:{'|'.join(patterns)})\b")


def _find_matching_synsets(wordnet: WordNet, rules: dict[str, list[str]]) -> set[SynsetId]:
    gloss_pattern = _compile_patterns(rules["gloss_patterns"])
    usage_domains = _find_synsets_by_first_lemma(wordnet, rules["usage_domains"])
    categories = _find_synsets_by_first_lemma(wordnet, rules["categories"])
    return _collect_hyponyms(wordnet, categories) | {
        synset.id
        for synset in wordnet.synsets.values()
        if usage_domains.intersection(synset.get_targets(USAGE_POINTER))
        or gloss_pattern.search(synset.gloss.lower())
    }


def _find_synsets_by_first_lemma(wordnet: WordNet, lemmas: list[str]) -> set[SynsetId]:
    return {
        synset.id
        for lemma in lemmas
        for synset in wordnet.index.get(lemma, [])
        if next(iter(synset.lemma_counts)) == lemma
    }


def _collect_hyponyms(wordnet: WordNet, roots: set[SynsetId]) -> set[SynsetId]:
    """Return `roots` and their descendants."""
    children = defaultdict(list)
    for synset in wordnet.synsets.values():
        for parent in synset.get_targets(HYPERNYM_POINTER):
            children[parent].append(synset.id)
    descendants: set[SynsetId] = set()
    frontier = roots
    while frontier:
        descendants |= frontier
        frontier = {child for parent in frontier for child in children[parent]} - descendants
    return descendants
