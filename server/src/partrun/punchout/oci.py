"""The SAP OCI 4 and 5 adapter."""

import re
from collections import defaultdict
from urllib.parse import parse_qsl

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
from partrun.punchout.errors import MalformedDocumentError

FIELD_PATTERN = re.compile(r"NEW_ITEM-(?P<name>[A-Z0-9_]+)\[(?P<index>[0-9]{1,9})\]")
LONG_TEXT_PATTERN = re.compile(r"NEW_ITEM-LONGTEXT_(?P<index>[0-9]{1,9}):132\[\]")


def build_launch_fields(login: str, *, return_url: str) -> dict[str, str]:
    """Return the form fields that open the catalog. `login` is the supplier's parameters as a query."""
    return dict(parse_qsl(login, keep_blank_values=True)) | {
        "HOOK_URL": return_url,
        "http_content_charset": "utf-8",
        "returntarget": "_self",
    }


def _parse_line(index: int, values: defaultdict[str, str]) -> SupplierCartLine:
    # OCI has no thousands separator, and a comma is a decimal mark.
    qty = parse_decimal(values["QUANTITY"].replace(",", "."), field_name=f"QUANTITY[{index}]")
    price = parse_decimal(values["PRICE"].replace(",", "."), field_name=f"PRICE[{index}]")
    price_unit = parse_positive_decimal(
        values["PRICEUNIT"].replace(",", ".") or "1", field_name=f"PRICEUNIT[{index}]"
    )
    long_text = normalize_text(values["LONGTEXT"])
    return create_cart_line(
        supplier_part_no=values["VENDORMAT"] or None,
        qty=qty,
        unit_price=price / price_unit,
        literal_price=price,
        currency=values["CURRENCY"].upper() or None,
        unit_of_measure=values["UNIT"] or DEFAULT_UNIT_CODE,
        name=values["DESCRIPTION"] or long_text,
        description=long_text or values["DESCRIPTION"],
        auxiliary_id=values["EXT_PRODUCT_ID"] or None,
        buyer_part_no=values["MATNR"] or None,
        manufacturer_part_no=values["MANUFACTMAT"] or None,
        classification_domain="MATGROUP" if values["MATGROUP"] else None,
        classification=values["MATGROUP"] or None,
        lead_time_days=parse_lead_time(values["LEADTIME"]),
    )


def parse_oci_form(fields: FormFields) -> SupplierCart:
    require_byte_count(sum(len(name) + len(value.encode()) for name, value in fields))
    values_by_index: defaultdict[int, defaultdict[str, str]] = defaultdict(lambda: defaultdict(str))
    for name, value in fields:
        if match := LONG_TEXT_PATTERN.fullmatch(name.upper()):
            values_by_index[int(match["index"])]["LONGTEXT"] += f" {value}"
        elif match := FIELD_PATTERN.fullmatch(name.upper()):
            values_by_index[int(match["index"])][match["name"]] = normalize_text(value)
        elif name.lower().startswith("cxml-"):
            raise MalformedDocumentError("The form contains a cXML cart, but punchout_protocol=oci")
    require_line_count(len(values_by_index))
    return SupplierCart(
        buyer_cookie=None,
        lines=[_parse_line(index, values_by_index[index]) for index in sorted(values_by_index)],
    )
