import io
from concurrent.futures import ThreadPoolExecutor

import pytest
import soundfile
from sqlalchemy import insert, select

from spellcomb.config import MAX_BODY_BYTES
from spellcomb.models import VoiceClip
from spellcomb.speech import ENGINE_VERSION
from tests.assertions import assert_error_response


def request_clip(client, text):
    return client.post("/voice", json={"text": text})


def insert_clip(connection, engine_version):
    row = {"word": "cat", "voice_id": "otto", "engine_version": engine_version, "mp3": b"cached"}
    connection.execute(insert(VoiceClip), row)


def test_responds_with_an_mp3(client):
    response = client.post("/voice", json={"text": "cat", "voiceId": "otto"})

    assert response.content_type == "audio/mpeg"
    assert soundfile.info(io.BytesIO(response.data)).format == "MP3"


@pytest.mark.parametrize("text", ["a", "cat", "Don\u2019t", "piñata", "mother-in-law", "girls'"])
def test_clip_decodes_to_audible_speech(client, text):
    samples, sample_rate = soundfile.read(io.BytesIO(request_clip(client, text).data))

    assert 0.3 < len(samples) / sample_rate < 3
    assert samples.max() > 0.1


def test_longer_word_has_a_longer_clip(client):
    assert len(request_clip(client, "hippopotamus").data) > len(request_clip(client, "cat").data)


def test_caches_a_dictionary_word_under_the_default_voice(client, connection):
    response = request_clip(client, "Cat")

    rows = connection.execute(select(VoiceClip)).all()
    assert rows == [("cat", "otto", ENGINE_VERSION, response.data)]


def test_does_not_cache_a_word_outside_the_dictionary(client, connection):
    assert request_clip(client, "Matilda").status_code == 200
    assert connection.execute(select(VoiceClip)).all() == []


def test_serves_a_cached_clip(client, connection):
    insert_clip(connection, ENGINE_VERSION)

    assert request_clip(client, "cat").data == b"cached"


def test_ignores_a_clip_from_another_engine_version(client, connection):
    insert_clip(connection, "previous")

    assert soundfile.info(io.BytesIO(request_clip(client, "cat").data)).format == "MP3"


def test_concurrent_requests_for_one_word_all_succeed(build_app):
    app = build_app(SYNTHESIS_TIMEOUT_SECONDS="60")

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: request_clip(app.test_client(), "cat"), range(8)))

    assert [response.status_code for response in responses] == [200] * 8


@pytest.mark.parametrize(
    "body",
    [
        {},
        [],
        "cat",
        {"text": ""},
        {"text": None},
        {"text": 5},
        {"text": ["cat"]},
        {"text": "two words"},
        {"text": "a" * 31},
        {"text": "\ud800"},
        {"text": "cat", "voiceId": "other"},
        {"text": "cat", "voiceId": 1},
        {"text": "cat", "childName": "Matilda"},
    ],
)
def test_rejects_an_invalid_body(client, body):
    assert_error_response(client.post("/voice", json=body), 422)


@pytest.mark.parametrize(
    "data", [b"{", b"\xff\xfe\xfd", b"[" * MAX_BODY_BYTES], ids=["truncated", "binary", "nested"]
)
def test_rejects_malformed_json(client, data):
    assert_error_response(client.post("/voice", data=data, content_type="application/json"), 400)


def test_rejects_an_oversized_body(client):
    assert_error_response(request_clip(client, "a" * 2000), 413)


def test_rejects_a_word_that_the_engine_cannot_pronounce(client):
    assert_error_response(request_clip(client, "кошка"), 422)


def test_reports_a_synthesis_timeout(build_app):
    client = build_app(SYNTHESIS_TIMEOUT_SECONDS="0.001").test_client()

    assert_error_response(request_clip(client, "hippopotamus"), 504)


def test_reports_a_missing_engine(client, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert_error_response(request_clip(client, "cat"), 503)
