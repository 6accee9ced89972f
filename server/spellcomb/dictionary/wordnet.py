"""Reads WordNet 3.0's database files. wndb(5WN) and cntlist(5WN) specify their formats."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from itertools import islice
from pathlib import Path


class PartOfSpeech(StrEnum):
    """The values are WordNet's file name components."""

    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adj"
    ADVERB = "adv"


SynsetId = tuple[PartOfSpeech, str]

DERIVATION_POINTERS = ("+", "\\")
HYPERNYM_POINTER = "@"
INSTANCE_POINTER = "@i"
TOPIC_POINTER = ";c"
USAGE_POINTER = ";u"

_PARTS_OF_SPEECH = {
    "n": PartOfSpeech.NOUN,
    "v": PartOfSpeech.VERB,
    "a": PartOfSpeech.ADJECTIVE,
    "s": PartOfSpeech.ADJECTIVE,
    "r": PartOfSpeech.ADVERB,
}
_SENSE_KEY_TYPES = {"n": 1, "v": 2, "a": 3, "r": 4, "s": 5}
_SYNTACTIC_MARKER = re.compile(r"\(\w+\)$")


@dataclass(frozen=True, slots=True)
class Synset:
    id: SynsetId
    lexicographer_file: int
    lemma_counts: dict[str, int]
    """Each lemma, in its original case, and how often the tagged corpus uses it in this sense."""
    pointers: list[tuple[str, SynsetId]]
    gloss: str
    """The definition, without its example sentences."""

    @property
    def part_of_speech(self) -> PartOfSpeech:
        return self.id[0]

    def get_targets(self, *symbols: str) -> list[SynsetId]:
        return [target for symbol, target in self.pointers if symbol in symbols]


@dataclass(frozen=True)
class WordNet:
    synsets: dict[SynsetId, Synset]
    index: dict[str, list[Synset]]
    """The synsets of each lowercase lemma, by part of speech and then sense number."""
    exceptions: dict[tuple[str, PartOfSpeech], list[str]]
    """The irregular forms of each lemma. A lemma that only looks inflected lists itself."""


def read_wordnet(directory: Path) -> WordNet:
    tag_counts = _read_tag_counts(directory / "cntlist.rev")
    synsets: dict[SynsetId, Synset] = {}
    index = defaultdict(list)
    exceptions = defaultdict(list)
    for part_of_speech in PartOfSpeech:
        for line in _read_lines(directory / f"data.{part_of_speech}"):
            synset = _parse_synset(line, tag_counts)
            synsets[synset.id] = synset
        for lemma, _, synset_count, *fields in _read_rows(directory / f"index.{part_of_speech}"):
            for offset in fields[-int(synset_count) :]:
                index[lemma].append(synsets[part_of_speech, offset])
        for form, *lemmas in _read_rows(directory / f"{part_of_speech}.exc"):
            for lemma in lemmas:
                exceptions[lemma, part_of_speech].append(form)
    return WordNet(synsets, dict(index), dict(exceptions))


def _read_lines(path: Path) -> Iterator[str]:
    """Yield the lines of `path`, skipping the indented licence header."""
    lines = path.read_text(encoding="utf-8").splitlines()
    return (line for line in lines if not line.startswith(" "))


def _read_rows(path: Path) -> Iterator[list[str]]:
    return (line.split() for line in _read_lines(path))


def _read_tag_counts(path: Path) -> dict[str, int]:
    """Return the counts by sense key, without the key's two head-word fields."""
    return {key.rsplit(":", 2)[0]: int(count) for key, _, count in _read_rows(path)}


def _parse_synset(line: str, tag_counts: dict[str, int]) -> Synset:
    header, _, gloss = line.partition("|")
    fields = iter(header.split())
    offset, lexicographer_file, synset_type = next(fields), next(fields), next(fields)

    lemma_counts = {}
    for _ in range(int(next(fields), 16)):
        lemma, lexical_id = _SYNTACTIC_MARKER.sub("", next(fields)), int(next(fields), 16)
        sense = f"{_SENSE_KEY_TYPES[synset_type]}:{lexicographer_file}:{lexical_id:02}"
        lemma_counts[lemma] = tag_counts.get(f"{lemma.lower()}%{sense}", 0)

    pointers = []
    for _ in range(int(next(fields))):
        symbol, target_offset, target_type, _word_numbers = islice(fields, 4)
        pointers.append((symbol, (_PARTS_OF_SPEECH[target_type], target_offset)))

    return Synset(
        id=(_PARTS_OF_SPEECH[synset_type], offset),
        lexicographer_file=int(lexicographer_file),
        lemma_counts=lemma_counts,
        pointers=pointers,
        gloss=gloss.partition('"')[0].strip(" ;:"),
    )
