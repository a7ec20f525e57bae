from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from partrun.core.background import register_task
from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from partrun.demand.forecasting import iterate_batches, refresh_forecasts
from partrun.demand.models import ForecastRun
from partrun.organization.models import BusinessUnit


def _claim_forecast_run(db_session: Session, business_unit: BusinessUnit) -> bool:
    """Return whether today's run is still due. A second worker blocks until the first commits or fails."""
    today = business_unit.get_local_date(get_current_time())
    statement = (
        insert(ForecastRun)
        .values(business_unit_id=business_unit.id, local_date=today)
        .on_conflict_do_update(
            index_elements=[ForecastRun.business_unit_id],
            set_={"local_date": today},
            where=ForecastRun.local_date < today,
        )
        .returning(ForecastRun.local_date)
    )
    return db_session.scalar(statement) is not None


@register_task(interval=timedelta(hours=1), long_running=True)
def run_nightly_forecasts(runtime: Runtime) -> None:
    """Forecast each business unit once per local date, at the first invocation after its midnight."""
    with runtime.session_factory() as db_session:
        business_units = db_session.scalars(select(BusinessUnit).where(BusinessUnit.active)).all()
    for business_unit in business_units:
        with runtime.session_factory.begin() as run_session:
            if not _claim_forecast_run(run_session, business_unit):
                continue
            for batch in iterate_batches(run_session, business_unit):
                with runtime.session_factory.begin() as batch_session:
                    refresh_forecasts(batch_session, batch)
