from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session, aliased

from partrun.administration.schemas import BusinessUnitNode, BusinessUnitResponse
from partrun.orders.models import Order
from partrun.organization.models import BusinessUnit, Site, Store, User
from partrun.organization.scope import select_subtree_ids
from partrun.stock.models import StockLevel

HAS_ORDERS = select(Order.id).where(Order.business_unit_id == BusinessUnit.id).exists()
HAS_STOCK = select(StockLevel).join(Store).join(Site).where(Site.business_unit_id == BusinessUnit.id).exists()
IS_IN_USE = HAS_ORDERS | HAS_STOCK


def list_business_units(db_session: Session, admin: User) -> list[BusinessUnitNode]:
    """Return the administrator's subtree in depth-first order, with siblings sorted by name."""
    path_segment = func.concat(BusinessUnit.name, " ", BusinessUnit.code)
    tree = (
        select(BusinessUnit.id, array([path_segment]).label("path"))
        .where(BusinessUnit.id == admin.business_unit_id)
        .cte(recursive=True)
    )
    children = select(BusinessUnit.id, func.array_append(tree.c.path, path_segment))
    tree = tree.union_all(children.where(BusinessUnit.parent_id == tree.c.id))
    statement = select(
        BusinessUnit.__table__,
        (func.cardinality(tree.c.path) - 1).label("depth"),
        select(func.count()).where(Site.business_unit_id == BusinessUnit.id).label("site_count"),
        select(func.count()).where(User.business_unit_id == BusinessUnit.id, User.active).label("user_count"),
    )
    rows = db_session.execute(statement.where(BusinessUnit.id == tree.c.id).order_by(tree.c.path))
    return [BusinessUnitNode.model_validate(row) for row in rows]


def create_business_unit_response(db_session: Session, business_unit_id: UUID) -> BusinessUnitResponse:
    parent = aliased(BusinessUnit)
    descendant = aliased(BusinessUnit)
    is_descendant = descendant.parent_id.in_(select_subtree_ids(business_unit_id))
    is_subtree_user = User.business_unit_id.in_(select_subtree_ids(business_unit_id))
    statement = select(
        BusinessUnit.__table__,
        IS_IN_USE.label("is_in_use"),
        select(parent.name).where(parent.id == BusinessUnit.parent_id).label("parent_name"),
        select(func.count()).where(is_descendant, descendant.active).label("active_descendant_count"),
        select(func.count()).where(is_subtree_user, User.active).label("subtree_user_count"),
    )
    row = db_session.execute(statement.where(BusinessUnit.id == business_unit_id)).one()
    return BusinessUnitResponse.model_validate(row)
