from unittest.mock import Mock

import pytest
from argon2 import PasswordHasher, profiles
from kombu.exceptions import OperationalError
from sqlalchemy import Engine, event

from clearmile.app import create_app
from clearmile.auth import passwords
from clearmile.database import db
from clearmile.extensions import limiter, mail
from clearmile.task_queue import AppContextTask
from tests.accounts import create_account
from tests.isolated_client import IsolatedClient
from tests.stored_data import populate_account
from tests.uploads import SyncClient


@event.listens_for(Engine, "connect")
def disable_fsync(connection, _connection_record):
    connection.execute("PRAGMA synchronous = OFF")


@pytest.fixture(scope="session")
def session_app(tmp_path_factory):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("SECRET_KEY", "test-secret-key-of-32-characters")
        monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path_factory.mktemp("data")))
        monkeypatch.delenv("MEDIA_DIRECTORY", raising=False)
        monkeypatch.setattr(
            passwords, "password_hasher", PasswordHasher.from_parameters(profiles.CHEAPEST)
        )
        app = create_app(
            {
                "TESTING": True,
                "RATELIMIT_ENABLED": True,
                "RATELIMIT_STORAGE_URI": "memory://",
                "CELERY": {"broker_url": "memory://", "task_always_eager": True},
            }
        )
        app.test_client_class = IsolatedClient
        with app.app_context():
            db.create_all()
        yield app


@pytest.fixture
def app(session_app, tmp_path, monkeypatch):
    """The application, with a pushed context, empty tables and an empty media directory."""
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    monkeypatch.setitem(session_app.config, "MEDIA_DIRECTORY", media_directory)
    with session_app.app_context():
        yield session_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        limiter.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def account(app):
    return create_account("driver@example.com")


@pytest.fixture
def other_account(app):
    return create_account("other@example.com", display_name="Other driver")


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def unreachable_broker():
    """Fails every attempt to queue a task, until its `undo` method is called."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(AppContextTask, "apply_async", Mock(side_effect=OperationalError))
        yield patch


@pytest.fixture
def phone(client, account):
    return SyncClient(client, account)


@pytest.fixture
def other_account_phone(client, other_account):
    return SyncClient(client, other_account)


@pytest.fixture
def records(client, account):
    return populate_account(client, account)
