"""Records what each clip was generated from, and classifies the files on disk."""

import hashlib
import json
from dataclasses import asdict, dataclass
from enum import Enum, auto
from pathlib import Path

from audio_bundle.catalog import Catalog, Clip
from audio_bundle.paths import get_clip_path
from spellcomb.speech import ENGINE_VERSION

MANIFEST_FILE_NAME = "manifest.json"
HASH_LENGTH = 16


@dataclass(frozen=True)
class ManifestEntry:
    text_hash: str
    input_hash: str
    """Covers the text, pronunciations, clip settings and engine version."""
    output_hash: str
    """The hash of the generated mp3. A file with another hash is a replacement."""


Manifest = dict[str, ManifestEntry]


class ClipStatus(Enum):
    CURRENT = auto()
    REPLACED = auto()
    MISSING = auto()
    EMPTY = auto()
    STALE = auto()

    @property
    def needs_generation(self) -> bool:
        return self not in (ClipStatus.CURRENT, ClipStatus.REPLACED)


def create_entry(clip: Clip, mp3: bytes) -> ManifestEntry:
    inputs = json.dumps([ENGINE_VERSION, asdict(clip)], sort_keys=True)
    return ManifestEntry(
        text_hash=_compute_hash(clip.text.encode()),
        input_hash=_compute_hash(inputs.encode()),
        output_hash=_compute_hash(mp3),
    )


def read_manifest(audio_directory: Path) -> Manifest:
    path = audio_directory / MANIFEST_FILE_NAME
    if not path.exists():
        return {}
    entries = json.loads(path.read_text(encoding="utf-8"))
    return {clip_id: ManifestEntry(**fields) for clip_id, fields in entries.items()}


def write_manifest(audio_directory: Path, manifest: Manifest) -> None:
    entries = {clip_id: asdict(manifest[clip_id]) for clip_id in sorted(manifest)}
    path = audio_directory / MANIFEST_FILE_NAME
    path.write_text(json.dumps(entries, indent=2) + "\n", encoding="utf-8")


def get_clip_statuses(catalog: Catalog, audio_directory: Path) -> dict[str, ClipStatus]:
    manifest = read_manifest(audio_directory)
    return {
        clip_id: _get_status(clip, get_clip_path(audio_directory, clip_id), manifest.get(clip_id))
        for clip_id, clip in catalog.items()
    }


def _get_status(clip: Clip, path: Path, recorded_entry: ManifestEntry | None) -> ClipStatus:
    if not path.exists():
        return ClipStatus.MISSING
    mp3 = path.read_bytes()
    if not mp3:
        return ClipStatus.EMPTY
    entry = create_entry(clip, mp3)
    if recorded_entry is None or entry.text_hash != recorded_entry.text_hash:
        return ClipStatus.STALE
    if entry.output_hash != recorded_entry.output_hash:
        return ClipStatus.REPLACED
    if entry.input_hash != recorded_entry.input_hash:
        return ClipStatus.STALE
    return ClipStatus.CURRENT


def _compute_hash(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:HASH_LENGTH]
