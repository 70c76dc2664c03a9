from clearmile.openapi import Blueprint

blueprint = Blueprint("vehicles", __name__)
