from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random

from sqlalchemy.orm import Session

from partrun.catalog.models import Item, Supplier
from partrun.core.models import get_current_time
from partrun.core.settings import Settings
from partrun.orders.models import Order
from partrun.organization.models import BusinessUnit, Role, Store, User
from partrun.stock.models import StockLevel

RANDOM_SEED = 1
HISTORY_DAYS = 365


@dataclass(frozen=True)
class SeedContext:
    """The dependencies of a seed step, and the rows that earlier steps created."""

    db_session: Session
    settings: Settings
    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    now: datetime = field(default_factory=get_current_time)

    # Keyed by code.
    business_units: dict[str, BusinessUnit] = field(default_factory=dict)
    # Keyed by name.
    stores: dict[str, Store] = field(default_factory=dict)
    users: dict[str, User] = field(default_factory=dict)
    suppliers: dict[str, Supplier] = field(default_factory=dict)
    # Keyed by (currency, sku).
    items: dict[tuple[str, str], Item] = field(default_factory=dict)
    # Keyed by (store name, sku).
    stock_levels: dict[tuple[str, str], StockLevel] = field(default_factory=dict)
    orders: list[Order] = field(default_factory=list)

    def get_approver(self, store: Store) -> User:
        return next(
            user
            for user in self.users.values()
            if user.can_approve and user.business_unit_id == store.site.business_unit_id
        )

    def get_business_unit(self, store: Store) -> BusinessUnit:
        return self.db_session.get_one(BusinessUnit, store.site.business_unit_id)

    def list_items(self, currency: str) -> list[Item]:
        return [item for item in self.items.values() if item.currency == currency]

    def list_technicians(self, store: Store) -> list[User]:
        """Return the active technicians whose home store is at the site of `store`."""
        technicians = [user for user in self.users.values() if user.role == Role.TECHNICIAN and user.active]
        return [user for user in technicians if user.home_store and user.home_store.site_id == store.site_id]

    def choose_shift_time(self, business_unit: BusinessUnit, *, age_days: int) -> datetime:
        """Return a time between 07:00 and 15:00 local time, `age_days` days before today."""
        local_date = business_unit.get_local_date(self.now) - timedelta(days=age_days)
        return business_unit.get_day_start(local_date) + timedelta(hours=self.random.uniform(7, 15))
