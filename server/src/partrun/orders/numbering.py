from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from partrun.core.models import Base
from partrun.organization.models import BusinessUnit


class OrderNumberCounter(Base):
    __tablename__ = "order_number_counters"

    business_unit_id: Mapped[UUID] = mapped_column(ForeignKey("business_units.id"), primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    last_sequence: Mapped[int]


NEXT_SEQUENCE_STATEMENT = (
    insert(OrderNumberCounter)
    .values(last_sequence=1)
    .on_conflict_do_update(
        index_elements=[OrderNumberCounter.business_unit_id, OrderNumberCounter.local_date],
        set_={"last_sequence": OrderNumberCounter.last_sequence + 1},
    )
    .returning(OrderNumberCounter.last_sequence)
)


def allocate_order_number(db_session: Session, business_unit: BusinessUnit, submitted_at: datetime) -> str:
    """Return the next `<code>-<yyyymmdd>-<sequence>`. The counter row stays locked until commit."""
    local_date = business_unit.get_local_date(submitted_at)
    counter_key = {"business_unit_id": business_unit.id, "local_date": local_date}
    sequence = db_session.connection().scalars(NEXT_SEQUENCE_STATEMENT, counter_key).one()
    return f"{business_unit.code}-{local_date:%Y%m%d}-{sequence:04d}"
