from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, joinedload

from partrun.administration.models import AuditEntry
from partrun.administration.schemas import AuditFilters
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.core.planner import force_custom_plans
from partrun.organization.models import BusinessUnit, User
from partrun.organization.scope import is_in_scope


def is_visible_entry(admin: User) -> ColumnElement[bool]:
    """Match the entries about rows that `admin` may edit. Only a top-level admin edits suppliers."""
    is_in_subtree = is_in_scope(AuditEntry.business_unit_id, admin)
    if admin.business_unit.parent_id is not None:
        return is_in_subtree
    currencies = select(BusinessUnit.currency).where(is_in_scope(BusinessUnit.id, admin))
    return is_in_subtree | (AuditEntry.business_unit_id.is_(None) & AuditEntry.currency.in_(currencies))


def list_audit_entries(
    db_session: Session, *, admin: User, filters: AuditFilters, page: PageRequest
) -> RowPage[AuditEntry]:
    conditions = [is_visible_entry(admin)]
    if filters.q:
        force_custom_plans(db_session)
        conditions.append(AuditEntry.entity_name.icontains(filters.q, autoescape=True))
    if filters.category:
        conditions.append(AuditEntry.category == filters.category)
    if filters.entity_id:
        conditions.append(AuditEntry.entity_id == filters.entity_id)
    if filters.actor_id:
        conditions.append(AuditEntry.actor_id == filters.actor_id)
    if filters.date_from:
        conditions.append(AuditEntry.created_at >= admin.business_unit.get_day_start(filters.date_from))
    if filters.date_to:
        conditions.append(AuditEntry.created_at <= admin.business_unit.get_day_end(filters.date_to))

    statement = select(AuditEntry).options(joinedload(AuditEntry.actor)).where(*conditions)
    sort_columns = (AuditEntry.created_at, AuditEntry.id)
    return paginate_rows(db_session, statement, sort_columns=sort_columns, page=page, descending=True)
