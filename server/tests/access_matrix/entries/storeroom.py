from tests.access_matrix.entry import (
    USERS,
    FilteredEntry,
    ScopedEntry,
)
from tests.order_requests import OPEN_WORK_ORDER_NO

STOCK = ("stock_level",)
STOCK_KEY = {"storeId": "{store_id}", "itemId": "{item_id}"}
ISSUE = STOCK_KEY | {"qty": 1, "workOrderNo": OPEN_WORK_ORDER_NO}
TRANSFER = {"fromStoreId": "{store_id}", "toStoreId": "{other_store_id}", "itemId": "{item_id}", "qty": 1}
PURCHASE = {"itemId": "{item_id}", "qty": 1, "poUnitPrice": "10.00"}
NEW_COUNT = {"id": "00000000-0000-4000-8000-000000000001", "storeId": "{store_id}"}

ENTRIES = [
    FilteredEntry("GET /stores", USERS, scoped_text="{store_id}"),
    ScopedEntry("GET /stores/{store_id}/overview", USERS),
    ScopedEntry("GET /stores/{store_id}/stock", USERS),
    ScopedEntry("GET /stores/{store_id}/stock/{item_id}", USERS, fixtures=STOCK),
    ScopedEntry("GET /stores/{store_id}/movements", USERS),
    ScopedEntry("GET /stores/{store_id}/pick-list", USERS),
    ScopedEntry("GET /stores/{store_id}/deliveries", USERS),
    ScopedEntry("GET /stores/{store_id}/labels", USERS, fixtures=STOCK),
    ScopedEntry("POST /stock/issues", USERS, json=ISSUE, fixtures=STOCK),
    ScopedEntry("POST /stock/returns", USERS, json=ISSUE, fixtures=("movement",)),
    ScopedEntry("POST /stock/transfers", USERS, json=TRANSFER, fixtures=STOCK),
    ScopedEntry("POST /stock/movements/{movement_id}/reversal", USERS, json={"reason": "Entered by mistake"}),
    FilteredEntry(
        "GET /work-orders/{work_order_no}/parts",
        USERS,
        path_params={"work_order_no": OPEN_WORK_ORDER_NO},
        fixtures=("movement",),
        scoped_text="{item_id}",
    ),
    ScopedEntry("GET /stores/{store_id}/open-counts", USERS),
    ScopedEntry("POST /stock/spot-counts", USERS, json=STOCK_KEY | {"countedQty": 4}, fixtures=STOCK),
    ScopedEntry("POST /stock/counts", USERS, json=NEW_COUNT),
    ScopedEntry("GET /stock/counts/{count_id}", USERS),
    ScopedEntry("GET /stock/counts/{count_id}/lines", USERS),
    ScopedEntry(
        "POST /stock/counts/{count_id}/entries",
        USERS,
        json={"itemId": "{item_id}", "countedQty": 4},
        fixtures=STOCK,
    ),
    ScopedEntry("DELETE /stock/counts/{count_id}/entries/{item_id}", USERS),
    ScopedEntry("POST /stock/counts/{count_id}/post", USERS),
    ScopedEntry("POST /stock/counts/{count_id}/discard", USERS),
    FilteredEntry("GET /replenishment/stores", USERS, fixtures=STOCK, scoped_text="{store_id}"),
    ScopedEntry("GET /stores/{store_id}/replenishment", USERS),
    ScopedEntry(
        "POST /stores/{store_id}/replenishment", USERS, json={"purchases": [PURCHASE]}, fixtures=STOCK
    ),
]
