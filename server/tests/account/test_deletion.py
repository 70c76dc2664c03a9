from unittest.mock import Mock

import pytest

from clearmile.account.tasks import purge_deleted_accounts
from clearmile.database import db
from clearmile.task_queue import celery_app
from tests.accounts import PASSWORD, log_in
from tests.stored_data import populate_account, read_all_files, read_all_rows


def delete_account(client, account, password=PASSWORD):
    return client.post("/account/deletion", json={"password": password}, headers=account.headers)


def list_tables_with_rows_of(account):
    return {row[0] for row in read_all_rows() if account.id.hex in row or account.email in row}


@pytest.mark.usefixtures("records")
def test_populate_account_fills_every_table(account):
    assert list_tables_with_rows_of(account) == set(db.metadata.tables)


@pytest.mark.usefixtures("records")
def test_deletion_leaves_no_row_and_no_file(client, account):
    delete_account(client, account)

    assert list_tables_with_rows_of(account) == set()
    assert read_all_files() == {}


def test_deletion_keeps_the_data_of_other_accounts(client, other_account, request):
    populate_account(client, other_account)
    expected_rows, expected_files = read_all_rows(), read_all_files()

    delete_account(client, request.getfixturevalue("records").owner)

    assert read_all_rows() >= expected_rows
    assert read_all_files() == expected_files


@pytest.mark.usefixtures("records")
def test_wrong_password_deletes_nothing(client, account):
    expected_rows = read_all_rows()

    response = delete_account(client, account, "wrong-password")

    assert response.json["code"] == "wrong_password"
    assert read_all_rows() == expected_rows


@pytest.mark.usefixtures("records")
def test_purge_is_retried_after_a_file_error(client, account, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("shutil.rmtree", Mock(side_effect=OSError))
        delete_account(client, account)

    purge_deleted_accounts()

    assert read_all_files() == {}


def test_purge_commits_between_batches_of_trips(client, phone, monkeypatch):
    for _ in range(3):
        phone.create_trip()
    committed_trip_counts = []

    def record_trip_count(_duration_s):
        committed_trip_counts.append(sum(row[0] == "trips" for row in read_all_rows()))

    monkeypatch.setattr("clearmile.account.tasks.TRIPS_PER_BATCH", 2)
    monkeypatch.setattr("time.sleep", record_trip_count)

    delete_account(client, phone.account)

    assert committed_trip_counts == [1, 0]


@pytest.mark.usefixtures("records", "unreachable_broker")
class TestDeletionWithoutRedis:
    def test_tokens_end_immediately(self, client, account):
        delete_account(client, account)

        response = client.post("/auth/refresh", headers=account.refresh_headers)

        assert (response.status_code, response.json["code"]) == (401, "account_deleted")

    def test_password_no_longer_signs_in(self, client, account):
        delete_account(client, account)

        assert log_in(client, account.email).status_code == 401

    def test_links_and_streams_end_immediately(self, client, account):
        delete_account(client, account)

        assert list_tables_with_rows_of(account).isdisjoint({"viewer_links", "live_sessions"})

    def test_email_can_register_again(self, client, account):
        delete_account(client, account)

        registration = {"email": account.email, "password": PASSWORD, "displayName": "Driver"}
        assert client.post("/auth/register", json=registration).status_code == 201

    def test_beat_purges_the_account(self, client, account):
        delete_account(client, account)

        beat_entry = celery_app.conf.beat_schedule[purge_deleted_accounts.name]
        celery_app.tasks[beat_entry["task"]]()

        assert list_tables_with_rows_of(account) == set()
