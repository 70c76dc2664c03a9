from marshmallow import fields
from marshmallow.validate import Length, Regexp

from clearmile.auth.codes import CODE_LENGTH
from clearmile.schemas import BaseSchema, NormalizedEmail, TrimmedString

NEW_PASSWORD_LENGTH = Length(min=8, max=128)
PASSWORD_LENGTH = Length(min=1, max=128)
DISPLAY_NAME_LENGTH = Length(min=1, max=40)
CODE_FORMAT = Regexp(f"^[0-9]{{{CODE_LENGTH}}}$")


class RegistrationSchema(BaseSchema):
    email = NormalizedEmail(required=True)
    password = fields.String(required=True, validate=NEW_PASSWORD_LENGTH)
    display_name = TrimmedString(required=True, validate=DISPLAY_NAME_LENGTH)


class CredentialsSchema(BaseSchema):
    email = NormalizedEmail(required=True)
    password = fields.String(required=True, validate=PASSWORD_LENGTH)


class PasswordResetRequestSchema(BaseSchema):
    email = NormalizedEmail(required=True)


class PasswordResetSchema(PasswordResetRequestSchema):
    code = fields.String(required=True, validate=CODE_FORMAT)
    new_password = fields.String(required=True, validate=NEW_PASSWORD_LENGTH)


class UserSchema(BaseSchema):
    id = fields.UUID(required=True)
    email = fields.Email(required=True)
    display_name = fields.String(required=True)
    is_email_verified = fields.Boolean(required=True)


class AccessTokenSchema(BaseSchema):
    access_token = fields.String(required=True)


class SessionGrantSchema(AccessTokenSchema):
    refresh_token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)
