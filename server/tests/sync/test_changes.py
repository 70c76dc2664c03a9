from datetime import UTC, datetime, timedelta
from unittest.mock import ANY

from sqlalchemy import delete

from clearmile.database import db
from clearmile.sync.models import IssuedRevision
from tests.uploads import create_id

OFFICE = {"name": "Office", "lat": 51.5, "lng": -0.12}


def pull_all_pages(phone, page_size):
    pages = [phone.pull_changes(pageSize=page_size)]
    while pages[-1]["hasMore"]:
        pages.append(phone.pull_changes(pageSize=page_size, cursor=pages[-1]["cursor"]))
    return pages


def test_pull_returns_only_changes_after_the_cursor(phone):
    phone.create_trip()
    cursor = phone.pull_changes()["cursor"]
    later_trip = phone.create_trip()

    changes = phone.pull_changes(cursor=cursor)

    assert [trip["id"] for trip in changes["trips"]] == [later_trip["id"]]


def test_pull_without_changes_keeps_the_cursor(phone):
    phone.create_trip()
    cursor = phone.pull_changes()["cursor"]

    changes = phone.pull_changes(cursor=cursor)

    assert (changes["cursor"], changes["hasMore"], changes["vehicles"]) == (cursor, False, [])


def test_pages_return_each_trip_once(phone):
    vehicle_id = phone.create_vehicle()
    trip_ids = [phone.create_trip(vehicle_id)["id"] for _ in range(7)]

    pages = pull_all_pages(phone, page_size=3)

    assert len(pages) == 3
    assert sorted(trip["id"] for page in pages for trip in page["trips"]) == sorted(trip_ids)


def test_page_includes_a_vehicle_that_was_edited_after_its_trip(phone):
    trip = phone.create_trip()
    phone.push_change("PUT", f"/vehicles/{trip['vehicleId']}", {"name": "Van 3"})

    first_page = phone.pull_changes(pageSize=1)

    assert len(first_page["trips"]) == 1
    assert [vehicle["name"] for vehicle in first_page["vehicles"]] == ["Van 3"]


def test_records_that_share_a_revision_stay_in_one_page(phone):
    vehicle_id = phone.create_trip()["vehicleId"]
    for _ in range(3):
        phone.create_odometer_entry(vehicle_id)
    phone.push_change("DELETE", f"/vehicles/{vehicle_id}")

    pages = pull_all_pages(phone, page_size=2)

    assert sum(len(page["odometerEntries"]) for page in pages) == 3


def test_cursor_stays_known_after_its_record_is_changed_again(phone):
    trip = phone.create_trip()
    cursor = phone.pull_changes()["cursor"]

    phone.push_change("DELETE", f"/trips/{trip['id']}")

    assert phone.pull_changes(cursor=cursor)["isCursorKnown"]


def test_cursor_lost_in_a_restore_is_reported_and_returns_later_changes(phone, time_machine):
    phone.create_trip()
    cursor = phone.pull_changes()["cursor"]
    db.session.execute(delete(IssuedRevision))
    db.session.commit()
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=1))

    vehicle_id = phone.create_vehicle()

    changes = phone.pull_changes(cursor=cursor)
    assert not changes["isCursorKnown"]
    assert [vehicle["id"] for vehicle in changes["vehicles"]] == [vehicle_id]


def test_saved_location_is_renamed(phone):
    location_id = create_id()
    phone.push_change("PUT", f"/saved-locations/{location_id}", OFFICE)

    phone.push_change("PUT", f"/saved-locations/{location_id}", {"name": "Depot"})

    [location] = phone.pull_changes()["savedLocations"]
    assert location == OFFICE | {"id": location_id, "revision": ANY, "name": "Depot"}


def test_deleted_saved_location_does_not_return(phone):
    path = f"/saved-locations/{create_id()}"
    phone.push_change("PUT", path, OFFICE)
    phone.push_change("DELETE", path)

    phone.push_change("PUT", path, OFFICE)

    assert phone.pull_changes()["savedLocations"] == []


def test_settings_that_were_never_chosen_are_absent(phone):
    phone.push_change("PATCH", "/settings", {"sensitivity": "high"})

    assert phone.pull_changes()["settings"] == {"sensitivity": "high"}


def test_cleared_speed_cap_is_pulled_as_null_beside_earlier_settings(phone):
    phone.push_change("PATCH", "/settings", {"units": "imperial", "speedCapKmh": 90})

    phone.push_change("PATCH", "/settings", {"speedCapKmh": None})

    assert phone.pull_changes()["settings"] == {"units": "imperial", "speedCapKmh": None}
