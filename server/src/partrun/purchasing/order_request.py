"""A purchase order as a cXML OrderRequest."""

from lxml.builder import E

from partrun.core.localization import get_locale
from partrun.orders.models import Order, OrderLine
from partrun.punchout.cxml.reading import Element
from partrun.punchout.cxml.setup import build_contact
from partrun.punchout.cxml.writing import build_money, build_text, format_timestamp
from partrun.purchasing.addresses import PostalAddress, parse_address
from partrun.purchasing.supplier_order import SupplierOrder, get_ordered_qty, get_part_no

# UN/CEFACT Recommendation 20 codes. Any other unit of measure is sent as the catalog spells it.
PACK_UNIT_CODE = "PK"
UNIT_NAMES_BY_CODE = {
    "EA": ("each", "ea", "unité", "pieza"),
    "BX": ("box", "boîte", "caja"),
    "CS": ("case", "caisse"),
    "PR": ("pair", "paire", "par"),
    "RO": ("roll", "rouleau", "rollo"),
    "TU": ("tube", "tubo"),
    "FOT": ("foot", "ft", "pied"),
    "MTR": ("meter", "m", "mètre", "metro"),
}
UNIT_CODES = {name: code for code, names in UNIT_NAMES_BY_CODE.items() for name in names}


def _get_catalog_unit_code(line: OrderLine) -> str:
    if line.pack_size > 1:
        return PACK_UNIT_CODE
    return UNIT_CODES.get(line.unit_of_measure.lower(), line.unit_of_measure)


def _build_postal_address(order: Order, address: PostalAddress, recipients: list[str]) -> Element:
    country = order.business_unit.country
    element = E.PostalAddress(
        *(build_text("DeliverTo", recipient) for recipient in recipients),
        *(build_text("Street", street) for street in address.streets),
        build_text("City", address.city),
    )
    if address.state and address.postal_code:
        element.extend([build_text("State", address.state), build_text("PostalCode", address.postal_code)])
    country_name = get_locale(order.requester.language.value, country).territories.get(country, country)
    element.append(E.Country(country_name, isoCountryCode=country))
    return element


def _build_address(order: Order, *, name: str, text: str, recipients: list[str]) -> Element:
    """Build an Address, which has only a Name when `text` has no street and city."""
    name_element = build_text("Name", name, language=order.requester.language.value)
    element = E.Address(name_element, isoCountryCode=order.business_unit.country)
    if address := parse_address(text):
        element.append(_build_postal_address(order, address, recipients))
    return element


def _build_item(order: Order, line: OrderLine) -> Element:
    quote = line.quote
    item_id = E.ItemID(build_text("SupplierPartID", get_part_no(line)))
    if quote and quote.auxiliary_id:
        item_id.append(build_text("SupplierPartAuxiliaryID", quote.auxiliary_id))

    # The DTD requires a Classification, so one that is unknown stays empty.
    classification = build_text("Classification", (quote.classification if quote else None) or "")
    classification.set("domain", (quote.classification_domain if quote else None) or "UNSPSC")
    detail = E.ItemDetail(
        build_money("UnitPrice", line.po_unit_price, order.currency),
        build_text("Description", line.description, language=order.requester.language.value),
        build_text("UnitOfMeasure", quote.unit_of_measure if quote else _get_catalog_unit_code(line)),
        classification,
    )
    item = E.ItemOut(item_id, detail, quantity=str(get_ordered_qty(line)), lineNumber=str(line.ref_line_no))
    if order.needed_by:
        item.set("requestedDeliveryDate", order.needed_by.isoformat())
    return item


def build_order_request(supplier_order: SupplierOrder, *, inbound_url: str) -> Element:
    order, purchase_order = supplier_order.order, supplier_order.purchase_order
    store, business_unit = order.delivery_store, order.business_unit
    recipients = [order.requester.full_name, store.name]
    ship_to = _build_address(
        order, name=store.site.name, text=store.site.delivery_address, recipients=recipients
    )
    bill_to = _build_address(
        order, name=business_unit.name, text=business_unit.billing_address, recipients=[]
    )
    header = E.OrderRequestHeader(
        build_money("Total", supplier_order.total, order.currency),
        E.ShipTo(ship_to),
        E.BillTo(bill_to),
        build_contact(order.requester),
        E.Followup(E.URL(inbound_url)),
        orderID=purchase_order.po_number,
        orderDate=format_timestamp(purchase_order.created_at),
        requisitionID=order.ref_order_no,
        type="new",
    )
    if order.work_order_no:
        header.append(E.Extrinsic(order.work_order_no, name="WorkOrder"))
    return E.OrderRequest(header, *(_build_item(order, line) for line in supplier_order.ordered_lines))
