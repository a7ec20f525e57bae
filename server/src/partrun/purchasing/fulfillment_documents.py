"""Parsing of ConfirmationRequest and ShipNoticeRequest."""

from dataclasses import dataclass
from datetime import date

from partrun.punchout.cxml.cart import parse_number
from partrun.punchout.cxml.reading import Element, get_text, require_element
from partrun.punchout.errors import MalformedDocumentError

MAX_TEXT_LENGTH = 500


@dataclass(frozen=True)
class OrderReference:
    payload_id: str
    po_number: str


@dataclass(frozen=True)
class ConfirmedQuantity:
    status_type: str
    qty: int
    delivery_date: date | None
    comments: str


@dataclass(frozen=True)
class Confirmation:
    reference: OrderReference
    confirmation_type: str
    comments: str
    quantities_by_line_no: dict[int, list[ConfirmedQuantity]]


@dataclass(frozen=True)
class ShipNoticePortion:
    reference: OrderReference
    # (line number, qty) pairs. None are listed when the whole purchase order shipped.
    line_quantities: list[tuple[int, int]]


@dataclass(frozen=True)
class ShipNotice:
    shipment_no: str
    operation: str
    delivery_date: date | None
    carrier: str | None
    tracking_number: str | None
    portions: list[ShipNoticePortion]


def _get_bounded_text(parent: Element, path: str) -> str:
    return get_text(parent, path)[:MAX_TEXT_LENGTH]


def require_identifier(element: Element, name: str) -> str:
    value = element.get(name, "").strip()
    if not 0 < len(value) <= MAX_TEXT_LENGTH:
        raise MalformedDocumentError(f"{element.tag!s}/@{name} must have 1 to {MAX_TEXT_LENGTH} characters")
    return value


def _parse_integer(element: Element, name: str) -> int:
    field_name = f"Line {element.sourceline}: {element.tag!s}/@{name}"
    number = parse_number(element.get(name, ""), field_name=field_name)
    if number != int(number):
        raise MalformedDocumentError(f"{field_name}={number} is not a whole number")
    return int(number)


def _parse_delivery_date(element: Element) -> date | None:
    """Return the date as written. Converting a supplier's midnight to another zone would change the day."""
    value = element.get("deliveryDate", "").strip()[: len("yyyy-mm-dd")]
    try:
        return date.fromisoformat(value) if value else None
    except ValueError:
        raise MalformedDocumentError(f"deliveryDate={value!r} is not an ISO 8601 date") from None


def _parse_reference(parent: Element) -> OrderReference:
    reference = require_element(parent, "OrderReference")
    return OrderReference(
        payload_id=reference.xpath("normalize-space(DocumentReference/@payloadID)"),
        po_number=reference.get("orderID", "").strip(),
    )


def _parse_confirmed_quantity(status: Element) -> ConfirmedQuantity:
    return ConfirmedQuantity(
        status_type=require_identifier(status, "type"),
        qty=_parse_integer(status, "quantity"),
        delivery_date=_parse_delivery_date(status),
        comments=_get_bounded_text(status, "Comments"),
    )


def parse_confirmation(request: Element) -> Confirmation:
    header = require_element(request, "ConfirmationHeader")
    quantities_by_line_no: dict[int, list[ConfirmedQuantity]] = {}
    for item in request.findall("ConfirmationItem"):
        quantities = quantities_by_line_no.setdefault(_parse_integer(item, "lineNumber"), [])
        quantities.extend(map(_parse_confirmed_quantity, item.findall("ConfirmationStatus")))
    return Confirmation(
        reference=_parse_reference(request),
        confirmation_type=require_identifier(header, "type"),
        comments=_get_bounded_text(header, "Comments"),
        quantities_by_line_no=quantities_by_line_no,
    )


def _parse_portion(portion: Element) -> ShipNoticePortion:
    line_quantities = [
        (_parse_integer(item, "lineNumber"), _parse_integer(item, "quantity"))
        for item in portion.findall("ShipNoticeItem")
    ]
    return ShipNoticePortion(_parse_reference(portion), line_quantities)


def parse_ship_notice(request: Element) -> ShipNotice:
    header = require_element(request, "ShipNoticeHeader")
    carrier_name = _get_bounded_text(request, "ShipControl/CarrierIdentifier[@domain='companyName']")
    return ShipNotice(
        shipment_no=require_identifier(header, "shipmentID"),
        operation=header.get("operation", "new"),
        delivery_date=_parse_delivery_date(header),
        carrier=carrier_name or _get_bounded_text(request, "ShipControl/CarrierIdentifier") or None,
        tracking_number=_get_bounded_text(request, "ShipControl/ShipmentIdentifier") or None,
        portions=[_parse_portion(portion) for portion in request.findall("ShipNoticePortion")],
    )
