"""Writes openapi.json, or checks that it matches the code. Needs no database."""

import json

import click
from flask import Flask

from dev.app import DEFAULT_DATABASE_URL
from spellcomb.api import register_api
from spellcomb.config import SERVER_DIRECTORY, load_config

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    app = Flask(__name__)
    app.config.update(load_config({"DATABASE_URL": DEFAULT_DATABASE_URL}))
    return json.dumps(register_api(app).spec.to_dict(), indent=2) + "\n"


@click.command()
@click.option("--check", is_flag=True, help="Write nothing, and fail if openapi.json is stale.")
def generate_openapi_file(check: bool) -> None:
    document = render_openapi_document()
    if not check:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif json.loads(OPENAPI_PATH.read_bytes()) != json.loads(document):
        raise click.ClickException("openapi.json is stale; run `npm run generate:api`.")


if __name__ == "__main__":
    generate_openapi_file()
