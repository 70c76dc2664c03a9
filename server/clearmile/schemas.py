"""The base schema and the fields that several features share."""

from typing import Any

from marshmallow import Schema, fields, pre_load
from marshmallow.validate import Length, Range

MAX_EMAIL_LENGTH = 254
MAX_TIMESTAMP_MS = 253_402_300_799_999  # 9999-12-31T23:59:59.999Z


def convert_to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class BaseSchema(Schema):
    """Maps snake_case attributes to camelCase JSON keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)

    @pre_load
    def replace_lone_surrogates(self, data: Any, **_kwargs: Any) -> Any:
        """JSON can carry half of a surrogate pair, which UTF-8 and so SQLite cannot encode."""
        if not isinstance(data, dict):
            return data
        return {
            key: value.encode(errors="replace").decode() if isinstance(value, str) else value
            for key, value in data.items()
        }


class Timestamp(fields.Integer):
    """Epoch milliseconds."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=Range(0, MAX_TIMESTAMP_MS), **kwargs)


class TrimmedString(fields.String):
    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).strip()


class NormalizedEmail(fields.Email):
    """An email address, trimmed and lowercased before validation."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=Length(max=MAX_EMAIL_LENGTH), **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).strip().lower()
