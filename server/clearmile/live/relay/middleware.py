"""WebSocket settings for which Flask-SocketIO has no option."""

from collections.abc import Iterable
from socket import socket
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from clearmile.live.events import MAX_FRAME_BYTES
from clearmile.live.relay.flow_control import TokenBucket
from clearmile.live.relay.stream import MAX_FRAMES_PER_S

MAX_RECEIVED_BYTES_PER_S = MAX_FRAME_BYTES * MAX_FRAMES_PER_S


class RateLimitedSocket:
    """Aborts a connection that sends more than MAX_RECEIVED_BYTES_PER_S.

    Engine.IO checks the size of a message only after buffering all of it. With this limit, the
    ping timeout bounds that buffer.
    """

    def __init__(self, client_socket: socket) -> None:
        self._socket = client_socket
        self._bucket = TokenBucket(
            rate_per_s=MAX_RECEIVED_BYTES_PER_S, capacity=MAX_RECEIVED_BYTES_PER_S
        )

    def recv(self, max_byte_count: int) -> bytes:
        data = self._socket.recv(max_byte_count)
        if not self._bucket.consume_tokens(len(data)):
            raise ConnectionAbortedError(f"Received over {MAX_RECEIVED_BYTES_PER_S} bytes/s")
        return data

    def __getattr__(self, name: str) -> Any:
        return getattr(self._socket, name)


class WebSocketMiddleware:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self._wsgi_app = wsgi_app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # Declines permessage-deflate, which costs CPU time per viewer and cannot shrink a JPEG.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        environ["gunicorn.socket"] = RateLimitedSocket(environ["gunicorn.socket"])
        return self._wsgi_app(environ, start_response)
