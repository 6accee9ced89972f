"""Checks the dictionary that the real sources produce."""

import os
import re

import pytest

from spellcomb.config import load_config
from spellcomb.dictionary.builder import build_entries
from spellcomb.dictionary.curated import read_curated_definitions
from spellcomb.dictionary.sources import DictionarySources
from spellcomb.words import is_valid_word, normalize_word

MAX_DEFINITION_LENGTH = 200


@pytest.fixture(scope="module")
def sources(database_url):
    return DictionarySources.from_config(load_config({**os.environ, "DATABASE_URL": database_url}))


@pytest.fixture(scope="module")
def curated_definitions(sources):
    return read_curated_definitions(sources)


@pytest.fixture(scope="module")
def entries(sources):
    return build_entries(sources)


def test_has_at_least_3000_curated_definitions(curated_definitions):
    assert len(curated_definitions) >= 3000


def test_curated_definitions_take_precedence_over_wordnet(entries, curated_definitions):
    assert curated_definitions.items() <= entries.items()


def test_every_word_can_be_requested(entries):
    assert [
        word for word in entries if not is_valid_word(word) or normalize_word(word) != word
    ] == []


def test_every_definition_fits_the_app_limit(entries):
    assert [word for word in entries if not 0 < len(entries[word]) <= MAX_DEFINITION_LENGTH] == []


def test_no_definition_contains_its_word(entries):
    revealed_words = [
        word
        for word, definition in entries.items()
        if word in definition.lower() and re.search(rf"\b{word}\b", definition.lower())
    ]

    assert revealed_words == []


def test_no_definition_has_adult_vocabulary(entries):
    pattern = re.compile(
        r"\b(sex|sexual\w*|erotic\w*|intercourse|genital\w*|penis|vagina|prostitut\w+"
        r"|marijuana|cocaine|heroin|obscene|negro)\b"
    )

    assert [word for word in entries if pattern.search(entries[word].lower())] == []


@pytest.mark.parametrize(
    "word",
    ["fuck", "shits", "shat", "horny", "orgies", "brothel", "cocaine", "reefer", "wop", "gringo"],
)
def test_omits_a_headword_with_an_unsuitable_sense(entries, word):
    assert entries.get(word) is None


@pytest.mark.parametrize(
    ("word", "expected_text"),
    [
        ("cock", "rooster"),
        ("asses", "donkey"),
        ("screw", "fastener"),
        ("screwed", "fasten"),
        ("weeds", "plant"),
    ],
)
def test_ambiguous_word_has_its_age_appropriate_sense(entries, word, expected_text):
    assert expected_text in entries[word]


@pytest.mark.parametrize(
    ("word", "expected_text"), [("ocelot", "wildcat"), ("harpsichord", "strings")]
)
def test_wordnet_supplies_rare_words(entries, word, expected_text):
    assert expected_text in entries[word]


@pytest.mark.parametrize(
    ("word", "lemma", "label"),
    [
        ("tigers", "tiger", "more than one"),
        ("stomachs", "stomach", "more than one"),
        ("firemen", "fireman", "more than one"),
        ("quizzes", "quiz", "more than one"),
        ("hoped", "hope", "in the past"),
        ("hopped", "hop", "in the past"),
        ("traveled", "travel", "in the past"),
        ("travelled", "travel", "in the past"),
        ("singing", "sing", "happening now"),
        ("happier", "happy", "more than another"),
        ("happiest", "happy", "most of all"),
    ],
)
def test_inflection_labels_the_definition_of_its_lemma(entries, word, lemma, label):
    assert entries[word] == f"{entries[lemma]} ({label})"


@pytest.mark.parametrize(
    ("word", "expected_text"),
    [
        ("knives", "blade"),
        ("went", "moved"),
        ("rained", "to fall from the clouds"),
        ("canned", "to seal food"),
        ("singed", "to burn"),
        ("broker", "buys or sells"),
    ],
)
def test_form_has_the_sense_of_the_expected_lemma(entries, word, expected_text):
    assert expected_text in entries[word]


def test_adverb_is_defined_without_its_adjective(entries):
    assert entries["grumpily"] == f"in this way: {entries['grumpy']}"


@pytest.mark.parametrize(
    "word", ["runned", "childs", "sheeps", "goed", "beautifuler", "begining", "tomatos"]
)
def test_omits_a_misspelled_inflection(entries, word):
    assert entries.get(word) is None


@pytest.mark.parametrize("word", ["matthew", "elizabeth"])
def test_omits_a_personal_name(entries, word):
    assert entries.get(word) is None
