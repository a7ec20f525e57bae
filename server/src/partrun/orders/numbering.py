from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from partrun.orders.models import OrderNumberCounter
from partrun.organization.models import BusinessUnit


def allocate_order_number(db_session: Session, business_unit: BusinessUnit, submitted_at: datetime) -> str:
    """Return the next `<code>-<yyyymmdd>-<sequence>`. The counter row stays locked until commit."""
    local_date = business_unit.get_local_date(submitted_at)
    sequence = db_session.scalars(
        insert(OrderNumberCounter)
        .values(business_unit_id=business_unit.id, local_date=local_date, last_sequence=1)
        .on_conflict_do_update(
            index_elements=[OrderNumberCounter.business_unit_id, OrderNumberCounter.local_date],
            set_={"last_sequence": OrderNumberCounter.last_sequence + 1},
        )
        .returning(OrderNumberCounter.last_sequence)
    ).one()
    return f"{business_unit.code}-{local_date:%Y%m%d}-{sequence:04d}"
