"""Otto's voice: speech synthesis shared by the API and the bundled recordings."""

from spellcomb.speech.errors import SynthesisError, SynthesisTimeoutError, UnpronounceableWordError
from spellcomb.speech.synthesis import ENGINE_VERSION, synthesize_word

__all__ = [
    "ENGINE_VERSION",
    "SynthesisError",
    "SynthesisTimeoutError",
    "UnpronounceableWordError",
    "synthesize_word",
]
