from datetime import date, datetime
from decimal import Decimal

import pytest

from partrun.orders.line_closing import close_line_remainder
from partrun.reports import overview
from partrun.reports.overview_schemas import ReportFigure
from partrun.stock.models import MovementKind
from tests.factories import (
    create_business_unit,
    create_item,
    create_site,
    create_stock_level,
    create_store,
    create_supplier,
    create_user,
)
from tests.history_factories import build_line, build_stock_line, create_past_receipt
from tests.pdf_text import extract_text

DUE_DATE = date(2026, 12, 8)


def test_savings_sum_price_differences_of_stock_replacements(get_figures, create_order, level):
    create_order(
        build_stock_line(level, qty=10, price="4.00", replaced_unit_price=Decimal("6.50")),
        build_stock_line(level, qty=2, price="4.00", replaced_unit_price=Decimal("3.00")),
        build_stock_line(level, qty=7, price="4.00"),
        build_line(level.item, qty=1, price="4.00", replaced_unit_price=Decimal("9.00")),
    )

    assert get_figures()["savings"] == {"amount": "23.00", "rowCount": 2}


def test_approval_time_is_median_of_manual_approvals(get_figures, create_order, approver, item):
    created_at = datetime.fromisoformat("2026-12-01T08:00Z")
    for approved_at in ["2026-12-01T09:00Z", "2026-12-01T11:30Z", "2026-12-03T08:00Z"]:
        create_order(
            build_line(item), created_at=created_at, approved_at=approved_at, approver_id=approver.id
        )
    create_order(build_line(item), approver_id=None)

    assert get_figures()["approvalTime"] == {"medianHours": 3.5, "orderCount": 3}


def test_on_time_rate_counts_complete_and_overdue_lines(db_session, get_figures, create_order, item):
    on_time_line, late_line, partial_line = (
        build_line(item, qty=2, promised_date=DUE_DATE) for _ in range(3)
    )
    future_line = build_line(item, promised_date=date(2027, 1, 10))
    create_order(on_time_line, late_line, partial_line, future_line)
    create_past_receipt(
        db_session, on_time_line, received_at=datetime.fromisoformat("2026-12-08T23:00-06:00")
    )
    create_past_receipt(db_session, late_line, received_at=datetime.fromisoformat("2026-12-09T08:00-06:00"))
    create_past_receipt(
        db_session, partial_line, received_at=datetime.fromisoformat("2026-12-05T18:00Z"), qty=1
    )

    on_time = get_figures()["onTime"]

    assert (on_time["onTimeCount"], on_time["lineCount"], on_time["rate"]) == (1, 3, 1 / 3)
    assert [(supplier["name"], supplier["rate"]) for supplier in on_time["bySupplier"]] == [
        ("Northfield", 1 / 3)
    ]


def test_supplier_limit_keeps_lowest_on_time_rate(
    db_session, monkeypatch, business_unit, get_figures, create_order, item
):
    monkeypatch.setattr(overview, "LISTED_SUPPLIER_COUNT", 1)
    on_time_order = create_order(*[build_line(item, promised_date=DUE_DATE) for _ in range(2)])
    for line in on_time_order.lines:
        create_past_receipt(db_session, line, received_at=datetime.fromisoformat("2026-12-05T18:00Z"))
    late_item = create_item(db_session, business_unit, supplier=create_supplier(db_session, name="Acme"))
    create_order(build_line(late_item, promised_date=DUE_DATE))

    [supplier] = get_figures()["onTime"]["bySupplier"]

    assert (supplier["name"], supplier["rate"]) == ("Acme", 0)


def test_line_completed_after_due_date_is_late_despite_earlier_receipt(
    db_session, get_figures, create_order, item
):
    [line] = create_order(build_line(item, qty=2, promised_date=DUE_DATE)).lines
    create_past_receipt(db_session, line, received_at=datetime.fromisoformat("2026-12-05T18:00Z"), qty=1)
    create_past_receipt(db_session, line, received_at=datetime.fromisoformat("2026-12-12T18:00Z"), qty=1)

    assert get_figures()["onTime"]["rate"] == 0


def test_postponed_expected_date_does_not_improve_on_time_rate(db_session, get_figures, create_order, item):
    order = create_order(build_line(item, promised_date=DUE_DATE, expected_date=date(2026, 12, 20)))
    create_past_receipt(db_session, order.lines[0], received_at=datetime.fromisoformat("2026-12-19T18:00Z"))

    assert get_figures()["onTime"]["rate"] == 0


@pytest.fixture
def create_closed_line(db_session, approver, create_order, item):
    """Return a function that creates a line of 10 units whose remainder is closed today."""

    def create_closed_line(*, promised_date, received_qty):
        line = build_line(item, qty=10, promised_date=promised_date)
        order = create_order(line)
        if received_qty:
            received_at = datetime.fromisoformat("2026-12-05T18:00Z")
            create_past_receipt(db_session, line, received_at=received_at, qty=received_qty)
        close_line_remainder(
            db_session, order_id=order.id, order_line_id=line.id, user=approver, reason="Not delivered"
        )
        db_session.flush()

    return create_closed_line


