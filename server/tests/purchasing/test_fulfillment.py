from datetime import date, datetime, timedelta
from functools import partial

import pytest
from lxml import etree

from dev.mock_supplier.connection import SUPPLIER_CREDENTIALS, build_cxml_connection
from dev.mock_supplier.documents import serialize_fulfillment_request
from partrun.punchout.cxml.responses import parse_response
from tests.factories import create_supplier
from tests.order_requests import post_receipt, submit_order
from tests.supplier_documents import (
    SAMPLES_DIRECTORY,
    get_preselected_lines,
    list_dtd_errors,
    requires_samples,
)

SHARED_SECRET = SUPPLIER_CREDENTIALS.shared_secret.encode()


def build_reference(order):
    po_number = order["purchaseOrders"][0]["poNumber"]
    return f'<OrderReference orderID="{po_number}"><DocumentReference payloadID=""/></OrderReference>'


def build_confirmation_item(line_no=1, *, status_type="accept", qty=10, delivery_date="2099-03-01"):
    status = f'<ConfirmationStatus type="{status_type}" quantity="{qty}" deliveryDate="{delivery_date}"/>'
    return f'<ConfirmationItem lineNumber="{line_no}">{status}</ConfirmationItem>'


def build_confirmation(order, *items, header_type="detail"):
    content = f'<ConfirmationHeader type="{header_type}"/>{build_reference(order)}{"".join(items)}'
    return serialize_fulfillment_request(
        etree.fromstring(f"<ConfirmationRequest>{content}</ConfirmationRequest>")
    )


def build_ship_notice(*orders, operation="new", shipment_no="S1", qty=None):
    item = f'<ShipNoticeItem lineNumber="1" quantity="{qty}"/>' if qty else ""
    header = (
        f'<ShipNoticeHeader shipmentID="{shipment_no}" operation="{operation}" deliveryDate="2099-02-01"/>'
    )
    portions = "".join(
        f"<ShipNoticePortion>{build_reference(order)}{item}</ShipNoticePortion>" for order in orders
    )
    return serialize_fulfillment_request(
        etree.fromstring(f"<ShipNoticeRequest>{header}{portions}</ShipNoticeRequest>")
    )


@pytest.fixture
def order(create_approved_order, cxml_supplier):
    return create_approved_order(cxml_supplier, cxml_supplier, lead_time_days=5)


@pytest.fixture
def post_document(anonymous_client, cxml_supplier):
    def post_document(document, supplier=cxml_supplier):
        response = anonymous_client.post(f"/suppliers/{supplier.id}/cxml", content=document)
        return parse_response(response.content).status_code

    return post_document


@pytest.fixture
def get_line_values(reload_order):
    return lambda order, field_name: [line[field_name] for line in reload_order(order)["lines"]]


def test_order_goes_from_punchout_through_ship_notice_to_delivery(
    check_out_cart, technician_client, approver_client, shop_client, send_due_purchase_orders, store
):
    order = submit_order(technician_client, store, get_preselected_lines(check_out_cart({"2P350": 2})))
    approver_client.post(f"/orders/{order['id']}/approve")
    send_due_purchase_orders()
    shop_client.post(f"/orders/{order['refOrderNo']}-1/confirmation")
    shop_client.post(f"/orders/{order['refOrderNo']}-1/ship-notice")

    order = post_receipt(technician_client, order, [2]).json()

    [shipment] = order["lines"][0]["shipments"]
    assert (shipment["qty"], shipment["carrier"], shipment["trackingNumber"]) == (
        2,
        "UPS",
        "1Z999AA10123456784",
    )
    assert [event["action"] for event in order["events"]] == [
        "submit",
        "approve",
        "mark_ordered",
        "receive_all",
    ]


def test_expected_date_comes_from_lead_time(order, business_unit):
    approval_date = business_unit.get_local_date(datetime.fromisoformat(order["approvedAt"]))

    assert date.fromisoformat(order["expectedDate"]) == approval_date + timedelta(days=5)


def test_backorder_changes_only_listed_line(post_document, get_line_values, order):
    post_document(build_confirmation(order, build_confirmation_item(status_type="backordered", qty=4)))

    assert get_line_values(order, "qtyOnBackorder") == [4, 0]
    assert get_line_values(order, "expectedDate") == ["2099-03-01", order["expectedDate"]]


def test_shipped_quantity_is_no_longer_backordered(post_document, get_line_values, order):
    post_document(build_confirmation(order, header_type="backordered"))

    post_document(build_ship_notice(order, qty=7))

    assert get_line_values(order, "qtyOnBackorder") == [3, 10]


def test_reject_covers_whole_order(post_document, get_line_values, order):
    post_document(build_confirmation(order, header_type="reject"))

    assert get_line_values(order, "qtyRejected") == [10, 10]


@pytest.mark.parametrize(
    ("build_document", "kind"),
    [
        (partial(build_confirmation, header_type="reject"), "supplier_rejected"),
        (build_ship_notice, "order_shipped"),
    ],
)
def test_requester_is_notified(post_document, technician_client, order, build_document, kind):
    post_document(build_document(order))

    assert technician_client.get("/inbox").json()["items"][0]["payload"]["kind"] == kind


