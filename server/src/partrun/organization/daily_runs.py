"""Tasks that run once per business unit and local date."""

from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from partrun.core.models import Base, get_current_time
from partrun.organization.models import BusinessUnit


class DailyRun(Base):
    """The local date of a task's latest run for a business unit. Each task has its own table."""

    __abstract__ = True

    business_unit_id: Mapped[UUID] = mapped_column(
        ForeignKey("business_units.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date]


def claim_daily_run(db_session: Session, model: type[DailyRun], business_unit: BusinessUnit) -> bool:
    """Return whether today's run is still due. A second worker blocks until the first commits or fails."""
    today = business_unit.get_local_date(get_current_time())
    statement = (
        insert(model)
        .values(business_unit_id=business_unit.id, local_date=today)
        .on_conflict_do_update(
            index_elements=[model.business_unit_id],
            set_={"local_date": today},
            where=model.local_date < today,
        )
        .returning(model.local_date)
    )
    return db_session.scalar(statement) is not None
