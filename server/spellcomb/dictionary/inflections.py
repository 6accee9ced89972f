"""Generates the inflected forms of a lemma."""

import re
from collections.abc import Container
from enum import Enum, auto

from spellcomb.dictionary.suffixes import add_ing_suffix, add_s_suffix, add_suffix
from spellcomb.dictionary.wordnet import PartOfSpeech

# WordNet's exception lists omit forms that equal their lemma.
_INVARIANT_NOUNS = {"aircraft", "bison", "deer", "moose", "offspring", "sheep", "spacecraft"}
_INVARIANT_PAST_VERBS = {
    "bet", "burst", "cast", "cost", "cut", "hit", "hurt", "let", "put", "read", "set", "shed",
    "shut", "slit", "split", "spread", "thrust", "upset",
}  # fmt: skip
# These keep their regular form beside an irregular one: "burned" and "burnt".
_MONOSYLLABLES_WITH_BOTH_FORMS = {
    "bless", "burn", "bus", "clothe", "curse", "dive", "dream", "dwarf", "dwell", "gas", "gild",
    "gnaw", "heave", "hoof", "kneel", "lean", "leap", "learn", "light", "melt", "mow", "pea",
    "plead", "prove", "queue", "saw", "scarf", "sew", "shave", "shear", "shine", "show", "smell",
    "sneak", "sow", "speed", "spell", "spill", "spoil", "staff", "strive", "swell", "thrive",
    "weave", "work",
}  # fmt: skip
_MONOSYLLABLE = re.compile(r"[^aeiou]*[aeiouy]+[^aeiouy]*e?")
_PLURAL_ENDING = re.compile(r"[^isu]s$")


class Inflection(Enum):
    PLURAL = auto()
    THIRD_PERSON = auto()
    PRESENT_PARTICIPLE = auto()
    PAST = auto()
    COMPARATIVE = auto()
    SUPERLATIVE = auto()


class Inflector:
    def __init__(
        self, exceptions: dict[tuple[str, PartOfSpeech], list[str]], attested_words: Container[str]
    ) -> None:
        self._exceptions = exceptions
        self._attested_words = attested_words

    def generate_forms(self, lemma: str, part_of_speech: PartOfSpeech) -> dict[str, Inflection]:
        irregular_forms = {
            form: _classify_irregular_form(form, part_of_speech)
            for form in self._exceptions.get((lemma, part_of_speech), [])
            if form != lemma
        }
        regular_forms = {
            form: inflection
            for form, inflection in self._generate_regular_forms(lemma, part_of_speech).items()
            if form not in self._exceptions.get((form, part_of_speech), [])
            and (inflection not in irregular_forms.values() or self._is_variant(form, lemma))
        }
        return regular_forms | irregular_forms

    def _is_variant(self, regular_form: str, lemma: str) -> bool:
        """Return whether `regular_form` coexists with an irregular one: "traveled", not "hoped"."""
        if _MONOSYLLABLE.fullmatch(lemma):
            return lemma in _MONOSYLLABLES_WITH_BOTH_FORMS
        return regular_form in self._attested_words

    def _generate_regular_forms(
        self, lemma: str, part_of_speech: PartOfSpeech
    ) -> dict[str, Inflection]:
        match part_of_speech:
            case PartOfSpeech.NOUN if self._has_plural(lemma):
                return {self._pluralize_noun(lemma): Inflection.PLURAL}
            case PartOfSpeech.VERB:
                forms = {
                    self._add_attested_s_suffix(lemma): Inflection.THIRD_PERSON,
                    add_ing_suffix(lemma): Inflection.PRESENT_PARTICIPLE,
                }
                if lemma not in _INVARIANT_PAST_VERBS:
                    forms[add_suffix(lemma, "ed")] = Inflection.PAST
                return forms
            case PartOfSpeech.ADJECTIVE:
                forms = {
                    add_suffix(lemma, "er"): Inflection.COMPARATIVE,
                    add_suffix(lemma, "est"): Inflection.SUPERLATIVE,
                }
                return forms if self._is_gradable(lemma) else {}
        return {}

    def _pluralize_noun(self, lemma: str) -> str:
        if lemma.endswith("man") and f"{lemma}s" not in self._attested_words:
            return f"{lemma[:-3]}men"
        return self._add_attested_s_suffix(lemma)

    def _has_plural(self, noun: str) -> bool:
        if _PLURAL_ENDING.search(noun):
            return add_s_suffix(noun) in self._attested_words
        return noun not in _INVARIANT_NOUNS

    def _add_attested_s_suffix(self, lemma: str) -> str:
        """Add -s or -es, where the spelling alone does not decide: "goes", "stomachs"."""
        if lemma.endswith("o") and f"{lemma}es" in self._attested_words:
            return f"{lemma}es"
        if lemma.endswith("ch") and f"{lemma}s" in self._attested_words:
            return f"{lemma}s"
        return add_s_suffix(lemma)

    def _is_gradable(self, adjective: str) -> bool:
        """Return whether `adjective` takes -er and -est, as opposed to "more" and "most"."""
        if add_suffix(adjective, "est") in self._attested_words:
            return True
        return bool(_MONOSYLLABLE.fullmatch(adjective)) and (
            add_suffix(adjective, "er") in self._attested_words
        )


def _classify_irregular_form(form: str, part_of_speech: PartOfSpeech) -> Inflection:
    if part_of_speech == PartOfSpeech.NOUN:
        return Inflection.PLURAL
    if part_of_speech != PartOfSpeech.VERB:
        return Inflection.SUPERLATIVE if form.endswith("st") else Inflection.COMPARATIVE
    if form.endswith("ing"):
        return Inflection.PRESENT_PARTICIPLE
    return Inflection.THIRD_PERSON if form.endswith("s") else Inflection.PAST
