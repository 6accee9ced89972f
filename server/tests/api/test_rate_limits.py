import logging

from tests.assertions import assert_error_response


def request_definition(client, forwarded_for="192.0.2.1"):
    return client.get("/define?word=cat", headers={"X-Forwarded-For": forwarded_for})


def test_default_limit_allows_200_definitions(client):
    assert {request_definition(client).status_code for _ in range(200)} == {200}


def test_default_limit_allows_200_clips(client):
    assert {client.post("/voice", json={"text": "cat"}).status_code for _ in range(200)} == {200}


def test_rejects_a_definition_over_the_limit(build_app):
    client = build_app(DEFINE_RATE_LIMIT="1/minute").test_client()
    request_definition(client)

    assert_error_response(request_definition(client), 429)


def test_rejection_has_a_retry_after_header(build_app):
    client = build_app(DEFINE_RATE_LIMIT="1/minute").test_client()
    request_definition(client)

    assert 0 < int(request_definition(client).headers["Retry-After"]) <= 61


def test_rejects_a_clip_over_the_limit(build_app):
    client = build_app(VOICE_RATE_LIMIT="1/minute").test_client()
    client.post("/voice", json={"text": "cat"})

    assert_error_response(client.post("/voice", json={"text": "cat"}), 429)


def test_clients_behind_a_trusted_proxy_have_separate_limits(build_app):
    client = build_app(DEFINE_RATE_LIMIT="1/minute", TRUSTED_PROXY_COUNT="1").test_client()
    request_definition(client, "192.0.2.1")

    assert request_definition(client, "192.0.2.2").status_code == 200


def test_uses_only_the_address_that_the_trusted_proxy_appended(build_app):
    client = build_app(DEFINE_RATE_LIMIT="1/minute", TRUSTED_PROXY_COUNT="1").test_client()
    request_definition(client, "192.0.2.1")

    assert request_definition(client, "192.0.2.2, 192.0.2.1").status_code == 429


def test_ignores_forwarded_addresses_without_a_trusted_proxy(build_app):
    client = build_app(DEFINE_RATE_LIMIT="1/minute").test_client()
    request_definition(client, "192.0.2.1")

    assert request_definition(client, "192.0.2.2").status_code == 429


def test_does_not_log_a_rejected_address(build_app, caplog):
    caplog.set_level(logging.DEBUG)
    client = build_app(DEFINE_RATE_LIMIT="1/minute", TRUSTED_PROXY_COUNT="1").test_client()
    request_definition(client, "192.0.2.1")

    assert request_definition(client, "192.0.2.1").status_code == 429
    assert "192.0.2.1" not in caplog.text
