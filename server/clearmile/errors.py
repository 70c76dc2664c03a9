"""The JSON error format of every failed request."""

from collections.abc import Iterator
from contextlib import suppress
from typing import Any

from flask import Flask, Response, current_app, jsonify, request
from marshmallow import fields
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from clearmile.config import BYTES_PER_MB
from clearmile.schemas import BaseSchema

FieldErrors = dict[str, list[str]]

MESSAGE_BY_STATUS = {
    400: "The server couldn't read this request.",
    404: "This no longer exists.",
    429: "Too many attempts. Wait a while, then try again.",
    500: "Something went wrong on our side. Try again in a few minutes.",
}


class ErrorSchema(BaseSchema):
    code = fields.String(required=True, metadata={"description": "Stable, machine-readable."})
    message = fields.String(required=True)
    field_errors = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        required=True,
        metadata={"description": "Messages by dotted field path."},
    )


class ApiError(Exception):
    """An expected failure. The app shows `message` to the user."""

    def __init__(
        self, status: int, code: str, message: str, field_errors: FieldErrors | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}


def flatten_field_errors(
    messages: Any, path: tuple[str, ...] = ()
) -> Iterator[tuple[str, list[str]]]:
    """Yield (dotted path, messages) for each leaf of marshmallow's nested `messages`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_field_errors(nested_messages, (*path, str(key)))
    else:
        yield ".".join(path), [str(message) for message in messages]


def build_error_response(error: ApiError) -> Response:
    response = jsonify(ErrorSchema().dump(error))
    response.status_code = error.status
    return response


def handle_validation_error(error: UnprocessableEntity) -> Response:
    # webargs attaches the messages, keyed by request location ("json", "query").
    messages_by_location = getattr(error, "data", {}).get("messages", {})
    field_errors = {
        path: messages
        for location_messages in messages_by_location.values()
        for path, messages in flatten_field_errors(location_messages)
    }
    return build_error_response(
        ApiError(422, "validation_failed", "Some of the details aren't valid.", field_errors)
    )


def handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    limit_mb = (request.max_content_length or 0) / BYTES_PER_MB
    return build_error_response(
        ApiError(413, "request_too_large", f"This is over the server's limit of {limit_mb:g} MB.")
    )


def handle_http_error(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    status = error.code or 500
    message = MESSAGE_BY_STATUS.get(status, f"{error.name}.")
    response = build_error_response(ApiError(status, code, message))
    for name, value in error.get_headers():
        response.headers.setdefault(name, value)
    return response


def discard_unread_body(response: Response) -> Response:
    """Read the rest of a refused request's body, unless it is over MAX_CONTENT_LENGTH.

    Otherwise the sender's write fails first, and nginx answers 502 instead of `response`.
    """
    body_size_bytes = request.content_length or 0
    if (
        response.status_code >= 400
        and 0 < body_size_bytes <= current_app.config["MAX_CONTENT_LENGTH"]
    ):
        with suppress(HTTPException):
            request.stream.read()
    return response


def register_error_handlers(app: Flask) -> None:
    app.after_request(discard_unread_body)
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(UnprocessableEntity, handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_request)
    app.register_error_handler(HTTPException, handle_http_error)
