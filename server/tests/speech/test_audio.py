import numpy as np
import pytest

from spellcomb.speech import SynthesisError
from spellcomb.speech.audio import normalize_loudness, trim_silence

TONE = 0.1 * np.sin(np.arange(1600) / 4)
SILENCE = np.zeros(1600)


def convert_to_db(amplitude: float) -> float:
    return 20 * np.log10(amplitude)


def test_trim_removes_silence_at_both_ends():
    assert np.array_equal(trim_silence(np.concatenate([SILENCE, TONE, SILENCE])), TONE)


def test_trim_keeps_a_sound_40_db_below_the_loudest_frame():
    samples = np.concatenate([TONE / 100, TONE])

    assert len(trim_silence(samples)) == len(samples)


def test_trim_rejects_silent_input():
    with pytest.raises(SynthesisError):
        trim_silence(SILENCE)


def test_normalization_reaches_the_target_rms():
    samples = normalize_loudness(TONE)

    assert convert_to_db(np.sqrt(np.mean(samples**2))) == pytest.approx(-16)


def test_normalization_limits_the_peak():
    samples = normalize_loudness(np.append(TONE, 1.0))

    assert convert_to_db(samples.max()) == pytest.approx(-1.5)
