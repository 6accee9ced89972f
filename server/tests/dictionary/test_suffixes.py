import pytest

from spellcomb.dictionary.suffixes import add_ing_suffix, add_ly_suffix, add_s_suffix, add_suffix


@pytest.mark.parametrize(
    ("lemma", "expected"), [("cat", "cats"), ("box", "boxes"), ("baby", "babies"), ("day", "days")]
)
def test_adds_s(lemma, expected):
    assert add_s_suffix(lemma) == expected


@pytest.mark.parametrize(
    ("lemma", "expected"),
    [("make", "making"), ("tie", "tying"), ("dye", "dyeing"), ("be", "being")],
)
def test_adds_ing(lemma, expected):
    assert add_ing_suffix(lemma) == expected


@pytest.mark.parametrize(
    ("lemma", "expected"), [("gentle", "gently"), ("basic", "basically"), ("happy", "happily")]
)
def test_adds_ly(lemma, expected):
    assert add_ly_suffix(lemma) == expected


@pytest.mark.parametrize(
    ("lemma", "suffix", "expected"),
    [("carry", "ed", "carried"), ("late", "est", "latest"), ("late", "ness", "lateness")],
)
def test_adds_another_suffix(lemma, suffix, expected):
    assert add_suffix(lemma, suffix) == expected
