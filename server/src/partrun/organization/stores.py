from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import Session, contains_eager

from partrun.core.errors import NotFoundError
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.organization.errors import StoreUnavailableError
from partrun.organization.models import Site, Store, User
from partrun.organization.schemas import StoreFilters
from partrun.organization.scope import can_see_business_unit, is_in_scope

STORE_QUERY = select(Store).join(Store.site).options(contains_eager(Store.site))
STORE_BY_ID_QUERY = STORE_QUERY.where(Store.id == bindparam("store_id"))
IS_ACTIVE_STORE = Store.active & Site.active


def is_active_store_of(business_unit_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    """The query must join Store and Site."""
    return IS_ACTIVE_STORE & (Site.business_unit_id == business_unit_id)


def is_orderable_store(user: User) -> ColumnElement[bool]:
    return is_active_store_of(user.business_unit_id)


def list_stores(
    db_session: Session, *, user: User, filters: StoreFilters, page: PageRequest
) -> RowPage[Store]:
    return paginate_stores(db_session, IS_ACTIVE_STORE, user=user, filters=filters, page=page)


def paginate_stores(
    db_session: Session,
    *conditions: ColumnElement[bool],
    user: User,
    filters: StoreFilters,
    page: PageRequest,
) -> RowPage[Store]:
    statement = STORE_QUERY.where(*conditions, is_in_scope(Site.business_unit_id, user))
    if filters.business_unit_id:
        statement = statement.where(Site.business_unit_id == filters.business_unit_id)
    if filters.q:
        statement = statement.where(
            Store.name.icontains(filters.q, autoescape=True) | Site.name.icontains(filters.q, autoescape=True)
        )
    return paginate_rows(db_session, statement, sort_columns=[Site.name, Store.name, Store.id], page=page)


def get_visible_store(db_session: Session, *, store_id: UUID, user: User) -> Store:
    store = db_session.scalar(STORE_BY_ID_QUERY, {"store_id": store_id})
    if store is None or not can_see_business_unit(db_session, store.site.business_unit_id, user):
        raise NotFoundError(f"store_id={store_id} not found")
    return store


def get_orderable_stores(
    db_session: Session, *, store_ids: Collection[UUID], user: User
) -> dict[UUID, Store]:
    statement = STORE_QUERY.where(Store.id.in_(store_ids), is_orderable_store(user))
    stores = {store.id: store for store in db_session.scalars(statement)}
    for store_id in store_ids:
        if store_id not in stores:
            raise StoreUnavailableError(
                f"store_id={store_id} is not an active store of business_unit_id={user.business_unit_id}",
                store_id=store_id,
            )
    return stores


def get_orderable_store(db_session: Session, *, store_id: UUID, user: User) -> Store:
    return get_orderable_stores(db_session, store_ids=[store_id], user=user)[store_id]
