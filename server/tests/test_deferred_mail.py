"""Mail that is requested while Redis is unreachable."""

import pytest

from clearmile.task_queue import celery_app
from tests.accounts import PASSWORD, build_auth_headers, parse_code

RESEND_PATH = "/account/email-verification/code"


def run_beat_tasks():
    for entry in celery_app.conf.beat_schedule.values():
        celery_app.tasks[entry["task"]]()


@pytest.fixture
def deferred_headers(client, unreachable_broker):
    """The headers of an account that signed up during an outage, which has ended."""
    registration = {"email": "new@example.com", "password": PASSWORD, "displayName": "Driver"}
    response = client.post("/auth/register", json=registration)
    unreachable_broker.undo()
    return build_auth_headers(response.json["accessToken"])


@pytest.fixture
def deferred_link_id(phone, unreachable_broker):
    """The id of a link that was created during an outage, which has ended."""
    response = phone.send_request("POST", "/viewer-links", json={"email": "family@example.com"})
    unreachable_broker.undo()
    return response.json["link"]["id"]


def test_verification_code_is_sent_once_after_the_outage(client, deferred_headers, outbox):
    run_beat_tasks()
    run_beat_tasks()

    [message] = outbox
    response = client.post(
        "/account/email-verification", json={"code": parse_code(message)}, headers=deferred_headers
    )
    assert response.json["isEmailVerified"]


def test_deferred_code_does_not_replace_a_resent_one(client, deferred_headers, outbox):
    client.post(RESEND_PATH, headers=deferred_headers)

    run_beat_tasks()

    assert len(outbox) == 1


@pytest.mark.usefixtures("deferred_link_id")
def test_invitation_is_sent_once_after_the_outage(outbox):
    run_beat_tasks()
    run_beat_tasks()

    assert [message.recipients for message in outbox] == [["family@example.com"]]


def test_revoked_invitation_is_not_sent(phone, deferred_link_id, outbox):
    phone.push_change("DELETE", f"/viewer-links/{deferred_link_id}")

    run_beat_tasks()

    assert outbox == []


@pytest.mark.parametrize("path", [RESEND_PATH, "/auth/password-reset/code"])
def test_code_request_is_refused_until_the_outage_ends(phone, unreachable_broker, path):
    body = {"email": phone.account.email}
    assert phone.send_request("POST", path, json=body).json["code"] == "mail_unavailable"
    unreachable_broker.undo()

    assert phone.send_request("POST", path, json=body).status_code == 204
