from tests.access_matrix.entry import (
    APPROVERS,
    USERS,
    FilteredEntry,
    ScopedEntry,
)

SPEND = ("approved_order",)
SPEND_FIGURE = {"figure": "spend"}
SUGGESTION = {"itemId": "{item_id}", "reorderPoint": 2, "max": 4}

ENTRIES = [
    ScopedEntry("GET /stores/{store_id}/items/{item_id}/usage", USERS, fixtures=("stock_level",)),
    ScopedEntry("GET /stores/{store_id}/suggestions", APPROVERS),
    ScopedEntry(
        "POST /stores/{store_id}/suggestions/accept",
        APPROVERS,
        json={"suggestions": [SUGGESTION]},
        fixtures=("stock_level",),
        error_code="suggestion_changed",
    ),
    ScopedEntry("POST /stores/{store_id}/suggestions/dismiss", APPROVERS, json={"itemIds": ["{item_id}"]}),
    FilteredEntry("GET /reports/overview/sites", APPROVERS, scoped_text="{site_id}"),
    FilteredEntry("GET /reports/overview", APPROVERS, fixtures=SPEND, scoped_text="WO-1"),
    FilteredEntry("GET /reports/overview/pdf", APPROVERS, fixtures=SPEND, scoped_text="WO-1"),
    FilteredEntry("GET /reports/overview/csv", APPROVERS, fixtures=SPEND, scoped_text="WO-1"),
    FilteredEntry(
        "GET /reports/spend/{dimension}",
        APPROVERS,
        path_params={"dimension": "work_order"},
        fixtures=SPEND,
        scoped_text="WO-1",
    ),
    FilteredEntry(
        "GET /reports/figures/{figure}",
        APPROVERS,
        path_params=SPEND_FIGURE,
        fixtures=SPEND,
        scoped_text="WO-1",
    ),
    FilteredEntry(
        "GET /reports/figures/{figure}/pdf",
        APPROVERS,
        path_params=SPEND_FIGURE,
        fixtures=SPEND,
        scoped_text="WO-1",
    ),
    FilteredEntry(
        "GET /reports/figures/{figure}/csv",
        APPROVERS,
        path_params=SPEND_FIGURE,
        fixtures=SPEND,
        scoped_text="WO-1",
    ),
]
