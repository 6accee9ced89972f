"""Converts and compares phones.

A pronunciation is a string of uppercase ARPAbet with stress digits, such as "K AE1 T". Flite uses
the same phones in lowercase, with "ax" for schwa and no secondary stress.
"""

import re

_PHONE_PATTERN = re.compile(
    r"(AA|AE|AH|AO|AW|AY|EH|ER|EY|IH|IY|OW|OY|UH|UW)[012]"
    r"|[BDFGKLMNPRSTVWYZ]|CH|DH|HH|JH|NG|SH|TH|ZH"
)

# Flite's lexicon and CMUdict transcribe the same reduced vowel with any of these phones.
_FLITE_REDUCED_VOWELS = {"ax", "ih"}
_ARPABET_REDUCED_VOWELS = {"AH0", "IH0"}

LETTER_PRONUNCIATIONS = {
    "a": "EY1",
    "b": "B IY1",
    "c": "S IY1",
    "d": "D IY1",
    "e": "IY1",
    "f": "EH1 F",
    "g": "JH IY1",
    "h": "EY1 CH",
    "i": "AY1",
    "j": "JH EY1",
    "k": "K EY1",
    "l": "EH1 L",
    "m": "EH1 M",
    "n": "EH1 N",
    "o": "OW1",
    "p": "P IY1",
    "q": "K Y UW1",
    "r": "AA1 R",
    "s": "EH1 S",
    "t": "T IY1",
    "u": "Y UW1",
    "v": "V IY1",
    "w": "D AH1 B AH0 L Y UW0",
    "x": "EH1 K S",
    "y": "W AY1",
    "z": "Z IY1",
}


def convert_to_flite_phones(pronunciation: str) -> list[str]:
    """Return the phones of a Flite lexicon entry. Raise `ValueError` for invalid ARPAbet."""
    phones = pronunciation.split()
    if not phones or not all(_PHONE_PATTERN.fullmatch(phone) for phone in phones):
        raise ValueError(f"{pronunciation=} is not uppercase ARPAbet with stress digits")
    return ["ax0" if phone == "AH0" else phone.lower().replace("2", "1") for phone in phones]


def matches_pronunciation(spoken_phones: list[str], pronunciation: str) -> bool:
    """Compare Flite's `spoken_phones` with ARPAbet, ignoring stress and reduced-vowel variants."""
    expected_phones = pronunciation.split()
    return len(spoken_phones) == len(expected_phones) and all(
        map(_matches_phone, spoken_phones, expected_phones)
    )


def select_correction(spoken_phones: list[str], pronunciations: list[str]) -> str | None:
    """Return the first of `pronunciations` if `spoken_phones` match none of them."""
    if any(matches_pronunciation(spoken_phones, variant) for variant in pronunciations):
        return None
    return pronunciations[0] if pronunciations else None


def is_spelled_aloud(token: str, spoken_phones: list[str]) -> bool:
    """Return whether `spoken_phones` name the letters of `token` or of one of its parts.

    A part of one letter, as in "x-ray", is correctly pronounced as its name.
    """
    parts = re.split(r"['-]", token)
    return any(
        _contains_letter_names(spoken_phones, letters)
        for letters in {*parts, "".join(parts)}
        if len(letters) > 1
    )


def _matches_phone(spoken_phone: str, expected_phone: str) -> bool:
    if spoken_phone in _FLITE_REDUCED_VOWELS and expected_phone in _ARPABET_REDUCED_VOWELS:
        return True
    return spoken_phone == expected_phone.rstrip("012").lower()


def _contains_letter_names(spoken_phones: list[str], letters: str) -> bool:
    letter_names = " ".join(LETTER_PRONUNCIATIONS[letter] for letter in letters)
    phone_count = len(letter_names.split())
    return any(
        matches_pronunciation(spoken_phones[index : index + phone_count], letter_names)
        for index in range(len(spoken_phones))
    )
