from tests.access_matrix.entry import (
    ADMINS,
    PUBLIC,
    FilteredEntry,
    ScopedEntry,
    UnscopedEntry,
)

NEW_BUSINESS_UNIT = {"code": "NEW", "name": "East", "country": "US", "currency": "USD", "timeZone": "UTC"}
NEW_USER = {"email": "mia@example.com", "fullName": "Mia Chen", "employeeId": "10482", "role": "admin"}
BUSINESS_UNIT = {"businessUnitId": "{business_unit_id}"}

ENTRIES = [
    UnscopedEntry("GET /health/live", PUBLIC),
    UnscopedEntry("GET /health/ready", PUBLIC),
    UnscopedEntry("GET /admin/region-options", ADMINS),
    FilteredEntry(
        "GET /admin/overview",
        ADMINS,
        fixtures=("access_request",),
        scoped_text='"pendingAccessRequestCount":1',
    ),
    FilteredEntry("GET /admin/audit-entries", ADMINS, scoped_text="{promoted_user_id}"),
    FilteredEntry("GET /admin/business-units", ADMINS, scoped_text="{business_unit_id}"),
    ScopedEntry(
        "POST /admin/business-units", ADMINS, json=NEW_BUSINESS_UNIT | {"parentId": "{business_unit_id}"}
    ),
    ScopedEntry("GET /admin/business-units/{business_unit_id}", ADMINS),
    ScopedEntry("PATCH /admin/business-units/{business_unit_id}", ADMINS, json={"name": "East"}),
    FilteredEntry("GET /admin/sites", ADMINS, scoped_text="{site_id}"),
    ScopedEntry("POST /admin/sites", ADMINS, json=BUSINESS_UNIT | {"name": "Airport"}),
    ScopedEntry("GET /admin/sites/{site_id}", ADMINS),
    ScopedEntry("PATCH /admin/sites/{site_id}", ADMINS, json={"name": "Airport"}),
    FilteredEntry("GET /admin/stores", ADMINS, scoped_text="{store_id}"),
    ScopedEntry("POST /admin/stores", ADMINS, json={"siteId": "{site_id}", "name": "Van 7", "kind": "van"}),
    ScopedEntry("GET /admin/stores/{store_id}", ADMINS),
    ScopedEntry("PATCH /admin/stores/{store_id}", ADMINS, json={"name": "Van 7"}),
    FilteredEntry("GET /admin/users", ADMINS, scoped_text="{user_id}"),
    ScopedEntry("POST /admin/users", ADMINS, json=NEW_USER | BUSINESS_UNIT),
    ScopedEntry("GET /admin/users/{user_id}", ADMINS),
    ScopedEntry("PATCH /admin/users/{user_id}", ADMINS, json={"role": "admin"}),
    ScopedEntry("POST /admin/users/{user_id}/invitation", ADMINS),
    ScopedEntry("GET /reports/site", ADMINS, params=BUSINESS_UNIT),
    ScopedEntry("GET /reports/site/rows", ADMINS, params={"siteId": "{site_id}"}),
    ScopedEntry("GET /reports/consolidated", ADMINS, params=BUSINESS_UNIT),
    FilteredEntry("GET /reports/consolidated/rows", ADMINS, scoped_text="{user_id}"),
]
