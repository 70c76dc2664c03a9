from clearmile.openapi import Blueprint

blueprint = Blueprint("live", __name__)
