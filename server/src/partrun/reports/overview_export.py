"""The overview as a PDF document and as spreadsheet rows."""

from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from partrun.core.localization import Localizer, MessageCatalog
from partrun.core.pdf.document import Column, Table, TableDocument
from partrun.core.spreadsheets import CellValue
from partrun.organization.models import User
from partrun.reports.overview_schemas import CurrencyOverview, OverviewResponse, SpendBreakdown
from partrun.reports.overview_scope import ReportScope

MESSAGES = MessageCatalog("partrun.reports", "overview")


class Entry(NamedTuple):
    """A figure, with its number and unit for a spreadsheet and its formatted text for a PDF."""

    name: str
    number: Decimal | None
    unit: str
    text: str


def create_localizer(user: User) -> Localizer:
    return Localizer(MESSAGES, user.language, user.business_unit)


def describe_scope(scope: ReportScope, localizer: Localizer, *, has_period: bool = True) -> str:
    site_name = scope.site.name if scope.site else localizer.translate("all_sites")
    if not has_period:
        return site_name
    return localizer.translate(
        "site_and_period",
        site=site_name,
        date_from=localizer.format_date(scope.date_from),
        date_to=localizer.format_date(scope.date_to),
    )


def round_to_tenth(number: float) -> Decimal:
    return round(Decimal(number), 1)


def create_hours_entry(name: str, hours: float | None, localizer: Localizer) -> Entry:
    if hours is None:
        return Entry(name, None, "h", localizer.translate("no_data"))
    return Entry(name, round_to_tenth(hours), "h", f"{localizer.format_number(round_to_tenth(hours))} h")


def create_rate_entry(name: str, rate: float | None, localizer: Localizer) -> Entry:
    if rate is None:
        return Entry(name, None, "%", localizer.translate("no_data"))
    return Entry(name, round_to_tenth(rate * 100), "%", localizer.format_percent(rate))


def _create_sections(overview: CurrencyOverview, localizer: Localizer) -> dict[str, list[Entry]]:
    """Map the heading of each non-empty section to its entries."""
    translate = localizer.translate
    spend = overview.spend

    def create_money_entry(name: str, amount: Decimal) -> Entry:
        return Entry(name, amount, overview.currency, localizer.format_money(amount, overview.currency))

    def list_breakdown_entries(breakdown: SpendBreakdown) -> list[Entry]:
        entries = [
            create_money_entry(group.name or translate("unassigned"), group.amount)
            for group in breakdown.groups
        ]
        if breakdown.other_amount:
            entries.append(create_money_entry(translate("other"), breakdown.other_amount))
        return entries

    sections = {
        "summary": [
            create_money_entry(translate("figure_spend"), spend.total),
            create_money_entry(translate("previous_spend"), spend.previous_total),
            create_money_entry(translate("figure_savings"), overview.savings.amount),
            create_hours_entry(
                translate("median_approval_time"), overview.approval_time.median_hours, localizer
            ),
            create_rate_entry(translate("figure_on_time"), overview.on_time.rate, localizer),
        ],
        "today": [
            Entry(
                translate("figure_late_orders"),
                Decimal(overview.late_orders.row_count),
                "",
                localizer.format_number(overview.late_orders.row_count),
            ),
            create_money_entry(translate("figure_stock_value"), overview.stock_value.amount),
            create_money_entry(translate("figure_idle_stock"), overview.idle_stock.amount),
        ],
        "spend_by_month": [
            create_money_entry(localizer.format_month(date.fromisoformat(f"{month.key}-01")), month.amount)
            for month in spend.by_month
        ],
        "spend_by_category": list_breakdown_entries(spend.by_category),
        "spend_by_supplier": list_breakdown_entries(spend.by_supplier),
        "spend_by_work_order": list_breakdown_entries(spend.by_work_order),
        "on_time_by_supplier": [
            create_rate_entry(supplier.name, supplier.rate, localizer)
            for supplier in overview.on_time.by_supplier
        ],
    }
    return {translate(key): entries for key, entries in sections.items() if entries}


def create_overview_document(
    overview: OverviewResponse, scope: ReportScope, localizer: Localizer
) -> TableDocument:
    tables = [
        Table(
            [Column(heading, weight=3), Column(currency_overview.currency, align_right=True)],
            [[entry.name, entry.text] for entry in entries],
        )
        for currency_overview in overview.currencies
        for heading, entries in _create_sections(currency_overview, localizer).items()
    ]
    return TableDocument(
        title=localizer.translate("title"), subtitle=describe_scope(scope, localizer), tables=tables
    )


def iterate_overview_cells(overview: OverviewResponse, localizer: Localizer) -> Iterator[list[CellValue]]:
    yield [localizer.translate(f"column_{name}") for name in ("currency", "section", "name", "value", "unit")]
    for currency_overview in overview.currencies:
        for heading, entries in _create_sections(currency_overview, localizer).items():
            for entry in entries:
                yield [currency_overview.currency, heading, entry.name, entry.number, entry.unit]
