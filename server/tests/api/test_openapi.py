import json

from clearmile.openapi import api
from tests.api.operations import OPENAPI_DOCUMENT, OPERATIONS


def test_openapi_file_is_current(app):
    generated_document = json.loads(app.json.dumps(api.spec.to_dict()))

    assert generated_document == OPENAPI_DOCUMENT, "Run `npm run generate:api`."


def test_every_route_is_in_the_openapi_file(app):
    route_count = sum(len(rule.methods - {"HEAD", "OPTIONS"}) for rule in app.url_map.iter_rules())

    assert len({operation.id for operation in OPERATIONS}) == route_count
