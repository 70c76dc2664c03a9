from collections.abc import Mapping
from importlib import import_module
from typing import Any

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from clearmile import health
from clearmile.config import load_config
from clearmile.database import db
from clearmile.errors import register_error_handlers
from clearmile.extensions import jwt, limiter, mail, migrate
from clearmile.openapi import api
from clearmile.task_queue import init_task_queue

# Each package has a routes.py that defines `blueprint`, and optionally a tasks.py.
FEATURE_PACKAGES = [
    "clearmile.auth",
    "clearmile.account",
    "clearmile.vehicles",
    "clearmile.trips",
    "clearmile.sync",
    "clearmile.segments",
    "clearmile.live",
]


def create_app(config_overrides: Mapping[str, Any] | None = None) -> Flask:
    app = Flask("clearmile", static_folder=None)
    app.config.update(load_config())
    app.config.update(config_overrides or {})
    app.config["DATA_DIRECTORY"].mkdir(mode=0o700, parents=True, exist_ok=True)
    app.config["MEDIA_DIRECTORY"].mkdir(mode=0o700, parents=True, exist_ok=True)

    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    for extension in (db, migrate, jwt, limiter, mail, api):
        extension.init_app(app)
    register_error_handlers(app)
    init_task_queue(app, FEATURE_PACKAGES)

    api.register_blueprint(health.blueprint)
    for package in FEATURE_PACKAGES:
        api.register_blueprint(import_module(f"{package}.routes").blueprint)
    return app
