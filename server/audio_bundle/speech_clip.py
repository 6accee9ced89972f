"""A clip of synthesised speech."""

from dataclasses import dataclass, field
from functools import cache

from spellcomb.speech import UnpronounceableWordError
from spellcomb.speech.audio import encode_speech
from spellcomb.speech.flite import NORMAL_DURATION_STRETCH, Utterance, run_flite
from spellcomb.speech.lexicon import find_pronunciations
from spellcomb.speech.phones import is_spelled_aloud, select_correction
from spellcomb.speech.text import TOKEN_PATTERN, transliterate_text

TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class SpeechClip:
    text: str
    pronunciations: dict[str, str] = field(default_factory=dict)
    """ARPAbet to force, by lowercase token."""
    duration_stretch: float = NORMAL_DURATION_STRETCH

    def render_mp3(self) -> bytes:
        return encode_speech(self.synthesize_utterance().samples)

    def synthesize_utterance(self) -> Utterance:
        """Speak `text`, checking each token that is not forced against CMUdict."""
        text = transliterate_text(self.text)
        if not text.isascii():
            raise UnpronounceableWordError(f"{text=} has characters that Flite cannot read")
        corrections = {
            token.lower(): correction
            for token in TOKEN_PATTERN.findall(text)
            if token.lower() not in self.pronunciations and (correction := _find_correction(token))
        }
        return run_flite(
            text,
            corrections | self.pronunciations,
            duration_stretch=self.duration_stretch,
            timeout_seconds=TIMEOUT_SECONDS,
        )


@cache
def _find_correction(token: str) -> str | None:
    """Return the ARPAbet to force for `token`, or None if Flite's reading is acceptable."""
    lowercase_token = token.lower()
    phones = run_flite(token, {}, timeout_seconds=TIMEOUT_SECONDS).phones
    correction = select_correction(phones, find_pronunciations(lowercase_token))
    if correction:
        forced_pronunciations = {lowercase_token: correction}
        phones = run_flite(token, forced_pronunciations, timeout_seconds=TIMEOUT_SECONDS).phones
    if is_spelled_aloud(lowercase_token, phones):
        raise UnpronounceableWordError(
            f"{token=} would be spelled aloud; add it to pronunciation_overrides.json"
        )
    return correction
