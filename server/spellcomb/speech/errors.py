"""Exceptions raised by speech synthesis."""


class SynthesisError(Exception):
    """The engine could not be started, failed, or returned unusable audio."""


class SynthesisTimeoutError(SynthesisError):
    """The engine exceeded its timeout."""


class UnpronounceableWordError(ValueError):
    """The text has unsupported characters or would be spelled aloud letter by letter."""
