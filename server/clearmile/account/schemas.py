from marshmallow import fields

from clearmile.auth.schemas import (
    CODE_FORMAT,
    DISPLAY_NAME_LENGTH,
    NEW_PASSWORD_LENGTH,
    PASSWORD_LENGTH,
)
from clearmile.schemas import BaseSchema, TrimmedString


class AccountUpdateSchema(BaseSchema):
    display_name = TrimmedString(required=True, validate=DISPLAY_NAME_LENGTH)


class EmailVerificationSchema(BaseSchema):
    code = fields.String(required=True, validate=CODE_FORMAT)


class PasswordChangeSchema(BaseSchema):
    password = fields.String(required=True, validate=PASSWORD_LENGTH)
    new_password = fields.String(required=True, validate=NEW_PASSWORD_LENGTH)


class AccountDeletionSchema(BaseSchema):
    password = fields.String(required=True, validate=PASSWORD_LENGTH)
