import io

import numpy as np
import pytest
import soundfile

from audio_bundle.effect_clip import EffectClip

EFFECT = EffectClip("One note", ("C5",), note_seconds=0.5, peak_dbfs=-12)


def test_plays_the_frequency_of_its_note():
    samples, sample_rate = soundfile.read(io.BytesIO(EFFECT.render_mp3()))

    frequencies = np.fft.rfftfreq(len(samples), 1 / sample_rate)
    assert frequencies[np.abs(np.fft.rfft(samples)).argmax()] == pytest.approx(523, abs=3)


def test_peaks_at_the_configured_level():
    samples, _ = soundfile.read(io.BytesIO(EFFECT.render_mp3()))

    assert 20 * np.log10(np.abs(samples).max()) == pytest.approx(-12, abs=1)
