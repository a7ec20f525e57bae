"""Parsing of a PunchOutOrderMessage."""

import re
from base64 import b64decode
from decimal import Decimal

from partrun.punchout.cart import (
    DEFAULT_UNIT_CODE,
    FormFields,
    SupplierCart,
    SupplierCartLine,
    create_cart_line,
    normalize_text,
    parse_decimal,
    parse_lead_time,
    parse_positive_decimal,
    require_byte_count,
    require_line_count,
)
from partrun.punchout.cxml.reading import Element, get_text, parse_document, require_element
from partrun.punchout.errors import MalformedDocumentError

GROUPED_NUMBER_PATTERN = re.compile(r"[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]*)?")


def parse_number(text: str, *, field_name: str) -> Decimal:
    """Accept a comma only as a thousands separator, so that "12,50" is refused and not read as 1250."""
    number = text.strip().removeprefix("$").lstrip()
    if GROUPED_NUMBER_PATTERN.fullmatch(number):
        number = number.replace(",", "")
    return parse_decimal(number, field_name=field_name)


def _apply_price_basis(price: Decimal, detail: Element) -> Decimal:
    basis = detail.find("PriceBasisQuantity")
    if basis is None:
        return price
    basis_qty = parse_positive_decimal(basis.get("quantity", ""), field_name="PriceBasisQuantity/@quantity")
    factor = parse_positive_decimal(basis.get("conversionFactor", "1"), field_name="conversionFactor")
    return price * factor / basis_qty


def _parse_line(item: Element) -> SupplierCartLine:
    detail = require_element(item, "ItemDetail")
    money = require_element(detail, "UnitPrice/Money")
    literal_price = parse_number(money.text or "", field_name=f"Line {money.sourceline}: Money")
    short_name = get_text(detail, "Description/ShortName")
    long_text = normalize_text("".join(detail.xpath("Description[1]//text()[not(parent::ShortName)]")))
    classification = detail.find("Classification")
    return create_cart_line(
        supplier_part_no=get_text(item, "ItemID/SupplierPartID") or None,
        qty=parse_number(item.get("quantity", ""), field_name=f"Line {item.sourceline}: ItemIn/@quantity"),
        unit_price=_apply_price_basis(literal_price, detail),
        literal_price=literal_price,
        currency=money.get("currency", "").strip().upper() or None,
        unit_of_measure=get_text(detail, "UnitOfMeasure") or DEFAULT_UNIT_CODE,
        name=short_name or long_text,
        description=long_text or short_name,
        auxiliary_id=item.findtext("ItemID/SupplierPartAuxiliaryID", "").strip() or None,
        buyer_part_no=get_text(item, "ItemID/BuyerPartID") or None,
        manufacturer_part_no=get_text(detail, "ManufacturerPartID") or None,
        classification_domain=None if classification is None else classification.get("domain"),
        classification=get_text(detail, "Classification") or None,
        lead_time_days=parse_lead_time(get_text(detail, "LeadTime")),
    )


def parse_cxml_cart(content: bytes, *, encoding: str | None = None) -> SupplierCart:
    require_byte_count(len(content))
    message = require_element(parse_document(content, encoding=encoding), "Message/PunchOutOrderMessage")
    items = message.findall("ItemIn")
    require_line_count(len(items))
    return SupplierCart(
        buyer_cookie=get_text(message, "BuyerCookie") or None, lines=[_parse_line(item) for item in items]
    )


def parse_cxml_form(fields: FormFields) -> SupplierCart:
    values = {name.lower(): value for name, value in fields}
    if encoded_document := values.get("cxml-base64"):
        try:
            content = b64decode(encoded_document)
        except ValueError:
            raise MalformedDocumentError("Field cxml-base64 is not Base64") from None
        return parse_cxml_cart(content)
    if document := values.get("cxml-urlencoded"):
        # The form is already decoded, so the document's encoding declaration no longer applies.
        return parse_cxml_cart(document.encode(), encoding="utf-8")
    raise MalformedDocumentError("The form has no cxml-base64 or cxml-urlencoded field")
