from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from partrun.auth.models import AccessRequestStatus
from partrun.core.schemas import ApiModel, Email, Name, Note, constrain_text
from partrun.organization.models import Language, Role
from partrun.organization.schemas import EmployeeId, ProfileResponse, UserSummary

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class SignInRequest(ApiModel):
    email: Email
    password: Password = Field(repr=False)


class SessionResponse(ApiModel):
    token: str
    user: ProfileResponse


class ForgotPasswordRequest(ApiModel):
    email: Email


class ForgotPasswordResponse(ApiModel):
    message: str = "If the account exists, an email was sent."


class SetPasswordRequest(ApiModel):
    """Redeems an invitation or reset code. Case, spaces and dashes in the code are ignored."""

    email: Email
    code: str = Field(min_length=1, max_length=40, repr=False)
    password: NewPassword = Field(repr=False)


class ChangePasswordRequest(ApiModel):
    current_password: Password = Field(repr=False)
    new_password: NewPassword = Field(repr=False)


class SignInOptions(ApiModel):
    """ssoStartUrl is null when single sign-on is not configured."""

    sso_start_url: str | None


class SsoStartParameters(ApiModel):
    redirect_uri: str
    state: str = Field(pattern=r"^[!-~]{1,128}$")
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$", description="The S256 PKCE challenge")


class SsoExchangeRequest(ApiModel):
    code: str = Field(pattern=r"^[A-Za-z0-9_-]{1,128}$", repr=False)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$", repr=False)


class BusinessUnitOption(ApiModel):
    id: UUID
    name: str


class AccessRequestSubmission(ApiModel):
    full_name: Name
    email: Email
    business_unit_id: UUID
    reason: Annotated[str, constrain_text(min_length=1, max_length=500)]
    language: Language = Language.ENGLISH


class AccessApprovalRequest(ApiModel):
    role: Role
    employee_id: EmployeeId
    home_store_id: UUID | None = None


class AccessRejectionRequest(ApiModel):
    """The reason is emailed to the requester."""

    reason: Note = ""


class AccessRequestResponse(ApiModel):
    id: UUID
    full_name: str
    email: str
    business_unit_id: UUID
    business_unit: BusinessUnitOption
    reason: str
    status: AccessRequestStatus
    reviewer: UserSummary | None
    created_at: datetime
