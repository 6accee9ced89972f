"""Checks the committed clips against the committed content. `npm run generate:audio` fixes them."""

import numpy as np
import pytest
import soundfile

from audio_bundle.catalog import Catalog, build_catalog
from audio_bundle.clip_index import INDEX_FILE_NAME, render_clip_index
from audio_bundle.generator import find_orphan_ids
from audio_bundle.manifest import get_clip_statuses
from audio_bundle.paths import AUDIO_DIRECTORY, DATA_DIRECTORY, OVERRIDES_PATH, get_clip_path

MAX_BUNDLE_BYTES = 22_000_000
MIN_PEAK_AMPLITUDE = 0.05


@pytest.fixture(scope="module")
def catalog() -> Catalog:
    return build_catalog(DATA_DIRECTORY, OVERRIDES_PATH)


def measure_peak(clip_id: str) -> float:
    samples, _ = soundfile.read(get_clip_path(AUDIO_DIRECTORY, clip_id))
    return np.abs(samples).max()


def test_no_clip_is_missing_empty_or_stale(catalog):
    statuses = get_clip_statuses(catalog, AUDIO_DIRECTORY).items()

    assert {clip_id: status for clip_id, status in statuses if status.needs_generation} == {}


def test_every_clip_decodes_to_audible_sound(catalog):
    assert [clip_id for clip_id in catalog if measure_peak(clip_id) < MIN_PEAK_AMPLITUDE] == []


def test_no_clip_is_orphaned(catalog):
    assert find_orphan_ids(catalog, AUDIO_DIRECTORY) == []


def test_clip_index_is_current(catalog):
    assert (AUDIO_DIRECTORY / INDEX_FILE_NAME).read_text() == render_clip_index(catalog)


def test_every_sentence_forces_the_pronunciation_of_its_word(catalog):
    keys = [clip_id.removeprefix("word/") for clip_id in catalog if clip_id.startswith("word/")]

    assert keys
    for key in keys:
        [(token, pronunciation)] = catalog[f"word/{key}"].pronunciations.items()
        assert catalog[f"sentence/{key}"].pronunciations.get(token) == pronunciation, key


def test_bundle_is_within_the_size_limit():
    total_bytes = sum(path.stat().st_size for path in AUDIO_DIRECTORY.glob("*/*.mp3"))

    assert total_bytes <= MAX_BUNDLE_BYTES
