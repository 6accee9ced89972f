import traceback

import pytest

from spellcomb.speech import SynthesisError, SynthesisTimeoutError, flite
from spellcomb.speech.flite import SLOW_DURATION_STRETCH, run_flite

TIMEOUT_SECONDS = 30


def test_forces_each_listed_token_in_a_sentence():
    pronunciations = {"read": "R IY1 D", "nth": "EH1 N TH"}

    utterance = run_flite("Read my nth book.", pronunciations, timeout_seconds=TIMEOUT_SECONDS)

    assert " ".join(utterance.phones) == "r iy d m ay eh n th b uh k"


def test_does_not_force_a_token_inside_a_longer_word():
    utterance = run_flite("bread", {"read": "R IY1 D"}, timeout_seconds=TIMEOUT_SECONDS)

    assert " ".join(utterance.phones) == "b r eh d"


def test_slow_speech_is_longer():
    normal_utterance = run_flite("elephant", {}, timeout_seconds=TIMEOUT_SECONDS)
    slow_utterance = run_flite(
        "elephant", {}, duration_stretch=SLOW_DURATION_STRETCH, timeout_seconds=TIMEOUT_SECONDS
    )

    assert len(slow_utterance.samples) > 1.3 * len(normal_utterance.samples)


def test_raises_when_the_executable_is_missing(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(SynthesisError, match="could not be started"):
        run_flite("cat", {}, timeout_seconds=TIMEOUT_SECONDS)


def test_raises_when_the_voice_is_missing(monkeypatch):
    monkeypatch.setattr(flite, "VOICE_NAME", "missing")

    with pytest.raises(SynthesisError, match="8000 Hz"):
        run_flite("cat", {}, timeout_seconds=TIMEOUT_SECONDS)


def test_timeout_traceback_omits_the_text():
    text = "elephant"

    with pytest.raises(SynthesisTimeoutError) as error_info:
        run_flite(text, {}, timeout_seconds=0)

    assert text not in "".join(traceback.format_exception(error_info.value))
