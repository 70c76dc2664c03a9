from datetime import UTC, datetime
from unittest.mock import ANY

import pytest

from tests.uploads import build_odometer_entry, build_vehicle, create_id


def assert_archived_with_entry(changes, vehicle_id, entry_id):
    assert changes["vehicles"] == [build_vehicle(id=vehicle_id, revision=ANY, archived=True)]
    assert [entry["id"] for entry in changes["odometerEntries"]] == [entry_id]
    assert changes["tombstones"] == []


def test_edits_of_different_fields_merge(phone):
    vehicle_id = phone.create_vehicle()

    phone.push_change("PUT", f"/vehicles/{vehicle_id}", {"name": "Van 3"})
    phone.push_change("PUT", f"/vehicles/{vehicle_id}", {"plate": "KT19 XRD"})

    expected_vehicle = build_vehicle(revision=ANY, id=vehicle_id, name="Van 3", plate="KT19 XRD")
    assert phone.pull_changes()["vehicles"] == [expected_vehicle]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "x" * 41),
        ("year", 1949),
        ("year", datetime.now(UTC).year + 3),
        ("fuelType", "coal"),
    ],
)
def test_invalid_field_is_named(phone, field, value):
    response = phone.send_request(
        "PUT", f"/vehicles/{create_id()}", json=build_vehicle(**{field: value})
    )

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_deleted_vehicle_and_its_entries_are_not_pulled(phone):
    vehicle_id = phone.create_vehicle()
    phone.create_odometer_entry(vehicle_id)

    phone.push_change("DELETE", f"/vehicles/{vehicle_id}")

    changes = phone.pull_changes()
    assert (changes["vehicles"], changes["odometerEntries"]) == ([], [])
    assert {"entity": "vehicle", "id": vehicle_id} in changes["tombstones"]


def test_edit_does_not_restore_a_deleted_vehicle(phone):
    vehicle_id = phone.create_vehicle()
    phone.push_change("DELETE", f"/vehicles/{vehicle_id}")

    phone.push_change("PUT", f"/vehicles/{vehicle_id}", build_vehicle(name="Van 3"))

    assert phone.pull_changes()["vehicles"] == []


def test_deleting_a_vehicle_with_trips_archives_it(phone):
    vehicle_id = phone.create_vehicle()
    entry_id = phone.create_odometer_entry(vehicle_id)
    phone.create_trip(vehicle_id)
    cursor = phone.pull_changes()["cursor"]

    phone.push_change("DELETE", f"/vehicles/{vehicle_id}")

    assert_archived_with_entry(phone.pull_changes(cursor=cursor), vehicle_id, entry_id)


def test_late_trip_restores_its_deleted_vehicle_as_archived(phone):
    vehicle_id = phone.create_vehicle()
    entry_id = phone.create_odometer_entry(vehicle_id)
    phone.push_change("DELETE", f"/vehicles/{vehicle_id}")
    cursor = phone.pull_changes()["cursor"]

    phone.create_trip(vehicle_id)

    assert_archived_with_entry(phone.pull_changes(cursor=cursor), vehicle_id, entry_id)


def test_restore_flag_restores_a_deleted_vehicle_as_archived(phone):
    vehicle_id = phone.create_vehicle()
    entry_id = phone.create_odometer_entry(vehicle_id)
    phone.push_change("DELETE", f"/vehicles/{vehicle_id}")

    phone.push_change("PUT", f"/vehicles/{vehicle_id}", {"restore": True})

    assert_archived_with_entry(phone.pull_changes(), vehicle_id, entry_id)


def test_deleted_manual_entry_does_not_return(phone):
    vehicle_id = phone.create_vehicle()
    entry_id = phone.create_odometer_entry(vehicle_id)
    phone.push_change("DELETE", f"/odometer-entries/{entry_id}")

    phone.push_change("PUT", f"/odometer-entries/{entry_id}", build_odometer_entry(vehicle_id))

    assert phone.pull_changes()["odometerEntries"] == []


def test_trip_entry_outlives_its_trip(phone):
    trip = phone.create_trip()
    entry = build_odometer_entry(trip["vehicleId"], source="trip", tripId=trip["id"])
    phone.push_change("PUT", f"/odometer-entries/{trip['id']}", entry)

    phone.push_change("DELETE", f"/trips/{trip['id']}")

    assert phone.pull_changes()["odometerEntries"] == [entry | {"id": trip["id"], "revision": ANY}]


def test_entry_cannot_move_to_a_vehicle_of_another_account(phone, other_account_phone):
    entry_id = phone.create_odometer_entry(phone.create_vehicle())
    changes = {"vehicleId": other_account_phone.create_vehicle()}

    response = phone.send_request("PUT", f"/odometer-entries/{entry_id}", json=changes)

    assert (response.status_code, response.json["code"]) == (404, "vehicle_not_found")


def test_trip_entry_stays_with_its_trip_when_two_moves_interleave(phone):
    trip = phone.create_trip()
    entry_path = f"/odometer-entries/{trip['id']}"
    phone.push_change("PUT", entry_path, build_odometer_entry(trip["vehicleId"], source="trip"))
    first_vehicle_id, last_vehicle_id = phone.create_vehicle(), phone.create_vehicle()

    phone.push_trip({"id": trip["id"], "vehicleId": first_vehicle_id})
    phone.push_trip({"id": trip["id"], "vehicleId": last_vehicle_id})
    phone.push_change("PUT", entry_path, {"vehicleId": first_vehicle_id})

    assert phone.pull_changes()["odometerEntries"][0]["vehicleId"] == last_vehicle_id


def test_entry_moved_into_a_deleted_vehicle_is_pulled_as_deleted(phone):
    entry_id = phone.create_odometer_entry(phone.create_vehicle())
    deleted_vehicle_id = phone.create_vehicle()
    phone.push_change("DELETE", f"/vehicles/{deleted_vehicle_id}")

    phone.push_change("PUT", f"/odometer-entries/{entry_id}", {"vehicleId": deleted_vehicle_id})

    assert {"entity": "odometerEntry", "id": entry_id} in phone.pull_changes()["tombstones"]
