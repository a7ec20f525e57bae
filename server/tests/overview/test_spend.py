import pytest

from partrun.orders.enums import OrderKind, OrderStatus
from partrun.stock.models import MovementKind
from tests.factories import (
    create_business_unit,
    create_item,
    create_site,
    create_store,
    create_supplier,
    create_user,
)
from tests.history_factories import build_line, build_stock_line, create_past_reversal


def get_amounts(groups):
    return [(group["name"], group["amount"]) for group in groups]


@pytest.fixture
def canadian_user(db_session, business_unit):
    canadian_unit = create_business_unit(db_session, parent_id=business_unit.id, currency="CAD")
    store = create_store(db_session, create_site(db_session, canadian_unit))
    return create_user(db_session, canadian_unit, home_store=store)


def test_part_bought_for_stock_and_issued_is_counted_once(get_figures, create_order, create_movement, level):
    create_order(
        build_line(level.item, qty=10, price="4.00"), kind=OrderKind.REPLENISHMENT, work_order_no=None
    )
    create_movement(level, -10)

    assert get_figures()["spend"]["total"] == "40.00"


def test_received_inventory_line_is_counted_once(get_figures, create_order, create_movement, level):
    order = create_order(build_stock_line(level, qty=3, price="4.00"))
    create_movement(level, -3, order_line_id=order.lines[0].id)

    assert get_figures()["spend"]["total"] == "12.00"


@pytest.mark.parametrize(
    "status", [OrderStatus.PENDING_APPROVAL, OrderStatus.REJECTED, OrderStatus.CANCELLED]
)
def test_unapproved_order_is_not_spend(get_figures, create_order, item, status):
    create_order(build_line(item), status=status, approved_at=None)

    assert get_figures()["spend"]["total"] == "0.00"


def test_closed_remainder_is_not_spend(get_figures, create_order, item):
    create_order(build_line(item, qty=5, qty_closed=2, price="10.00"))

    assert get_figures()["spend"]["total"] == "30.00"


def test_return_credits_spend(get_figures, create_movement, level):
    create_movement(level, -5)
    create_movement(level, 2, kind=MovementKind.RETURN)

    assert get_figures()["spend"]["total"] == "12.00"


def test_reversed_issue_is_not_spend(db_session, technician, get_figures, create_movement, level):
    create_past_reversal(db_session, level, technician, create_movement(level, -5))

    assert get_figures()["spend"]["total"] == "0.00"


def test_total_is_rounded_once(get_figures, create_order, item):
    create_order(build_line(item, price="0.035"), approved_at="2026-11-05T18:00Z")
    create_order(build_line(item, price="0.035"), approved_at="2026-12-05T18:00Z")

    assert get_figures()["spend"]["total"] == "0.07"


def test_months_follow_business_unit_time_zone(get_figures, create_order, item):
    create_order(build_line(item, price="10.00"), approved_at="2026-11-30T23:30-06:00")
    create_order(build_line(item, price="25.00"), approved_at="2026-12-01T00:30-06:00")

    months = get_figures(dateFrom="2026-11-01")["spend"]["byMonth"]

    assert get_amounts(months) == [("2026-11", "10.00"), ("2026-12", "25.00"), ("2027-01", "0.00")]


def test_previous_total_covers_same_number_of_days(get_figures, create_order, item):
    create_order(build_line(item, price="1.00"), approved_at="2026-11-30T18:00Z")
    create_order(build_line(item, price="20.00"), approved_at="2026-12-01T18:00Z")
    create_order(build_line(item, price="300.00"), approved_at="2026-12-11T18:00Z")

    spend = get_figures(dateFrom="2026-12-11", dateTo="2026-12-20")["spend"]

    assert (spend["total"], spend["previousTotal"]) == ("300.00", "20.00")


def test_spend_is_grouped_by_each_dimension(
    db_session, business_unit, get_figures, create_order, create_movement, level
):
    valve = create_item(db_session, business_unit, category="Plumbing")
    create_order(build_line(level.item, price="30.00"), build_line(valve, price="5.00"), work_order_no="WO-1")
    create_movement(level, -2, work_order_no="WO-2")

    spend = get_figures()["spend"]

    assert get_amounts(spend["byCategory"]["groups"]) == [("HVAC", "38.00"), ("Plumbing", "5.00")]
    assert get_amounts(spend["bySupplier"]["groups"]) == [("Northfield", "38.00"), ("", "5.00")]
    assert get_amounts(spend["byWorkOrder"]["groups"]) == [("WO-1", "35.00"), ("WO-2", "8.00")]


