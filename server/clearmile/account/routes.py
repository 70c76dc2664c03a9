from clearmile.openapi import Blueprint

blueprint = Blueprint("account", __name__)
