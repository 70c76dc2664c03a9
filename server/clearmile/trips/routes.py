from clearmile.openapi import Blueprint

blueprint = Blueprint("trips", __name__)
