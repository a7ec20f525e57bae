from collections.abc import Callable

from sqlalchemy import select

from dev.seed.administration import seed_access_requests
from dev.seed.catalog import seed_catalogs
from dev.seed.context import SeedContext
from dev.seed.favorites import seed_favorites
from dev.seed.forecasts import seed_forecasts
from dev.seed.images import seed_images
from dev.seed.notifications import mark_old_notifications_read
from dev.seed.orders import seed_orders
from dev.seed.organization import seed_organization
from dev.seed.stock import seed_stock
from dev.seed.suppliers import seed_suppliers
from dev.seed.users import seed_users
from partrun.core.runtime import Runtime
from partrun.organization.models import BusinessUnit

# A step may use the rows of the steps above it.
SEED_STEPS: list[Callable[[SeedContext], None]] = [
    seed_organization,
    seed_users,
    seed_access_requests,
    seed_images,
    seed_catalogs,
    seed_stock,
    seed_orders,
    seed_suppliers,
    seed_favorites,
    seed_forecasts,
    mark_old_notifications_read,
]


def seed_database_if_empty(runtime: Runtime) -> None:
    """Run all steps in one transaction, so that a failed step leaves the database empty."""
    with runtime.session_factory.begin() as db_session:
        if db_session.scalar(select(BusinessUnit.id).limit(1)):
            return
        context = SeedContext(db_session, runtime.settings)
        for run_step in SEED_STEPS:
            run_step(context)
            db_session.flush()
