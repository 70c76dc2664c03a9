import logging

import pytest
from sqlalchemy import text

from clearmile.database import db
from tests.uploads import build_trip


@pytest.fixture
def failing_trip_insert(app, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    db.session.execute(
        text(
            "CREATE TRIGGER fail_insert BEFORE INSERT ON trips "
            "BEGIN SELECT RAISE(ABORT, 'injected failure'); END"
        )
    )
    yield
    db.session.execute(text("DROP TRIGGER fail_insert"))


@pytest.mark.usefixtures("failing_trip_insert")
def test_failed_sync_logs_no_token_and_no_coordinate(phone, caplog):
    caplog.set_level(logging.DEBUG)

    phone.send_request(
        "POST", "/sync/trips", json=build_trip(phone.create_vehicle(), startLat=51.50735)
    )

    assert "injected failure" in caplog.text
    assert "51.50" not in caplog.text
    assert phone.account.access_token not in caplog.text
