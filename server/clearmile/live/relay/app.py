"""Entry point of the Socket.IO relay.

gunicorn --worker-class gevent --workers 1 'clearmile.live.relay.app:create_relay_app()'
"""

import logging
from collections.abc import Callable
from uuid import UUID

import gevent
from flask import Flask
from flask_socketio import SocketIO

from clearmile import health
from clearmile.config import load_config
from clearmile.database import db
from clearmile.live.access import find_denials
from clearmile.live.events import MAX_FRAME_BYTES
from clearmile.live.relay.middleware import WebSocketMiddleware
from clearmile.live.relay.namespace import RelayNamespace
from clearmile.live.relay.router import StreamRouter
from clearmile.live.sessions import HEARTBEAT_INTERVAL_MS, record_heartbeats

ACCESS_CHECK_INTERVAL_S = 0.25
PING_INTERVAL_S = 3
PING_TIMEOUT_S = 5

logger = logging.getLogger(__name__)


def enforce_access(app: Flask, router: StreamRouter) -> None:
    """Poll the database, so that revocation depends on no message broker. WAL reads never wait."""
    if grants := router.get_grants():
        with app.app_context():
            denials = find_denials(grants)
        router.disconnect_denied_sockets(denials)


def send_heartbeats(app: Flask, router: StreamRouter) -> None:
    def write_heartbeats(session_ids: list[UUID]) -> None:
        with app.app_context():
            record_heartbeats(session_ids)

    if session_ids := router.get_publishing_session_ids():
        # Waiting for SQLite's write lock on the event loop would stall every stream.
        gevent.get_hub().threadpool.apply(write_heartbeats, (session_ids,))


def repeat_task(task: Callable[..., None], interval_s: float, *args: object) -> None:
    while True:
        gevent.sleep(interval_s)
        try:
            task(*args)
        except Exception:
            logger.exception("Periodic task %s failed", task.__name__)


def create_relay_app() -> Flask:
    app = Flask("clearmile.relay", static_folder=None)
    app.config.update(load_config())
    db.init_app(app)
    app.register_blueprint(health.blueprint)

    socketio = SocketIO(
        app,
        async_mode="gevent",
        transports=["websocket"],
        # Sockets authenticate with a token and never with a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        async_handlers=False,
        max_http_buffer_size=2 * MAX_FRAME_BYTES,
        ping_interval=PING_INTERVAL_S,
        ping_timeout=PING_TIMEOUT_S,
    )
    router = StreamRouter(socketio.server)
    socketio.on_namespace(RelayNamespace(router))
    app.wsgi_app = WebSocketMiddleware(app.wsgi_app)  # type: ignore[method-assign]

    gevent.spawn(repeat_task, enforce_access, ACCESS_CHECK_INTERVAL_S, app, router)
    gevent.spawn(repeat_task, send_heartbeats, HEARTBEAT_INTERVAL_MS / 1000, app, router)
    return app
