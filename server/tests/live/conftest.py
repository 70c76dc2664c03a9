import pytest

from clearmile.live.relay import flow_control
from tests.accounts import create_account
from tests.live.support import LiveApi


class FakeClock:
    time_s = 0.0


@pytest.fixture
def relay_clock(monkeypatch):
    clock = FakeClock()
    monkeypatch.setattr(flow_control, "monotonic", lambda: clock.time_s)
    return clock


@pytest.fixture
def api(client):
    return LiveApi(client)


@pytest.fixture
def driver(account):
    return account


@pytest.fixture
def viewer(app):
    return create_account("viewer@example.com", display_name="Viewer")


@pytest.fixture
def link_id(api, driver, viewer):
    return api.create_accepted_link(driver, viewer)


@pytest.fixture
def session(api, driver, link_id):
    return api.start_session(driver)
