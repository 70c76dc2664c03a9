"""Authentication and account isolation, over every operation in openapi.json."""

import pytest

from tests.accounts import create_account
from tests.api.operations import (
    OPERATIONS,
    PRIVATE_OPERATIONS,
    build_edited_trip,
    build_request_options,
)
from tests.stored_data import VIDEO_CONTENT, read_all_files, read_all_rows
from tests.uploads import SyncClient, build_vehicle, create_id

for_each_private_operation = pytest.mark.parametrize(
    "operation", PRIVATE_OPERATIONS, ids=lambda operation: operation.id
)


def send_sample_request(client, operation, records, sender):
    options = build_request_options(records)[operation.id]
    return operation.send_request(client, operation.get_headers(sender), **options)


def test_only_the_expected_operations_are_public():
    public_ids = {operation.id for operation in OPERATIONS if not operation.security}

    assert public_ids == {
        "getHealth",
        "registerUser",
        "logIn",
        "sendPasswordResetCode",
        "resetPassword",
    }


def test_every_private_operation_has_a_sample_request(records):
    assert set(build_request_options(records)) == {operation.id for operation in PRIVATE_OPERATIONS}


@for_each_private_operation
def test_operation_needs_a_token(client, operation):
    assert operation.send_request(client, {}, create_id()).status_code == 401


@for_each_private_operation
def test_operation_rejects_the_other_token_type(client, account, operation):
    headers = account.headers if operation.needs_refresh_token else account.refresh_headers

    assert operation.send_request(client, headers, create_id()).status_code == 401


@for_each_private_operation
def test_sample_request_succeeds_for_the_owner(client, records, operation):
    assert send_sample_request(client, operation, records, records.owner).status_code < 300


@for_each_private_operation
def test_another_account_reads_nothing(client, records, other_account, operation):
    private_values = [
        *(value for value in vars(records).values() if isinstance(value, str)),
        records.owner.email,
        records.trip["id"],
        str(records.trip["points"]["lat"][0]),
        VIDEO_CONTENT.decode(),
    ]

    response = send_sample_request(client, operation, records, other_account)

    assert [value for value in private_values if value in response.text] == []
    if "{" in operation.path:
        assert response.status_code in (204, 404)


@for_each_private_operation
def test_another_account_changes_nothing(client, phone, records, operation):
    expected_rows, expected_files = read_all_rows(), read_all_files()
    expected_changes = phone.pull_changes()
    other_phone = SyncClient(client, create_account("other@example.com"))
    # With a vehicle of the same id, requests that reference the vehicle pass validation.
    other_phone.push_change("PUT", f"/vehicles/{records.vehicle_id}", build_vehicle(name="Same id"))

    send_sample_request(client, operation, records, other_phone.account)

    assert read_all_rows() >= expected_rows
    assert read_all_files() == expected_files
    assert phone.pull_changes() == expected_changes


def test_nested_ids_in_a_trip_of_another_account_change_nothing(client, records):
    expected_rows = read_all_rows()
    other_phone = SyncClient(client, create_account("other@example.com"))
    own_ids = {"id": create_id(), "vehicleId": other_phone.create_vehicle()}

    other_phone.push_trip(build_edited_trip(records.trip) | own_ids)

    assert read_all_rows() >= expected_rows
