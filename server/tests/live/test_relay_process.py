"""The relay as a real process, with real Socket.IO clients and no Redis."""

import socket
import time
from collections import defaultdict

import pytest
import socketio
import websocket

from clearmile.database import begin_write_transaction, db
from clearmile.live.sessions import HEARTBEAT_INTERVAL_MS
from tests.accounts import PASSWORD
from tests.live.support import FRAME, TELEMETRY
from tests.processes import TIMEOUT_S, run_gunicorn, wait_until

RELAY_ARGUMENTS = ["--worker-class=gevent", "clearmile.live.relay.app:create_relay_app()"]


class RelayClient(socketio.Client):
    def __init__(self):
        super().__init__(reconnection=False, request_timeout=TIMEOUT_S)
        self.events = defaultdict(list)
        self.on("*", lambda event, payload: self.events[event].append(payload))
        self.on("connect_error", self.events["connect_error"].append)


@pytest.fixture(scope="module")
def relay_url(session_app):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        environment = {
            "SECRET_KEY": session_app.config["SECRET_KEY"],
            "DATA_DIRECTORY": str(session_app.config["DATA_DIRECTORY"]),
            "REDIS_URL": f"redis://127.0.0.1:{closed_port.getsockname()[1]}",
        }
        with run_gunicorn(RELAY_ARGUMENTS, environment) as (url, _process):
            yield url


@pytest.fixture
def join_session(relay_url, api, session):
    clients = []

    def join_as(account):
        client = RelayClient()
        clients.append(client)
        connect_client(
            client, relay_url, api.request_join_token(account, session).json["joinToken"]
        )
        assert client.call("join", {"sessionId": session["id"]}) == {"error": None}
        return client

    yield join_as
    for client in clients:
        client.disconnect()


@pytest.fixture
def raw_websocket(relay_url):
    connection = websocket.create_connection(
        relay_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket",
        header=["Sec-WebSocket-Extensions: permessage-deflate"],
        origin="http://phone.example.com",
        timeout=TIMEOUT_S,
    )
    yield connection
    connection.shutdown()


def connect_client(client, relay_url, token):
    client.connect(relay_url, auth={"token": token}, transports="websocket", wait_timeout=TIMEOUT_S)


def get_refusal(relay_url, token):
    client = RelayClient()
    client.connect(relay_url, auth={"token": token}, transports="websocket", wait=False)
    [error] = wait_until(lambda: client.events["connect_error"])
    client.eio.disconnect()
    return error["message"]


def test_viewer_receives_frames_and_telemetry(join_session, driver, viewer):
    driver_client, viewer_client = join_session(driver), join_session(viewer)

    driver_client.call("telemetry", TELEMETRY)
    driver_client.call("frame", FRAME)

    assert wait_until(lambda: viewer_client.events["telemetry"]) == [TELEMETRY]
    assert wait_until(lambda: viewer_client.events["frame"]) == [FRAME]


def test_session_is_listed_once_the_driver_joins(join_session, api, driver, viewer, session):
    join_session(driver)

    listed_session = wait_until(lambda: api.list_links(viewer)["shared"][0]["liveSession"])

    assert listed_session["id"] == session["id"]


def test_rejected_events_are_acknowledged_with_their_error(join_session, driver, viewer):
    assert join_session(viewer).call("frame", FRAME) == {"error": "forbidden"}
    assert join_session(driver).call("frame", "text") == {"error": "invalid_payload"}


def test_viewer_is_told_that_the_session_ended(join_session, api, driver, viewer, session):
    viewer_client = join_session(viewer)

    api.end_session(driver, session)

    assert wait_until(lambda: viewer_client.events["ended"]) == [{"reason": "ended"}]


def test_revocation_disconnects_the_viewer(join_session, api, driver, viewer, link_id):
    viewer_client = join_session(viewer)

    api.delete_link(driver, link_id)

    assert wait_until(lambda: viewer_client.events["revoked"] and not viewer_client.connected)


def test_account_deletion_disconnects_the_viewer(join_session, client, driver, viewer):
    viewer_client = join_session(viewer)

    client.post("/account/deletion", json={"password": PASSWORD}, headers=driver.headers)

    assert wait_until(lambda: not viewer_client.connected)


def test_token_issued_before_a_revocation_is_refused(relay_url, api, viewer, link_id, session):
    token = api.request_join_token(viewer, session).json["joinToken"]

    api.delete_link(viewer, link_id)

    assert get_refusal(relay_url, token) == "revoked"


def test_access_token_is_refused(relay_url, driver):
    assert get_refusal(relay_url, driver.access_token) == "token_invalid"


@pytest.mark.parametrize("token", [None, 5, "", "\ud800"])
def test_malformed_token_is_refused(relay_url, token):
    assert get_refusal(relay_url, token) == "token_invalid"


def test_frames_are_relayed_while_the_database_is_locked(join_session, driver):
    driver_client = join_session(driver)
    begin_write_transaction()
    time.sleep(1.2 * HEARTBEAT_INTERVAL_MS / 1000)

    acknowledgement = driver_client.call("frame", FRAME, timeout=15)

    db.session.rollback()
    assert acknowledgement == {"error": None}


def test_compression_is_declined(raw_websocket):
    assert "sec-websocket-extensions" not in raw_websocket.getheaders()


def test_oversized_message_aborts_the_connection_before_it_is_buffered(raw_websocket):
    with pytest.raises(ConnectionError):
        raw_websocket.send_binary(bytes(20_000_000))
