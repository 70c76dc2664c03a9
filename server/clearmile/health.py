from marshmallow import fields
from sqlalchemy import select

from clearmile.auth.models import User
from clearmile.database import db
from clearmile.openapi import Blueprint
from clearmile.schemas import BaseSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(BaseSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Succeed if the database is readable."""
    db.session.scalar(select(User.id).limit(1))
    return {"status": "ok"}
