"""English spelling rules for regular suffixes."""

import re

_CONSONANT_Y = re.compile(r"[^aeiou]y$")


def add_s_suffix(lemma: str) -> str:
    if _CONSONANT_Y.search(lemma):
        return f"{lemma[:-1]}ies"
    return f"{lemma}es" if lemma.endswith(("s", "x", "z", "ch", "sh")) else f"{lemma}s"


def add_ing_suffix(lemma: str) -> str:
    if lemma.endswith("ie"):
        return f"{lemma[:-2]}ying"
    if lemma.endswith(("ee", "oe", "ye")) or lemma == "be":
        return f"{lemma}ing"
    return f"{lemma.removesuffix('e')}ing"


def add_suffix(lemma: str, suffix: str) -> str:
    """Add "ed", "er", "est" or "ness". WordNet's exception lists cover doubled consonants."""
    if _CONSONANT_Y.search(lemma):
        return f"{lemma[:-1]}i{suffix}"
    return (lemma.removesuffix("e") if suffix.startswith("e") else lemma) + suffix


def add_ly_suffix(lemma: str) -> str:
    if re.search(r"[^aeiou]le$", lemma):
        return f"{lemma[:-1]}y"
    return f"{lemma}ally" if lemma.endswith("ic") else add_suffix(lemma, "ly")
