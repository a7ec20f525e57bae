from dev.seed.context import SeedContext
from partrun.demand.forecasting import iterate_batches, refresh_forecasts


def seed_forecasts(context: SeedContext) -> None:
    for business_unit in context.business_units.values():
        for batch in iterate_batches(context.db_session, business_unit):
            refresh_forecasts(context.db_session, batch)