def test_item_bought_from_two_suppliers_counts_toward_each(db_session, get_figures, create_order, item):
    other_line = build_line(item, price="5.00")
    other_line.supplier_id = create_supplier(db_session, name="Acme").id
    create_order(build_line(item, price="30.00"), other_line)

    groups = get_figures()["spend"]["bySupplier"]["groups"]

    assert get_amounts(groups) == [("Northfield", "30.00"), ("Acme", "5.00")]


def test_groups_after_the_fifth_are_summed_as_other(get_figures, create_order, item):
    for price in range(1, 8):
        create_order(build_line(item, price=price), work_order_no=f"WO-{price}")

    assert get_figures()["spend"]["byWorkOrder"]["otherAmount"] == "3.00"


def test_spend_groups_are_paged_by_descending_amount(approver_client, create_order, item):
    for price in (2, 3, 1):
        create_order(build_line(item, price=price), work_order_no=f"WO-{price}")

    first_page = approver_client.get("/reports/spend/work_order", params={"limit": 2}).json()
    last_page = approver_client.get(
        "/reports/spend/work_order", params={"cursor": first_page["nextCursor"]}
    ).json()

    assert get_amounts(first_page["items"]) == [("WO-3", "3.00"), ("WO-2", "2.00")]
    assert get_amounts(last_page["items"]) == [("WO-1", "1.00")]


def test_group_key_opens_its_rows(
    approver_client, db_session, business_unit, get_figures, create_order, item
):
    create_order(
        build_line(item, price="30.00"), build_line(create_item(db_session, business_unit), price="5.00")
    )

    pages = [
        approver_client.get("/reports/figures/spend", params={"supplier": group["key"]}).json()
        for group in get_figures()["spend"]["bySupplier"]["groups"]
    ]

    assert [[row["amount"] for row in page["items"]] for page in pages] == [["30.00"], ["5.00"]]


def test_site_filter_excludes_other_sites(db_session, business_unit, site, get_figures, create_order, item):
    create_order(build_line(item, price="10.00"))
    create_order(
        build_line(item, price="99.00"),
        store=create_store(db_session, create_site(db_session, business_unit)),
    )

    assert get_figures(siteId=str(site.id))["spend"]["total"] == "10.00"


def test_report_over_two_currencies_has_two_totals(admin_client, create_order, item, canadian_user):
    create_order(build_line(item, price="10.00"))
    create_order(build_line(item, price="25.00"), user=canadian_user)

    currencies = admin_client.get("/reports/overview").json()["currencies"]

    totals = [(figures["currency"], figures["spend"]["total"]) for figures in currencies]
    assert totals == [("USD", "10.00"), ("CAD", "25.00")]


def test_approver_cannot_report_on_site_of_child_business_unit(approver_client, canadian_user):
    response = approver_client.get("/reports/overview", params={"siteId": canadian_user.home_store.site_id})

    assert response.status_code == 404


@pytest.mark.usefixtures("canadian_user")
def test_approver_cannot_report_in_currency_of_child_business_unit(approver_client):
    assert approver_client.get("/reports/figures/spend", params={"currency": "CAD"}).status_code == 404


@pytest.mark.usefixtures("canadian_user")
def test_approver_site_list_excludes_child_business_unit(approver_client, site):
    sites = approver_client.get("/reports/overview/sites").json()["items"]

    assert [row["id"] for row in sites] == [str(site.id)]


def test_technician_cannot_open_overview(technician_client):
    assert technician_client.get("/reports/overview").status_code == 403


@pytest.mark.parametrize("date_from", ["2027-01-11", "2024-01-31"])
def test_reversed_or_long_period_is_refused(approver_client, date_from):
    response = approver_client.get("/reports/overview", params={"dateFrom": date_from})

    assert response.json()["code"] == "invalid_report_period"
