import unicodedata

from hypothesis import given, strategies

from spellcomb.words import is_valid_word, normalize_word

words = strategies.from_regex(r"[a-zA-ZéñÉ][a-zA-ZéñÉ'-]{0,29}", fullmatch=True)


@given(words)
def test_accepts_letters_apostrophes_and_hyphens(word):
    assert is_valid_word(normalize_word(word))


@given(words, strategies.sampled_from("0 .!_/\n\0"))
def test_rejects_any_other_character(word, character):
    assert not is_valid_word(f"a{character}{word[:20]}")


@given(words)
def test_normalization_ignores_case_and_composition(word):
    assert normalize_word(unicodedata.normalize("NFD", word.upper())) == normalize_word(word)
