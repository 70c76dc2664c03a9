from clearmile.openapi import Blueprint

blueprint = Blueprint("segments", __name__)
