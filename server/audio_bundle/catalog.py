"""Lists every clip of the bundle by its ID, "<kind>/<key>"."""

import json
from dataclasses import replace
from pathlib import Path
from typing import Any

from audio_bundle.effect_clip import EFFECTS, EffectClip
from audio_bundle.speech_clip import SpeechClip
from spellcomb.speech.flite import SLOW_DURATION_STRETCH
from spellcomb.speech.lexicon import append_s_suffix
from spellcomb.speech.phones import LETTER_PRONUNCIATIONS
from spellcomb.speech.text import find_tokens

Clip = SpeechClip | EffectClip
Catalog = dict[str, Clip]

PUNCTUATION_NAMES = ("apostrophe", "hyphen")
NUMBER_WORDS = (
    *("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"),
    *("eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen"),
    *("nineteen", "twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"),
    *("hundred", "thousand", "plus", "minus"),
)


def build_catalog(data_directory: Path, overrides_path: Path) -> Catalog:
    overrides = _read_json(overrides_path)
    catalog: Catalog = {f"effect/{name}": effect for name, effect in EFFECTS.items()}
    for clip_id, clip in _build_speech_clips(data_directory).items():
        clip_overrides = overrides["tokens"] | overrides["clips"].get(clip_id, {})
        catalog[clip_id] = _apply_overrides(clip, clip_overrides)
    return catalog


def _build_speech_clips(data_directory: Path) -> dict[str, SpeechClip]:
    clips = {f"number/{word}": SpeechClip(word) for word in NUMBER_WORDS}
    for letter, pronunciation in LETTER_PRONUNCIATIONS.items():
        clips[f"letter/{letter}"] = SpeechClip(letter, {letter: pronunciation})
    for name in PUNCTUATION_NAMES:
        clips[f"letter/{name}"] = SpeechClip(name)
    for key, text in _read_json(data_directory / "phrases.json").items():
        clips[f"phrase/{key}"] = SpeechClip(text)
    for level_path in sorted(data_directory.glob("words/level-*.json")):
        for word in _read_json(level_path):
            clips |= _build_word_clips(word)
    return clips


def _build_word_clips(word: dict[str, str]) -> dict[str, SpeechClip]:
    key = word["audioKey"]
    [token] = find_tokens(word["text"])
    pronunciations = {
        token: word["pronunciation"],
        f"{token}'s": append_s_suffix(word["pronunciation"]),
    }
    clips = {
        f"word/{key}": SpeechClip(word["text"], pronunciations),
        f"slow/{key}": SpeechClip(word["text"], pronunciations, SLOW_DURATION_STRETCH),
        f"definition/{key}": SpeechClip(word["definition"]),
        f"sentence/{key}": SpeechClip(word["sentence"], pronunciations),
    }
    if "funFact" in word:
        clips[f"fact/{key}"] = SpeechClip(word["funFact"], pronunciations)
    return clips


def _apply_overrides(clip: SpeechClip, overrides: dict[str, str]) -> SpeechClip:
    """Merge `overrides`. Tokens absent from `clip.text` are dropped to keep its hash stable."""
    pronunciations = overrides | clip.pronunciations
    forced_tokens = [token for token in find_tokens(clip.text) if token in pronunciations]
    return replace(clip, pronunciations={token: pronunciations[token] for token in forced_tokens})


def _read_json(path: Path) -> Any:
    return json.loads(path.read_text(encoding="utf-8"))
