import os
import subprocess
import sys

from click.testing import CliRunner

from dev.app import create_development_app
from dev.openapi import generate_openapi_file
from spellcomb.config import SERVER_DIRECTORY

PREFLIGHT_HEADERS = {"Origin": "http://localhost:8081", "Access-Control-Request-Method": "POST"}


def test_development_app_allows_the_preview_origin(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    response = create_development_app().test_client().options("/voice", headers=PREFLIGHT_HEADERS)

    assert response.access_control_allow_origin == "http://localhost:8081"


def test_production_app_allows_no_origin(client):
    assert client.options("/voice", headers=PREFLIGHT_HEADERS).access_control_allow_origin is None


def test_reports_an_unreachable_database_in_one_line(unreachable_database_url):
    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": unreachable_database_url},
        capture_output=True,
        text=True,
    )

    assert result.stderr.startswith("PostgreSQL is unreachable")
    assert len(result.stderr.splitlines()) == 1


def test_committed_openapi_file_is_current():
    assert CliRunner().invoke(generate_openapi_file, ["--check"]).exit_code == 0


def test_openapi_check_rejects_a_stale_file(monkeypatch, tmp_path):
    stale_path = tmp_path / "openapi.json"
    stale_path.write_text("{}")
    monkeypatch.setattr("dev.openapi.OPENAPI_PATH", stale_path)

    result = CliRunner().invoke(generate_openapi_file, ["--check"])

    assert result.exit_code == 1
    assert "stale" in result.output
