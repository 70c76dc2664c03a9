"""Valid and invalid requests, generated from openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis.strategies import one_of
from schemathesis import GenerationMode

from clearmile.extensions import limiter
from tests.api.operations import OPENAPI_DOCUMENT, OPERATIONS, build_request_options

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def has_input(operation):
    definition = SCHEMA[operation.path][operation.method]
    return bool(definition.body or definition.query or definition.path_parameters)


def refer_to_existing_records(case, operation, records):
    """With random ids, most requests would end in a 404 before their values are stored."""
    if path_id := build_request_options(records).get(operation.id, {}).get("path_id"):
        case.path_parameters = dict.fromkeys(case.path_parameters, path_id)
    if isinstance(case.body, dict) and "vehicleId" in case.body:
        case.body["vehicleId"] = records.vehicle_id
    if operation.id == "syncTrip" and isinstance(case.body, dict):
        case.body["id"] = records.trip["id"]


@pytest.mark.parametrize(
    "operation", list(filter(has_input, OPERATIONS)), ids=lambda operation: operation.id
)
def test_generated_requests_cause_no_server_error(app, records, operation, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    definition = SCHEMA[operation.path][operation.method]

    @settings(
        max_examples=15, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(one_of(definition.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def check_request(case):
        refer_to_existing_records(case, operation, records)

        with app.app_context():
            response = case.call(app=app, headers=operation.get_headers(records.owner))

        assert response.status_code < 500

    check_request()
