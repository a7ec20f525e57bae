from partrun.organization.models import Language
from partrun.reports import figure_export
from tests.history_factories import build_line
from tests.pdf_text import extract_text


def get_csv_lines(client, path):
    return client.get(path).content.decode("utf-8-sig").splitlines()


def test_overview_csv_has_plain_numbers(approver_client, create_order, item):
    create_order(build_line(item, price="1234.50"))

    lines = get_csv_lines(approver_client, "/reports/overview/csv")

    assert lines[:2] == ["Currency,Section,Name,Value,Unit", "USD,Summary,Parts spend,1234.50,USD"]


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


def test_export_past_row_limit_is_refused(approver_client, monkeypatch, create_order, item):
    monkeypatch.setattr(figure_export, "MAX_SPREADSHEET_ROW_COUNT", 1)
    create_order(build_line(item), build_line(item))

    error = approver_client.get("/reports/figures/spend/csv").json()

    assert (error["code"], error["details"]) == ("figure_export_too_large", {"maxRowCount": 1})
