from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict

from partrun.core.money import Money
from partrun.core.schemas import ApiModel, SearchText, constrain_text
from partrun.organization.models import Language, Role, StoreKind

EmployeeId = Annotated[str, constrain_text(min_length=1, max_length=40)]


class BusinessUnitSummary(ApiModel):
    id: UUID
    parent_id: UUID | None
    code: str
    name: str
    country: str
    currency: str
    time_zone: str
    auto_approve_limit: Money


class SiteSummary(ApiModel):
    id: UUID
    business_unit_id: UUID
    name: str


class StoreSummary(ApiModel):
    id: UUID
    name: str


class StoreResponse(StoreSummary):
    kind: StoreKind
    self_service: bool
    site: SiteSummary


class StoreFilters(ApiModel):
    q: SearchText = ""
    business_unit_id: UUID | None = None


class UserSummary(ApiModel):
    id: UUID
    full_name: str


class ProfileResponse(UserSummary):
    email: str
    employee_id: str
    role: Role
    has_password: bool
    language: Language
    notify_partial_email: bool
    notify_push: bool
    business_unit_id: UUID
    business_unit: BusinessUnitSummary
    home_store_id: UUID | None
    home_store: StoreResponse | None


class ProfileUpdateRequest(ApiModel):
    """Omitted fields keep their value. A null homeStoreId clears the home store."""

    model_config = ConfigDict(extra="forbid")

    home_store_id: UUID | None = None
    language: Language | None = None
    notify_partial_email: bool | None = None
    notify_push: bool | None = None
