"""Reads the project's own definitions."""

import csv
from pathlib import Path

import pandas as pd

from spellcomb.dictionary.sources import DictionarySources
from spellcomb.dictionary.wordnet import PartOfSpeech
from spellcomb.words import normalize_word


def read_curated_definitions(sources: DictionarySources) -> dict[str, str]:
    """Return definitions by normalised word. Built-in words take precedence."""
    builtin_frames = [
        pd.read_json(path, dtype=False).rename(columns={"text": "word"})
        for path in sources.builtin_word_paths
    ]
    dictionary_frames = [_read_tsv(path) for path in sources.dictionary_paths]
    entries = pd.concat([*builtin_frames, *dictionary_frames], ignore_index=True)
    entries["word"] = entries["word"].map(normalize_word)
    entries = entries.drop_duplicates("word", keep="first")
    return dict(zip(entries["word"], entries["definition"], strict=True))


def read_inflection_senses(sources: DictionarySources) -> dict[tuple[str, PartOfSpeech], str]:
    """Return the senses that only inflected forms use, such as the verb behind "rained"."""
    rows = _read_tsv(sources.inflection_senses_path).to_dict("records")
    return {(row["word"], PartOfSpeech(row["part_of_speech"])): row["definition"] for row in rows}


def _read_tsv(path: Path) -> pd.DataFrame:
    # With `na_filter`, pandas would read the words "null" and "nan" as missing values.
    return pd.read_csv(path, sep="\t", dtype=str, na_filter=False, quoting=csv.QUOTE_NONE)
