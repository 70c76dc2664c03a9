from typing import get_args

from marshmallow import fields
from marshmallow.validate import Range

from clearmile.schemas import BaseSchema
from clearmile.sync.fields import Choice, IdentifiedSchema, NonNegativeInteger
from clearmile.sync.models import Entity
from clearmile.trips.schemas import SENSITIVITIES, SavedLocationSchema, TripSchema
from clearmile.vehicles.schemas import OdometerEntrySchema, VehicleSchema


class SettingsSchema(BaseSchema):
    """The settings that follow the account. A setting that the user never chose is absent."""

    units = Choice("metric", "imperial")
    sensitivity = Choice(*SENSITIVITIES)
    speed_cap_kmh = fields.Float(allow_none=True, validate=Range(30, 130))
    is_alert_sound_enabled = fields.Boolean()


class TombstoneSchema(IdentifiedSchema):
    entity = Choice(*get_args(Entity), required=True)


class ChangePageQuerySchema(BaseSchema):
    cursor = NonNegativeInteger(
        load_default=0, metadata={"description": "The `cursor` of the previous page."}
    )
    page_size = fields.Integer(load_default=200, validate=Range(1, 500))


class ChangePageSchema(BaseSchema):
    cursor = NonNegativeInteger(required=True)
    has_more = fields.Boolean(required=True)
    is_cursor_known = fields.Boolean(
        required=True,
        metadata={"description": "False if the database was restored to before the given cursor."},
    )
    settings = fields.Nested(SettingsSchema, required=True)
    vehicles = fields.List(
        fields.Nested(VehicleSchema),
        required=True,
        metadata={"description": "Changed vehicles, and those that this page's records reference."},
    )
    trips = fields.List(fields.Nested(TripSchema), required=True)
    odometer_entries = fields.List(fields.Nested(OdometerEntrySchema), required=True)
    saved_locations = fields.List(fields.Nested(SavedLocationSchema), required=True)
    tombstones = fields.List(fields.Nested(TombstoneSchema), required=True)
