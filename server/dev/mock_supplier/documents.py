"""The documents that the mock supplier sends to Partrun."""

from base64 import b64encode
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus
from uuid import uuid4

from lxml.builder import E

from dev.mock_supplier.connection import SUPPLIER_CREDENTIALS
from dev.mock_supplier.products import CURRENCY, CXML_SHOP, OCI_SHOP, Product
from partrun.core.models import get_current_time
from partrun.punchout.cxml.reading import Element, get_text, require_element
from partrun.punchout.cxml.writing import (
    build_header,
    build_money,
    build_text,
    format_timestamp,
    serialize_document,
)

CARRIER = "UPS"
TRACKING_NUMBER = "1Z999AA10123456784"


@dataclass(frozen=True)
class ReceivedLine:
    line_no: str
    qty: str
    unit_code: str
    description: str


@dataclass
class ReceivedOrder:
    po_number: str
    payload_id: str
    inbound_url: str
    total: str
    lines: list[ReceivedLine]
    history: list[str] = field(default_factory=list)


def parse_order(root: Element) -> ReceivedOrder:
    header = require_element(root, "Request/OrderRequest/OrderRequestHeader")
    return ReceivedOrder(
        po_number=header.attrib["orderID"],
        payload_id=root.attrib["payloadID"],
        inbound_url=get_text(header, "Followup/URL"),
        total=get_text(header, "Total/Money"),
        lines=[
            ReceivedLine(
                line_no=item.attrib["lineNumber"],
                qty=item.attrib["quantity"],
                unit_code=get_text(item, "ItemDetail/UnitOfMeasure"),
                description=get_text(item, "ItemDetail/Description"),
            )
            for item in root.iter("ItemOut")
        ],
    )


def _serialize_document(*children: Element, dtd_name: str = "cXML.dtd") -> bytes:
    payload_id = f"{uuid4()}@northfield.example.com"
    return serialize_document(
        *children, payload_id=payload_id, timestamp=get_current_time(), dtd_name=dtd_name
    )


def _format_future_time(days: int) -> str:
    return format_timestamp(get_current_time() + timedelta(days=days))


def build_response(status: HTTPStatus, *children: Element) -> bytes:
    return _serialize_document(E.Response(E.Status(code=str(status.value), text=status.phrase), *children))


def _build_cart_item(product: Product, qty: int) -> Element:
    item_id = E.ItemID(E.SupplierPartID(product.part_no), E.SupplierPartAuxiliaryID(f"Q-{product.part_no}"))
    if product.buyer_part_no:
        item_id.append(E.BuyerPartID(product.buyer_part_no))
    detail = E.ItemDetail(
        build_money("UnitPrice", product.price, CURRENCY),
        build_text("Description", product.name, language="en"),
        E.UnitOfMeasure(product.unit_code),
        E.Classification("40000000", domain="UNSPSC"),
        E.LeadTime(str(CXML_SHOP.lead_time_days)),
    )
    return E.ItemIn(item_id, detail, quantity=str(qty))


def build_cxml_cart_form(quantities: Mapping[Product, int], *, buyer_cookie: str) -> dict[str, str]:
    total = sum(product.price * qty for product, qty in quantities.items())
    message = E.PunchOutOrderMessage(
        E.BuyerCookie(buyer_cookie),
        E.PunchOutOrderMessageHeader(
            E.Total(E.Money(str(total), currency=CURRENCY)), operationAllowed="create"
        ),
        *(_build_cart_item(product, qty) for product, qty in quantities.items()),
    )
    document = _serialize_document(build_header(SUPPLIER_CREDENTIALS), E.Message(message))
    return {"cxml-base64": b64encode(document).decode()}


def build_oci_cart_form(quantities: Mapping[Product, int]) -> dict[str, str]:
    form = {}
    for index, (product, qty) in enumerate(quantities.items(), start=1):
        values = {
            "DESCRIPTION": product.name,
            "QUANTITY": qty,
            "UNIT": product.unit_code,
            "PRICE": product.price,
            "CURRENCY": CURRENCY,
            "LEADTIME": OCI_SHOP.lead_time_days,
            "VENDORMAT": product.part_no,
            "MATNR": product.buyer_part_no,
        }
        form.update({f"NEW_ITEM-{name}[{index}]": str(value) for name, value in values.items()})
    return form


def _build_reference(order: ReceivedOrder) -> Element:
    return E.OrderReference(E.DocumentReference(payloadID=order.payload_id), orderID=order.po_number)


def serialize_fulfillment_request(request: Element) -> bytes:
    return _serialize_document(build_header(SUPPLIER_CREDENTIALS), E.Request(request), dtd_name="Fulfill.dtd")


def build_confirmation(order: ReceivedOrder, *, status_type: str, delivery_days: int) -> bytes:
    request = E.ConfirmationRequest(
        E.ConfirmationHeader(type="detail", noticeDate=_format_future_time(0)), _build_reference(order)
    )
    for line in order.lines:
        status = E.ConfirmationStatus(
            E.UnitOfMeasure(line.unit_code),
            quantity=line.qty,
            type=status_type,
            deliveryDate=_format_future_time(delivery_days),
        )
        request.append(
            E.ConfirmationItem(
                E.UnitOfMeasure(line.unit_code), status, quantity=line.qty, lineNumber=line.line_no
            )
        )
    return serialize_fulfillment_request(request)


def build_ship_notice(order: ReceivedOrder) -> bytes:
    request = E.ShipNoticeRequest(
        E.ShipNoticeHeader(
            shipmentID=f"S-{order.po_number}",
            noticeDate=_format_future_time(0),
            deliveryDate=_format_future_time(2),
        ),
        E.ShipControl(
            E.CarrierIdentifier(CARRIER, domain="companyName"), E.ShipmentIdentifier(TRACKING_NUMBER)
        ),
        E.ShipNoticePortion(_build_reference(order)),
    )
    return serialize_fulfillment_request(request)
