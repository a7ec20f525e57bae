from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.core.errors import NotFoundError
from partrun.organization.models import BusinessUnit, Site, User
from partrun.organization.scope import can_see_business_unit, is_in_scope


def get_visible_business_unit(db_session: Session, *, business_unit_id: UUID, user: User) -> BusinessUnit:
    if not can_see_business_unit(db_session, business_unit_id, user):
        raise NotFoundError(f"business_unit_id={business_unit_id} not found")
    return db_session.get_one(BusinessUnit, business_unit_id)


def lock_business_unit(db_session: Session, business_unit_id: UUID) -> BusinessUnit:
    """Reload the row FOR KEY SHARE, which keeps its code and currency unchanged until the commit."""
    lock_options = {"read": True, "key_share": True}
    return db_session.get_one(
        BusinessUnit, business_unit_id, populate_existing=True, with_for_update=lock_options
    )


def get_visible_site(db_session: Session, *, site_id: UUID, user: User) -> Site:
    site = db_session.scalar(select(Site).where(Site.id == site_id, is_in_scope(Site.business_unit_id, user)))
    if site is None:
        raise NotFoundError(f"site_id={site_id} not found")
    return site
