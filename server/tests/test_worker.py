"""The API and the worker as real processes, with the Redis at REDIS_URL and an SMTP socket."""

import re
from contextlib import contextmanager
from mailbox import Maildir
from uuid import uuid4

import pytest
import requests
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from redis import Redis
from sqlalchemy import select

from clearmile.auth.models import User
from clearmile.database import db
from tests.accounts import PASSWORD
from tests.processes import TIMEOUT_S, find_free_port, run_gunicorn, run_module, wait_until

REGISTRATION = {"email": "new@example.com", "password": PASSWORD, "displayName": "Driver"}
WORKER_COMMAND = [
    "celery",
    "--app=clearmile.worker",
    "worker",
    "--pool=solo",
    "--without-mingle",
    "--without-gossip",
]


@contextmanager
def run_api(environment):
    with run_gunicorn(["--threads=2", "clearmile.wsgi:app"], environment) as (url, _process):
        yield url


def post_json(url, body, headers=None):
    return requests.post(url, json=body, headers=headers, timeout=TIMEOUT_S)


@pytest.fixture(scope="module")
def environment(session_app):
    return {
        "SECRET_KEY": session_app.config["SECRET_KEY"],
        "DATA_DIRECTORY": str(session_app.config["DATA_DIRECTORY"]),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(find_free_port()),
        "TASK_QUEUE_NAME": f"test-{uuid4()}",
        "RATELIMIT_ENABLED": "false",
    }


@pytest.fixture(scope="module")
def inbox(environment, tmp_path_factory):
    directory = tmp_path_factory.mktemp("smtp") / "inbox"
    controller = Controller(Mailbox(directory), "127.0.0.1", int(environment["MAIL_PORT"]))
    controller.start()
    yield Maildir(directory)
    controller.stop()


@pytest.fixture(scope="module")
def api_url(session_app, environment):
    with Redis.from_url(session_app.config["REDIS_URL"]) as redis:
        redis.ping()
        with run_module(WORKER_COMMAND, environment), run_api(environment) as url:
            yield url
        redis.delete(f"_kombu.binding.{environment['TASK_QUEUE_NAME']}")


@pytest.mark.usefixtures("app")
def test_worker_delivers_the_verification_code_over_smtp(api_url, inbox):
    post_json(f"{api_url}/auth/register", REGISTRATION)

    [message] = wait_until(inbox.values)

    assert message["To"] == REGISTRATION["email"]
    assert re.fullmatch(r"\d{6} is your Clearmile verification code", message["Subject"])


def test_worker_purges_a_deleted_account(api_url, account):
    post_json(f"{api_url}/account/deletion", {"password": PASSWORD}, account.headers)

    assert wait_until(lambda: db.session.scalar(select(User.id)) is None)


@pytest.mark.usefixtures("app")
def test_registration_succeeds_without_redis(environment):
    overrides = {"REDIS_URL": f"redis://127.0.0.1:{find_free_port()}", "RATELIMIT_ENABLED": "true"}

    with run_api(environment | overrides) as url:
        response = post_json(f"{url}/auth/register", REGISTRATION)

    assert response.status_code == 201
