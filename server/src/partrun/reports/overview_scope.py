"""The stores and dates that a report covers. A scope has one currency, so no query adds two."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from partrun.core.errors import NotFoundError
from partrun.core.models import get_current_time
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.core.planner import configure_report_planner
from partrun.organization.business_units import get_visible_site
from partrun.organization.models import BusinessUnit, Site, Store, User
from partrun.organization.scope import is_in_scope
from partrun.reports.overview_errors import InvalidReportPeriodError
from partrun.reports.overview_schemas import CurrencyFilters, OverviewFilters

DEFAULT_MONTH_COUNT = 6
MAX_MONTH_COUNT = 36

Timestamp = SQLColumnExpression[datetime | None]


def _get_month_index(day: date) -> int:
    return day.year * 12 + day.month - 1


def _get_month_start(month_index: int) -> date:
    return date(month_index // 12, month_index % 12 + 1, 1)


@dataclass(frozen=True)
class ReportScope:
    # The user's business unit, whose time zone defines the period.
    business_unit: BusinessUnit
    date_from: date
    date_to: date
    site: Site | None
    currency: str
    store_ids: Sequence[UUID]

    def list_months(self) -> list[date]:
        month_indexes = range(_get_month_index(self.date_from), _get_month_index(self.date_to) + 1)
        return [_get_month_start(month_index) for month_index in month_indexes]

    def get_previous_period(self) -> "ReportScope":
        duration = self.date_to - self.date_from + timedelta(days=1)
        return replace(self, date_from=self.date_from - duration, date_to=self.date_to - duration)

    def is_in_period(self, timestamp: Timestamp) -> ColumnElement[bool]:
        return timestamp.between(
            self.business_unit.get_day_start(self.date_from), self.business_unit.get_day_end(self.date_to)
        )


def _resolve_period(filters: OverviewFilters, business_unit: BusinessUnit) -> tuple[date, date]:
    date_to = filters.date_to or business_unit.get_local_date(get_current_time())
    date_from = filters.date_from or _get_month_start(_get_month_index(date_to) - DEFAULT_MONTH_COUNT + 1)
    if date_from > date_to or _get_month_index(date_to) - _get_month_index(date_from) >= MAX_MONTH_COUNT:
        raise InvalidReportPeriodError(
            f"date_from={date_from} to date_to={date_to} is not a period of 1 to {MAX_MONTH_COUNT} months",
            max_month_count=MAX_MONTH_COUNT,
        )
    return date_from, date_to


def list_report_sites(db_session: Session, *, user: User, page: PageRequest) -> RowPage[Site]:
    statement = select(Site).where(is_in_scope(Site.business_unit_id, user))
    return paginate_rows(db_session, statement, sort_columns=[Site.name, Site.id], page=page)


def list_report_scopes(db_session: Session, filters: OverviewFilters, *, user: User) -> list[ReportScope]:
    """Return at least one scope, and one per currency, starting with the user's own."""
    configure_report_planner(db_session)
    business_unit = user.business_unit
    date_from, date_to = _resolve_period(filters, business_unit)
    site = get_visible_site(db_session, site_id=filters.site_id, user=user) if filters.site_id else None
    statement = (
        select(BusinessUnit.currency, func.array_remove(func.array_agg(Store.id), None))
        .outerjoin(Site, Site.business_unit_id == BusinessUnit.id)
        .outerjoin(Store, Store.site_id == Site.id)
        .where(Site.id == site.id if site else is_in_scope(BusinessUnit.id, user))
        .group_by(BusinessUnit.currency)
        .order_by(BusinessUnit.currency != business_unit.currency, BusinessUnit.currency)
    )
    return [
        ReportScope(business_unit, date_from, date_to, site, currency, store_ids)
        for currency, store_ids in db_session.execute(statement)
    ]


def get_report_scope(db_session: Session, filters: CurrencyFilters, *, user: User) -> ReportScope:
    for scope in list_report_scopes(db_session, filters, user=user):
        if filters.currency in (None, scope.currency):
            return scope
    raise NotFoundError(f"currency={filters.currency} not found among the sites of the report")
