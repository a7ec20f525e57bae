"""Sites and their stores. Unlike the pickers, these lists include inactive rows."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Bundle, Session

from partrun.administration.schemas import (
    AdminSiteFilters,
    AdminSiteResponse,
    AdminStoreFilters,
    SiteCreateRequest,
    SiteUpdateRequest,
    StoreCreateRequest,
    StoreUpdateRequest,
)
from partrun.administration.updates import apply_changes
from partrun.core.pagination import Page, PageRequest, RowPage, paginate_rows
from partrun.organization.business_units import get_visible_business_unit, get_visible_site
from partrun.organization.models import BusinessUnit, Site, Store, StoreKind, User
from partrun.organization.scope import is_in_scope
from partrun.organization.stores import get_visible_store, paginate_stores

SITE_COLUMNS: Bundle[object] = Bundle(
    "site",
    *Site.__table__.columns,
    BusinessUnit.name.label("business_unit_name"),
    select(func.count()).where(Store.site_id == Site.id).label("store_count"),
)
SITE_QUERY = select(SITE_COLUMNS).join_from(Site, BusinessUnit)


def list_sites(
    db_session: Session, *, admin: User, filters: AdminSiteFilters, page: PageRequest
) -> Page[AdminSiteResponse]:
    statement = SITE_QUERY.where(is_in_scope(Site.business_unit_id, admin))
    if filters.q:
        statement = statement.where(Site.name.icontains(filters.q, autoescape=True))
    if filters.business_unit_id:
        statement = statement.where(Site.business_unit_id == filters.business_unit_id)
    if filters.active is not None:
        statement = statement.where(Site.active == filters.active)
    site_page = paginate_rows(db_session, statement, sort_columns=[Site.name, Site.id], page=page)
    return Page[AdminSiteResponse].model_validate(site_page)


def create_site_response(db_session: Session, site: Site) -> AdminSiteResponse:
    return AdminSiteResponse.model_validate(db_session.scalars(SITE_QUERY.where(Site.id == site.id)).one())


def create_site(db_session: Session, body: SiteCreateRequest, *, admin: User) -> Site:
    get_visible_business_unit(db_session, business_unit_id=body.business_unit_id, user=admin)
    site = Site(**body.model_dump(by_alias=False))
    db_session.add(site)
    db_session.flush()
    return site


def update_site(db_session: Session, changes: SiteUpdateRequest, *, site_id: UUID, admin: User) -> Site:
    site = get_visible_site(db_session, site_id=site_id, user=admin)
    apply_changes(site, changes, nullable_fields={"external_site_id"})
    db_session.flush()
    return site


def list_stores(
    db_session: Session, *, admin: User, filters: AdminStoreFilters, page: PageRequest
) -> RowPage[Store]:
    conditions = []
    if filters.site_id:
        conditions.append(Store.site_id == filters.site_id)
    if filters.active is not None:
        conditions.append(Store.active == filters.active)
    return paginate_stores(db_session, *conditions, user=admin, filters=filters, page=page)


def create_store(db_session: Session, body: StoreCreateRequest, *, admin: User) -> Store:
    site = get_visible_site(db_session, site_id=body.site_id, user=admin)
    self_service = body.kind == StoreKind.VAN if body.self_service is None else body.self_service
    store = Store(site=site, name=body.name, kind=body.kind, self_service=self_service)
    db_session.add(store)
    db_session.flush()
    return store


def update_store(db_session: Session, changes: StoreUpdateRequest, *, store_id: UUID, admin: User) -> Store:
    store = get_visible_store(db_session, store_id=store_id, user=admin)
    apply_changes(store, changes)
    return store
