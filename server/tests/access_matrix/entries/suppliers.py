from tests.access_matrix.entry import (
    ADMINS,
    APPROVERS,
    PUBLIC,
    TOP_LEVEL_ADMINS,
    USERS,
    FilteredEntry,
    ScopedEntry,
    UnscopedEntry,
)

PUNCHOUT_LINE = {"line_id": "{punchout_line_id}"}
OPEN_PUNCHOUT = {"token": "{punchout_token}"}
SUPPLIER = {"name": "Northfield Supply", "orderEmail": "orders@example.com"}

ENTRIES = [
    UnscopedEntry("GET /admin/suppliers", ADMINS),
    UnscopedEntry("GET /admin/suppliers/{supplier_id}", ADMINS),
    UnscopedEntry("POST /admin/suppliers", TOP_LEVEL_ADMINS, json=SUPPLIER | {"currency": "USD"}),
    UnscopedEntry("PUT /admin/suppliers/{supplier_id}", TOP_LEVEL_ADMINS, json=SUPPLIER),
    UnscopedEntry("POST /admin/suppliers/{supplier_id}/test-connection", TOP_LEVEL_ADMINS),
    UnscopedEntry("GET /punchout/suppliers", USERS),
    UnscopedEntry("POST /punchout/sessions", USERS, json={"supplierId": "{oci_supplier_id}"}),
    FilteredEntry("GET /punchout/sessions", USERS, scoped_text="{punchout_id}"),
    ScopedEntry("GET /punchout/sessions/{punchout_id}", USERS),
    ScopedEntry(
        "PATCH /punchout/sessions/{punchout_id}/lines/{line_id}",
        USERS,
        path_params=PUNCHOUT_LINE,
        json={"qty": 2},
    ),
    ScopedEntry("POST /punchout/sessions/{punchout_id}/close", USERS),
    UnscopedEntry("GET /punchout/launch/{token}", PUBLIC, path_params=OPEN_PUNCHOUT),
    UnscopedEntry("POST /punchout/return/{token}", PUBLIC, path_params=OPEN_PUNCHOUT),
    UnscopedEntry("POST /suppliers/{supplier_id}/cxml", PUBLIC),
    ScopedEntry("POST /purchase-orders/{purchase_order_id}/retry", APPROVERS),
    ScopedEntry("POST /purchase-orders/{purchase_order_id}/mark-ordered", APPROVERS),
    ScopedEntry("GET /purchase-orders/{purchase_order_id}/pdf", USERS),
]
