"""Locates and fingerprints the dictionary's input files."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Self

LEVELS = range(1, 9)


@dataclass(frozen=True)
class DictionarySources:
    builtin_word_paths: list[Path]
    dictionary_paths: list[Path]
    """Tab-separated files, in order of precedence."""
    inflection_senses_path: Path
    wordnet_directory: Path

    @classmethod
    def from_config(cls, config: Mapping[str, Any]) -> Self:
        return cls(
            builtin_word_paths=[
                config["BUILTIN_WORDS_DIRECTORY"] / f"level-{level}.json" for level in LEVELS
            ],
            dictionary_paths=[
                config["DICTIONARY_DIRECTORY"] / "dictionary.tsv",
                config["DICTIONARY_DIRECTORY"] / "wordnet_overrides.tsv",
            ],
            inflection_senses_path=config["DICTIONARY_DIRECTORY"] / "inflection_senses.tsv",
            wordnet_directory=config["WORDNET_DIRECTORY"],
        )

    def compute_digest(self) -> str:
        """Hash the input files and this package, whose rules also determine the entries."""
        package_directory = Path(__file__).parent
        paths = [
            *self.builtin_word_paths,
            *self.dictionary_paths,
            self.inflection_senses_path,
            *sorted(self.wordnet_directory.glob("*.*")),
            *sorted(package_directory.glob("*.*")),
            package_directory.parent / "words.py",
        ]
        digest = hashlib.sha256()
        for path in paths:
            digest.update(path.read_bytes())
        return digest.hexdigest()[:16]
