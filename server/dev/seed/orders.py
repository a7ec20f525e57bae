"""A year of delivered orders, and recent orders in every status."""

from datetime import timedelta

from dev.mock_work_orders import OPEN_WORK_ORDERS
from dev.seed.context import HISTORY_DAYS, SeedContext
from dev.seed.order_replay import OrderScenario, replay_order
from dev.seed.stock import has_fixed_levels
from dev.seed.work_orders import DESCRIPTIONS_BY_COUNTRY, choose_past_work_order_no
from partrun.catalog.models import Item
from partrun.orders.enums import OrderKind, OrderStatus
from partrun.orders.schemas import OrderLineRequest, OrderRequest
from partrun.organization.models import Store
from partrun.stock.schemas import LineSource

# Days between past orders, by delivery store.
ORDER_INTERVAL_DAYS = {
    "North Plant Crib": 14,
    "Eastgate Crib": 45,
    "Magasin de l’usine": 75,
    "Almacén central": 90,
}
MIN_PAST_ORDER_AGE_DAYS = 10

RECENT_DELIVERY_STORE = "North Plant Crib"
# age in hours, requester, work order (None for replenishment), status, quantities by SKU
RECENT_ORDERS = [
    # The first two are older than their suppliers' lead times, so they are late.
    (230, "Omar Haddad", "WO-48190", OrderStatus.ORDERED, {"MTR-12-CF": 1}),
    (215, "Tessa Novak", "WO-48204", OrderStatus.ORDERED, {"CAP-10-440": 6}),
    (200, "Dana Ortiz", "WO-48230", OrderStatus.CANCELLED, {"SEL-34": 1}),
    (170, "Dana Ortiz", "WO-48190", OrderStatus.REJECTED, {"MTR-12-CF": 1, "CAP-10-440": 1}),
    (146, "Dana Ortiz", "WO-48011", OrderStatus.DELIVERED, {"BLT-A42": 2}),
    (98, "Marcus Bell", None, OrderStatus.ORDERED, {"BLT-A42": 2}),
    (74, "Dana Ortiz", "WO-48102", OrderStatus.ORDERED, {"VLV-BL-12": 4}),
    (52, "Dana Ortiz", "WO-48177", OrderStatus.PARTIALLY_DELIVERED, {"CAP-455-440": 8, "VLV-BL-12": 12}),
    (26, "Dana Ortiz", "WO-48204", OrderStatus.APPROVED, {"TIE-8": 3}),
    (2, "Marcus Bell", "WO-48190", OrderStatus.PENDING_APPROVAL, {"FLT-20251-M8": 2, "6203-2RS": 1}),
    (0.7, "Mia Chen", "WO-48204", OrderStatus.PENDING_APPROVAL, {"LED-T8-44000K": 30}),
    (0.3, "Dana Ortiz", "WO-48213", OrderStatus.PENDING_APPROVAL, {"FLT-20252-M13": 12, "BLT-A42": 2}),
]


def _build_catalog_line(item: Item, qty: int) -> OrderLineRequest:
    return OrderLineRequest(
        source=LineSource.CATALOG, item_id=item.id, qty=qty, po_unit_price=item.pack_price
    )


def _generate_line(context: SeedContext, store: Store, item: Item) -> OrderLineRequest:
    """Order from `store` when its level stays above the reorder point, and from the catalog otherwise."""
    qty = context.random.randint(1, 2 if item.pack_price > 40 else 8)
    level = context.stock_levels.get((store.name, item.sku))
    if level is None or has_fixed_levels(item) or level.available_qty - qty <= level.reorder_point:
        return _build_catalog_line(item, qty)
    return OrderLineRequest(
        source=LineSource.INVENTORY,
        item_id=item.id,
        source_store_id=store.id,
        qty=qty,
        po_unit_price=level.unit_cost,
    )


def _generate_past_scenario(context: SeedContext, store: Store, *, age_days: int) -> OrderScenario:
    random = context.random
    business_unit = context.get_business_unit(store)
    items = random.sample(context.list_items(business_unit.currency), random.randint(3, 8))
    return OrderScenario(
        requester=random.choice(context.list_technicians(store)),
        request=OrderRequest(
            work_order_no=choose_past_work_order_no(random, age_days=age_days),
            delivery_store_id=store.id,
            lines=[_generate_line(context, store, item) for item in items],
        ),
        work_order_description=random.choice(DESCRIPTIONS_BY_COUNTRY[business_unit.country]),
        submitted_at=context.choose_shift_time(business_unit, age_days=age_days),
        final_status=OrderStatus.DELIVERED,
    )


def _build_recent_scenarios(context: SeedContext) -> list[OrderScenario]:
    return [
        OrderScenario(
            requester=context.users[requester_name],
            request=OrderRequest(
                kind=OrderKind.WORK_ORDER if work_order_no else OrderKind.REPLENISHMENT,
                work_order_no=work_order_no,
                delivery_store_id=context.stores[RECENT_DELIVERY_STORE].id,
                lines=[
                    _build_catalog_line(context.items["USD", sku], qty) for sku, qty in quantities.items()
                ],
            ),
            work_order_description=OPEN_WORK_ORDERS[work_order_no] if work_order_no else None,
            submitted_at=context.now - timedelta(hours=age_hours),
            final_status=status,
        )
        for age_hours, requester_name, work_order_no, status, quantities in RECENT_ORDERS
    ]


def seed_orders(context: SeedContext) -> None:
    for store_name, interval_days in ORDER_INTERVAL_DAYS.items():
        for age_days in reversed(range(MIN_PAST_ORDER_AGE_DAYS, HISTORY_DAYS, interval_days)):
            scenario = _generate_past_scenario(context, context.stores[store_name], age_days=age_days)
            context.orders.append(replay_order(context, scenario))
    for scenario in _build_recent_scenarios(context):
        context.orders.append(replay_order(context, scenario))
