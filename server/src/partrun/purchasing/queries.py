from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, defaultload

from partrun.orders.models import Order
from partrun.orders.queries import ORDER_DETAILS_QUERY
from partrun.organization.models import Store

PURCHASING_ORDER_QUERY = ORDER_DETAILS_QUERY.options(defaultload(Order.delivery_store).joinedload(Store.site))


def lock_order(db_session: Session, order_id: UUID) -> Order:
    """Lock and load an order without a user's scope. The lock also guards its purchase orders."""
    db_session.execute(select(Order.id).where(Order.id == order_id).with_for_update(key_share=True))
    return db_session.scalars(PURCHASING_ORDER_QUERY.where(Order.id == order_id)).one()
