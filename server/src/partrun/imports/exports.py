"""The rows of exports and templates. Items and stock use the import's headers, so they import back."""

from datetime import date
from uuid import UUID

from sqlalchemy import Date, SQLColumnExpression, case, cast, func, select
from sqlalchemy.orm import Session

from partrun.catalog.models import Item, Supplier
from partrun.core.localization import load_messages
from partrun.core.spreadsheets import CellValue, SpreadsheetRows
from partrun.imports.messages import MESSAGES
from partrun.imports.reading.fields import IMPORT_FORMATS, ITEM_FIELD_TYPES, ImportField, ImportKind
from partrun.imports.reading.vocabulary import get_field_label
from partrun.orders.enums import OrderStatus
from partrun.orders.models import Order, OrderLine
from partrun.orders.queries import is_submitted_between, is_visible_order
from partrun.organization.models import BusinessUnit, Language, Site, Store, User
from partrun.organization.scope import is_in_scope
from partrun.organization.stores import IS_ACTIVE_STORE, get_visible_store
from partrun.stock.models import StockLevel
from partrun.stock.schemas import LineSource

STREAMING_OPTIONS = {"yield_per": 2000}
FIELDS_OMITTED_FROM_TEMPLATES = {
    ImportField.ARCHIVED,
    ImportField.CURRENCY,
    ImportField.FIRST_NAME,
    ImportField.LAST_NAME,
}

ExportColumn = SQLColumnExpression[CellValue]

STOCK_COLUMNS: dict[ImportField, ExportColumn] = {
    ImportField.SKU: Item.sku,
    ImportField.NAME: Item.name,
    ImportField.BUSINESS_UNIT: BusinessUnit.code,
    ImportField.SITE: Site.name,
    ImportField.STORE: Store.name,
    ImportField.BIN: StockLevel.bin,
    ImportField.ON_HAND: StockLevel.on_hand,
    ImportField.UNIT_OF_MEASURE: Item.unit_of_measure,
    ImportField.MIN: StockLevel.min,
    ImportField.MAX: StockLevel.max,
    ImportField.REORDER_POINT: StockLevel.reorder_point,
    ImportField.LEAD_TIME_DAYS: StockLevel.lead_time_days,
    ImportField.UNIT_COST: StockLevel.unit_cost,
    ImportField.CURRENCY: Item.currency,
}
# Keys are message keys.
ORDER_LINE_COLUMNS: dict[str, ExportColumn] = {
    "ref_order_no": Order.ref_order_no,
    "ref_line_no": OrderLine.ref_line_no,
    "order_date": cast(func.timezone(BusinessUnit.time_zone, Order.created_at), Date),
    "status": Order.status,
    "business_unit": BusinessUnit.code,
    "requester": User.full_name,
    "employee_id": User.employee_id,
    "work_order_no": Order.work_order_no,
    "delivery_store": Store.name,
    "source": OrderLine.source,
    "sku": Item.sku,
    "description": OrderLine.description,
    "supplier": Supplier.name,
    "supplier_part_no": OrderLine.supplier_part_no,
    "pack_size": OrderLine.pack_size,
    "qty": OrderLine.qty,
    "qty_delivered": OrderLine.qty_delivered,
    "qty_closed": OrderLine.qty_closed,
    "po_unit_price": OrderLine.po_unit_price,
    "line_total": OrderLine.po_unit_price * OrderLine.qty,
    "currency": Order.currency,
}


def create_template_header(kind: ImportKind, language: Language) -> list[str]:
    fields = IMPORT_FORMATS[kind].field_types
    return [
        get_field_label(field, language) for field in fields if field not in FIELDS_OMITTED_FROM_TEMPLATES
    ]


def read_item_rows(db_session: Session, *, currency: str, language: Language) -> SpreadsheetRows:
    messages = load_messages(MESSAGES, language)
    # Prices keep their four decimals, so that none has the ambiguous form 1.234.
    columns: dict[ImportField, ExportColumn] = {
        field: getattr(Item, field.attribute_name) for field in ITEM_FIELD_TYPES
    }
    columns[ImportField.PACK_PRICE] = case((Item.pack_size > 1, Item.pack_price))
    columns[ImportField.SUPPLIER] = Supplier.name
    columns[ImportField.ARCHIVED] = case((Item.archived, messages["yes"]), else_=messages["no"])
    statement = (
        select(*columns.values())
        .outerjoin_from(Item, Supplier)
        .where(Item.currency == currency)
        .order_by(func.lower(Item.sku))
    )
    yield [get_field_label(field, language) for field in columns]
    yield from db_session.execute(statement, execution_options=STREAMING_OPTIONS)


def read_stock_rows(db_session: Session, *, store_id: UUID | None, user: User) -> SpreadsheetRows:
    statement = (
        select(*STOCK_COLUMNS.values())
        .select_from(StockLevel)
        .join(StockLevel.item)
        .join(StockLevel.store)
        .join(Store.site)
        .join(BusinessUnit, BusinessUnit.id == Site.business_unit_id)
        .where(IS_ACTIVE_STORE, BusinessUnit.active, is_in_scope(Site.business_unit_id, user))
        .order_by(BusinessUnit.code, Site.name, Store.name, StockLevel.bin, Item.sku)
    )
    if store_id:
        statement = statement.where(
            Store.id == get_visible_store(db_session, store_id=store_id, user=user).id
        )
    yield [get_field_label(field, user.language) for field in STOCK_COLUMNS]
    yield from db_session.execute(statement, execution_options=STREAMING_OPTIONS)


def read_order_line_rows(
    db_session: Session, *, date_from: date | None, date_to: date | None, user: User
) -> SpreadsheetRows:
    messages = load_messages(MESSAGES, user.language)
    columns = ORDER_LINE_COLUMNS | {
        "status": case(*((Order.status == status, messages[f"status_{status}"]) for status in OrderStatus)),
        "source": case(
            *((OrderLine.source == source, messages[f"source_{source}"]) for source in LineSource)
        ),
    }
    statement = (
        select(*columns.values())
        .select_from(OrderLine)
        .join(OrderLine.order)
        .join(Order.business_unit)
        .join(Order.requester)
        .join(Order.delivery_store)
        .outerjoin(OrderLine.item)
        .outerjoin(OrderLine.supplier)
        .where(is_visible_order(user), is_submitted_between(date_from, date_to))
        .order_by(Order.created_at, Order.id, OrderLine.ref_line_no)
    )
    yield [messages[key] for key in columns]
    yield from db_session.execute(statement, execution_options=STREAMING_OPTIONS)
