import pytest

from spellcomb.speech.lexicon import find_pronunciations


def test_returns_every_variant():
    assert find_pronunciations("read") == ["R EH1 D", "R IY1 D"]


def test_excludes_entries_that_only_share_a_prefix():
    assert find_pronunciations("cat") == ["K AE1 T"]


def test_removes_a_trailing_comment():
    assert find_pronunciations("d'artagnan") == ["D AH0 R T AE1 NG Y AH0 N"]


def test_returns_nothing_for_an_unknown_token():
    assert find_pronunciations("zzxq") == []


def test_derives_a_compound_from_its_parts():
    assert find_pronunciations("cat-bee") == ["K AE1 T B IY1"]


@pytest.mark.parametrize(
    ("token", "expected_pronunciation"),
    [("twelfths", "T W EH1 L F TH S"), ("gnome's", "N OW1 M Z"), ("quiche's", "K IY1 SH IH0 Z")],
)
def test_derives_a_plural_or_possessive_from_its_stem(token, expected_pronunciation):
    assert find_pronunciations(token) == [expected_pronunciation]
