"""Fills every table for one account, and reads back everything that the server stores."""

from dataclasses import dataclass

from flask import current_app

from clearmile.database import db
from tests.accounts import Account, create_account
from tests.uploads import SyncClient, build_event, build_incident, build_segment, create_id

VIDEO_CONTENT = b"private video"
SAVED_LOCATION = {"name": "Office", "lat": 51.5, "lng": -0.12}


@dataclass(frozen=True)
class AccountRecords:
    owner: Account
    trip: dict
    vehicle_id: str
    entry_id: str
    location_id: str
    backed_up_segment_id: str
    uploading_segment_id: str
    sent_link_id: str
    received_link_id: str
    live_session_id: str


def invite_viewer(phone, viewer):
    return phone.send_request("POST", "/viewer-links", json={"email": viewer.email}).json["link"][
        "id"
    ]


def populate_account(client, account):
    phone = SyncClient(client, account)
    contact_phone = SyncClient(client, create_account(f"{create_id()}@example.com"))

    vehicle_id = phone.create_vehicle()
    backed_up_segment, uploading_segment = build_segment(index=0), build_segment(index=1)
    trip = phone.create_trip(
        vehicle_id,
        events=[build_event()],
        incidents=[build_incident()],
        segments=[backed_up_segment, uploading_segment],
    )
    phone.back_up_segment(backed_up_segment["id"], VIDEO_CONTENT)
    phone.start_upload(uploading_segment["id"], VIDEO_CONTENT)
    location_id = create_id()
    phone.push_change("PUT", f"/saved-locations/{location_id}", SAVED_LOCATION)
    phone.push_change("PATCH", "/settings", {"units": "imperial"})
    phone.push_change("DELETE", f"/trips/{phone.create_trip(vehicle_id)['id']}")
    phone.push_change("POST", "/account/email-verification/code")

    sent_link_id = invite_viewer(phone, contact_phone.account)
    contact_phone.push_change("POST", f"/viewer-links/{sent_link_id}/acceptance")
    live_session = {"tripId": trip["id"], "vehicleId": vehicle_id, "vehicleName": "Van 2"}

    return AccountRecords(
        owner=account,
        trip=trip,
        vehicle_id=vehicle_id,
        entry_id=phone.create_odometer_entry(vehicle_id),
        location_id=location_id,
        backed_up_segment_id=backed_up_segment["id"],
        uploading_segment_id=uploading_segment["id"],
        sent_link_id=sent_link_id,
        received_link_id=invite_viewer(contact_phone, account),
        live_session_id=phone.send_request("POST", "/live-sessions", json=live_session).json["id"],
    )


def read_all_rows():
    """Return a set of (table name, *column values)."""
    with db.engine.connect() as connection:
        return {
            (table_name, *row)
            for table_name in db.metadata.tables
            for row in connection.exec_driver_sql(f"SELECT * FROM {table_name}")
        }


def read_all_files():
    """Return the content by path of everything in the media directory; None for a directory."""
    paths = current_app.config["MEDIA_DIRECTORY"].rglob("*")
    return {path: path.read_bytes() if path.is_file() else None for path in paths}
