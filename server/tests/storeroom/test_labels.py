import pypdfium2
import pytest
import zxingcpp

from partrun.storeroom import labels
from partrun.storeroom.schemas import LabelSheetFormat
from tests.factories import create_item, create_stock_level
from tests.pdf_text import extract_page_texts, extract_text
from tests.responses import get_error
from tests.storeroom.stock_requests import get_body

PRINTER_SCALE = 200 / 72


@pytest.fixture
def second_level(db_session, business_unit, store):
    item = create_item(db_session, business_unit, name='Filtre <b> 3/4"', sku="FLT-É1")
    return create_stock_level(db_session, item, store, bin="B-02")


def get_labels(client, store, **params):
    return client.get(f"/stores/{store.id}/labels", params=params)


@pytest.mark.parametrize("sheet_format", LabelSheetFormat)
def test_rendered_label_decodes_to_its_item(technician_client, store, item, stock_level, sheet_format):
    content = get_labels(technician_client, store, sheetFormat=sheet_format.value).content
    with pypdfium2.PdfDocument(content) as document:
        [barcode] = zxingcpp.read_barcodes(document[0].render(scale=PRINTER_SCALE).to_pil())

    response = technician_client.get("/items/lookup", params={"code": barcode.text})

    assert get_body(response)["id"] == str(item.id)


def test_label_shows_bin_name_and_sku_as_text(technician_client, store, stock_level, second_level):
    content = get_labels(technician_client, store, itemId=str(second_level.item_id)).content

    assert extract_text(content).splitlines() == ["B-02", 'Filtre <b> 3/4"', "FLT-É1"]


def test_labels_continue_on_a_new_sheet_after_skipped_positions(
    technician_client, store, stock_level, second_level
):
    content = get_labels(technician_client, store, skipCount=29).content

    assert [text.splitlines()[0] for text in extract_page_texts(content)] == ["A-01-3", "B-02"]


def test_empty_selection_is_refused(technician_client, store, stock_level):
    assert get_error(get_labels(technician_client, store, binFrom="Z")) == (409, "bin_range_empty")


def test_selection_above_the_limit_is_refused(
    technician_client, store, stock_level, second_level, monkeypatch
):
    monkeypatch.setattr(labels, "MAX_LABEL_COUNT", 1)

    assert get_error(get_labels(technician_client, store)) == (422, "too_many_labels")


def test_label_marks_characters_that_the_font_lacks(technician_client, db_session, business_unit, store):
    item = create_item(db_session, business_unit, name="滤芯 20x25", sku="滤-1")
    create_stock_level(db_session, item, store, bin="東-02")

    content = get_labels(technician_client, store, itemId=str(item.id)).content

    assert extract_text(content).splitlines() == ["\ufffd-02", "\ufffd\ufffd 20x25", "\ufffd-1"]
