from io import BytesIO
from unittest.mock import Mock

import pytest

from clearmile.errors import flatten_field_errors


def test_unknown_path_uses_the_error_format(client):
    assert client.get("/unknown").json == {
        "code": "not_found",
        "message": "This no longer exists.",
        "fieldErrors": {},
    }


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[" * 100_000, b"1" * 5_000],
    ids=["truncated", "not UTF-8", "deeply nested", "oversized integer"],
)
def test_unreadable_json_is_a_bad_request(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_json_over_16_mb_is_refused_with_the_limit(client):
    response = client.post("/auth/login", data=b" " * 16_000_001, content_type="application/json")

    assert response.status_code == 413
    assert "16 MB" in response.json["message"]


def test_unhandled_exception_uses_the_error_format_without_details(app, client, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr("clearmile.health.select", Mock(side_effect=RuntimeError("detail")))

    response = client.get("/health")

    assert (response.status_code, response.json["code"]) == (500, "internal_server_error")
    assert "detail" not in response.text


def test_nested_field_errors_get_dotted_paths():
    messages = {"events": {0: {"type": ["Invalid."]}}}

    assert dict(flatten_field_errors(messages)) == {"events.0.type": ["Invalid."]}


def test_body_of_a_refused_request_is_read_to_its_end(client):
    body = BytesIO(bytes(100_000))

    response = client.post("/account/deletion", input_stream=body)

    assert (response.status_code, body.tell()) == (401, 100_000)
