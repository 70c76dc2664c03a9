from datetime import UTC, datetime, timedelta

import pytest

from clearmile.auth.tasks import delete_idle_sessions
from tests.accounts import PASSWORD, build_auth_headers, log_in

REGISTRATION = {"email": "new@example.com", "password": PASSWORD, "displayName": "Driver"}


def test_registration_starts_a_session(client):
    grant = client.post("/auth/register", json=REGISTRATION).json

    response = client.post("/auth/refresh", headers=build_auth_headers(grant["refreshToken"]))

    assert response.status_code == 200


def test_registration_normalizes_the_email(client):
    response = client.post("/auth/register", json={**REGISTRATION, "email": " New@Example.COM "})

    assert response.json["user"]["email"] == "new@example.com"


def test_registration_rejects_a_taken_email_in_any_case(client, account):
    response = client.post("/auth/register", json={**REGISTRATION, "email": account.email.upper()})

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "new"), ("password", "1234567"), ("displayName", "  "), ("displayName", "x" * 41)],
)
def test_registration_names_the_invalid_field(client, field, value):
    response = client.post("/auth/register", json={**REGISTRATION, field: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_login_returns_the_user(client, account):
    assert log_in(client, account.email).json["user"]["id"] == str(account.id)


def test_login_gives_one_error_for_a_wrong_password_and_an_unknown_email(client, account):
    wrong_password = log_in(client, account.email, "wrong-password")
    unknown_email = log_in(client, "unknown@example.com")

    assert wrong_password.status_code == 401
    assert wrong_password.json == unknown_email.json


def test_login_accepts_a_decomposed_form_of_the_password(client):
    client.post("/auth/register", json={**REGISTRATION, "password": "caf\u00e9-password"})

    assert log_in(client, "new@example.com", "cafe\u0301-password").status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, account):
    client.post("/auth/refresh", headers=account.refresh_headers)

    assert client.post("/auth/refresh", headers=account.refresh_headers).status_code == 200


def test_refresh_works_after_months_offline(client, account, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=100))

    assert client.post("/auth/refresh", headers=account.refresh_headers).status_code == 200


def test_refresh_rejects_an_access_token(client, account):
    assert client.post("/auth/refresh", headers=account.headers).status_code == 401


def test_logout_revokes_the_refresh_token(client, account):
    client.post("/auth/logout", headers=account.refresh_headers)

    response = client.post("/auth/refresh", headers=account.refresh_headers)

    assert (response.status_code, response.json["code"]) == (401, "token_revoked")


def test_logout_keeps_other_sessions(client, account):
    second_grant = log_in(client, account.email).json

    client.post("/auth/logout", headers=build_auth_headers(second_grant["refreshToken"]))

    assert client.post("/auth/refresh", headers=account.refresh_headers).status_code == 200


def test_logout_revokes_the_access_token(client, account):
    client.post("/auth/logout", headers=account.refresh_headers)

    assert client.get("/account", headers=account.headers).status_code == 401


def test_access_token_expires_after_15_minutes(client, account, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    assert client.get("/account", headers=account.headers).json["code"] == "token_expired"


def test_only_sessions_idle_for_a_year_are_deleted(client, account, other_account, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=366))
    client.post("/auth/refresh", headers=account.refresh_headers)

    delete_idle_sessions()

    assert client.post("/auth/refresh", headers=account.refresh_headers).status_code == 200
    assert client.post("/auth/refresh", headers=other_account.refresh_headers).status_code == 401
