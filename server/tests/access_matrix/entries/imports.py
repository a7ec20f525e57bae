from tests.access_matrix.entry import (
    ADMINS,
    APPROVERS,
    FilteredEntry,
    ScopedEntry,
    UnscopedEntry,
)

USERS_CSV = b"Email,Full name,Employee ID,Role\nmia@example.com,Mia Chen,10482,technician\n"
PREVIEWED = {"import_id": "{previewed_import_id}"}
FILES = {"file": ("users.csv", USERS_CSV)}

ENTRIES = [
    UnscopedEntry("GET /exports/items", APPROVERS),
    FilteredEntry("GET /exports/stock", APPROVERS, fixtures=("stock_level",), scoped_text="North Plant Crib"),
    FilteredEntry("GET /exports/order-lines", APPROVERS, fixtures=("order",), scoped_text="WO-1"),
    UnscopedEntry("GET /admin/import-templates/{kind}", ADMINS, path_params={"kind": "items"}),
    UnscopedEntry("POST /admin/imports", ADMINS, form={"kind": "users"}, files=FILES),
    FilteredEntry("GET /admin/imports", ADMINS, scoped_text="{previewed_import_id}"),
    ScopedEntry("GET /admin/imports/{import_id}", ADMINS, path_params=PREVIEWED),
    ScopedEntry(
        "PUT /admin/imports/{import_id}/sheet",
        ADMINS,
        path_params=PREVIEWED,
        json={"sheetName": "Missing"},
        error_code="invalid_request",
    ),
    ScopedEntry(
        "POST /admin/imports/{import_id}/preview",
        ADMINS,
        path_params=PREVIEWED,
        json={"mapping": "{import_mapping}"},
    ),
    ScopedEntry("POST /admin/imports/{import_id}/confirm", ADMINS, path_params=PREVIEWED, json={}),
    ScopedEntry("GET /admin/imports/{import_id}/rows", ADMINS, path_params=PREVIEWED),
    ScopedEntry("GET /admin/imports/{import_id}/refused-rows", ADMINS, path_params=PREVIEWED),
    ScopedEntry(
        "POST /admin/imports/{import_id}/invitations",
        ADMINS,
        path_params=PREVIEWED,
        error_code="import_status_conflict",
    ),
]
