"""Sound effects made of decaying, marimba-like notes."""

from dataclasses import dataclass

import numpy as np

from spellcomb.speech.audio import Samples, convert_db_to_amplitude, encode_mp3

SAMPLE_RATE = 32_000
BIT_RATE_KBPS = 64
ATTACK_SECONDS = 0.006
DECAY_RATE = 4
HARMONIC_AMPLITUDES = {1: 1.0, 2: 0.2, 4: 0.06}

NOTE_FREQUENCIES_HZ = {
    "E4": 329.63,
    "G4": 392.00,
    "C5": 523.25,
    "E5": 659.26,
    "G5": 783.99,
    "C6": 1046.50,
}


@dataclass(frozen=True)
class EffectClip:
    text: str
    """Describes the sound. A replacement file is kept while this is unchanged."""
    notes: tuple[str, ...]
    note_seconds: float
    peak_dbfs: float
    interval_seconds: float = 0

    def render_mp3(self) -> bytes:
        note_length = round(self.note_seconds * SAMPLE_RATE)
        interval_length = round(self.interval_seconds * SAMPLE_RATE)
        samples = np.zeros(interval_length * (len(self.notes) - 1) + note_length)
        for index, note in enumerate(self.notes):
            offset = index * interval_length
            samples[offset : offset + note_length] += _synthesize_note(note, note_length)
        gain = convert_db_to_amplitude(self.peak_dbfs) / np.abs(samples).max()
        return encode_mp3(samples * gain, SAMPLE_RATE, BIT_RATE_KBPS)


EFFECTS = {
    "tap": EffectClip("One short note", ("E5",), note_seconds=0.08, peak_dbfs=-18),
    "correct": EffectClip(
        "Two rising notes", ("G5", "C6"), note_seconds=0.4, peak_dbfs=-10, interval_seconds=0.1
    ),
    "retry": EffectClip(
        "Two low notes", ("G4", "E4"), note_seconds=0.3, peak_dbfs=-13, interval_seconds=0.14
    ),
    "reward": EffectClip(
        "A rising major arpeggio",
        ("C5", "E5", "G5", "C6"),
        note_seconds=0.7,
        peak_dbfs=-9,
        interval_seconds=0.11,
    ),
}


def _synthesize_note(note: str, sample_count: int) -> Samples:
    seconds = np.arange(sample_count) / SAMPLE_RATE
    progress = np.linspace(0, 1, sample_count)
    samples = np.zeros(sample_count)
    for harmonic, amplitude in HARMONIC_AMPLITUDES.items():
        sine = np.sin(2 * np.pi * NOTE_FREQUENCIES_HZ[note] * harmonic * seconds)
        samples += amplitude * sine * np.exp(-DECAY_RATE * harmonic * progress)
    # The envelope starts and ends at zero, which prevents clicks.
    samples *= np.minimum(seconds / ATTACK_SECONDS, 1) * (1 - progress)
    return samples
