"""The operations in openapi.json, and a valid request for each one that needs a token."""

import json
import re
from dataclasses import dataclass

from tests.accounts import PASSWORD
from tests.processes import SERVER_DIRECTORY
from tests.stored_data import SAVED_LOCATION, VIDEO_CONTENT
from tests.uploads import build_odometer_entry, build_points, build_vehicle, describe_file

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    security: list

    @property
    def needs_refresh_token(self):
        return self.security == [{"refreshToken": []}]

    def get_headers(self, account):
        return account.refresh_headers if self.needs_refresh_token else account.headers

    def send_request(self, client, headers, path_id="", **options):
        path = re.sub(r"\{\w+\}", path_id, self.path)
        return client.open(path, method=self.method, headers=headers, buffered=True, **options)


OPERATIONS = [
    Operation(
        item["operationId"],
        method.upper(),
        path,
        item.get("security", OPENAPI_DOCUMENT["security"]),
    )
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method, item in path_item.items()
    if method != "parameters"
]
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation.security]


def build_edited_trip(trip):
    """Return `trip` with the same ids and a change in the trip and in each nested record."""
    return trip | {
        "note": "Edited",
        "points": build_points(1),
        "events": [event | {"dismissed": True} for event in trip["events"]],
        "incidents": [incident | {"protected": False} for incident in trip["incidents"]],
        "segments": [segment | {"protected": True} for segment in trip["segments"]],
    }


def build_request_options(records):
    """Return, by operationId, the options of a request that reads or changes `records`."""
    vehicle_id, trip_id = records.vehicle_id, records.trip["id"]
    return {
        "refreshAccessToken": {},
        "logOut": {},
        "getAccount": {},
        "updateAccount": {"json": {"displayName": "Edited"}},
        "sendVerificationCode": {},
        "verifyEmail": {"json": {"code": "000000"}},
        "changePassword": {"json": {"password": PASSWORD, "newPassword": "new-password"}},
        "requestAccountDeletion": {"json": {"password": PASSWORD}},
        "putVehicle": {"path_id": vehicle_id, "json": build_vehicle(name="Edited")},
        "deleteVehicle": {"path_id": vehicle_id},
        "putOdometerEntry": {
            "path_id": records.entry_id,
            "json": build_odometer_entry(vehicle_id, readingKm=1),
        },
        "deleteOdometerEntry": {"path_id": records.entry_id},
        "listTrips": {},
        "getTripPoints": {"path_id": trip_id},
        "deleteTrip": {"path_id": trip_id},
        "putSavedLocation": {
            "path_id": records.location_id,
            "json": SAVED_LOCATION | {"name": "Edited"},
        },
        "deleteSavedLocation": {"path_id": records.location_id},
        "syncTrip": {"json": build_edited_trip(records.trip)},
        "listChanges": {},
        "patchSettings": {"json": {"units": "metric"}},
        "startSegmentUpload": {
            "path_id": records.uploading_segment_id,
            "json": describe_file(b"edited"),
        },
        "uploadSegmentRange": {
            "path_id": records.uploading_segment_id,
            "query_string": {"offsetBytes": 0},
            "data": VIDEO_CONTENT,
        },
        "downloadSegment": {"path_id": records.backed_up_segment_id},
        "listViewerLinks": {},
        "inviteViewer": {"json": {"email": "viewer@example.com"}},
        "acceptViewerLink": {"path_id": records.received_link_id},
        "deleteViewerLink": {"path_id": records.sent_link_id},
        "createLiveSession": {
            "json": {"tripId": trip_id, "vehicleId": vehicle_id, "vehicleName": "Edited"}
        },
        "createJoinToken": {"path_id": records.live_session_id},
        "deleteLiveSession": {"path_id": records.live_session_id},
    }
