"""The `flask dictionary` commands."""

import click
from flask import current_app
from flask.cli import AppGroup

from spellcomb.database import db
from spellcomb.dictionary.sources import DictionarySources

dictionary_commands = AppGroup("dictionary", help="Manage the dictionary.")


@dictionary_commands.command("import")
def run_import() -> None:
    """Replace the dictionary table's rows, unless the sources are unchanged."""
    # Deferred so that server workers do not load pandas.
    from spellcomb.dictionary.importer import import_dictionary

    try:
        result = import_dictionary(DictionarySources.from_config(current_app.config))
    except FileNotFoundError as error:
        raise click.ClickException(
            f"Dictionary source {error.filename} does not exist; check WORDNET_DIRECTORY, "
            "BUILTIN_WORDS_DIRECTORY and DICTIONARY_DIRECTORY."
        ) from error
    finally:
        db.engine.dispose()
    status = "imported" if result.has_changed else "up to date"
    click.echo(f"Dictionary {status}: {result.entry_count:,} entries.")
