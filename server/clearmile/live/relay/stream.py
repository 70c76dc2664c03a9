from functools import partial
from typing import Protocol

from clearmile.live.access import JoinGrant
from clearmile.live.events import ViewersEventSchema
from clearmile.live.relay.flow_control import Acknowledge, FrameWindow, Payload, TokenBucket

MAX_FRAMES_PER_S = 15
MAX_TELEMETRY_EVENTS_PER_S = 5


class SocketServer(Protocol):
    """The part of `socketio.Server` that the relay uses. A `sid` identifies one socket."""

    def emit(
        self, event: str, data: Payload, *, to: str, callback: Acknowledge | None = None
    ) -> None: ...

    def disconnect(self, sid: str) -> None: ...


class Stream:
    """The sockets that have joined one live session."""

    def __init__(self, server: SocketServer) -> None:
        self.driver_sid: str | None = None
        self.frame_bucket = TokenBucket(rate_per_s=MAX_FRAMES_PER_S, capacity=MAX_FRAMES_PER_S)
        self.telemetry_bucket = TokenBucket(
            rate_per_s=MAX_TELEMETRY_EVENTS_PER_S, capacity=MAX_TELEMETRY_EVENTS_PER_S
        )
        self._server = server
        self._viewer_grants: dict[str, JoinGrant] = {}
        self._viewer_windows: dict[str, FrameWindow] = {}

    @property
    def is_empty(self) -> bool:
        return self.driver_sid is None and not self._viewer_grants

    def add_socket(self, sid: str, grant: JoinGrant) -> None:
        if sid == self.driver_sid or sid in self._viewer_grants:
            return
        if grant.is_driver:
            # After a network change the previous socket stays half-open until its ping timeout.
            previous_sid, self.driver_sid = self.driver_sid, sid
            if previous_sid is not None:
                self._server.disconnect(previous_sid)
        else:
            self._viewer_grants[sid] = grant
            self._viewer_windows[sid] = FrameWindow(partial(self._send_frame, sid))
        self._announce_viewers()

    def remove_socket(self, sid: str) -> None:
        if sid == self.driver_sid:
            self.driver_sid = None
        elif sid in self._viewer_grants:
            del self._viewer_grants[sid], self._viewer_windows[sid]
            self._announce_viewers()

    def forward_frame(self, frame: Payload) -> None:
        for window in list(self._viewer_windows.values()):
            window.offer_frame(frame)

    def forward_telemetry(self, telemetry: Payload) -> None:
        for sid in list(self._viewer_grants):
            self._server.emit("telemetry", telemetry, to=sid)

    def _send_frame(self, sid: str, frame: Payload, acknowledge: Acknowledge) -> None:
        self._server.emit("frame", frame, to=sid, callback=acknowledge)

    def _announce_viewers(self) -> None:
        if self.driver_sid is not None:
            names = {grant.link_id: grant.display_name for grant in self._viewer_grants.values()}
            event = ViewersEventSchema().dump({"viewer_names": names.values()})
            self._server.emit("viewers", event, to=self.driver_sid)
