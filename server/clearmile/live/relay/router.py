from typing import Any
from uuid import UUID

from clearmile.live.access import JoinGrant
from clearmile.live.events import (
    Denial,
    EndedEventSchema,
    FrameEventSchema,
    JoinEventSchema,
    RevokedEventSchema,
    TelemetryEventSchema,
)
from clearmile.live.relay.stream import SocketServer, Stream

MAX_SOCKETS_PER_PARTICIPANT = 5

frame_schema = FrameEventSchema()
telemetry_schema = TelemetryEventSchema()


class EventRejectedError(Exception):
    """`code` is the `error` of the event's acknowledgement."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


class StreamRouter:
    """Routes the events of authenticated sockets to their streams. It holds no durable state."""

    def __init__(self, server: SocketServer) -> None:
        self._server = server
        self._grants: dict[str, JoinGrant] = {}
        self._streams: dict[UUID, Stream] = {}

    def get_grants(self) -> set[JoinGrant]:
        return set(self._grants.values())

    def get_publishing_session_ids(self) -> list[UUID]:
        return [session_id for session_id, stream in self._streams.items() if stream.driver_sid]

    def register_socket(self, sid: str, grant: JoinGrant) -> bool:
        """Return False if the participant already has MAX_SOCKETS_PER_PARTICIPANT sockets."""
        socket_count = sum(
            (other.session_id, other.link_id) == (grant.session_id, grant.link_id)
            for other in self._grants.values()
        )
        if socket_count >= MAX_SOCKETS_PER_PARTICIPANT:
            return False
        self._grants[sid] = grant
        return True

    def unregister_socket(self, sid: str) -> None:
        grant = self._grants.pop(sid, None)
        if grant is not None and (stream := self._streams.get(grant.session_id)):
            stream.remove_socket(sid)
            if stream.is_empty:
                self._streams.pop(grant.session_id, None)

    def join_stream(self, sid: str, payload: Any) -> None:
        grant = self._grants.get(sid)
        if grant is None or JoinEventSchema().load(payload)["session_id"] != grant.session_id:
            raise EventRejectedError("forbidden")
        self._streams.setdefault(grant.session_id, Stream(self._server)).add_socket(sid, grant)

    def publish_frame(self, sid: str, payload: Any) -> None:
        stream = self._get_driver_stream(sid)
        if not stream.frame_bucket.consume_tokens():
            raise EventRejectedError("rate_limited")
        stream.forward_frame(frame_schema.dump(frame_schema.load(payload)))

    def publish_telemetry(self, sid: str, payload: Any) -> None:
        stream = self._get_driver_stream(sid)
        if not stream.telemetry_bucket.consume_tokens():
            raise EventRejectedError("rate_limited")
        stream.forward_telemetry(telemetry_schema.dump(telemetry_schema.load(payload)))

    def disconnect_denied_sockets(self, denials: dict[JoinGrant, Denial]) -> None:
        for sid, grant in list(self._grants.items()):
            denial = denials.get(grant)
            if denial is None:
                continue
            self.unregister_socket(sid)
            if denial == Denial.REVOKED:
                self._server.emit("revoked", RevokedEventSchema().dump(grant._asdict()), to=sid)
            else:
                self._server.emit("ended", EndedEventSchema().dump({"reason": denial}), to=sid)
            self._server.disconnect(sid)

    def _get_driver_stream(self, sid: str) -> Stream:
        grant = self._grants.get(sid)
        stream = self._streams.get(grant.session_id) if grant else None
        if stream is None or stream.driver_sid != sid:
            raise EventRejectedError("forbidden")
        return stream
