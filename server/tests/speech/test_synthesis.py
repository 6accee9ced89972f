import io

import pytest
import soundfile

from spellcomb.speech import SynthesisTimeoutError, UnpronounceableWordError, synthesize_word
from spellcomb.speech.synthesis import pronounce_word

TIMEOUT_SECONDS = 30


def get_spoken_phones(text: str) -> str:
    return " ".join(pronounce_word(text, timeout_seconds=TIMEOUT_SECONDS).phones)


def test_returns_a_16_khz_mono_mp3():
    mp3 = synthesize_word("elephant", timeout_seconds=TIMEOUT_SECONDS)

    with soundfile.SoundFile(io.BytesIO(mp3)) as audio_file:
        assert (audio_file.format, audio_file.channels, audio_file.samplerate) == ("MP3", 1, 16_000)


def test_returns_audible_samples():
    mp3 = synthesize_word("elephant", timeout_seconds=TIMEOUT_SECONDS)

    samples, _ = soundfile.read(io.BytesIO(mp3))
    assert samples.max() > 0.2


def test_keeps_the_flite_reading_when_it_is_a_cmudict_variant():
    # The first CMUdict variant of "a" is the unstressed AH0.
    assert get_spoken_phones("a") == "ey"


def test_uses_cmudict_when_flite_mispronounces_the_word():
    assert get_spoken_phones("isn't") == "ih z ax n t"


def test_uses_flite_for_a_word_that_cmudict_lacks():
    assert get_spoken_phones("blorp") == "b l ao r p"


@pytest.mark.parametrize(
    ("text", "expected_phones"),
    [
        ("mnemonic", "n ih m aa n ih k"),
        ("nth", "eh n th"),
        ("twelfths", "t w eh l f th s"),
        ("one-thousandth", "w ah n th aw z ax n d th"),
    ],
)
def test_forces_phones_for_a_word_that_flite_spells(text, expected_phones):
    assert get_spoken_phones(text) == expected_phones


@pytest.mark.parametrize(
    ("text", "expected_phones"),
    [
        ("CAT", "k ae t"),
        ("naïve", "n ay iy v"),
        ("résumé", "r eh z ax m ey"),
        ("don\N{RIGHT SINGLE QUOTATION MARK}t", "d ow n t"),
        ("cats'", "k ae t s"),
        ("x-ray", "eh k s r ey"),
        ("I", "ay"),
    ],
)
def test_pronounces_capitals_accents_and_punctuation(text, expected_phones):
    assert get_spoken_phones(text) == expected_phones


@pytest.mark.parametrize("text", ["zzxq", "USA", "cat-zzxq", "zzxq's", "wwqa"])
def test_rejects_a_word_that_would_be_spelled_aloud(text):
    with pytest.raises(UnpronounceableWordError, match="spelled aloud"):
        synthesize_word(text, timeout_seconds=TIMEOUT_SECONDS)


@pytest.mark.parametrize("text", ["", "-", "'", "two words", "cat5", "кот"])
def test_rejects_text_that_is_not_one_latin_word(text):
    with pytest.raises(UnpronounceableWordError, match="not one word"):
        synthesize_word(text, timeout_seconds=TIMEOUT_SECONDS)


def test_raises_when_the_timeout_expires():
    with pytest.raises(SynthesisTimeoutError):
        synthesize_word("elephant", timeout_seconds=0)
