import pytest
from hypothesis import HealthCheck, given, settings, strategies

from tests.assertions import assert_error_response


def test_returns_the_word_and_its_definition(client):
    response = client.get("/define?word=cat")

    assert response.json == {"word": "cat", "definition": "a small furry pet animal"}


@pytest.mark.parametrize(
    ("word", "expected_definition"),
    [
        (" CAT ", "a small furry pet animal"),
        ("don\u2019t", "the short form of do not"),
        ("café", "a small restaurant"),
        ("cafe\u0301", "a small restaurant"),
    ],
)
def test_finds_a_typographic_variant(client, word, expected_definition):
    response = client.get("/define", query_string={"word": word})

    assert response.json["definition"] == expected_definition


@pytest.mark.parametrize("word", ["zzyzzx", "a" * 30])
def test_unknown_word_is_not_found(client, word):
    assert_error_response(client.get("/define", query_string={"word": word}), 404)


@pytest.mark.parametrize("word", ["", " ", "ice cream", "cat5", "bird!", "--", "a" * 31, "c\0t"])
def test_rejects_an_invalid_word(client, word):
    assert_error_response(client.get("/define", query_string={"word": word}), 422)


def test_validation_error_names_the_missing_parameter(client):
    assert list(client.get("/define").json["errors"]["query"]) == ["word"]


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(word=strategies.text(max_size=40))
def test_no_text_causes_a_server_error(client, word):
    assert client.get("/define", query_string={"word": word}).status_code in (200, 404, 422)
