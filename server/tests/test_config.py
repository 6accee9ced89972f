import pytest

from spellcomb.config import load_config, parse_database_url


def test_database_url_is_required():
    with pytest.raises(RuntimeError, match="DATABASE_URL"):
        load_config({})


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(scheme):
    assert parse_database_url(f"{scheme}://localhost/spellcomb").drivername == "postgresql+psycopg"
