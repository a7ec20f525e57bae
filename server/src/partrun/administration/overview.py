from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from partrun.administration.business_unit_queries import HAS_STOCK
from partrun.administration.failed_emails import select_failed_emails
from partrun.administration.schemas import AdminOverview, SetupChecklist
from partrun.auth.models import AccessRequest, AccessRequestStatus
from partrun.catalog.models import Item, Supplier
from partrun.organization.models import BusinessUnit, Site, Store, User
from partrun.organization.scope import is_in_scope


def get_admin_overview(db_session: Session, admin: User) -> AdminOverview:
    pending_access_request_count = select(func.count()).where(
        AccessRequest.status == AccessRequestStatus.PENDING,
        is_in_scope(AccessRequest.business_unit_id, admin),
    )
    failed_email_count = select(func.count()).select_from(select_failed_emails(admin).subquery())
    return AdminOverview(
        pending_access_request_count=db_session.scalars(pending_access_request_count).one(),
        failed_email_count=db_session.scalars(failed_email_count).one(),
        checklist=get_setup_checklist(db_session, admin),
    )


def get_setup_checklist(db_session: Session, admin: User) -> SetupChecklist:
    business_units = (
        select(BusinessUnit.id, BusinessUnit.currency).where(is_in_scope(BusinessUnit.id, admin)).cte()
    )
    is_visible_site = Site.business_unit_id == business_units.c.id
    statement = select(
        exists().where(is_visible_site).label("has_site"),
        exists().where(is_visible_site, Store.site_id == Site.id).label("has_store"),
        exists().where(Supplier.currency == business_units.c.currency).label("has_supplier"),
        exists().where(Item.currency == business_units.c.currency).label("has_item"),
        exists().where(BusinessUnit.id == business_units.c.id, HAS_STOCK).label("has_stock"),
        exists()
        .where(User.business_unit_id == business_units.c.id, User.id != admin.id)
        .label("has_other_user"),
    )
    return SetupChecklist.model_validate(db_session.execute(statement).one())
