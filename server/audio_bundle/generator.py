"""Brings an audio directory up to date with a catalog."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

from audio_bundle.catalog import Catalog
from audio_bundle.clip_index import INDEX_FILE_NAME, render_clip_index
from audio_bundle.manifest import (
    ClipStatus,
    create_entry,
    get_clip_statuses,
    read_manifest,
    write_manifest,
)
from audio_bundle.paths import get_clip_path


@dataclass(frozen=True)
class UpdateResult:
    generated_ids: list[str]
    replaced_ids: list[str]
    removed_ids: list[str]


def update_bundle(catalog: Catalog, audio_directory: Path) -> UpdateResult:
    """Generate outdated clips, rewrite the manifest and the index, and delete orphaned clips."""
    statuses = get_clip_statuses(catalog, audio_directory)
    outdated_ids = [clip_id for clip_id in catalog if statuses[clip_id].needs_generation]
    replaced_ids = [clip_id for clip_id in catalog if statuses[clip_id] is ClipStatus.REPLACED]
    orphan_ids = find_orphan_ids(catalog, audio_directory)

    # Render everything before the first write. After a failed run, a new file without its new
    # manifest entry would be classified as a replacement.
    with ThreadPoolExecutor() as executor:
        mp3s = list(executor.map(lambda clip_id: catalog[clip_id].render_mp3(), outdated_ids))

    manifest = read_manifest(audio_directory)
    for clip_id, mp3 in zip(outdated_ids, mp3s, strict=True):
        path = get_clip_path(audio_directory, clip_id)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(mp3)
        manifest[clip_id] = create_entry(catalog[clip_id], mp3)
    write_manifest(audio_directory, {clip_id: manifest[clip_id] for clip_id in catalog})
    (audio_directory / INDEX_FILE_NAME).write_text(render_clip_index(catalog), encoding="utf-8")
    for clip_id in orphan_ids:
        get_clip_path(audio_directory, clip_id).unlink()

    return UpdateResult(outdated_ids, replaced_ids, orphan_ids)


def find_orphan_ids(catalog: Catalog, audio_directory: Path) -> list[str]:
    """Return the IDs of the mp3 files that `catalog` does not list."""
    file_ids = {f"{path.parent.name}/{path.stem}" for path in audio_directory.glob("*/*.mp3")}
    return sorted(file_ids - catalog.keys())
