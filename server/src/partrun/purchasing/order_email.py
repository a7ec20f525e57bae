"""A purchase order as a PDF and its covering email, in the requester's language."""

from partrun.core.localization import Localizer, MessageCatalog
from partrun.core.pdf.document import Column, LabeledText, Table, TableDocument
from partrun.core.pdf.rendering import render_table_document
from partrun.notifications.smtp import Attachment, OutgoingEmail
from partrun.orders.models import Order, OrderLine
from partrun.purchasing.supplier_order import SupplierOrder, get_ordered_qty, get_part_no

MESSAGES = MessageCatalog("partrun.purchasing", "purchase_order")


def _create_localizer(order: Order) -> Localizer:
    return Localizer(MESSAGES, order.requester.language, order.business_unit)


def _build_header_blocks(supplier_order: SupplierOrder, localizer: Localizer) -> list[LabeledText]:
    order = supplier_order.order
    store = order.delivery_store
    texts = {
        "supplier": supplier_order.purchase_order.supplier.name,
        "ship_to": f"{store.site.name}\n{store.name}\n{store.site.delivery_address}",
        "bill_to": f"{order.business_unit.name}\n{order.business_unit.billing_address}",
        "contact": f"{order.requester.full_name}\n{order.requester.email}",
        "work_order": order.work_order_no,
        "needed_by": localizer.format_date(order.needed_by) if order.needed_by else None,
    }
    return [LabeledText(localizer.translate(key), text) for key, text in texts.items() if text]


def _format_unit(line: OrderLine, localizer: Localizer) -> str:
    if line.quote:
        return line.quote.unit_of_measure
    if line.pack_size > 1:
        return localizer.translate("pack", size=line.pack_size, unit=line.unit_of_measure)
    return line.unit_of_measure


def _build_row(line: OrderLine, currency: str, localizer: Localizer) -> list[str]:
    qty = get_ordered_qty(line)
    return [
        str(line.ref_line_no),
        get_part_no(line),
        line.description,
        localizer.format_number(qty),
        _format_unit(line, localizer),
        localizer.format_money(line.po_unit_price, currency),
        localizer.format_money(qty * line.po_unit_price, currency),
    ]


def render_order_pdf(supplier_order: SupplierOrder) -> bytes:
    order, purchase_order = supplier_order.order, supplier_order.purchase_order
    localizer = _create_localizer(order)
    translate = localizer.translate
    columns = [
        Column(translate("line"), weight=0.9),
        Column(translate("part_no"), weight=1.4),
        Column(translate("description"), weight=3),
        Column(translate("qty"), weight=0.7, align_right=True),
        Column(translate("unit"), weight=1.2),
        Column(translate("unit_price"), weight=1.3, align_right=True),
        Column(translate("amount"), weight=1.3, align_right=True),
    ]
    rows = [_build_row(line, order.currency, localizer) for line in supplier_order.ordered_lines]
    total = localizer.format_money(supplier_order.total, order.currency)
    document = TableDocument(
        title=translate("title", number=purchase_order.po_number),
        subtitle=order.business_unit.name,
        header_blocks=_build_header_blocks(supplier_order, localizer),
        tables=[Table(columns, rows)],
        totals=[LabeledText(translate("total", currency=order.currency), total)],
        created_at=purchase_order.created_at,
    )
    return render_table_document(document, localizer)


def build_order_email(supplier_order: SupplierOrder, *, recipient: str) -> OutgoingEmail:
    order, purchase_order = supplier_order.order, supplier_order.purchase_order
    localizer = _create_localizer(order)
    values = {
        "number": purchase_order.po_number,
        "buyer": order.business_unit.name,
        "total": localizer.format_money(supplier_order.total, order.currency),
        "requester": order.requester.full_name,
    }
    pdf = Attachment(f"{purchase_order.po_number}.pdf", "application/pdf", render_order_pdf(supplier_order))
    return OutgoingEmail(
        to=recipient,
        subject=localizer.translate("subject", **values),
        text=localizer.translate("body", **values),
        message_id=purchase_order.id,
        reply_to=order.requester.email,
        attachments=[pdf],
    )
