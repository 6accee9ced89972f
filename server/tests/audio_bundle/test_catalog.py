import json

import pytest

from audio_bundle.catalog import Catalog, build_catalog

WORDS = [
    {
        "text": "bow",
        "audioKey": "bow",
        "pronunciation": "B OW1",
        "definition": "A knot with two loops.",
        "sentence": "The wind blew my bow away.",
        "funFact": "You wind ribbon to make a bow's loops.",
    },
    {
        "text": "cat",
        "audioKey": "cat",
        "pronunciation": "K AE1 T",
        "definition": "A pet that purrs.",
        "sentence": "My cat naps.",
    },
]
OVERRIDES = {
    "tokens": {"wind": "W IH1 N D", "bow": "B AW1"},
    "clips": {"fact/bow": {"wind": "W AY1 N D"}},
}


@pytest.fixture
def catalog(tmp_path) -> Catalog:
    (tmp_path / "words").mkdir()
    (tmp_path / "words" / "level-1.json").write_text(json.dumps(WORDS))
    (tmp_path / "phrases.json").write_text(json.dumps({"welcome": "Hello!"}))
    (tmp_path / "overrides.json").write_text(json.dumps(OVERRIDES))
    return build_catalog(tmp_path, tmp_path / "overrides.json")


@pytest.mark.parametrize(
    ("clip_id", "expected_text"),
    [
        ("word/cat", "cat"),
        ("slow/cat", "cat"),
        ("definition/cat", "A pet that purrs."),
        ("sentence/cat", "My cat naps."),
        ("fact/bow", "You wind ribbon to make a bow's loops."),
        ("phrase/welcome", "Hello!"),
        ("letter/hyphen", "hyphen"),
        ("number/ninety", "ninety"),
    ],
)
def test_maps_each_kind_to_its_text(catalog, clip_id, expected_text):
    assert catalog[clip_id].text == expected_text


def test_omits_the_fact_clip_of_a_word_without_a_fact(catalog):
    assert "fact/cat" not in catalog


def test_slow_clip_is_stretched(catalog):
    assert catalog["slow/cat"].duration_stretch > catalog["word/cat"].duration_stretch


def test_letter_clip_forces_the_letter_name(catalog):
    assert catalog["letter/a"].pronunciations == {"a": "EY1"}


def test_possessive_follows_the_word_pronunciation(catalog):
    assert catalog["fact/bow"].pronunciations["bow's"] == "B OW1 Z"


def test_token_override_applies_to_a_clip_with_that_token(catalog):
    assert catalog["sentence/bow"].pronunciations["wind"] == "W IH1 N D"


def test_token_override_does_not_affect_other_clips(catalog):
    assert catalog["definition/cat"].pronunciations == {}


def test_clip_override_takes_precedence_over_a_token_override(catalog):
    assert catalog["fact/bow"].pronunciations["wind"] == "W AY1 N D"


def test_word_pronunciation_takes_precedence_over_overrides(catalog):
    assert catalog["sentence/bow"].pronunciations["bow"] == "B OW1"
