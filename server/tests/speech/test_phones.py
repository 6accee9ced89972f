import pytest

from spellcomb.speech.phones import convert_to_flite_phones, matches_pronunciation


def test_converts_schwa_and_secondary_stress():
    assert convert_to_flite_phones("R EH1 Z AH0 M EY2") == ["r", "eh1", "z", "ax0", "m", "ey1"]


@pytest.mark.parametrize("pronunciation", ["", "k ae1 t", "K AE T", "K1 AE1 T", "Q AE1 T"])
def test_rejects_invalid_arpabet(pronunciation):
    with pytest.raises(ValueError, match="ARPAbet"):
        convert_to_flite_phones(pronunciation)


def test_reduced_vowels_match_each_other():
    assert matches_pronunciation(["r", "ae", "b", "ax", "t"], "R AE1 B IH0 T")


def test_a_reduced_vowel_does_not_match_a_stressed_vowel():
    assert not matches_pronunciation(["b", "ax", "t"], "B IH1 T")
