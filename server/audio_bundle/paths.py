"""Locations of the generator's inputs and outputs."""

from pathlib import Path

_REPOSITORY_ROOT = Path(__file__).resolve().parents[2]

DATA_DIRECTORY = _REPOSITORY_ROOT / "data"
AUDIO_DIRECTORY = _REPOSITORY_ROOT / "assets" / "audio"
OVERRIDES_PATH = Path(__file__).with_name("pronunciation_overrides.json")


def get_clip_path(audio_directory: Path, clip_id: str) -> Path:
    return audio_directory / f"{clip_id}.mp3"
