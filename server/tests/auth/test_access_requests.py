import pytest

from partrun.auth.access_requests import EMAIL_REQUEST_LIMIT
from partrun.organization.models import Role
from tests.auth.account_requests import post_password_code
from tests.emails import extract_code, get_body, list_email_recipients, receive_last_email
from tests.factories import create_business_unit, create_user

REQUESTER_EMAIL = "lee@example.com"


def post_access_request(client, business_unit, **overrides):
    body = {
        "fullName": "Lee Park",
        "email": REQUESTER_EMAIL,
        "businessUnitId": str(business_unit.id),
        "reason": "New HVAC technician",
    }
    return client.post("/access-requests", json=body | overrides)


def list_pending_requests(client):
    return client.get("/admin/access-requests").json()["items"]


def post_approval(client, access_request, **overrides):
    body = {"role": "approver", "employeeId": "E-77"} | overrides
    return client.post(f"/admin/access-requests/{access_request['id']}/approve", json=body)


def post_rejection(client, access_request, reason=""):
    return client.post(f"/admin/access-requests/{access_request['id']}/reject", json={"reason": reason})


@pytest.fixture
def access_request(anonymous_client, admin_client, business_unit):
    post_access_request(anonymous_client, business_unit)
    return list_pending_requests(admin_client)[0]


@pytest.fixture
def sibling_admin_client(create_client, db_session):
    return create_client(create_user(db_session, create_business_unit(db_session), role=Role.ADMIN))


def test_options_list_only_names_of_active_business_units(anonymous_client, db_session, business_unit):
    create_business_unit(db_session, active=False)

    options = anonymous_client.get("/access-requests/business-units").json()["items"]

    assert options == [{"id": str(business_unit.id), "name": business_unit.name}]


def test_request_is_emailed_to_nearest_admins_only(anonymous_client, db_session, admin):
    region = create_business_unit(db_session, parent_id=admin.business_unit_id)
    region_admin = create_user(db_session, region, role=Role.ADMIN)
    plant = create_business_unit(db_session, parent_id=region.id)
    create_user(db_session, plant, role=Role.ADMIN, active=False)

    post_access_request(anonymous_client, plant)

    assert list_email_recipients(db_session, "access_requested") == [region_admin.email]


def test_repeated_request_is_recorded_once(anonymous_client, admin_client, business_unit, access_request):
    response = post_access_request(anonymous_client, business_unit)

    assert response.status_code == 204
    assert list_pending_requests(admin_client) == [access_request]


def test_request_reveals_no_existing_account(anonymous_client, business_unit, user):
    assert post_access_request(anonymous_client, business_unit, email=user.email).status_code == 204


@pytest.mark.parametrize(
    ("email", "expected_status_code"), [(REQUESTER_EMAIL, 429), ("kim@example.com", 204)]
)
def test_requests_are_rate_limited_by_email(anonymous_client, business_unit, email, expected_status_code):
    for _ in range(EMAIL_REQUEST_LIMIT.max_attempts):
        post_access_request(anonymous_client, business_unit)

    response = post_access_request(anonymous_client, business_unit, email=email)

    assert response.status_code == expected_status_code


def test_invitation_signs_approved_requester_in(
    anonymous_client, admin_client, access_request, store, runtime, smtp_server
):
    post_approval(admin_client, access_request, homeStoreId=str(store.id))
    code = extract_code(receive_last_email(runtime, smtp_server))

    profile = post_password_code(anonymous_client, REQUESTER_EMAIL, code).json()["user"]

    assert (profile["role"], profile["employeeId"], profile["homeStoreId"]) == (
        "approver",
        "E-77",
        str(store.id),
    )


def test_approval_of_existing_email_is_refused(anonymous_client, admin_client, business_unit, user):
    post_access_request(anonymous_client, business_unit, email=user.email)

    error = post_approval(admin_client, list_pending_requests(admin_client)[0]).json()

    assert (error["code"], error["message"]) == ("account_exists", "Account already exists")


def test_rejected_requester_is_emailed_reason(admin_client, access_request, runtime, smtp_server):
    post_rejection(admin_client, access_request, "Contractors order through their foreman")

    message = receive_last_email(runtime, smtp_server)

    assert message["To"] == REQUESTER_EMAIL
    assert "Contractors order through their foreman" in get_body(message)


def test_approval_is_refused_in_inactive_business_unit(
    anonymous_client, admin_client, db_session, business_unit
):
    plant = create_business_unit(db_session, parent_id=business_unit.id)
    post_access_request(anonymous_client, plant)
    admin_client.patch(f"/admin/business-units/{plant.id}", json={"active": False})

    response = post_approval(admin_client, list_pending_requests(admin_client)[0])

    assert response.json()["code"] == "requested_business_unit_inactive"


def test_second_decision_is_refused(admin_client, access_request):
    post_rejection(admin_client, access_request)

    assert post_approval(admin_client, access_request).json()["code"] == "access_request_decided"


def test_sibling_admin_sees_no_request(sibling_admin_client, access_request):
    assert list_pending_requests(sibling_admin_client) == []


def test_sibling_admin_cannot_approve(sibling_admin_client, access_request):
    assert post_approval(sibling_admin_client, access_request).status_code == 404
