from tests.access_matrix.entry import (
    ADMINS,
    PUBLIC,
    USERS,
    FilteredEntry,
    ScopedEntry,
    UnscopedEntry,
)

EMAIL = {"email": "mia@example.com"}
PASSWORD = "a long test password"
NEW_ACCESS_REQUEST = {"fullName": "Mia Chen", "businessUnitId": "{business_unit_id}", "reason": "New hire"}
# An unregistered redirectUri is refused before the identity provider is called.
SSO_START = {"redirectUri": "other://sso", "state": "s" * 43, "codeChallenge": "c" * 43}

ENTRIES = [
    UnscopedEntry("GET /auth/options", PUBLIC),
    UnscopedEntry(
        "POST /auth/login", PUBLIC, json=EMAIL | {"password": PASSWORD}, error_code="invalid_credentials"
    ),
    UnscopedEntry("POST /auth/logout", USERS),
    UnscopedEntry("POST /auth/forgot", PUBLIC, json=EMAIL),
    UnscopedEntry(
        "POST /auth/set-password",
        PUBLIC,
        json=EMAIL | {"code": "ABCD2345", "password": PASSWORD},
        error_code="password_code_invalid",
    ),
    UnscopedEntry("GET /auth/sso/start", PUBLIC, params=SSO_START, error_code="invalid_request"),
    UnscopedEntry("GET /auth/sso/callback", PUBLIC),
    UnscopedEntry(
        "POST /auth/sso",
        PUBLIC,
        json={"code": "c" * 43, "codeVerifier": "v" * 43},
        error_code="sso_code_invalid",
    ),
    UnscopedEntry("GET /me", USERS),
    ScopedEntry("PATCH /me", USERS, json={"homeStoreId": "{store_id}"}),
    UnscopedEntry(
        "POST /me/password",
        USERS,
        json={"currentPassword": "incorrect", "newPassword": PASSWORD},
        error_code="current_password_incorrect",
    ),
    UnscopedEntry("PUT /me/push-token", USERS, json={"token": "device-token"}),
    UnscopedEntry("GET /access-requests/business-units", PUBLIC),
    UnscopedEntry("POST /access-requests", PUBLIC, json=EMAIL | NEW_ACCESS_REQUEST),
    FilteredEntry("GET /admin/access-requests", ADMINS, scoped_text="{access_request_id}"),
    ScopedEntry(
        "POST /admin/access-requests/{access_request_id}/approve",
        ADMINS,
        json={"role": "technician", "employeeId": "10482"},
    ),
    ScopedEntry("POST /admin/access-requests/{access_request_id}/reject", ADMINS, json={}),
    FilteredEntry("GET /admin/failed-emails", ADMINS, scoped_text="{failed_email_id}"),
    ScopedEntry(
        "POST /admin/failed-emails/{notification_id}/retry",
        ADMINS,
        path_params={"notification_id": "{failed_email_id}"},
    ),
    UnscopedEntry("GET /inbox", USERS),
    UnscopedEntry("GET /inbox/unread-count", USERS),
    UnscopedEntry("POST /inbox/read", USERS, json={"ids": ["{failed_email_id}"]}),
    UnscopedEntry("POST /inbox/read-all", USERS),
]
