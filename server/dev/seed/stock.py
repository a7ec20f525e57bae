"""Stock levels, each with a year of movements."""

from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from dev.seed.context import HISTORY_DAYS, SeedContext
from dev.seed.work_orders import choose_past_work_order_no
from partrun.catalog.models import Item
from partrun.core.money import round_total, round_unit_price
from partrun.organization.models import Store, StoreKind
from partrun.stock.ledger import record_movement
from partrun.stock.models import MovementKind, StockLevel


class LevelDefinition(NamedTuple):
    sku: str
    bin: str
    on_hand: int
    min: int
    reorder_point: int
    max: int
    unit_cost: Decimal
    issue_count: int


class MovementDefinition(NamedTuple):
    kind: MovementKind
    qty_delta: int
    occurred_at: datetime
    work_order_no: str | None = None


# Levels that the end-to-end tests and screenshots rely on. Their items are stocked nowhere else in USD.
FIXED_LEVELS = {
    "North Plant Crib": [
        LevelDefinition("FLT-20252-M13", "A-01-2", 24, 8, 18, 48, Decimal("10.50"), 115),
        LevelDefinition("6203-2RS", "B-06-1", 14, 2, 5, 16, Decimal("10.00"), 24),
        LevelDefinition("SCR-812", "E-01-1", 1640, 250, 500, 2500, Decimal("0.035"), 20),
        LevelDefinition("BLT-A42", "B-04-2", 0, 2, 4, 10, Decimal("8.75"), 40),
        LevelDefinition("FLT-20251-M8", "A-01-3", 3, 6, 12, 36, Decimal("4.25"), 100),
        LevelDefinition("FLT-20254-M14", "A-02-1", 0, 1, 2, 6, Decimal("38.00"), 14),
        LevelDefinition("CAP-355-440", "C-11-1", 2, 2, 4, 10, Decimal("10.90"), 70),
        LevelDefinition("VLV-BL-34", "D-02-5", 4, 2, 5, 12, Decimal("17.80"), 80),
        LevelDefinition("CON-230A", "C-09-4", 1, 1, 2, 6, Decimal("15.95"), 18),
        LevelDefinition("CLN-18", "F-03-1", 3, 2, 4, 12, Decimal("9.20"), 36),
    ],
    "Central Warehouse": [
        LevelDefinition("FLT-20252-M13", "A-14-1", 60, 12, 24, 96, Decimal("11.10"), 20),
        LevelDefinition("FLT-20252-CB", "A-14-3", 16, 2, 6, 24, Decimal("22.80"), 10),
        LevelDefinition("LED-T8-44000K", "G-02-2", 40, 10, 25, 100, Decimal("6.10"), 30),
    ],
    "Eastgate Crib": [LevelDefinition("BLT-A42", "B-01-4", 6, 1, 3, 8, Decimal("8.40"), 12)],
}
FIXED_SKUS = {definition.sku for definitions in FIXED_LEVELS.values() for definition in definitions}
RANDOM_LEVEL_COUNTS = {
    "North Plant Crib": 80,
    "Central Warehouse": 130,
    "Van 12": 20,
    "Eastgate Crib": 30,
    "Magasin de l’usine": 18,
    "Camion 4": 5,
    "Almacén central": 15,
}
# One issue takes at most this fraction of a level's max.
MAX_ISSUE_FRACTION = 1 / 8


def has_fixed_levels(item: Item) -> bool:
    return item.currency == "USD" and item.sku in FIXED_SKUS


def _generate_level(context: SeedContext, store: Store, item: Item) -> LevelDefinition:
    random = context.random
    base_qty = max(1, item.pack_size // 4) if item.unit_price > 1 or item.pack_size > 1 else 10
    min_qty = base_qty * (1 if item.unit_price > 40 else random.randint(1, 3))
    max_qty = min_qty * (10 if store.kind == StoreKind.WAREHOUSE else 6)
    pack_cost = round_total(item.pack_price * random.randint(86, 100) / 100)
    return LevelDefinition(
        sku=item.sku,
        bin=f"{random.choice('ABCDEFG')}-{random.randint(1, 12):02d}-{random.randint(1, 5)}",
        on_hand=random.randint(max_qty // 2, max_qty),
        min=min_qty,
        reorder_point=2 * min_qty,
        max=max_qty,
        unit_cost=round_unit_price(pack_cost / item.pack_size),
        issue_count=random.choice([0, 2, 4, 6, 10, 20]),
    )


def _generate_movements(
    context: SeedContext, store: Store, definition: LevelDefinition
) -> list[MovementDefinition]:
    """Return movements, oldest first. They are generated backwards so that they sum to definition.on_hand."""
    random = context.random
    business_unit = context.get_business_unit(store)
    balance = definition.on_hand
    movements = []
    for age_days in sorted(random.sample(range(1, HISTORY_DAYS), definition.issue_count)):
        issued_at = context.choose_shift_time(business_unit, age_days=age_days)
        issued_qty = random.randint(1, max(1, int(definition.max * MAX_ISSUE_FRACTION)))
        if balance + issued_qty > definition.max:
            received_at = issued_at + timedelta(hours=1)
            movements.append(MovementDefinition(MovementKind.RECEIPT, balance - definition.min, received_at))
            balance = definition.min
        work_order_no = choose_past_work_order_no(random, age_days=age_days)
        movements.append(MovementDefinition(MovementKind.ISSUE, -issued_qty, issued_at, work_order_no))
        balance += issued_qty
    counted_at = context.choose_shift_time(business_unit, age_days=HISTORY_DAYS)
    movements.append(MovementDefinition(MovementKind.COUNT, balance, counted_at))
    return movements[::-1]


def _seed_level(context: SeedContext, store: Store, item: Item, definition: LevelDefinition) -> None:
    level = StockLevel(
        item_id=item.id,
        store_id=store.id,
        bin=definition.bin,
        on_hand=0,
        reserved=0,
        unit_cost=definition.unit_cost,
        min=definition.min,
        max=definition.max,
        reorder_point=definition.reorder_point,
        lead_time_days=item.lead_time_days or 0,
    )
    context.db_session.add(level)
    context.stock_levels[store.name, item.sku] = level

    users = context.list_technicians(store) if store.self_service else [context.get_approver(store)]
    for kind, qty_delta, occurred_at, work_order_no in _generate_movements(context, store, definition):
        movement = record_movement(
            context.db_session,
            level,
            kind=kind,
            qty_delta=qty_delta,
            unit_cost=definition.unit_cost,
            user=context.random.choice(users),
            work_order_no=work_order_no,
        )
        movement.occurred_at = movement.created_at = occurred_at


def seed_stock(context: SeedContext) -> None:
    for store_name, level_count in RANDOM_LEVEL_COUNTS.items():
        store = context.stores[store_name]
        currency = context.get_business_unit(store).currency
        items = [item for item in context.list_items(currency) if not has_fixed_levels(item)]
        definitions = [
            _generate_level(context, store, item) for item in context.random.sample(items, level_count)
        ]
        for definition in [*FIXED_LEVELS.get(store_name, []), *definitions]:
            _seed_level(context, store, context.items[currency, definition.sku], definition)
