import pytest

from clearmile.config import ConfigurationError, load_config


@pytest.mark.parametrize("secret_key", ["", "short"])
def test_production_is_the_default_and_requires_a_long_secret_key(monkeypatch, secret_key):
    monkeypatch.delenv("APP_ENV", raising=False)
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ConfigurationError, match="SECRET_KEY"):
        load_config()


def test_development_generates_a_random_secret_key(monkeypatch):
    monkeypatch.setenv("APP_ENV", "development")
    monkeypatch.delenv("SECRET_KEY", raising=False)

    assert load_config()["SECRET_KEY"] != load_config()["SECRET_KEY"]
