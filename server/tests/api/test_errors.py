import pytest

from tests.assertions import assert_error_response


@pytest.fixture
def failing_lookup(monkeypatch):
    monkeypatch.setattr("spellcomb.api.define.find_definition", lambda word: {}[word])


def test_unknown_path_has_the_error_shape(client):
    assert_error_response(client.get("/console"), 404)


def test_unsupported_method_has_the_error_shape(client):
    assert_error_response(client.get("/voice"), 405)


def test_unsupported_method_lists_the_allowed_methods(client):
    assert "POST" in client.get("/voice").allow


@pytest.mark.usefixtures("failing_lookup")
def test_unexpected_exception_has_the_error_shape(client):
    assert_error_response(client.get("/define?word=cat"), 500)


@pytest.mark.usefixtures("failing_lookup")
def test_unexpected_exception_is_logged_without_its_message(client, caplog):
    client.get("/define?word=matilda")

    assert "KeyError" in caplog.text
    assert "matilda" not in caplog.text
