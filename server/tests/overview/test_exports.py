from datetime import date, datetime

import pytest

from partrun.organization.models import Language
from partrun.reports import figure_export
from tests.history_factories import build_line, create_past_receipt
from tests.pdf_text import extract_text


def get_csv_lines(client, path):
    return client.get(path).content.decode("utf-8-sig").splitlines()


def test_overview_csv_has_plain_numbers(approver_client, create_order, item):
    create_order(build_line(item, price="1234.50"))

    lines = get_csv_lines(approver_client, "/reports/overview/csv")

    assert lines[:2] == ["Currency,Section,Name,Value,Unit", "USD,Summary,Parts spend,1234.50,USD"]


@pytest.mark.usefixtures("level")
def test_overview_export_separates_present_figures_from_period(approver_client):
    lines = get_csv_lines(approver_client, "/reports/overview/csv?dateTo=2026-03-31")

    assert "USD,As of today,Stock value,40.00,USD" in lines


def test_overview_pdf_is_in_user_language(approver_client, approver, create_order, item):
    approver.language = Language.CANADIAN_FRENCH
    create_order(build_line(item, price="34.50"))

    text = extract_text(approver_client.get("/reports/overview/pdf").content)

    assert "Dépenses en pièces 34,50" in text


def test_spend_csv_keeps_formula_as_text(approver_client, create_order, item):
    create_order(build_line(item, qty=3, price="0.035", description="=1+1"), ref_order_no="RIV-1")

    lines = get_csv_lines(approver_client, "/reports/figures/spend/csv")

    assert lines == [
        "Date,Work order,Order,Store,SKU,Part,Category,Supplier,Qty,Amount,Currency",
        "2026-12-01,WO-1,RIV-1,North Plant Crib,FLT-1,'=1+1,HVAC,Northfield,3,0.105,USD",
    ]


def test_spend_pdf_totals_filtered_rows(approver_client, create_order, item):
    create_order(build_line(item, price="10.00"), build_line(item, price="8.50"), work_order_no="WO-1")
    create_order(build_line(item, price="99.00"), work_order_no="WO-2")

    response = approver_client.get("/reports/figures/spend/pdf", params={"workOrder": "WO-1"})

    assert "Total (USD) $18.50" in extract_text(response.content)


def test_on_time_pdf_ends_with_rate(approver_client, db_session, create_order, item):
    order = create_order(*[build_line(item, promised_date=date(2026, 12, 8)) for _ in range(4)])
    create_past_receipt(db_session, order.lines[0], received_at=datetime.fromisoformat("2026-12-05T18:00Z"))

    text = extract_text(approver_client.get("/reports/figures/on_time/pdf").content)

    assert text.endswith("Supplier on-time rate 25%")


def test_approval_time_pdf_ends_with_median(approver_client, approver, create_order, item):
    created_at = datetime.fromisoformat("2026-12-01T08:00Z")
    create_order(
        build_line(item), created_at=created_at, approved_at="2026-12-01T10:30Z", approver_id=approver.id
    )

    text = extract_text(approver_client.get("/reports/figures/approval_time/pdf").content)

    assert text.endswith("Median approval time 2.5 h")


def test_pdf_without_rows_says_so(approver_client):
    assert "No data" in extract_text(approver_client.get("/reports/figures/savings/pdf").content)


def test_export_past_row_limit_is_refused(approver_client, monkeypatch, create_order, item):
    monkeypatch.setattr(figure_export, "MAX_SPREADSHEET_ROW_COUNT", 1)
    create_order(build_line(item), build_line(item))

    error = approver_client.get("/reports/figures/spend/csv").json()

    assert (error["code"], error["details"]) == ("figure_export_too_large", {"maxRowCount": 1})