@pytest.mark.parametrize("received_qty", [0, 1])
def test_overdue_line_is_late_until_its_remainder_is_closed(
    time_machine, create_client, approver, create_closed_line, received_qty
):
    create_closed_line(promised_date=date(2027, 1, 7), received_qty=received_qty)
    time_machine.move_to("2027-01-20T18:00Z")

    [row] = create_client(approver).get("/reports/figures/on_time").json()["items"]

    assert (row["daysLate"], row["receivedDate"]) == (3, None)


def test_line_closed_by_its_due_date_is_not_rated(get_figures, create_closed_line):
    create_closed_line(promised_date=date(2027, 1, 10), received_qty=1)

    assert get_figures()["onTime"]["lineCount"] == 0


@pytest.fixture
def pacific_user(db_session, business_unit):
    child_unit = create_business_unit(db_session, parent_id=business_unit.id, time_zone="America/Los_Angeles")
    store = create_store(db_session, create_site(db_session, child_unit))
    return create_user(db_session, child_unit, home_store=store)


def test_receipt_date_follows_time_zone_of_order(db_session, admin_client, create_order, item, pacific_user):
    [line] = create_order(build_line(item, promised_date=DUE_DATE), user=pacific_user).lines
    create_past_receipt(db_session, line, received_at=datetime.fromisoformat("2026-12-08T23:00-08:00"))

    [row] = admin_client.get("/reports/figures/on_time").json()["items"]

    assert (row["daysLate"], row["receivedDate"]) == (0, "2026-12-08")


def test_order_is_not_late_before_its_own_midnight(
    time_machine, create_client, admin, create_order, item, pacific_user
):
    create_order(build_line(item, expected_date=date(2027, 1, 10)), user=pacific_user)
    time_machine.move_to("2027-01-11T07:00Z")

    assert create_client(admin).get("/reports/figures/late_orders").json()["items"] == []


def test_late_orders_sum_outstanding_value_of_late_lines(get_figures, create_order, item):
    create_order(
        build_line(item, qty=5, qty_delivered=2, price="10.00", expected_date=date(2027, 1, 9)),
        build_line(item, qty=1, price="7.00", expected_date=date(2027, 1, 5)),
    )
    create_order(build_line(item, expected_date=date(2027, 1, 10)))

    assert get_figures()["lateOrders"] == {"amount": "37.00", "rowCount": 1}


@pytest.mark.usefixtures("level")
def test_stock_value_is_on_hand_at_average_cost(db_session, business_unit, store, get_figures):
    create_stock_level(
        db_session, create_item(db_session, business_unit), store, on_hand=1000, unit_cost="0.035"
    )

    assert get_figures()["stockValue"] == {"amount": "75.00", "rowCount": 2}


@pytest.mark.parametrize(
    ("movements", "expected_amount"),
    [
        ({"2026-01-05T18:00Z": MovementKind.COUNT}, "40.00"),
        ({"2026-12-05T18:00Z": MovementKind.COUNT}, "0.00"),
        ({"2026-01-05T18:00Z": MovementKind.COUNT, "2026-07-20T18:00Z": MovementKind.ISSUE}, "0.00"),
        ({"2026-07-10T18:00Z": MovementKind.ISSUE, "2026-12-05T18:00Z": MovementKind.COUNT}, "40.00"),
    ],
)
def test_stock_is_idle_after_180_days_without_usage(
    get_figures, create_movement, level, movements, expected_amount
):
    for occurred_at, kind in movements.items():
        create_movement(level, -1, occurred_at, kind=kind)

    assert get_figures()["idleStock"]["amount"] == expected_amount


def test_figures_without_rows_have_no_rate(get_figures):
    figures = get_figures()

    assert (figures["approvalTime"]["medianHours"], figures["onTime"]["rate"]) == (None, None)


@pytest.fixture
def two_rows_per_figure(db_session, business_unit, store, approver, item, create_order, create_movement):
    for _ in range(2):
        level = create_stock_level(db_session, create_item(db_session, business_unit), store, on_hand=1)
        create_movement(level, 1, "2026-01-05T18:00Z", kind=MovementKind.COUNT, work_order_no=None)
        create_order(build_stock_line(level, replaced_unit_price=12), approver_id=approver.id)
        create_order(build_line(item, expected_date=DUE_DATE), kind="replenishment", work_order_no=None)


@pytest.mark.usefixtures("two_rows_per_figure")
@pytest.mark.parametrize("figure", ReportFigure)
class TestEveryFigure:
    def test_rows_are_paged(self, approver_client, figure):
        path = f"/reports/figures/{figure}"

        first_page = approver_client.get(path, params={"limit": 1}).json()
        last_page = approver_client.get(path, params={"cursor": first_page["nextCursor"]}).json()

        [first_row], [last_row] = first_page["items"], last_page["items"]
        assert first_row["id"] != last_row["id"]

    def test_rows_export_as_csv(self, approver_client, figure):
        _header, *rows = approver_client.get(f"/reports/figures/{figure}/csv").text.splitlines()

        assert len(rows) == 2

    def test_rows_export_as_pdf(self, approver_client, figure):
        assert "All sites" in extract_text(approver_client.get(f"/reports/figures/{figure}/pdf").content)
