from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, literal, select
from sqlalchemy.orm import Session, joinedload

from partrun.catalog.errors import ItemArchivedError
from partrun.catalog.models import Item
from partrun.catalog.schemas import ItemSummary
from partrun.core.errors import NotFoundError
from partrun.organization.models import BusinessUnit, User
from partrun.organization.scope import is_in_scope

ITEM_QUERY = select(Item).options(joinedload(Item.supplier))
ITEM_BY_ID_QUERY = ITEM_QUERY.where(Item.id == bindparam("item_id"))
# A row of these columns serves `ItemSummary.from_row`, and loads faster than an Item.
ITEM_SUMMARY_COLUMNS = Item.__table__.c[tuple(ItemSummary.model_fields)]


def is_currency_in_scope(currency: SQLColumnExpression[str], user: User) -> ColumnElement[bool]:
    return currency.in_(select(BusinessUnit.currency).where(is_in_scope(BusinessUnit.id, user)))


def can_see_catalog(db_session: Session, currency: str, user: User) -> bool:
    """Evaluate `is_currency_in_scope` for one currency. The user's own currency needs no query."""
    if currency == user.business_unit.currency:
        return True
    return db_session.scalars(select(is_currency_in_scope(literal(currency), user))).one()


def get_visible_item(db_session: Session, *, item_id: UUID, user: User) -> Item:
    item = db_session.scalar(ITEM_BY_ID_QUERY, {"item_id": item_id})
    if item is None or not can_see_catalog(db_session, item.currency, user):
        raise NotFoundError(f"item_id={item_id} not found")
    return item


def get_orderable_items(db_session: Session, *, item_ids: Collection[UUID], user: User) -> dict[UUID, Item]:
    """Return the items by id. Each must be unarchived and in the currency of the user's business unit."""
    currency = user.business_unit.currency
    statement = ITEM_QUERY.where(Item.id.in_(item_ids), Item.currency == currency)
    items = {item.id: item for item in db_session.scalars(statement)}
    for item_id in item_ids:
        if item_id not in items:
            raise NotFoundError(f"item_id={item_id} not found in the {currency} catalog")
        if items[item_id].archived:
            raise ItemArchivedError(
                f"item_id={item_id} is archived", item_id=item_id, name=items[item_id].name
            )
    return items
