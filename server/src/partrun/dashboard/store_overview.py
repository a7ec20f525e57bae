from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from partrun.dashboard.schemas import StoreOverview
from partrun.orders.queries import count_orders
from partrun.organization.models import Store, User
from partrun.replenishment.due_levels import get_replenishment_summary
from partrun.stock.levels import count_low_stock_levels
from partrun.storeroom.access import can_operate_store
from partrun.storeroom.counting import is_open_count
from partrun.storeroom.fulfillment import is_pending_delivery, select_pick_lines


def get_store_overview(db_session: Session, store: Store, user: User) -> StoreOverview:
    return StoreOverview(
        store=store,
        can_operate=can_operate_store(user, store),
        low_stock_count=count_low_stock_levels(db_session, store.id),
        pick_line_count=db_session.scalars(
            select_pick_lines(store, user).with_only_columns(func.count())
        ).one(),
        pending_delivery_count=count_orders(db_session, is_pending_delivery(store, user)),
        has_open_count=db_session.scalars(select(exists().where(is_open_count(store)))).one(),
        replenishment=get_replenishment_summary(db_session, store),
    )
