"""Fields and the upload base schema shared by the synced records."""

from typing import Any

from marshmallow import fields
from marshmallow.validate import Length, OneOf, Range

from clearmile.schemas import BaseSchema

# The largest integer that JavaScript represents exactly.
MAX_SAFE_INTEGER = 2**53 - 1


class Choice(fields.String):
    def __init__(self, *choices: str, **kwargs: Any) -> None:
        super().__init__(validate=OneOf(choices), **kwargs)


class Latitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=Range(-90, 90), **kwargs)


class Longitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=Range(-180, 180), **kwargs)


class NonNegativeFloat(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=Range(0, MAX_SAFE_INTEGER), **kwargs)


class NonNegativeInteger(fields.Integer):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=Range(0, MAX_SAFE_INTEGER), **kwargs)


class BoundedList(fields.List[Any]):
    """A list that is refused for its length before any item is deserialized."""

    def __init__(
        self,
        item_field: fields.Field[Any],
        max_length: int,
        min_length: int | None = None,
        **kwargs: Any,
    ) -> None:
        super().__init__(item_field, validate=Length(min_length, max_length), **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self._validate(value)
        return super()._deserialize(value, *args, **kwargs)


class UploadSchema(BaseSchema):
    """Combined with a record's schema, makes every field except `id` optional."""

    edited_fields = BoundedList(
        fields.String(),
        max_length=50,
        metadata={
            "description": "Sent with a new record. If the record turns out to be stored already,"
            " only the fields named here are applied."
        },
    )

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = field_name == "id"


class IdentifiedSchema(BaseSchema):
    id = fields.UUID(required=True)


class RevisionedSchema(IdentifiedSchema):
    revision = NonNegativeInteger(required=True)
