import pytest

from tests.accounts import PASSWORD, build_auth_headers, build_wrong_code, log_in, parse_code

PASSWORD_CHANGE = {"password": PASSWORD, "newPassword": "new-password"}


@pytest.fixture
def unverified_headers(client, outbox):
    registration = {"email": "new@example.com", "password": PASSWORD, "displayName": "Driver"}
    return build_auth_headers(client.post("/auth/register", json=registration).json["accessToken"])


def verify_email(client, headers, code):
    return client.post("/account/email-verification", json={"code": code}, headers=headers)


def test_code_mailed_at_registration_verifies_the_email(client, unverified_headers, outbox):
    verify_email(client, unverified_headers, parse_code(outbox[0]))

    assert client.get("/account", headers=unverified_headers).json["isEmailVerified"]


def test_wrong_code_leaves_the_email_unverified(client, unverified_headers, outbox):
    verify_email(client, unverified_headers, build_wrong_code(parse_code(outbox[0])))

    assert not client.get("/account", headers=unverified_headers).json["isEmailVerified"]


def test_resent_code_verifies_the_email(client, unverified_headers, outbox):
    client.post("/account/email-verification/code", headers=unverified_headers)

    assert verify_email(client, unverified_headers, parse_code(outbox[1])).status_code == 200


def test_verification_can_be_repeated_after_a_lost_response(client, unverified_headers, outbox):
    verify_email(client, unverified_headers, parse_code(outbox[0]))

    assert verify_email(client, unverified_headers, parse_code(outbox[0])).status_code == 200


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [(" Van 2 ", "Van 2"), ("Van \ud83d", "Van ?")],
    ids=["spaces", "lone surrogate"],
)
def test_display_name_is_stored_normalized(client, account, display_name, expected):
    client.patch("/account", json={"displayName": display_name}, headers=account.headers)

    assert client.get("/account", headers=account.headers).json["displayName"] == expected


def test_password_change_replaces_the_password(client, account):
    client.put("/account/password", json=PASSWORD_CHANGE, headers=account.headers)

    assert log_in(client, account.email, "new-password").status_code == 200
    assert log_in(client, account.email).status_code == 401


def test_password_change_ends_only_the_other_sessions(client, account, other_account):
    second_headers = build_auth_headers(log_in(client, account.email).json["accessToken"])

    client.put("/account/password", json=PASSWORD_CHANGE, headers=account.headers)

    assert client.get("/account", headers=second_headers).status_code == 401
    assert client.get("/account", headers=account.headers).status_code == 200
    assert client.get("/account", headers=other_account.headers).status_code == 200


def test_password_change_requires_the_current_password(client, account):
    change = {**PASSWORD_CHANGE, "password": "wrong-password"}

    response = client.put("/account/password", json=change, headers=account.headers)

    assert (response.status_code, list(response.json["fieldErrors"])) == (403, ["password"])
