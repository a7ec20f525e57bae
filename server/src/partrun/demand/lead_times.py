from collections.abc import Mapping
from datetime import timedelta
from math import ceil
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from partrun.core.models import get_current_time
from partrun.demand.models import LeadTimeSource
from partrun.orders.models import Order, OrderLine
from partrun.orders.receipt_models import Receipt, ReceiptLine
from partrun.stock.models import StockLevel

MEASUREMENT_PERIOD = timedelta(days=365)
MIN_MEASURED_ORDER_COUNT = 3
DEFAULT_LEAD_TIME_DAYS = 7


class LeadTime(NamedTuple):
    days: int
    source: LeadTimeSource


def measure_lead_times(db_session: Session, business_unit_id: UUID) -> dict[UUID, int]:
    """Return the median days from approval to receipt, rounded up, by supplier id."""
    statement = (
        select(
            OrderLine.supplier_id,
            func.percentile_cont(0.5).within_group(Receipt.created_at - Order.approved_at),
        )
        .join_from(Order, OrderLine)
        .join(ReceiptLine, ReceiptLine.order_line_id == OrderLine.id)
        .join(Receipt, Receipt.id == ReceiptLine.receipt_id)
        .where(
            Order.business_unit_id == business_unit_id,
            Order.created_at >= get_current_time() - MEASUREMENT_PERIOD,
            ReceiptLine.reversed_at.is_(None),
        )
        .group_by(OrderLine.supplier_id)
        .having(func.count(Order.id.distinct()) >= MIN_MEASURED_ORDER_COUNT)
    )
    return {
        supplier_id: ceil(duration / timedelta(days=1))
        for supplier_id, duration in db_session.execute(statement)
        if supplier_id
    }


def get_lead_time(level: StockLevel, measured_days: Mapping[UUID, int]) -> LeadTime:
    if level.item.supplier_id and level.item.supplier_id in measured_days:
        return LeadTime(measured_days[level.item.supplier_id], LeadTimeSource.MEASURED)
    configured_days = level.lead_time_days or level.item.lead_time_days
    if configured_days is not None:
        return LeadTime(configured_days, LeadTimeSource.CONFIGURED)
    return LeadTime(DEFAULT_LEAD_TIME_DAYS, LeadTimeSource.DEFAULT)
