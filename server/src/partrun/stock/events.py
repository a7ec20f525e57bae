from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.notifications.events import Audience, publish_event
from partrun.notifications.schemas import EventType
from partrun.organization.models import Site, Store
from partrun.stock.models import StockLevel

# A column for a query of StockLevel, so that finding the audience needs no further query.
LEVEL_BUSINESS_UNIT_ID = (
    select(Site.business_unit_id).join(Store).where(Store.id == StockLevel.store_id).scalar_subquery()
)


def publish_stock_changes(db_session: Session, rows: Iterable[tuple[StockLevel, UUID]]) -> None:
    """Publish one event for each business unit. A row is a level and its business unit's id."""
    item_ids_by_business_unit = defaultdict(set)
    for level, business_unit_id in rows:
        item_ids_by_business_unit[business_unit_id].add(level.item_id)
    for business_unit_id, item_ids in item_ids_by_business_unit.items():
        publish_event(db_session, EventType.STOCK, item_ids, Audience(business_unit_id=business_unit_id))
