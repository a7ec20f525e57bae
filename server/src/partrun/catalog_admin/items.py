"""Creation, editing and archiving of items."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from partrun.catalog.items import can_see_catalog, get_visible_item
from partrun.catalog.models import Item, Supplier
from partrun.catalog_admin.errors import CatalogUnavailableError, ItemNotEditableError, SkuTakenError
from partrun.catalog_admin.prices import ItemPrices, resolve_prices
from partrun.catalog_admin.schemas import ItemCreateRequest, ItemUpdateRequest
from partrun.core.errors import NotFoundError
from partrun.core.models import JsonObject
from partrun.organization.models import User
from partrun.organization.scope import is_in_scope
from partrun.search.indexing import index_items


def resolve_currency(db_session: Session, currency: str | None, *, user: User) -> str:
    """Return `currency` if it is that of a business unit in scope. None means the user's own."""
    if currency is None:
        return user.business_unit.currency
    if not can_see_catalog(db_session, currency, user):
        raise CatalogUnavailableError(f"No business unit in scope has currency={currency}", currency=currency)
    return currency


def lock_editable_item(db_session: Session, *, item_id: UUID, user: User) -> Item:
    is_editable = db_session.scalar(
        select(Item.id)
        .where(Item.id == item_id, is_in_scope(Item.owner_business_unit_id, user))
        .with_for_update(of=Item, key_share=True)
    )
    item = get_visible_item(db_session, item_id=item_id, user=user)
    if not is_editable:
        raise ItemNotEditableError(f"The owner of item_id={item_id} is outside the user's scope")
    return item


def _get_supplier(db_session: Session, supplier_id: UUID, currency: str) -> Supplier:
    supplier = db_session.get(Supplier, supplier_id)
    if supplier is None or supplier.currency != currency:
        raise NotFoundError(f"supplier_id={supplier_id} not found among the {currency} suppliers")
    return supplier


def _save_item(db_session: Session, item: Item, values: JsonObject) -> Item:
    if "supplier_id" in values:
        supplier_id = values["supplier_id"]
        item.supplier = _get_supplier(db_session, supplier_id, item.currency) if supplier_id else None
    for name, value in values.items():
        setattr(item, name, value)
    db_session.add(item)
    try:
        db_session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise SkuTakenError(f"sku={values['sku']} exists in the catalog", sku=values["sku"]) from None
        raise
    index_items(db_session, [item.id])
    return item


def create_item(db_session: Session, body: ItemCreateRequest, *, user: User) -> Item:
    currency = resolve_currency(db_session, body.currency, user=user)
    item = Item(owner_business_unit_id=user.business_unit_id, currency=currency)
    values = body.model_dump(by_alias=False, exclude={"currency"})
    return _save_item(db_session, item, values | resolve_prices(values)._asdict())


def update_item(db_session: Session, body: ItemUpdateRequest, *, item_id: UUID, user: User) -> Item:
    item = lock_editable_item(db_session, item_id=item_id, user=user)
    values = {
        name: value
        for name, value in body.model_dump(by_alias=False, exclude_unset=True).items()
        if value is not None or Item.__table__.c[name].nullable
    }
    prices = resolve_prices(values, ItemPrices(item.pack_size, item.pack_price, item.unit_price))
    return _save_item(db_session, item, values | prices._asdict())


def set_archived(db_session: Session, *, item_id: UUID, archived: bool, user: User) -> Item:
    item = lock_editable_item(db_session, item_id=item_id, user=user)
    return _save_item(db_session, item, {"archived": archived})
