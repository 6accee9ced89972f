import pytest

from audio_bundle.speech_clip import SpeechClip
from spellcomb.speech import UnpronounceableWordError


def get_spoken_phones(clip: SpeechClip) -> str:
    return " ".join(clip.synthesize_utterance().phones)


def test_uses_the_forced_pronunciation_inside_a_sentence():
    assert get_spoken_phones(SpeechClip("Bees read.", {"read": "R IY1 D"})) == "b iy z r iy d"


def test_corrects_a_token_that_flite_spells():
    assert get_spoken_phones(SpeechClip("My nth try.")) == "m ay eh n th t r ay"


@pytest.mark.parametrize("token", ["zzxq", "USA"])
def test_rejects_a_token_that_would_be_spelled_aloud(token):
    with pytest.raises(UnpronounceableWordError, match=token):
        SpeechClip(f"Say {token} now.").render_mp3()


def test_rejects_characters_that_flite_cannot_read():
    with pytest.raises(UnpronounceableWordError, match="cannot read"):
        SpeechClip("It is 20° today.").render_mp3()
