from collections.abc import Callable
from typing import Any

from flask import request
from flask_socketio import ConnectionRefusedError, Namespace
from marshmallow import ValidationError

from clearmile.live.access import decode_join_token, find_denials
from clearmile.live.relay.flow_control import Payload
from clearmile.live.relay.router import EventRejectedError, StreamRouter


def get_sid() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds the attribute.


def dispatch_event(handle_event: Callable[[str, Any], None], payload: Any) -> Payload:
    """Call `handle_event` for the current socket and return the event's acknowledgement."""
    try:
        handle_event(get_sid(), payload)
    except EventRejectedError as error:
        return {"error": error.code}
    except ValidationError:
        return {"error": "invalid_payload"}
    return {"error": None}


class RelayNamespace(Namespace):
    def __init__(self, router: StreamRouter) -> None:
        super().__init__("/")
        self._router = router

    def on_connect(self, auth: Any = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        grant = decode_join_token(token) if isinstance(token, str) and token.isascii() else None
        if grant is None:
            raise ConnectionRefusedError("token_invalid")
        if denial := find_denials([grant]).get(grant):
            raise ConnectionRefusedError(denial)
        if not self._router.register_socket(get_sid(), grant):
            raise ConnectionRefusedError("too_many_sockets")

    def on_disconnect(self, _reason: str) -> None:
        self._router.unregister_socket(get_sid())

    def on_join(self, payload: Any = None) -> Payload:
        return dispatch_event(self._router.join_stream, payload)

    def on_frame(self, payload: Any = None) -> Payload:
        return dispatch_event(self._router.publish_frame, payload)

    def on_telemetry(self, payload: Any = None) -> Payload:
        return dispatch_event(self._router.publish_telemetry, payload)
