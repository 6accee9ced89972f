"""Trims, levels and encodes mono audio."""

import lameenc
import numpy as np
from numpy.typing import NDArray

from spellcomb.speech.errors import SynthesisError

Samples = NDArray[np.float64]
"""Mono samples in the range -1 to 1."""

SAMPLE_RATE = 16_000
PCM_FULL_SCALE = 32_767
BIT_RATE_KBPS = 32
ENCODER_QUALITY = 2

FRAME_LENGTH = SAMPLE_RATE // 100
# Relative to the loudest frame. A higher threshold cuts weak fricatives such as "f" and "th".
SILENCE_THRESHOLD_DB = -45
TARGET_RMS_DBFS = -16
MAX_PEAK_DBFS = -1.5
LEADING_SILENCE_SECONDS = 0.15
TRAILING_SILENCE_SECONDS = 0.1


def encode_speech(samples: Samples) -> bytes:
    """Return `samples` as an mp3 with uniform loudness and uniform silence at each end."""
    speech = normalize_loudness(trim_silence(samples))
    padding = (
        round(LEADING_SILENCE_SECONDS * SAMPLE_RATE),
        round(TRAILING_SILENCE_SECONDS * SAMPLE_RATE),
    )
    return encode_mp3(np.pad(speech, padding), SAMPLE_RATE, BIT_RATE_KBPS)


def trim_silence(samples: Samples) -> Samples:
    """Remove the leading and trailing frames that are below `SILENCE_THRESHOLD_DB`."""
    if not samples.any():
        raise SynthesisError("samples contain only silence")
    frames = np.pad(samples, (0, -len(samples) % FRAME_LENGTH)).reshape(-1, FRAME_LENGTH)
    frame_levels = np.sqrt(np.mean(frames**2, axis=1))
    threshold = frame_levels.max() * convert_db_to_amplitude(SILENCE_THRESHOLD_DB)
    audible_indexes = np.flatnonzero(frame_levels >= threshold)
    return samples[audible_indexes[0] * FRAME_LENGTH : (audible_indexes[-1] + 1) * FRAME_LENGTH]


def normalize_loudness(samples: Samples) -> Samples:
    """Scale `samples` to `TARGET_RMS_DBFS`, or lower if a peak would exceed `MAX_PEAK_DBFS`."""
    rms_gain = convert_db_to_amplitude(TARGET_RMS_DBFS) / float(np.sqrt(np.mean(samples**2)))
    peak_gain = convert_db_to_amplitude(MAX_PEAK_DBFS) / float(np.abs(samples).max())
    return samples * min(rms_gain, peak_gain)


def encode_mp3(samples: Samples, sample_rate: int, bit_rate_kbps: int) -> bytes:
    encoder = lameenc.Encoder()
    encoder.set_channels(1)
    encoder.set_in_sample_rate(sample_rate)
    encoder.set_bit_rate(bit_rate_kbps)
    encoder.set_quality(ENCODER_QUALITY)
    pcm = np.round(samples * PCM_FULL_SCALE).astype(np.int16).tobytes()
    return bytes(encoder.encode(pcm) + encoder.flush())


def convert_db_to_amplitude(decibels: float) -> float:
    return 10 ** (decibels / 20)
