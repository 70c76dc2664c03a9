from clearmile.openapi import Blueprint

blueprint = Blueprint("sync", __name__)
