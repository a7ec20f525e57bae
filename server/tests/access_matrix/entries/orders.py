from tests.access_matrix.entry import (
    APPROVERS,
    USERS,
    FilteredEntry,
    ScopedEntry,
    UnscopedEntry,
)
from tests.order_requests import OPEN_WORK_ORDER_NO

WORK_ORDER = {"workOrderNo": OPEN_WORK_ORDER_NO, "deliveryStoreId": "{store_id}"}
CATALOG_LINE = {"source": "catalog", "itemId": "{item_id}", "qty": 1, "poUnitPrice": "10.00"}
APPROVED_ORDER = {"order_id": "{approved_order_id}"}
REASON = {"reason": "Entered by mistake"}

ENTRIES = [
    FilteredEntry("GET /dashboard", USERS, fixtures=("own_order",), scoped_text='"openOrderCount":1'),
    ScopedEntry("POST /work-orders/validate", USERS, json=WORK_ORDER),
    ScopedEntry("POST /orders", USERS, json=WORK_ORDER | {"lines": [CATALOG_LINE]}),
    FilteredEntry("GET /orders", USERS, scoped_text="{order_id}"),
    ScopedEntry("GET /orders/{order_id}", USERS),
    ScopedEntry("POST /orders/{order_id}/cancel", USERS, path_params={"order_id": "{own_order_id}"}),
    FilteredEntry("GET /me/recent-items", USERS, fixtures=("own_order",), scoped_text="{item_id}"),
    FilteredEntry("GET /me/recent-work-orders", USERS, fixtures=("own_order",), scoped_text="WO-1"),
    FilteredEntry("GET /approvals", APPROVERS, scoped_text="{order_id}"),
    ScopedEntry("POST /orders/{order_id}/approve", APPROVERS),
    ScopedEntry("POST /orders/{order_id}/reject", APPROVERS, json=REASON),
    ScopedEntry("POST /orders/{order_id}/mark-ordered", APPROVERS, path_params=APPROVED_ORDER),
    ScopedEntry(
        "POST /orders/{order_id}/receipts",
        USERS,
        path_params=APPROVED_ORDER,
        json={"lines": [{"orderLineId": "{order_line_id}", "qty": 1}]},
    ),
    ScopedEntry(
        "POST /orders/{order_id}/receipts/{receipt_id}/reversal",
        USERS,
        path_params=APPROVED_ORDER,
        json=REASON,
    ),
    ScopedEntry(
        "POST /orders/{order_id}/lines/{order_line_id}/close",
        APPROVERS,
        path_params=APPROVED_ORDER,
        json=REASON,
    ),
    ScopedEntry(
        "POST /orders/{order_id}/lines/{order_line_id}/close-shortfall",
        USERS,
        path_params={"order_id": "{shortfall_order_id}", "order_line_id": "{shortfall_line_id}"},
    ),
    FilteredEntry(
        "POST /approvals/approve", APPROVERS, json={"orderIds": ["{order_id}"]}, scoped_text="approved"
    ),
    ScopedEntry("GET /orders/{order_id}/reorder", USERS, path_params={"order_id": "{own_order_id}"}),
    FilteredEntry("GET /favorites", USERS, scoped_text="{favorite_id}"),
    UnscopedEntry("POST /favorites", USERS, json={"name": "Belts", "lines": [CATALOG_LINE]}),
    ScopedEntry("PATCH /favorites/{favorite_id}", USERS, json={"name": "Belts"}),
    ScopedEntry("DELETE /favorites/{favorite_id}", USERS),
    ScopedEntry("GET /favorites/{favorite_id}/reorder", USERS),
]
