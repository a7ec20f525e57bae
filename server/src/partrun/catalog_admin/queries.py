from collections.abc import Sequence

from sqlalchemy import Text, func
from sqlalchemy.orm import Session

from partrun.catalog.items import ITEM_QUERY
from partrun.catalog.models import Item
from partrun.catalog_admin.items import resolve_currency
from partrun.catalog_admin.schemas import AdminItemFilters, AdminItemResponse
from partrun.core.pagination import Page, PageRequest, RowPage, paginate_rows
from partrun.organization.models import User
from partrun.organization.scope import select_subtree_ids
from partrun.search.queries import search_catalog


def create_item_responses(
    db_session: Session, items: Sequence[Item], *, user: User
) -> list[AdminItemResponse]:
    business_unit_ids = set(db_session.scalars(select_subtree_ids(user.business_unit_id)))
    return [
        AdminItemResponse.model_validate(item).model_copy(
            update={"can_edit": item.owner_business_unit_id in business_unit_ids}
        )
        for item in items
    ]


def _search_active_items(
    db_session: Session, *, currency: str, text: str, page: PageRequest
) -> RowPage[Item]:
    result = search_catalog(db_session, currency=currency, text=text, page=page)
    statement = ITEM_QUERY.where(Item.id.in_([item.id for item in result.items]))
    items_with_supplier = {item.id: item for item in db_session.scalars(statement)}
    return RowPage([items_with_supplier[item.id] for item in result.items], result.next_cursor)


def _search_archived_items(
    db_session: Session, *, currency: str, text: str, page: PageRequest
) -> RowPage[Item]:
    """Match substrings of the SKU and name, because the search index omits archived items."""
    statement = ITEM_QUERY.where(Item.currency == currency, Item.archived)
    for word in text.split():
        statement = statement.where(
            Item.sku.icontains(word, autoescape=True) | Item.name.icontains(word, autoescape=True)
        )
    return paginate_rows(db_session, statement, sort_columns=[func.lower(Item.sku, type_=Text)], page=page)


def list_items(
    db_session: Session, *, user: User, filters: AdminItemFilters, page: PageRequest
) -> Page[AdminItemResponse]:
    currency = resolve_currency(db_session, filters.currency, user=user)
    search_items = _search_archived_items if filters.archived else _search_active_items
    item_page = search_items(db_session, currency=currency, text=filters.q, page=page)
    return Page(
        items=create_item_responses(db_session, item_page.items, user=user), next_cursor=item_page.next_cursor
    )
