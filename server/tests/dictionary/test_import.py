"""Runs `flask dictionary import` on small sources."""

import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import insert, select

from spellcomb.dictionary.importer import import_dictionary
from spellcomb.dictionary.sources import LEVELS, DictionarySources
from spellcomb.dictionary.wordnet import PartOfSpeech
from spellcomb.models import DictionaryEntry, VoiceClip
from spellcomb.speech import ENGINE_VERSION

HEADER = "word\tdefinition\n"


@pytest.fixture
def source_directory(tmp_path):
    """Sources that define only "dog", with an empty WordNet."""
    for level in LEVELS:
        (tmp_path / f"level-{level}.json").write_text("[]")
    for part_of_speech in PartOfSpeech:
        for name in (f"data.{part_of_speech}", f"index.{part_of_speech}", f"{part_of_speech}.exc"):
            (tmp_path / name).touch()
    (tmp_path / "cntlist.rev").touch()
    (tmp_path / "inflection_senses.tsv").write_text("word\tpart_of_speech\tdefinition\n")
    (tmp_path / "wordnet_overrides.tsv").write_text(HEADER)
    (tmp_path / "dictionary.tsv").write_text(f"{HEADER}dog\ta pet that barks\n")
    return tmp_path


@pytest.fixture
def app(build_app, source_directory):
    return build_app(
        BUILTIN_WORDS_DIRECTORY=str(source_directory),
        DICTIONARY_DIRECTORY=str(source_directory),
        WORDNET_DIRECTORY=str(source_directory),
    )


def run_import(app):
    return app.test_cli_runner().invoke(args=["dictionary", "import"])


def read_entries(connection):
    return dict(connection.execute(select(DictionaryEntry.word, DictionaryEntry.definition)).all())


def test_replaces_the_previous_entries(app, connection):
    run_import(app)

    assert read_entries(connection) == {"dog": "a pet that barks"}


def test_skips_unchanged_sources(app):
    run_import(app)

    assert "up to date" in run_import(app).output


def test_applies_a_changed_definition(app, connection, source_directory):
    run_import(app)
    (source_directory / "dictionary.tsv").write_text(f"{HEADER}dog\ta loyal pet\n")

    run_import(app)

    assert read_entries(connection) == {"dog": "a loyal pet"}


def test_builtin_definition_takes_precedence(app, connection, source_directory):
    builtin_words = [{"text": "Dog", "definition": "a pet that wags its tail"}]
    (source_directory / "level-1.json").write_text(json.dumps(builtin_words))

    run_import(app)

    assert read_entries(connection) == {"dog": "a pet that wags its tail"}


def test_reads_fields_literally(app, connection, source_directory):
    (source_directory / "dictionary.tsv").write_text(f'{HEADER}null\t"empty" or nothing\n')

    run_import(app)

    assert read_entries(connection) == {"null": '"empty" or nothing'}


def test_names_a_missing_source(app, source_directory):
    (source_directory / "data.noun").unlink()

    result = run_import(app)

    assert result.exit_code == 1
    assert "data.noun does not exist" in result.output


def test_failed_insert_keeps_the_previous_entries(app, connection, source_directory):
    previous_entries = read_entries(connection)
    builtin_words = [{"text": "dog", "definition": "PostgreSQL rejects \0"}]
    (source_directory / "level-1.json").write_text(json.dumps(builtin_words))

    assert run_import(app).exit_code == 1
    assert read_entries(connection) == previous_entries


def test_only_one_of_two_concurrent_imports_writes(app):
    def import_sources(_index):
        with app.app_context():
            return import_dictionary(DictionarySources.from_config(app.config)).has_changed

    with ThreadPoolExecutor(2) as executor:
        assert sorted(executor.map(import_sources, range(2))) == [False, True]


@pytest.mark.parametrize(
    ("word", "engine_version", "expected_words"),
    [("dog", ENGINE_VERSION, ["dog"]), ("dog", "previous", []), ("cat", ENGINE_VERSION, [])],
)
def test_keeps_only_current_clips_of_dictionary_words(
    app, connection, word, engine_version, expected_words
):
    row = {"word": word, "voice_id": "otto", "engine_version": engine_version, "mp3": b"clip"}
    connection.execute(insert(VoiceClip), row)

    run_import(app)

    assert connection.scalars(select(VoiceClip.word)).all() == expected_words
