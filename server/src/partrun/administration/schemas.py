from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, WithJsonSchema

from partrun.administration.models import AuditCategory, AuditEntityType, AuditField
from partrun.administration.regions import CountryCode, CurrencyCode, TimeZoneName
from partrun.core.schemas import ApiModel, Email, Name, Note, SearchText, constrain_text
from partrun.notifications.models import NotificationStatus
from partrun.organization.models import Language, Role, StoreKind
from partrun.organization.schemas import (
    BusinessUnitSummary,
    EmployeeId,
    SiteSummary,
    StoreFilters,
    StoreResponse,
    UserSummary,
)

BusinessUnitCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9]{2,8}$", to_upper=True)]
AutoApproveLimit = Annotated[
    Decimal,
    Field(ge=0, max_digits=14, decimal_places=2),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,12}(\.[0-9]{1,2})?$"}),
]
ServiceLevelPercent = Annotated[int, Field(ge=50, le=99)]
ExternalSiteId = Annotated[str, constrain_text(min_length=1, max_length=40)]


class UpdateRequest(ApiModel):
    """Omitted fields keep their value. Unknown and read-only fields are refused."""

    model_config = ConfigDict(extra="forbid")


class BusinessUnitCreateRequest(ApiModel):
    parent_id: UUID
    code: BusinessUnitCode
    name: Name
    country: CountryCode
    currency: CurrencyCode
    time_zone: TimeZoneName
    auto_approve_limit: AutoApproveLimit = Decimal(0)
    service_level_percent: ServiceLevelPercent = 95
    billing_address: Note = ""


class BusinessUnitUpdateRequest(UpdateRequest):
    parent_id: UUID | None = None
    code: BusinessUnitCode | None = None
    name: Name | None = None
    country: CountryCode | None = None
    currency: CurrencyCode | None = None
    time_zone: TimeZoneName | None = None
    auto_approve_limit: AutoApproveLimit | None = None
    service_level_percent: ServiceLevelPercent | None = None
    billing_address: Note | None = None
    active: bool | None = Field(default=None, description="false also deactivates all descendants.")


class BusinessUnitNode(BusinessUnitSummary):
    active: bool
    depth: int = Field(description="0 for the administrator's own business unit.")
    site_count: int
    user_count: int = Field(description="Active users, excluding those of descendants.")


class BusinessUnitResponse(BusinessUnitSummary):
    active: bool
    parent_name: str | None
    service_level_percent: int
    billing_address: str
    is_in_use: bool = Field(description="The business unit has orders or stock: code and currency are fixed.")
    active_descendant_count: int
    subtree_user_count: int = Field(description="Active users who lose access on deactivation.")


class SiteCreateRequest(ApiModel):
    business_unit_id: UUID
    name: Name
    delivery_address: Note = ""
    external_site_id: ExternalSiteId | None = None


class SiteUpdateRequest(UpdateRequest):
    name: Name | None = None
    delivery_address: Note | None = None
    external_site_id: ExternalSiteId | None = Field(default=None, description="null clears the value.")
    active: bool | None = None


class AdminSiteResponse(SiteSummary):
    business_unit_name: str
    delivery_address: str
    external_site_id: str | None
    active: bool
    store_count: int


class AdminSiteFilters(StoreFilters):
    active: bool | None = None


class StoreCreateRequest(ApiModel):
    site_id: UUID
    name: Name
    kind: StoreKind
    self_service: bool | None = Field(default=None, description="Defaults to true only for a van.")


class StoreUpdateRequest(UpdateRequest):
    name: Name | None = None
    kind: StoreKind | None = None
    self_service: bool | None = None
    active: bool | None = None


class AdminStoreResponse(StoreResponse):
    active: bool


class AdminStoreFilters(AdminSiteFilters):
    site_id: UUID | None = None


class UserInviteRequest(ApiModel):
    email: Email
    full_name: Name
    employee_id: EmployeeId
    role: Role
    business_unit_id: UUID
    home_store_id: UUID | None = None
    language: Language | None = Field(default=None, description="Defaults to the administrator's language.")


class UserUpdateRequest(UpdateRequest):
    full_name: Name | None = None
    employee_id: EmployeeId | None = None
    role: Role | None = None
    business_unit_id: UUID | None = None
    home_store_id: UUID | None = Field(default=None, description="null clears the value.")
    active: bool | None = None


class AdminUserResponse(UserSummary):
    email: str
    employee_id: str
    role: Role
    active: bool
    is_invitation_pending: bool
    business_unit: BusinessUnitSummary
    home_store: StoreResponse | None


class AdminUserFilters(ApiModel):
    q: SearchText = ""
    business_unit_id: UUID | None = None
    role: Role | None = None
    active: bool | None = None


class SetupChecklist(ApiModel):
    has_site: bool
    has_store: bool
    has_supplier: bool
    has_item: bool
    has_stock: bool
    has_other_user: bool


class AdminOverview(ApiModel):
    pending_access_request_count: int
    failed_email_count: int
    checklist: SetupChecklist


class FailedEmail(ApiModel):
    """An email whose last attempt failed. With status queued, it is retried at nextAttemptAt."""

    id: UUID
    email: str
    subject: str
    status: NotificationStatus
    attempts: int
    last_error: str | None
    next_attempt_at: datetime | None
    created_at: datetime


class AuditEntryResponse(ApiModel):
    id: int
    created_at: datetime
    actor: UserSummary | None = Field(description="null for a change that no user made.")
    category: AuditCategory
    entity_type: AuditEntityType
    entity_id: UUID = Field(description="For a stock level, the id of its item.")
    entity_name: str
    store_name: str | None
    currency: str | None
    field: AuditField
    old_value: str | None
    new_value: str | None = Field(description="For a secret, oldValue and newValue are both null.")


class AuditFilters(ApiModel):
    q: SearchText = ""
    category: AuditCategory | None = None
    entity_id: UUID | None = None
    actor_id: UUID | None = None
    date_from: date | None = None
    date_to: date | None = None
