"""flask-smorest, configured to generate openapi.json."""

from collections.abc import Callable
from typing import Any

import flask_smorest
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from clearmile.errors import ErrorSchema
from clearmile.schemas import convert_to_camel_case

BEARER_SCHEME = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # json.loads raises these for excessive nesting and for oversized integer literals.
            raise BadRequest from error


class Blueprint(flask_smorest.Blueprint):
    """Derives each operationId from the name of its view function."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any
    ) -> None:
        add_operation_id = self.doc(operationId=convert_to_camel_case(view_func.__name__))
        super().add_url_rule(rule, endpoint, add_operation_id(view_func), **options)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


# A public operation overrides the default security with `@blueprint.doc(security=[])`.
api = Api(
    spec_kwargs={
        "security": [{"accessToken": []}],
        "components": {
            "securitySchemes": {"accessToken": BEARER_SCHEME, "refreshToken": BEARER_SCHEME}
        },
    }
)
