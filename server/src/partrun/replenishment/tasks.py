"""The daily low-stock entry in approvers' inboxes."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.core.background import register_task
from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from partrun.notifications.contents import LowStockContent
from partrun.notifications.inbox import add_inbox_entries
from partrun.notifications.recipients import find_business_unit_approvers
from partrun.organization.daily_runs import claim_daily_run
from partrun.organization.models import BusinessUnit, Site
from partrun.replenishment.due_levels import list_due_stores
from partrun.replenishment.models import LowStockCheck

NOTICE_LOCAL_HOUR = 6


def _notify_approvers(db_session: Session, business_unit: BusinessUnit) -> None:
    due_stores = list_due_stores(db_session, Site.business_unit_id == business_unit.id)
    if not due_stores:
        return
    only_store = due_stores[0].store if len(due_stores) == 1 else None
    content = LowStockContent(
        item_count=sum(due_store.item_count for due_store in due_stores),
        store_id=only_store.id if only_store else None,
        store_name=only_store.name if only_store else None,
    )
    add_inbox_entries(db_session, find_business_unit_approvers(db_session, business_unit), content)


@register_task(interval=timedelta(minutes=15))
def send_low_stock_notices(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as db_session:
        business_units = db_session.scalars(select(BusinessUnit).where(BusinessUnit.active)).all()
    for business_unit in business_units:
        local_time = get_current_time().astimezone(ZoneInfo(business_unit.time_zone))
        if local_time.hour < NOTICE_LOCAL_HOUR:
            continue
        with runtime.session_factory.begin() as db_session:
            if claim_daily_run(db_session, LowStockCheck, business_unit):
                _notify_approvers(db_session, business_unit)
