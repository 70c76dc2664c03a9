import json

import pytest

from tests.uploads import START_MS, build_points, build_trip


def test_gps_faults_are_stored_as_they_arrived(phone):
    points = {
        "timestampDeltasMs": [START_MS, 0, -5000, 1000],
        "lat": [51.5072178, 51.5072178, -33.8688197, 0],
        "lng": [-0.1275862, -0.1275862, 151.2092955, 0],
        "speedKmh": [None, -3.6, 1200.5, 0],
        "accuracyM": [4.5, None, 149_000, -1],
        "heading": [None, 360, -1, 12.5],
    }

    trip = phone.create_trip(points=points)

    assert phone.send_request("GET", f"/trips/{trip['id']}/points").json == points


def test_trip_without_a_fix_has_empty_arrays(phone):
    trip = phone.create_trip(points=build_points(0))

    assert phone.send_request("GET", f"/trips/{trip['id']}/points").json == build_points(0)


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": [51.5, 51.5]},
        {"lat": [51.5, None, 51.5]},
        {"lat": [51.5, 91, 51.5]},
        {"lat": "51.5"},
        {"lng": [0, "0", 0]},
        {"lng": [0, True, 0]},
        {"speedKmh": [0, float("nan"), None]},
        {"speedKmh": [float("nan"), 10**400, 0]},
        {"heading": [0, float("inf"), 0]},
        {"heading": [0, [], 0]},
        {"timestampDeltasMs": [START_MS, 0.5, 1000]},
    ],
)
def test_malformed_array_is_refused(phone, overrides):
    trip = build_trip(phone.create_vehicle(), points=build_points(3, **overrides))

    response = phone.send_request(
        "POST", "/sync/trips", data=json.dumps(trip), content_type="application/json"
    )

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_trip_at_the_point_limit_is_accepted(phone):
    trip = phone.create_trip(points=build_points(200_000))

    assert len(phone.send_request("GET", f"/trips/{trip['id']}/points").json["lat"]) == 200_000


def test_trip_over_the_point_limit_is_refused_with_the_limit(phone):
    trip = build_trip(phone.create_vehicle(), points=build_points(200_001))

    response = phone.send_request("POST", "/sync/trips", json=trip)

    assert response.status_code == 413
    assert response.json["message"] == "This trip is over the limit of 200,000 GPS points."
