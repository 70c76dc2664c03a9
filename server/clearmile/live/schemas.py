from marshmallow import fields
from marshmallow.validate import Length

from clearmile.live.models import LinkState
from clearmile.schemas import BaseSchema, NormalizedEmail, Timestamp, TrimmedString


class InvitationRequestSchema(BaseSchema):
    email = NormalizedEmail(required=True)


class ViewerLinkSchema(BaseSchema):
    """A link as its driver sees it."""

    id = fields.UUID(required=True)
    viewer_email = fields.Email(required=True)
    state = fields.Enum(LinkState, by_value=True, required=True)
    created_at = Timestamp(required=True)


class InvitationResultSchema(BaseSchema):
    link = fields.Nested(ViewerLinkSchema, required=True)
    is_mail_queued = fields.Boolean(required=True)


class LiveSessionSchema(BaseSchema):
    id = fields.UUID(required=True)
    vehicle_name = fields.String(required=True)
    started_at = Timestamp(required=True)


class SharedLinkSchema(BaseSchema):
    """A link as its viewer sees it."""

    id = fields.UUID(required=True, attribute="link.id")
    state = fields.Enum(LinkState, by_value=True, required=True, attribute="link.state")
    driver_name = fields.String(required=True, attribute="link.driver.display_name")
    driver_email = fields.Email(required=True, attribute="link.driver.email")
    live_session = fields.Nested(LiveSessionSchema, required=True, allow_none=True)


class ViewerLinkListSchema(BaseSchema):
    viewers = fields.List(fields.Nested(ViewerLinkSchema), required=True)
    shared = fields.List(fields.Nested(SharedLinkSchema), required=True)


class LiveSessionRequestSchema(BaseSchema):
    trip_id = fields.UUID(required=True)
    vehicle_id = fields.UUID(required=True)
    vehicle_name = TrimmedString(required=True, validate=Length(min=1, max=40))


class JoinTokenSchema(BaseSchema):
    join_token = fields.String(required=True)


class StartedLiveSessionSchema(JoinTokenSchema):
    id = fields.UUID(required=True)
    accepted_viewer_count = fields.Integer(required=True)
