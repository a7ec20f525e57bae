import pytest
from lxml import etree

from tests.order_requests import build_catalog_line, submit_order
from tests.pdf_text import extract_text
from tests.supplier_documents import get_preselected_lines, list_dtd_errors, requires_samples


def download_pdf_text(client, order):
    return extract_text(client.get(f"/purchase-orders/{order['purchaseOrders'][0]['id']}/pdf").content)


def close_first_line(client, order):
    path = f"/orders/{order['id']}/lines/{order['lines'][0]['id']}/close"
    client.post(path, json={"reason": "Discontinued"}).raise_for_status()


def test_email_has_pdf_of_only_that_supplier_lines(
    create_approved_order, send_due_purchase_orders, cxml_supplier, oci_supplier, smtp_server
):
    create_approved_order(oci_supplier, cxml_supplier, name="Tape <b>& reel")

    send_due_purchase_orders()

    [attachment] = smtp_server.messages[0].iter_attachments()
    assert extract_text(attachment.get_content()).count("Tape <b>& reel") == 1


def test_message_id_derives_from_purchase_order_id(
    create_approved_order, send_due_purchase_orders, oci_supplier, smtp_server
):
    order = create_approved_order(oci_supplier)

    send_due_purchase_orders()

    assert smtp_server.messages[0]["Message-ID"] == f"<{order['purchaseOrders'][0]['id']}@example.com>"


def test_pdf_can_be_downloaded(technician_client, failed_order):
    assert failed_order["purchaseOrders"][0]["poNumber"] in download_pdf_text(technician_client, failed_order)


def test_closing_a_remainder_does_not_change_a_sent_purchase_order(
    create_approved_order, send_due_purchase_orders, approver_client, cxml_supplier
):
    order = create_approved_order(cxml_supplier)
    send_due_purchase_orders()
    sent_text = download_pdf_text(approver_client, order)

    close_first_line(approver_client, order)

    assert download_pdf_text(approver_client, order) == sent_text


def test_line_closed_before_sending_is_not_ordered(
    create_approved_order, send_due_purchase_orders, approver_client, cxml_supplier, supplier_state
):
    close_first_line(approver_client, create_approved_order(cxml_supplier, cxml_supplier))

    send_due_purchase_orders()

    [document] = supplier_state.received_documents
    assert etree.fromstring(document).xpath("//ItemOut/@lineNumber") == ["2"]


@pytest.fixture
def order_request(
    check_out_cart,
    technician_client,
    approver_client,
    send_due_purchase_orders,
    filter_item,
    store,
    supplier_state,
):
    """The OrderRequest for one punchout line and one catalog line."""
    lines = [*get_preselected_lines(check_out_cart({"2P350": 1})), build_catalog_line(filter_item)]
    order = submit_order(technician_client, store, lines, neededBy="2099-01-01")
    approver_client.post(f"/orders/{order['id']}/approve")
    send_due_purchase_orders()
    return supplier_state.received_documents[-1]


def test_order_request_returns_auxiliary_id(order_request):
    assert etree.fromstring(order_request).xpath("//SupplierPartAuxiliaryID/text()") == ["Q-2P350"]


def test_empty_billing_address_is_omitted(order_request):
    assert [element.tag for element in etree.fromstring(order_request).find(".//BillTo/Address")] == ["Name"]


@requires_samples
def test_order_request_is_valid(order_request):
    assert list_dtd_errors(order_request) == []
