from tests.accounts import log_in


def build_client_options(index):
    return {"environ_base": {"REMOTE_ADDR": f"192.0.2.{index}"}}


def test_ten_wrong_passwords_block_sign_in_from_any_address(client, account):
    for index in range(10):
        log_in(client, account.email.upper(), "wrong-password", **build_client_options(index))

    response = log_in(client, account.email)

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")
    assert int(response.headers["Retry-After"]) > 0


def test_wrong_passwords_do_not_block_another_account(client, account, other_account):
    for _ in range(11):
        log_in(client, account.email, "wrong-password")

    assert log_in(client, other_account.email).status_code == 200


def test_correct_passwords_do_not_count(client, account):
    assert {log_in(client, account.email).status_code for _ in range(12)} == {200}


def test_sign_in_is_limited_per_address_whatever_x_forwarded_for_says(client):
    responses = [
        log_in(client, f"user{index}@example.com", headers={"X-Forwarded-For": f"192.0.2.{index}"})
        for index in range(61)
    ]

    assert [response.status_code for response in responses[-2:]] == [401, 429]


def test_reset_mail_is_limited_per_recipient(client, account, outbox):
    for index in range(8):
        client.post(
            "/auth/password-reset/code",
            json={"email": account.email},
            **build_client_options(index),
        )

    assert len(outbox) == 5


def test_verification_mail_is_limited_per_user(client, account, outbox):
    for _ in range(8):
        client.post("/account/email-verification/code", headers=account.headers)

    assert len(outbox) == 5


def test_registration_mail_is_limited_per_address(client, outbox):
    for index in range(22):
        registration = {
            "email": f"user{index}@example.com",
            "password": "x" * 8,
            "displayName": "Driver",
        }
        client.post("/auth/register", json=registration)

    assert len(outbox) == 20


def test_password_checks_of_a_signed_in_user_share_one_limit(client, account):
    change = {"password": "wrong-password", "newPassword": "new-password"}
    for _ in range(10):
        client.put("/account/password", json=change, headers=account.headers)

    response = client.post("/account/deletion", json={"password": "x"}, headers=account.headers)

    assert response.status_code == 429
