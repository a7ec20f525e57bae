from datetime import timedelta

from sqlalchemy import select

from partrun.core.background import register_task
from partrun.core.runtime import Runtime
from partrun.demand.forecasting import iterate_batches, refresh_forecasts
from partrun.demand.models import ForecastRun
from partrun.organization.daily_runs import claim_daily_run
from partrun.organization.models import BusinessUnit


@register_task(interval=timedelta(hours=1), long_running=True)
def run_nightly_forecasts(runtime: Runtime) -> None:
    """Forecast each business unit once per local date, at the first invocation after its midnight."""
    with runtime.session_factory() as db_session:
        business_units = db_session.scalars(select(BusinessUnit).where(BusinessUnit.active)).all()
    for business_unit in business_units:
        with runtime.session_factory.begin() as run_session:
            if not claim_daily_run(run_session, ForecastRun, business_unit):
                continue
            for batch in iterate_batches(run_session, business_unit):
                with runtime.session_factory.begin() as batch_session:
                    refresh_forecasts(batch_session, batch)
