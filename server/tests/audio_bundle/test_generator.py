from pathlib import Path

import pytest

from audio_bundle import manifest
from audio_bundle.generator import update_bundle
from audio_bundle.speech_clip import SpeechClip
from spellcomb.speech import UnpronounceableWordError

CATALOG = {"word/cat": SpeechClip("cat"), "word/dog": SpeechClip("dog")}
REPLACEMENT_CONTENT = b"a voice actor's recording"


@pytest.fixture
def audio_directory(tmp_path) -> Path:
    update_bundle(CATALOG, tmp_path)
    return tmp_path


@pytest.fixture
def cat_path(audio_directory) -> Path:
    return audio_directory / "word" / "cat.mp3"


def test_writes_an_index_entry_for_each_clip(audio_directory):
    assert (audio_directory / "clips.ts").read_text().splitlines()[2:] == [
        "export const audioClips: Record<string, number> = {",
        "  'word/cat': require('./word/cat.mp3'),",
        "  'word/dog': require('./word/dog.mp3'),",
        "};",
    ]


def test_generates_nothing_when_inputs_are_unchanged(audio_directory):
    assert update_bundle(CATALOG, audio_directory).generated_ids == []


@pytest.mark.parametrize(
    "changed_clip",
    [
        SpeechClip("cats"),
        SpeechClip("cat", {"cat": "K AE1 T"}),
        SpeechClip("cat", duration_stretch=2),
    ],
    ids=["text", "pronunciation", "duration_stretch"],
)
def test_regenerates_only_the_changed_clip(audio_directory, changed_clip):
    result = update_bundle(CATALOG | {"word/cat": changed_clip}, audio_directory)

    assert result.generated_ids == ["word/cat"]


def test_regenerates_every_clip_for_a_new_engine_version(audio_directory, monkeypatch):
    monkeypatch.setattr(manifest, "ENGINE_VERSION", "next")

    assert update_bundle(CATALOG, audio_directory).generated_ids == ["word/cat", "word/dog"]


def test_regenerates_a_missing_file(audio_directory, cat_path):
    cat_path.unlink()

    assert update_bundle(CATALOG, audio_directory).generated_ids == ["word/cat"]


def test_regenerates_an_empty_file(audio_directory, cat_path):
    cat_path.write_bytes(b"")

    assert update_bundle(CATALOG, audio_directory).generated_ids == ["word/cat"]


def test_removes_the_file_of_an_orphaned_clip(audio_directory, cat_path):
    update_bundle({"word/dog": CATALOG["word/dog"]}, audio_directory)

    assert not cat_path.exists()


def test_removes_the_manifest_entry_of_an_orphaned_clip(audio_directory):
    update_bundle({"word/dog": CATALOG["word/dog"]}, audio_directory)

    assert list(manifest.read_manifest(audio_directory)) == ["word/dog"]


def test_keeps_a_replacement_file_while_its_text_is_unchanged(audio_directory, cat_path):
    cat_path.write_bytes(REPLACEMENT_CONTENT)

    update_bundle(CATALOG | {"word/cat": SpeechClip("cat", duration_stretch=2)}, audio_directory)

    assert cat_path.read_bytes() == REPLACEMENT_CONTENT


def test_overwrites_a_replacement_file_when_its_text_changes(audio_directory, cat_path):
    cat_path.write_bytes(REPLACEMENT_CONTENT)

    update_bundle(CATALOG | {"word/cat": SpeechClip("cats")}, audio_directory)

    assert cat_path.read_bytes() != REPLACEMENT_CONTENT


def test_writes_nothing_when_a_clip_fails(tmp_path):
    with pytest.raises(UnpronounceableWordError):
        update_bundle(CATALOG | {"word/zzxq": SpeechClip("zzxq")}, tmp_path)

    assert list(tmp_path.iterdir()) == []
