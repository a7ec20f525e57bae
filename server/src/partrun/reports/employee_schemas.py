from uuid import UUID

from pydantic import Field

from partrun.core.pagination import Page
from partrun.core.schemas import ApiModel, SearchText
from partrun.organization.models import Role
from partrun.organization.schemas import BusinessUnitSummary, UserSummary


class EmployeeReportFilters(ApiModel):
    business_unit_id: UUID | None = Field(default=None, description="Defaults to the caller's business unit.")
    q: SearchText = ""


class SiteReportFilters(EmployeeReportFilters):
    site_id: UUID | None = None


class EmployeeRow(UserSummary):
    employee_id: str
    role: Role
    active: bool
    site_name: str | None
    group_id: UUID | None
    group_name: str | None


class EmployeeGroup(ApiModel):
    """A site or a business unit. id and name are null for the employees without a site."""

    id: UUID | None
    name: str | None
    employee_count: int
    inactive_count: int


class EmployeeReportPage(Page[EmployeeRow]):
    """One page of rows, with the totals of all pages."""

    business_unit: BusinessUnitSummary
    groups: list[EmployeeGroup]
    employee_count: int
    inactive_count: int
