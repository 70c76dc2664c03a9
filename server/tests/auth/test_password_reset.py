from datetime import UTC, datetime, timedelta

import pytest

from clearmile.auth.codes import MAX_CODE_ATTEMPTS
from tests.accounts import build_wrong_code, create_account, log_in, parse_code

NEW_PASSWORD = "new-password"


def request_code(client, email):
    return client.post("/auth/password-reset/code", json={"email": email})


def reset_password(client, email, code):
    return client.post(
        "/auth/password-reset", json={"email": email, "code": code, "newPassword": NEW_PASSWORD}
    )


@pytest.fixture
def code(client, account, outbox):
    request_code(client, account.email)
    return parse_code(outbox[-1])


def test_reset_replaces_the_password(client, account, code):
    reset_password(client, account.email, code)

    assert log_in(client, account.email, NEW_PASSWORD).status_code == 200
    assert log_in(client, account.email).status_code == 401


def test_reset_ends_earlier_sessions(client, account, code):
    reset_password(client, account.email, code)

    assert client.post("/auth/refresh", headers=account.refresh_headers).status_code == 401


def test_reset_verifies_the_email(client, outbox):
    account = create_account("new@example.com", is_email_verified=False)
    request_code(client, account.email)

    response = reset_password(client, account.email, parse_code(outbox[-1]))

    assert response.json["user"]["isEmailVerified"]


def test_code_works_once(client, account, code):
    reset_password(client, account.email, code)

    assert reset_password(client, account.email, code).json["code"] == "invalid_code"


def test_code_expires_after_30_minutes(client, account, code, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=31))

    assert reset_password(client, account.email, code).json["code"] == "invalid_code"


@pytest.mark.parametrize(
    ("wrong_attempt_count", "expected_status"),
    [(MAX_CODE_ATTEMPTS - 1, 200), (MAX_CODE_ATTEMPTS, 422)],
)
def test_code_allows_a_limited_number_of_attempts(
    client, account, code, wrong_attempt_count, expected_status
):
    for _ in range(wrong_attempt_count):
        reset_password(client, account.email, build_wrong_code(code))

    assert reset_password(client, account.email, code).status_code == expected_status


def test_code_is_bound_to_its_account(client, other_account, code):
    assert reset_password(client, other_account.email, code).json["code"] == "invalid_code"


def test_verification_code_does_not_reset_the_password(client, account, outbox):
    client.post("/account/email-verification/code", headers=account.headers)

    assert reset_password(client, account.email, parse_code(outbox[-1])).status_code == 422


def test_unknown_email_gets_the_same_response_and_no_mail(client, outbox):
    response = request_code(client, "unknown@example.com")

    assert (response.status_code, outbox) == (204, [])
