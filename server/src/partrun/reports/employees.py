"""The site report and the consolidated report, which differ in their scope and grouping."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select
from sqlalchemy.orm import Bundle, Session

from partrun.core.pagination import PageRequest, paginate_rows
from partrun.organization.business_units import get_visible_business_unit, get_visible_site
from partrun.organization.models import BusinessUnit, Site, Store, User
from partrun.organization.scope import select_subtree_ids
from partrun.organization.user_search import match_user_search
from partrun.reports.employee_schemas import (
    EmployeeGroup,
    EmployeeReportFilters,
    EmployeeReportPage,
    EmployeeRow,
    SiteReportFilters,
)


@dataclass(frozen=True)
class EmployeeReport:
    kind: Literal["site", "consolidated"]
    business_unit: BusinessUnit
    group_model: type[Site] | type[BusinessUnit]
    condition: ColumnElement[bool]
    search_text: str

    @property
    def group_sort_columns(self) -> list[SQLColumnExpression[object]]:
        """Sort by name, with the employees without a site last. Keyset pagination forbids null values."""
        if self.group_model is BusinessUnit:
            # Plain columns let PostgreSQL sort one business unit at a time and stop at the limit.
            return [BusinessUnit.name, BusinessUnit.id]
        return [
            Site.id.is_(None),
            func.coalesce(Site.name, ""),
            func.coalesce(Site.id, self.business_unit.id),
        ]

    @property
    def row_sort_columns(self) -> list[SQLColumnExpression[object]]:
        """Sort shorter employee IDs first, so that 99 precedes 100."""
        return [*self.group_sort_columns, func.char_length(User.employee_id), User.employee_id, User.id]


def build_site_report(db_session: Session, filters: SiteReportFilters, *, admin: User) -> EmployeeReport:
    site = get_visible_site(db_session, site_id=filters.site_id, user=admin) if filters.site_id else None
    business_unit_id = filters.business_unit_id or (site or admin).business_unit_id
    business_unit = get_visible_business_unit(db_session, business_unit_id=business_unit_id, user=admin)
    condition = User.business_unit_id == business_unit_id
    if site:
        condition &= Site.id == site.id
    return EmployeeReport("site", business_unit, Site, condition, filters.q)


def build_consolidated_report(
    db_session: Session, filters: EmployeeReportFilters, *, admin: User
) -> EmployeeReport:
    business_unit_id = filters.business_unit_id or admin.business_unit_id
    business_unit = get_visible_business_unit(db_session, business_unit_id=business_unit_id, user=admin)
    condition = BusinessUnit.id.in_(select_subtree_ids(business_unit_id))
    return EmployeeReport("consolidated", business_unit, BusinessUnit, condition, filters.q)


def select_employees(report: EmployeeReport) -> Select[object]:
    columns: Bundle[object] = Bundle(
        "employee",
        User.id,
        User.full_name,
        User.employee_id,
        User.role,
        User.active,
        Site.name.label("site_name"),
        report.group_model.id.label("group_id"),
        report.group_model.name.label("group_name"),
    )
    return (
        select(columns)
        .join_from(User, BusinessUnit)
        .outerjoin(User.home_store)
        .outerjoin(Store.site)
        .where(report.condition, match_user_search(report.search_text))
    )


def list_all_employees(db_session: Session, report: EmployeeReport) -> list[EmployeeRow]:
    rows = db_session.scalars(select_employees(report).order_by(*report.row_sort_columns))
    return [EmployeeRow.model_validate(row) for row in rows]


def list_groups(db_session: Session, report: EmployeeReport) -> list[EmployeeGroup]:
    count_columns = (
        func.count().label("employee_count"),
        func.count().filter(~User.active).label("inactive_count"),
    )
    if report.group_model is Site:
        statement = (
            select_employees(report).with_only_columns(Site.id, Site.name, *count_columns).group_by(Site.id)
        )
    else:
        # One count per business unit reads only an index, in a third of the time of a GROUP BY over users.
        counts = (
            select(*count_columns)
            .where(User.business_unit_id == BusinessUnit.id, match_user_search(report.search_text))
            .lateral()
        )
        statement = (
            select(BusinessUnit.id, BusinessUnit.name, *counts.c)
            .join_from(BusinessUnit, counts, counts.c.employee_count > 0)
            .where(report.condition)
        )
    rows = db_session.execute(statement.order_by(*report.group_sort_columns))
    return [EmployeeGroup.model_validate(row) for row in rows]


def get_report_page(db_session: Session, report: EmployeeReport, page: PageRequest) -> EmployeeReportPage:
    rows = paginate_rows(
        db_session, select_employees(report), sort_columns=report.row_sort_columns, page=page
    )
    groups = list_groups(db_session, report)
    return EmployeeReportPage(
        items=rows.items,
        next_cursor=rows.next_cursor,
        business_unit=report.business_unit,
        groups=groups,
        employee_count=sum(group.employee_count for group in groups),
        inactive_count=sum(group.inactive_count for group in groups),
    )
