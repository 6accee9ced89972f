"""Runs the Flite executable.

Exceptions omit the input text and the command line, so they are safe to log.
"""

import subprocess
import tempfile
import wave
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from spellcomb.speech.audio import PCM_FULL_SCALE, SAMPLE_RATE, Samples
from spellcomb.speech.errors import SynthesisError, SynthesisTimeoutError
from spellcomb.speech.phones import convert_to_flite_phones
from spellcomb.speech.text import TOKEN_PATTERN

VOICE_NAME = "rms"
NORMAL_DURATION_STRETCH = 1.15
SLOW_DURATION_STRETCH = 1.6

_DIGITS_TO_LETTERS = str.maketrans("0123456789", "abcdefghij")


@dataclass(frozen=True)
class Utterance:
    samples: Samples
    phones: list[str]
    """The phones that Flite spoke, without stress digits or pauses."""


def run_flite(
    text: str,
    forced_pronunciations: Mapping[str, str],
    *,
    duration_stretch: float = NORMAL_DURATION_STRETCH,
    timeout_seconds: float,
) -> Utterance:
    """Synthesise ASCII `text`. `forced_pronunciations` maps lowercase tokens to ARPAbet."""
    engine_text, lexicon = _substitute_placeholders(text, forced_pronunciations)
    with tempfile.TemporaryDirectory() as directory:
        lexicon_path = Path(directory, "lexicon.txt")
        wave_path = Path(directory, "speech.wav")
        lexicon_path.write_text(lexicon, encoding="ascii")
        arguments = [
            *("-voice", VOICE_NAME),
            *("--setf", f"duration_stretch={duration_stretch}"),
            *("-add_lex", str(lexicon_path)),
            "-ps",
            *("-t", engine_text),
            *("-o", str(wave_path)),
        ]
        output = _execute_flite(arguments, timeout_seconds)
        samples = _read_samples(wave_path)
    return Utterance(samples, [phone for phone in output.split() if phone != "pau"])


def _substitute_placeholders(text: str, pronunciations: Mapping[str, str]) -> tuple[str, str]:
    """Return `text` with a placeholder for each forced token, and the placeholders' lexicon.

    Flite ignores a lexicon entry for a token that it already expands or spells.
    """
    placeholders = {
        token: f"forced{index}word".translate(_DIGITS_TO_LETTERS)
        for index, token in enumerate(pronunciations)
    }
    lexicon = "".join(
        f"{placeholders[token]} : {' '.join(convert_to_flite_phones(pronunciation))}\n"
        for token, pronunciation in pronunciations.items()
    )
    engine_text = TOKEN_PATTERN.sub(
        lambda match: placeholders.get(match[0].lower(), match[0]), text
    )
    return engine_text, lexicon


def _execute_flite(arguments: list[str], timeout_seconds: float) -> str:
    try:
        result = subprocess.run(
            ["flite", *arguments], capture_output=True, text=True, timeout=timeout_seconds
        )
    except subprocess.TimeoutExpired:
        raise SynthesisTimeoutError(f"flite exceeded {timeout_seconds=:.3f}") from None
    except OSError as error:
        raise SynthesisError(f"flite could not be started: {error.strerror}") from error
    if result.returncode != 0:
        raise SynthesisError(f"flite exited with status {result.returncode}")
    return result.stdout


def _read_samples(wave_path: Path) -> Samples:
    with wave.open(str(wave_path)) as wave_file:
        sample_rate = wave_file.getframerate()
        pcm = wave_file.readframes(wave_file.getnframes())
    # A build without the voice substitutes an 8 kHz voice and still exits with status 0.
    if sample_rate != SAMPLE_RATE:
        raise SynthesisError(
            f"flite returned {sample_rate} Hz audio; voice {VOICE_NAME!r} is {SAMPLE_RATE} Hz"
        )
    return np.frombuffer(pcm, dtype=np.int16).astype(np.float64) / PCM_FULL_SCALE
