from sqlalchemy import delete

from spellcomb.models import DictionaryEntry
from tests.assertions import assert_error_response


def test_reports_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_fails_without_a_dictionary(client, connection):
    connection.execute(delete(DictionaryEntry))

    assert_error_response(client.get("/health"), 503)


def test_fails_without_a_database(build_app, unreachable_database_url):
    client = build_app(DATABASE_URL=unreachable_database_url).test_client()

    assert_error_response(client.get("/health"), 503)


def test_fails_without_the_engine(client, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert_error_response(client.get("/health"), 503)
