"""Random sequences of every operation that changes stock, sent through the API."""

from collections import Counter

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.factories import create_item, create_store
from tests.order_requests import build_inventory_line, post_order, post_receipt
from tests.storeroom.invariants import assert_stock_invariants
from tests.storeroom.stock_requests import (
    approve_order,
    create_opening_stock,
    format_past_time,
    get_body,
    get_stock,
    list_movements,
    post_count,
    post_count_entry,
    post_issue,
    post_line_closing,
    post_receipt_reversal,
    post_return,
    post_reversal,
    post_shortfall_closing,
    post_spot_count,
    post_transfer,
    start_count,
    submit_replenishment_order,
)

OPERATIONS = {
    "submit",
    "cancel",
    "receive",
    "issue",
    "return",
    "transfer",
    "spot_count",
    "post_count",
    "reverse_movement",
    "reverse_receipt",
    "close_remainder",
    "close_shortfall",
}
indexes = st.integers(0, 11)
quantities = st.integers(1, 5)
delays_in_hours = st.sampled_from([0, 0, 2])


def select_element(elements, index):
    return elements[index % len(elements)]


class StockMachine(RuleBasedStateMachine):
    """One item at two stores. Each run creates its own rows."""

    def __init__(self, db_session, *, site, approver, requester_client, approver_client, success_counts):
        super().__init__()
        self.db_session = db_session
        self.requester_client = requester_client
        self.client = approver_client
        self.success_counts = success_counts
        item = create_item(db_session, approver.business_unit, pack_size=3, pack_price="10.00")
        self.stores = [create_store(db_session, site) for _ in range(2)]
        self.levels = [
            create_opening_stock(db_session, item, store, approver, on_hand=14, unit_cost="2.00")
            for store in self.stores
        ]
        self.orders = []
        self.open_counts = []

    def record_response(self, operation, response):
        assert response.status_code in (200, 201, 409), response.text
        self.success_counts[operation] += response.is_success
        return response.is_success

    @initialize()
    def create_open_work(self):
        """Start with reservations and a receipt at each store, so that every rule can succeed."""
        for index in range(len(self.levels)):
            self.submit_inventory_order(index, qty=3, is_approved=False)
            self.submit_inventory_order(index, qty=5, is_approved=True)
            self.receive_order(-1, qty=2)

    @rule(index=indexes, qty=quantities, is_approved=st.booleans())
    def submit_inventory_order(self, index, qty, is_approved):
        level = select_element(self.levels, index)
        line = build_inventory_line(level, qty) | {"poUnitPrice": get_stock(self.client, level)["unitCost"]}
        response = post_order(self.requester_client, level.store, [line])
        if self.record_response("submit", response):
            self.orders.append(
                approve_order(self.client, response.json()) if is_approved else response.json()
            )

    @rule(index=indexes, qty=quantities)
    def order_replenishment(self, index, qty):
        order = submit_replenishment_order(self.requester_client, select_element(self.levels, index), qty)
        self.orders.append(approve_order(self.client, order))

    @rule(index=indexes)
    def cancel_order(self, index):
        order = select_element(self.orders, index)
        self.record_response("cancel", self.requester_client.post(f"/orders/{order['id']}/cancel"))

    @rule(index=indexes, qty=st.integers(1, 2))
    def receive_order(self, index, qty):
        order = select_element(self.orders, index)
        response = post_receipt(self.client, order, [qty])
        if self.record_response("receive", response):
            order.update(response.json())

    @rule(index=indexes)
    def reverse_receipt(self, index):
        order = select_element([order for order in self.orders if order["receipts"]], index)
        self.record_response("reverse_receipt", post_receipt_reversal(self.client, order))

    @rule(index=indexes)
    def close_remainder(self, index):
        self.record_response(
            "close_remainder", post_line_closing(self.client, select_element(self.orders, index))
        )

    @rule()
    def close_shortfalls(self):
        for order in self.orders:
            self.record_response("close_shortfall", post_shortfall_closing(self.client, order))

    @rule(index=indexes, qty=quantities, delay=delays_in_hours)
    def issue_stock(self, index, qty, delay):
        level = select_element(self.levels, index)
        self.record_response(
            "issue", post_issue(self.client, level, qty, occurredAt=format_past_time(hours=delay))
        )

    @rule(index=indexes, qty=quantities)
    def return_stock(self, index, qty):
        self.record_response("return", post_return(self.client, select_element(self.levels, index), qty))

    @rule(index=indexes, qty=quantities)
    def transfer_stock(self, index, qty):
        source, destination = select_element(self.levels, index), select_element(self.stores, index + 1)
        self.record_response("transfer", post_transfer(self.client, source, destination, qty))

    @rule(index=indexes, counted_qty=st.integers(0, 10), delay=delays_in_hours)
    def count_item(self, index, counted_qty, delay):
        level = select_element(self.levels, index)
        response = post_spot_count(self.client, level, counted_qty, occurredAt=format_past_time(hours=delay))
        self.record_response("spot_count", response)

    @rule(index=indexes, counted_qty=st.integers(0, 10))
    def open_count(self, index, counted_qty):
        level = select_element(self.levels, index)
        count = start_count(self.client, level.store)
        get_body(post_count_entry(self.client, count, level, counted_qty))
        self.open_counts.append(count)

    @precondition(lambda machine: machine.open_counts)
    @rule()
    def post_open_count(self):
        self.record_response("post_count", post_count(self.client, self.open_counts.pop()))

    @rule(store_index=indexes, movement_index=indexes)
    def reverse_movement(self, store_index, movement_index):
        movements = list_movements(self.client, select_element(self.stores, store_index))
        self.record_response(
            "reverse_movement", post_reversal(self.client, select_element(movements, movement_index))
        )

    @invariant()
    def check_stock_invariants(self):
        assert_stock_invariants(self.db_session, self.stores)


def test_stock_invariants_hold_after_every_operation(
    db_session, site, approver, technician_client, approver_client
):
    success_counts = Counter()

    run_state_machine_as_test(
        lambda: StockMachine(
            db_session,
            site=site,
            approver=approver,
            requester_client=technician_client,
            approver_client=approver_client,
            success_counts=success_counts,
        ),
        settings=settings(
            max_examples=15, stateful_step_count=30, suppress_health_check=[HealthCheck.too_slow]
        ),
    )

    assert {operation for operation, count in success_counts.items() if count} == OPERATIONS
