from pydantic import Field

from partrun.core.schemas import ApiModel, Email
from partrun.organization.schemas import ProfileResponse

MAX_PASSWORD_LENGTH = 128


class SignInRequest(ApiModel):
    email: Email
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH, repr=False)


class SessionResponse(ApiModel):
    token: str
    user: ProfileResponse


class ForgotPasswordRequest(ApiModel):
    email: Email


class ForgotPasswordResponse(ApiModel):
    message: str = "If the account exists, an email was sent."
