import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from partrun.organization.models import Role, User
from tests.emails import list_email_recipients
from tests.factories import create_business_unit, create_site, create_store, create_user


def post_user(client, business_unit, **overrides):
    body = {
        "email": "mia@example.com",
        "fullName": "Mia Chen",
        "employeeId": "10482",
        "role": "approver",
        "businessUnitId": str(business_unit.id),
    }
    return client.post("/admin/users", json=body | overrides)


def patch_user(client, user, **changes):
    return client.patch(f"/admin/users/{user.id}", json=changes)


def list_user_names(client, **params):
    return [user["fullName"] for user in client.get("/admin/users", params=params).json()["items"]]


def test_acceptance_2_email_is_read_only(admin_client, technician):
    response = patch_user(admin_client, technician, email="other@example.com")

    assert list(response.json()["details"]["fields"]) == ["body.email"]


def test_acceptance_2_duplicate_email_is_refused(admin_client, business_unit, technician):
    error = post_user(admin_client, business_unit, email=technician.email.upper()).json()

    assert (error["code"], error["message"]) == ("account_exists", "Account already exists")


def test_email_is_immutable_in_the_database(db_session, technician):
    with pytest.raises(IntegrityError, match="email is immutable"):
        db_session.execute(update(User).values(email="other@example.com"))


def test_invite_queues_an_invitation(admin_client, db_session, business_unit):
    post_user(admin_client, business_unit, email=" Mia@Example.com ")

    assert list_email_recipients(db_session, "invitation") == ["mia@example.com"]


def test_invite_sets_the_home_store(admin_client, business_unit, store):
    response = post_user(admin_client, business_unit, homeStoreId=str(store.id))

    assert response.json()["homeStore"]["name"] == "North Plant Crib"


def test_resend_queues_an_invitation(admin_client, db_session, technician):
    admin_client.post(f"/admin/users/{technician.id}/invitation")

    assert list_email_recipients(db_session, "invitation") == [technician.email]


def test_resend_is_refused_for_a_user_with_a_password(admin_client, db_session, business_unit):
    user = create_user(db_session, business_unit, password_hash="hash")

    assert admin_client.post(f"/admin/users/{user.id}/invitation").json()["code"] == "invitation_not_pending"


@pytest.mark.parametrize("query", ["nguyen", "NGUYỄN linh", "ln@plant", "x-77"])
def test_search_matches_name_email_and_employee_id(admin_client, db_session, business_unit, query):
    create_user(
        db_session, business_unit, full_name="Linh Nguyễn", email="ln@plant.example", employee_id="X-77"
    )

    assert list_user_names(admin_client, q=query) == ["Linh Nguyễn"]


@pytest.mark.parametrize("query", ["%", "_", "/", "\\"])
def test_search_treats_wildcards_as_text(admin_client, query):
    assert list_user_names(admin_client, q=query) == []


def test_list_filters_by_role(admin_client, technician, approver):
    assert list_user_names(admin_client, role="approver") == [approver.full_name]


def test_role_change_applies_to_the_next_request(admin_client, technician_client, technician):
    patch_user(admin_client, technician, role="admin")

    assert technician_client.get("/admin/users").status_code == 200


def test_deactivation_refuses_the_next_request(admin_client, technician_client, technician):
    patch_user(admin_client, technician, active=False)

    assert technician_client.get("/me").json()["code"] == "user_inactive"


def test_reactivation_does_not_restore_earlier_tokens(admin_client, technician_client, technician):
    patch_user(admin_client, technician, active=False)
    patch_user(admin_client, technician, active=True)

    assert technician_client.get("/me").status_code == 401


def test_move_clears_the_home_store(admin_client, technician, child_business_unit):
    user = patch_user(admin_client, technician, businessUnitId=str(child_business_unit.id)).json()

    assert (user["businessUnit"]["name"], user["homeStore"]) == ("East", None)


def test_move_accepts_a_home_store_of_the_new_business_unit(
    admin_client, db_session, technician, child_business_unit
):
    store = create_store(db_session, create_site(db_session, child_business_unit), name="Van 7")

    response = patch_user(
        admin_client, technician, businessUnitId=str(child_business_unit.id), homeStoreId=str(store.id)
    )

    assert response.json()["homeStore"]["name"] == "Van 7"


def test_home_store_of_another_business_unit_is_refused(
    admin_client, db_session, technician, child_business_unit
):
    store = create_store(db_session, create_site(db_session, child_business_unit))

    response = patch_user(admin_client, technician, homeStoreId=str(store.id))

    assert response.json()["code"] == "store_unavailable"


def test_move_out_of_scope_is_refused(admin_client, db_session, technician):
    response = patch_user(admin_client, technician, businessUnitId=str(create_business_unit(db_session).id))

    assert response.status_code == 404


def test_admin_cannot_deactivate_own_account(admin_client, admin):
    assert patch_user(admin_client, admin, active=False).json()["code"] == "self_deactivation"


def test_last_top_level_admin_cannot_be_demoted(admin_client, admin):
    assert patch_user(admin_client, admin, role="approver").json()["code"] == "last_admin"


def test_last_top_level_admin_cannot_be_moved(admin_client, admin, child_business_unit):
    response = patch_user(admin_client, admin, businessUnitId=str(child_business_unit.id))

    assert response.json()["code"] == "last_admin"


def test_admin_can_be_demoted_when_another_remains(admin_client, db_session, business_unit, admin):
    create_user(db_session, business_unit, role=Role.ADMIN)

    assert patch_user(admin_client, admin, role="approver").json()["role"] == "approver"
