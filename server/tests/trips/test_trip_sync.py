from unittest.mock import ANY

import pytest

from tests.uploads import (
    build_event,
    build_incident,
    build_points,
    build_segment,
    build_trip,
    create_id,
)

YEAR_2099_MS = 4_070_908_800_000


def test_pull_returns_every_uploaded_field(phone):
    segment = build_segment()
    trip = phone.create_trip(
        note="Café 🚗", events=[build_event()], incidents=[build_incident()], segments=[segment]
    )

    [pulled_trip] = phone.pull_changes()["trips"]

    del trip["points"], pulled_trip["updatedAt"]
    assert pulled_trip == trip | {
        "revision": ANY,
        "segments": [segment | {"remoteKey": None, "isDeleted": False}],
    }


def test_repeated_upload_makes_no_duplicate(phone):
    trip = phone.create_trip(events=[build_event()])

    phone.push_trip(trip)

    [pulled_trip] = phone.pull_changes()["trips"]
    assert pulled_trip["events"] == trip["events"]
    assert phone.send_request("GET", f"/trips/{trip['id']}/points").json == trip["points"]


def test_edit_leaves_absent_fields_and_points_unchanged(phone):
    trip = phone.create_trip(protected=True, events=[build_event()])

    phone.push_trip({"id": trip["id"], "note": "Client visit"})

    [pulled_trip] = phone.pull_changes()["trips"]
    assert (pulled_trip["note"], pulled_trip["protected"]) == ("Client visit", True)
    assert pulled_trip["events"] == trip["events"]
    assert phone.send_request("GET", f"/trips/{trip['id']}/points").json == trip["points"]


@pytest.mark.parametrize("point_count", [0, 1])
def test_stored_points_are_never_replaced(phone, point_count):
    trip = phone.create_trip()

    phone.push_trip({"id": trip["id"], "points": build_points(point_count)})

    assert phone.send_request("GET", f"/trips/{trip['id']}/points").json == trip["points"]


def test_repeated_creation_applies_only_its_edited_fields(phone):
    trip = phone.create_trip(editedFields=[])
    phone.push_trip({"id": trip["id"], "protected": True})

    phone.push_trip(trip | {"note": "Client visit", "editedFields": ["note"]})

    [pulled_trip] = phone.pull_changes()["trips"]
    assert (pulled_trip["note"], pulled_trip["protected"]) == ("Client visit", True)


def test_child_record_is_edited_field_by_field(phone):
    event = build_event()
    trip = phone.create_trip(events=[event])

    phone.push_trip({"id": trip["id"], "events": [{"id": event["id"], "dismissed": True}]})

    assert phone.pull_changes()["trips"][0]["events"] == [event | {"dismissed": True}]


def test_tombstone_beats_a_later_upload_and_is_pulled_again(phone):
    trip = phone.create_trip()
    phone.push_change("DELETE", f"/trips/{trip['id']}")
    cursor = phone.pull_changes()["cursor"]

    phone.push_trip(trip)

    changes = phone.pull_changes(cursor=cursor)
    assert changes["trips"] == []
    assert changes["tombstones"] == [{"entity": "trip", "id": trip["id"]}]


def test_deletion_that_arrives_before_the_upload_still_wins(phone):
    trip_id = create_id()
    phone.push_change("DELETE", f"/trips/{trip_id}")

    phone.create_trip(id=trip_id)

    assert phone.pull_changes()["trips"] == []


def test_invalid_child_record_stores_nothing_of_the_trip(phone):
    trip = build_trip(phone.create_vehicle(), events=[{"id": create_id(), "dismissed": True}])

    response = phone.send_request("POST", "/sync/trips", json=trip)

    assert (response.status_code, response.json["code"]) == (422, "incomplete_record")
    assert "timestampMs" in response.json["fieldErrors"]
    assert phone.pull_changes()["trips"] == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("state", "recording"),
        ("note", "x" * 501),
        ("score", 101),
        ("startDate", "2026-02-30"),
        ("events", [{}] * 10_001),
    ],
    ids=lambda value: str(value)[:10],
)
def test_invalid_field_is_named(phone, field, value):
    trip = build_trip(phone.create_vehicle(), **{field: value})

    response = phone.send_request("POST", "/sync/trips", json=trip)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_trip_from_a_phone_whose_clock_is_ahead_is_accepted(phone):
    phone.create_trip(startedAt=YEAR_2099_MS, endedAt=YEAR_2099_MS + 1000)

    assert phone.pull_changes()["trips"][0]["startedAt"] == YEAR_2099_MS


def test_child_id_of_another_trip_is_refused(phone):
    trip = phone.create_trip(events=[build_event()])

    response = phone.send_request("POST", "/sync/trips", json=trip | {"id": create_id()})

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_vehicle_of_another_account_is_refused(phone, other_account_phone):
    trip = build_trip(other_account_phone.create_vehicle())

    response = phone.send_request("POST", "/sync/trips", json=trip)

    assert (response.status_code, response.json["code"]) == (404, "vehicle_not_found")


def test_ids_shared_with_another_account_identify_separate_records(phone, other_account_phone):
    event = build_event()
    trip = phone.create_trip(events=[event])
    expected_changes = phone.pull_changes()

    other_account_phone.create_trip(id=trip["id"], events=[event | {"dismissed": True}])
    assert phone.pull_changes() == expected_changes
    other_account_phone.push_change("DELETE", f"/trips/{trip['id']}")
    assert phone.pull_changes() == expected_changes


def test_trips_are_listed_newest_first_in_pages(phone):
    for started_at in (2, 3, 1):
        phone.create_trip(startedAt=started_at)

    pages = [phone.send_request("GET", f"/trips?page={page}&pageSize=2").json for page in (1, 2)]

    assert [[trip["startedAt"] for trip in page["trips"]] for page in pages] == [[3, 2], [1]]
    assert [page["hasMore"] for page in pages] == [True, False]
