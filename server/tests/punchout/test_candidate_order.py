from decimal import Decimal
from uuid import UUID, uuid4

from hypothesis import given
from hypothesis import strategies as st

from partrun.catalog.models import Item, Supplier
from partrun.catalog.schemas import ItemSummary
from partrun.organization.models import Store
from partrun.punchout.models import PunchoutLine, PunchoutSession
from partrun.punchout.replacements import build_review_options
from partrun.stock.models import StockLevel
from partrun.stock.schemas import SourcedItem
from partrun.stock.sourcing import rank_sources

HOME_STORE_ID = UUID(int=2)
# Few distinct prices, so that ties are frequent.
prices = st.sampled_from([Decimal("9.00"), Decimal("10.50"), Decimal("15.00")])


@st.composite
def generate_item(draw):
    item = Item(
        id=uuid4(),
        sku="FLT",
        name="Filter",
        category="HVAC",
        item_type="Part",
        unit_of_measure="each",
        currency="USD",
        pack_size=draw(st.sampled_from([1, 6])),
        pack_price=draw(prices),
        unit_price=Decimal(1),
        archived=False,
    )
    levels = [
        StockLevel(
            store=Store(id=UUID(int=index), name=f"Store {index}"),
            store_id=UUID(int=index),
            bin="",
            on_hand=draw(st.integers(0, 20)),
            reserved=0,
            max=0,
            reorder_point=0,
            unit_cost=draw(prices),
        )
        for index in draw(st.lists(st.integers(0, 3), unique=True))
    ]
    return SourcedItem(
        **dict(ItemSummary.model_validate(item)), sources=rank_sources(item, levels, HOME_STORE_ID)
    )


matched_items = st.lists(generate_item(), min_size=1, max_size=2)
quantities = st.integers(1, 12)


def build_options(items, qty):
    quote = PunchoutLine(
        id=uuid4(),
        name="Filter",
        unit_of_measure="EA",
        qty=Decimal(qty),
        unit_price=Decimal("14.25"),
        session=PunchoutSession(supplier=Supplier(id=uuid4(), name="Northfield Supply")),
    )
    return build_review_options(quote, items, HOME_STORE_ID)


@given(matched_items, quantities)
def test_kinds_are_in_specified_order(items, qty):
    kinds = [option.kind for option in build_options(items, qty)]

    assert kinds == sorted(kinds, key=["inventory", "catalog", "split", "supplier"].index)


@given(matched_items, quantities, st.sampled_from(["inventory", "catalog"]))
def test_candidates_of_one_kind_ascend_by_price(items, qty, kind):
    totals = [option.total for option in build_options(items, qty) if option.kind == kind]

    assert totals == sorted(totals)


@given(matched_items, quantities)
def test_home_store_wins_price_tie(items, qty):
    options = build_options(items, qty)

    is_home_store = [
        option.lines[0].source_store_id == HOME_STORE_ID
        for option in options
        if option.kind == "inventory" and option.total == options[0].total
    ]
    assert is_home_store == sorted(is_home_store, reverse=True)


@given(generate_item(), quantities)
def test_every_option_supplies_the_quoted_unit_count(item, qty):
    options = build_options([item], qty)

    assert {sum(line.qty * line.pack_size for line in option.lines) for option in options} == {
        qty * item.pack_size
    }


@given(matched_items, quantities)
def test_no_option_exceeds_available_stock(items, qty):
    lines = [line for option in build_options(items, qty) for line in option.lines if line.stock]

    assert all(0 < line.qty <= line.stock.available_qty for line in lines)
