"""Request bodies as a phone sends them, and a client that syncs like one."""

import hashlib
from uuid import uuid4

START_MS = 1_781_092_800_000


def create_id():
    return str(uuid4())


def build_vehicle(**overrides):
    return {
        "name": "Van 2",
        "make": "Ford",
        "model": "Transit",
        "year": 2019,
        "plate": None,
        "fuelType": "diesel",
        "archived": False,
        "createdAt": START_MS,
    } | overrides


def build_odometer_entry(vehicle_id, **overrides):
    return {
        "vehicleId": vehicle_id,
        "tripId": None,
        "source": "manual",
        "readingKm": 50_000.0,
        "distanceM": None,
        "recordedAt": START_MS,
    } | overrides


def build_points(point_count=3, **overrides):
    return {
        "timestampDeltasMs": [1000 if index else START_MS for index in range(point_count)],
        "lat": [51.5072178] * point_count,
        "lng": [-0.1275862] * point_count,
        "speedKmh": [48.25] * point_count,
        "accuracyM": [4.5] * point_count,
        "heading": [None] * point_count,
    } | overrides


def build_event(**overrides):
    return {
        "id": create_id(),
        "type": "harsh_brake",
        "timestampMs": START_MS + 30_000,
        "lat": 51.5,
        "lng": -0.12,
        "severity": 2,
        "durationMs": 1000,
        "startSpeedKmh": 80.0,
        "endSpeedKmh": 61.0,
        "peakSpeedKmh": 80.0,
        "dismissed": False,
    } | overrides


def build_incident(**overrides):
    return {
        "id": create_id(),
        "source": "impact",
        "timestampMs": START_MS + 40_000,
        "lat": None,
        "lng": None,
        "peakG": 6.2,
        "protected": True,
    } | overrides


def build_segment(**overrides):
    return {
        "id": create_id(),
        "index": 0,
        "startedAt": START_MS,
        "durationMs": 60_000,
        "sizeBytes": 10,
        "sha256": None,
        "mediaType": "video/mp4",
        "fileStatus": "closed",
        "protected": False,
    } | overrides


def build_trip(vehicle_id, **overrides):
    return {
        "id": create_id(),
        "vehicleId": vehicle_id,
        "state": "complete",
        "startedAt": START_MS,
        "endedAt": START_MS + 120_000,
        "startDate": "2026-06-10",
        "utcOffsetMin": 60,
        "timeZone": "Europe/London",
        "startLat": 51.5,
        "startLng": -0.12,
        "endLat": 51.51,
        "endLng": -0.1,
        "distanceM": 1667.25,
        "durationS": 120,
        "maxSpeedKmh": 80.0,
        "avgSpeedKmh": 50.0,
        "score": 95,
        "sensitivity": "normal",
        "speedCapKmh": None,
        "note": "",
        "protected": False,
        "missingVideoReason": None,
        "thumbnailRoute": [[51.5, -0.12], [51.51, -0.1]],
        "points": build_points(),
        "events": [],
        "incidents": [],
        "segments": [],
    } | overrides


def describe_file(content):
    return {"sizeBytes": len(content), "sha256": hashlib.sha256(content).hexdigest()}


class SyncClient:
    """Sends one account's requests. Methods that return no response assert their success."""

    def __init__(self, client, account):
        self.client = client
        self.account = account

    def send_request(self, method, path, headers=None, **options):
        headers = self.account.headers | (headers or {})
        return self.client.open(path, method=method, headers=headers, buffered=True, **options)

    def push_change(self, method, path, body=None):
        response = self.send_request(method, path, json=body)
        assert response.status_code == 204, response.json

    def push_trip(self, body):
        self.push_change("POST", "/sync/trips", body)

    def pull_changes(self, **query):
        return self.send_request("GET", "/sync/changes", query_string=query).json

    def create_vehicle(self, **overrides):
        vehicle_id = create_id()
        self.push_change("PUT", f"/vehicles/{vehicle_id}", build_vehicle(**overrides))
        return vehicle_id

    def create_odometer_entry(self, vehicle_id, **overrides):
        entry_id = create_id()
        body = build_odometer_entry(vehicle_id, **overrides)
        self.push_change("PUT", f"/odometer-entries/{entry_id}", body)
        return entry_id

    def create_trip(self, vehicle_id=None, **overrides):
        trip = build_trip(vehicle_id or self.create_vehicle(), **overrides)
        self.push_trip(trip)
        return trip

    def create_segment(self, **overrides):
        segment = build_segment(**overrides)
        self.create_trip(segments=[segment])
        return segment["id"]

    def start_upload(self, segment_id, content):
        return self.send_request(
            "POST", f"/segments/{segment_id}/upload", json=describe_file(content)
        )

    def upload_range(self, segment_id, content, offset_bytes=0):
        return self.send_request(
            "PUT", f"/segments/{segment_id}?offsetBytes={offset_bytes}", data=content
        )

    def back_up_segment(self, segment_id, content):
        assert self.start_upload(segment_id, content).status_code == 200
        assert self.upload_range(segment_id, content).json["remoteKey"] is not None
