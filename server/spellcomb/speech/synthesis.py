"""Synthesises a single word that has no reviewed pronunciation."""

import time
import unicodedata

from spellcomb.speech.audio import encode_speech
from spellcomb.speech.errors import UnpronounceableWordError
from spellcomb.speech.flite import Utterance, run_flite
from spellcomb.speech.lexicon import find_pronunciations
from spellcomb.speech.phones import is_spelled_aloud, select_correction
from spellcomb.speech.text import TOKEN_PATTERN, transliterate_text

ENGINE_VERSION = "flite-rms-1"
"""Part of every cache key and clip hash. Increment it when a change alters the audio."""


def synthesize_word(text: str, *, timeout_seconds: float) -> bytes:
    """Return an mp3 of the word `text`.

    Raises:
        UnpronounceableWordError: `text` is not one Latin-script word, or would be spelled aloud.
        SynthesisTimeoutError: synthesis took longer than `timeout_seconds`.
        SynthesisError: the engine failed.
    """
    return encode_speech(pronounce_word(text, timeout_seconds=timeout_seconds).samples)


def pronounce_word(text: str, *, timeout_seconds: float) -> Utterance:
    """Speak `text` with Flite's reading, or with CMUdict's if no CMUdict variant matches it.

    Flite cannot report whether its lexicon has a word, so its phones are checked after synthesis.
    Only a word that fails the check needs a second run.
    """
    deadline = time.monotonic() + timeout_seconds
    token = _convert_to_token(text)
    pronunciations = _find_accepted_pronunciations(text, token)

    utterance = run_flite(token, {}, timeout_seconds=timeout_seconds)
    if correction := select_correction(utterance.phones, pronunciations):
        remaining_seconds = deadline - time.monotonic()
        utterance = run_flite(token, {token: correction}, timeout_seconds=remaining_seconds)

    if is_spelled_aloud(token, utterance.phones):
        raise UnpronounceableWordError("text would be spelled aloud letter by letter")
    return utterance


def _convert_to_token(text: str) -> str:
    token = transliterate_text(text).lower().strip("'-")
    if not TOKEN_PATTERN.fullmatch(token):
        raise UnpronounceableWordError("text is not one word of Latin letters")
    return token


def _find_accepted_pronunciations(text: str, token: str) -> list[str]:
    pronunciations = find_pronunciations(token)
    # CMUdict has no accents, so it lists "résumé" as a variant of "resume".
    if unicodedata.normalize("NFC", text).lower().endswith("é"):
        accented_variants = [
            variant for variant in pronunciations if variant.split()[-1].startswith("EY")
        ]
        return accented_variants or pronunciations
    return pronunciations
