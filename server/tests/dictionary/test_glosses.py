import pytest
from hypothesis import given, strategies

from spellcomb.dictionary.glosses import extract_definition, reveals_spelling


@pytest.mark.parametrize(
    ("gloss", "expected_definition"),
    [
        ("a large feline; endangered", "a large feline"),
        ("(music) a slow (or very (very) slow) passage", "a slow passage"),
        ("a tool (old; rare) for digging", "a tool for digging"),
        ("an unclosed (parenthesis", None),
        ("(only a label)", None),
        ("long " * 40, None),
    ],
)
def test_extracts_the_first_clause(gloss, expected_definition):
    assert extract_definition(gloss) == expected_definition


@pytest.mark.parametrize(
    ("definition", "word", "forms", "expected"),
    [
        ("more than one knife", "knives", ["knife", "knives"], True),
        ("to make a transformation", "transformed", ["transform"], True),
        ("full of prejudices", "prejudiced", [], True),
        ("very well known", "well-known", [], True),
        ("tools for cutting", "knives", ["knife", "knives"], False),
    ],
)
def test_detects_a_revealed_spelling(definition, word, forms, expected):
    assert reveals_spelling(definition, word, forms) is expected


@given(strategies.text(), strategies.from_regex(r"[a-z'-]{1,30}", fullmatch=True))
def test_any_definition_that_contains_the_word_reveals_it(prefix, word):
    assert reveals_spelling(f"{prefix} {word.upper()}.", word, [])
