from collections import defaultdict
from uuid import uuid4

import pytest
from marshmallow import ValidationError

from clearmile.live.access import JoinGrant
from clearmile.live.events import MAX_FRAME_BYTES, Denial
from clearmile.live.relay.router import EventRejectedError, StreamRouter
from clearmile.live.relay.stream import MAX_FRAMES_PER_S, MAX_TELEMETRY_EVENTS_PER_S
from tests.live.support import FRAME, TELEMETRY

SESSION_ID = uuid4()
DRIVER_GRANT = JoinGrant(SESSION_ID, uuid4(), None, "Driver")
VIEWER_GRANT = JoinGrant(SESSION_ID, uuid4(), uuid4(), "Viewer")


class FakeSocketServer:
    def __init__(self):
        self.events = defaultdict(list)
        self.disconnected_sids = []
        self.stalled_sids = set()

    def emit(self, event, data, *, to, callback=None):
        self.events[to, event].append(data)
        if callback and to not in self.stalled_sids:
            callback()

    def disconnect(self, sid):
        self.disconnected_sids.append(sid)


def join_stream(router, sid, grant):
    router.register_socket(sid, grant)
    router.join_stream(sid, {"sessionId": str(grant.session_id)})


@pytest.fixture
def server():
    return FakeSocketServer()


@pytest.fixture
def router(server, relay_clock):
    router = StreamRouter(server)
    join_stream(router, "driver", DRIVER_GRANT)
    join_stream(router, "viewer", VIEWER_GRANT)
    return router


def test_driver_is_told_who_joins_and_leaves(router, server):
    router.unregister_socket("viewer")

    names = [event["viewerNames"] for event in server.events["driver", "viewers"]]
    assert names == [[], ["Viewer"], []]


def test_viewer_on_two_phones_is_named_once(router, server):
    join_stream(router, "second phone", VIEWER_GRANT)

    assert server.events["driver", "viewers"][-1] == {"viewerNames": ["Viewer"]}


def test_frame_reaches_only_viewers_of_its_session(router, server):
    join_stream(router, "other", VIEWER_GRANT._replace(session_id=uuid4()))

    router.publish_frame("driver", FRAME)

    assert (server.events["viewer", "frame"], server.events["other", "frame"]) == ([FRAME], [])


def test_grant_does_not_join_another_session(router):
    router.register_socket("other", VIEWER_GRANT._replace(session_id=uuid4()))

    with pytest.raises(EventRejectedError, match="forbidden"):
        router.join_stream("other", {"sessionId": str(SESSION_ID)})


def test_viewer_cannot_publish_frames(router):
    with pytest.raises(EventRejectedError, match="forbidden"):
        router.publish_frame("viewer", FRAME)


def test_viewer_cannot_publish_telemetry(router):
    with pytest.raises(EventRejectedError, match="forbidden"):
        router.publish_telemetry("viewer", TELEMETRY)


@pytest.mark.parametrize(
    "frame",
    [
        FRAME | {"jpeg": b"\xff\xd8" + bytes(MAX_FRAME_BYTES)},
        FRAME | {"jpeg": b"GIF89a"},
        FRAME | {"jpeg": "text"},
        FRAME | {"width": 4000},
        None,
    ],
)
def test_invalid_frame_is_rejected(router, frame):
    with pytest.raises(ValidationError):
        router.publish_frame("driver", frame)


@pytest.mark.parametrize("changes", [{"lat": 91}, {"speedKmh": float("nan")}, {"extra": 1}])
def test_invalid_telemetry_is_rejected(router, changes):
    with pytest.raises(ValidationError):
        router.publish_telemetry("driver", TELEMETRY | changes)


def test_frame_rate_is_limited(router):
    for _ in range(MAX_FRAMES_PER_S):
        router.publish_frame("driver", FRAME)

    with pytest.raises(EventRejectedError, match="rate_limited"):
        router.publish_frame("driver", FRAME)


def test_telemetry_rate_is_limited(router):
    for _ in range(MAX_TELEMETRY_EVENTS_PER_S):
        router.publish_telemetry("driver", TELEMETRY)

    with pytest.raises(EventRejectedError, match="rate_limited"):
        router.publish_telemetry("driver", TELEMETRY)


def test_stalled_viewer_does_not_block_another(router, server):
    server.stalled_sids.add("stalled")
    join_stream(router, "stalled", VIEWER_GRANT._replace(link_id=uuid4()))

    for _ in range(10):
        router.publish_frame("driver", FRAME)

    assert [len(server.events[sid, "frame"]) for sid in ("stalled", "viewer")] == [4, 10]


def test_repeated_join_does_not_reset_the_window(router, server):
    server.stalled_sids.add("viewer")

    for _ in range(10):
        join_stream(router, "viewer", VIEWER_GRANT)
        router.publish_frame("driver", FRAME)

    assert len(server.events["viewer", "frame"]) == 4


def test_reconnected_driver_replaces_the_half_open_socket(router, server):
    join_stream(router, "reconnected", DRIVER_GRANT)
    router.unregister_socket("driver")

    router.publish_frame("reconnected", FRAME)

    assert (server.disconnected_sids, server.events["viewer", "frame"]) == (["driver"], [FRAME])


def test_session_without_its_driver_gets_no_heartbeat(router):
    router.unregister_socket("driver")

    assert router.get_publishing_session_ids() == []


def test_revoked_viewer_gets_no_further_frame(router, server):
    router.disconnect_denied_sockets({VIEWER_GRANT: Denial.REVOKED})

    router.publish_frame("driver", FRAME)

    assert (server.disconnected_sids, server.events["viewer", "frame"]) == (["viewer"], [])


def test_viewer_is_told_that_the_session_failed(router, server):
    router.disconnect_denied_sockets({VIEWER_GRANT: Denial.FAILED})

    assert server.events["viewer", "ended"] == [{"reason": "failed"}]


def test_socket_count_of_one_viewer_is_limited(router):
    results = [router.register_socket(str(index), VIEWER_GRANT) for index in range(5)]

    assert results == [True, True, True, True, False]