def test_delay_does_not_change_promised_date(post_document, get_line_values, order):
    post_document(build_confirmation(order, build_confirmation_item(delivery_date="2099-03-01")))

    post_document(build_confirmation(order, build_confirmation_item(delivery_date="2099-04-01")))

    assert get_line_values(order, "promisedDate")[0] == "2099-03-01"


def test_repeated_document_does_not_overwrite_later_one(post_document, get_line_values, order):
    first_document = build_confirmation(order, build_confirmation_item(delivery_date="2099-03-01"))
    post_document(first_document)
    post_document(build_confirmation(order, build_confirmation_item(delivery_date="2099-04-01")))

    assert post_document(first_document) == 200
    assert get_line_values(order, "expectedDate")[0] == "2099-04-01"


def test_line_past_expected_date_is_late(post_document, get_line_values, technician_client, order):
    post_document(build_confirmation(order, build_confirmation_item(delivery_date="2020-01-01")))

    assert get_line_values(order, "isLate") == [True, False]
    assert technician_client.get("/orders").json()["items"][0]["isLate"]


def test_confirmation_ends_retries_of_unacknowledged_order(post_document, reload_order, order):
    post_document(build_confirmation(order, header_type="accept"))

    assert reload_order(order)["purchaseOrders"][0]["status"] == "sent"


def test_ship_notice_covers_several_orders(
    post_document, get_line_values, create_approved_order, cxml_supplier, order
):
    second_order = create_approved_order(cxml_supplier)

    post_document(build_ship_notice(order, second_order))

    assert get_line_values(order, "qtyShipped") + get_line_values(second_order, "qtyShipped") == [10, 10, 10]


def test_ship_notice_delivers_nothing(post_document, reload_order, order):
    post_document(build_ship_notice(order))

    assert (reload_order(order)["status"], reload_order(order)["qtyDelivered"]) == ("ordered", 0)


@pytest.mark.parametrize(
    ("operation", "shipment_no", "expected_qty"), [("new", "S2", 7), ("update", "S1", 3), ("delete", "S1", 0)]
)
def test_second_ship_notice_adds_replaces_or_withdraws(
    post_document, get_line_values, order, operation, shipment_no, expected_qty
):
    post_document(build_ship_notice(order, qty=4))

    post_document(build_ship_notice(order, qty=3, operation=operation, shipment_no=shipment_no))

    assert get_line_values(order, "qtyShipped") == [expected_qty, 0]


def test_wrong_secret_changes_nothing(post_document, get_line_values, order):
    assert post_document(build_ship_notice(order).replace(SHARED_SECRET, b"wrong")) == 401
    assert get_line_values(order, "qtyShipped") == [0, 0]


def test_repeated_authentication_failures_are_limited(post_document, order):
    document = build_ship_notice(order).replace(SHARED_SECRET, b"wrong")

    assert [post_document(document) for _ in range(21)][-2:] == [401, 503]


def test_supplier_cannot_update_order_of_another_supplier(post_document, db_session, settings, order):
    other_supplier = create_supplier(db_session, **build_cxml_connection(settings))

    assert post_document(build_ship_notice(order), other_supplier) == 400


def test_unknown_order_rolls_back_whole_document(post_document, get_line_values, order):
    unknown_order = {"purchaseOrders": [{"poNumber": "UNKNOWN"}]}

    assert post_document(build_ship_notice(order, unknown_order)) == 400
    assert get_line_values(order, "qtyShipped") == [0, 0]


@requires_samples
@pytest.mark.parametrize(
    ("file_name", "field_name", "expected"),
    [
        ("confirmation-accept.xml", "supplierNote", ["Look's great"] * 5),
        ("confirmation-reject.xml", "qtyRejected", [10] * 5),
        ("confirmation-detail.xml", "qtyRejected", [3, 0, 0, 0, 0]),
        ("confirmation-detail.xml", "expectedDate", ["2000-10-18", None, None, "2000-11-18", "2000-10-18"]),
        ("ship-notice-cxml-spec.xml", "qtyShipped", [10] * 5),
    ],
)
def test_sample_is_applied(
    post_document, get_line_values, create_approved_order, cxml_supplier, file_name, field_name, expected
):
    order = create_approved_order(*[cxml_supplier] * 5)
    sample = (SAMPLES_DIRECTORY / "fulfillment" / file_name).read_bytes()

    post_document(
        sample.replace(b"coyote", SHARED_SECRET).replace(b"DO1234", f"{order['refOrderNo']}-1".encode())
    )

    assert get_line_values(order, field_name) == expected


@requires_samples
def test_response_is_valid(anonymous_client, cxml_supplier):
    assert (
        list_dtd_errors(anonymous_client.post(f"/suppliers/{cxml_supplier.id}/cxml", content=b"<").content)
        == []
    )
