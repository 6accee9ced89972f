"""Runs the production entry point under gunicorn."""

import socket

import pytest

from dev.server_process import LOOPBACK_HOST, run_server


@pytest.fixture
def send_request(database_url, connection, tmp_path):
    """Return a function that sends raw HTTP to a new server and returns the response and log."""

    def send_request(request_line, headers="", body=""):
        log_path = tmp_path / "server.log"
        request = f"{request_line}\r\nHost: localhost\r\nConnection: close\r\n{headers}\r\n{body}"
        with (
            run_server({"DATABASE_URL": database_url}, log_path=log_path) as server,
            socket.create_connection((LOOPBACK_HOST, server.port), timeout=60) as client_socket,
        ):
            client_socket.sendall(request.encode())
            response = client_socket.makefile("rb").read()
        return response, log_path.read_text().replace(f"{LOOPBACK_HOST}:{server.port}", "")

    return send_request


@pytest.mark.parametrize(
    ("request_line", "expected_log_text"),
    [
        ("GET /define?word=matilda HTTP/1.1", "GET /define 404"),
        ("GET /define/matilda HTTP/1.1", "GET - 404"),
        ("GET /define?word=matilda", "Invalid request"),
    ],
)
def test_logs_a_request_without_its_word_or_address(send_request, request_line, expected_log_text):
    _, log = send_request(request_line)

    assert expected_log_text in log
    assert "matilda" not in log
    assert LOOPBACK_HOST not in log


def test_rejects_an_oversized_chunked_body(send_request):
    chunk = '{"text": "' + "a" * 2000 + '"}'
    headers = "Content-Type: application/json\r\nTransfer-Encoding: chunked\r\n"

    response, _ = send_request(
        "POST /voice HTTP/1.1", headers, f"{len(chunk):x}\r\n{chunk}\r\n0\r\n\r\n"
    )

    assert response.startswith(b"HTTP/1.1 4")
