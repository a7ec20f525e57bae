from tests.access_matrix.entry import (
    ADMINS,
    USERS,
    FilteredEntry,
    OwnedEntry,
    ScopedEntry,
    UnscopedEntry,
)

NEW_ITEM = {"sku": "NEW-1", "name": "V-belt", "category": "HVAC", "itemType": "Belt", "unitOfMeasure": "each"}

ENTRIES = [
    ScopedEntry("GET /items", USERS, params={"store": "{store_id}"}),
    UnscopedEntry("GET /items/facets", USERS),
    UnscopedEntry("GET /catalog-sync", USERS),
    FilteredEntry("GET /items/{item_id}", USERS, fixtures=("stock_level",), scoped_text="{store_id}"),
    FilteredEntry(
        "GET /items/{item_id}/stock-levels", USERS, fixtures=("stock_level",), scoped_text="{store_id}"
    ),
    FilteredEntry(
        "GET /items/lookup",
        USERS,
        params={"code": "BELT-A42"},
        fixtures=("stock_level",),
        scoped_text="{store_id}",
    ),
    UnscopedEntry("GET /admin/items", ADMINS),
    UnscopedEntry("POST /admin/items", ADMINS, json=NEW_ITEM | {"unitPrice": "4.25"}),
    UnscopedEntry("GET /admin/items/{item_id}", ADMINS),
    OwnedEntry("PATCH /admin/items/{item_id}", ADMINS, json={"name": "V-belt"}),
    OwnedEntry("POST /admin/items/{item_id}/archive", ADMINS),
    OwnedEntry("POST /admin/items/{item_id}/restore", ADMINS),
    OwnedEntry("PUT /admin/items/{item_id}/barcode", ADMINS, json={"code": "012345678905"}),
    OwnedEntry(
        "PUT /admin/items/{item_id}/photo",
        ADMINS,
        files={"file": ("photo.png", b"not an image")},
        error_code="photo_unreadable",
    ),
    OwnedEntry("DELETE /admin/items/{item_id}/photo", ADMINS),
    FilteredEntry(
        "GET /admin/items/{item_id}/stores", ADMINS, fixtures=("stock_level",), scoped_text="{store_id}"
    ),
    ScopedEntry("GET /admin/items/{item_id}/stores/{store_id}", ADMINS),
    ScopedEntry("PUT /admin/items/{item_id}/stores/{store_id}", ADMINS, json={"bin": "A-01"}),
]
