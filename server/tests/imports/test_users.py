import pytest
from sqlalchemy import select

from partrun.notifications.models import Notification
from partrun.organization.models import User
from tests.factories import create_business_unit, create_user

USERS_CSV = "Email,Name,Employee ID\nAna@Example.com,Ana Ruiz,007\n"


def get_imported_user(db_session):
    return db_session.scalars(select(User).where(User.email == "ana@example.com")).one()


def count_emails(db_session):
    return len(db_session.scalars(select(Notification).where(Notification.channel == "email")).all())


def test_new_user_is_a_technician_of_the_administrators_unit(import_client, db_session, business_unit):
    import_client.import_file(USERS_CSV, "users")

    user = get_imported_user(db_session)
    assert (user.role, user.business_unit_id, user.employee_id) == ("technician", business_unit.id, "007")


def test_french_headers_and_values_are_recognized(import_client, db_session, store):
    import_client.import_file(
        "Courriel;Prénom;Nom;Matricule;Rôle;Langue;Magasin\n"
        f"ana@example.com;Ana;Côté;7;Approbatrice;Français;{store.name}\n",
        "users",
    )

    user = get_imported_user(db_session)
    assert (user.full_name, user.role, user.language, user.home_store_id) == (
        "Ana Côté",
        "approver",
        "fr-CA",
        store.id,
    )


def test_second_import_changes_nothing(import_client):
    import_client.import_file(USERS_CSV, "users")

    assert import_client.import_file(USERS_CSV, "users")["counts"]["unchanged"] == 1


def test_existing_user_is_updated_by_email(import_client, db_session, technician):
    import_client.import_file(f"Email,Role\n{technician.email},Approver\n", "users")

    db_session.refresh(technician)
    assert technician.role == "approver"


def test_last_name_alone_does_not_replace_the_full_name(import_client, technician):
    job = import_client.preview_file(f"Email,First name,Last name\n{technician.email},,Ruiz\n", "users")

    assert import_client.list_causes(job) == [(2, "missing_value")]


def test_import_sends_no_email(import_client, db_session):
    import_client.import_file(USERS_CSV, "users")

    assert count_emails(db_session) == 0


@pytest.mark.parametrize("request_count", [1, 2])
def test_invitations_are_sent_once(import_client, db_session, request_count):
    job = import_client.import_file(USERS_CSV, "users")

    for _ in range(request_count):
        import_client.client.post(f"/admin/imports/{job['id']}/invitations")

    assert count_emails(db_session) == 1


def test_user_with_a_password_is_not_invited(import_client, db_session, business_unit):
    create_user(db_session, business_unit, email="ana@example.com", password_hash="hash")
    job = import_client.import_file(USERS_CSV, "users")

    assert (
        import_client.client.post(f"/admin/imports/{job['id']}/invitations").json()["invitedUserCount"] == 0
    )


def test_administrator_cannot_change_their_own_role(import_client, admin):
    job = import_client.preview_file(f"Email,Role\n{admin.email},technician\n", "users")

    assert import_client.list_causes(job) == [(2, "own_account")]


def test_user_of_a_sibling_business_unit_is_refused(import_client, db_session):
    create_user(db_session, create_business_unit(db_session), email="ana@example.com")

    assert import_client.list_causes(import_client.preview_file(USERS_CSV, "users")) == [(2, "out_of_scope")]


def test_user_cannot_be_moved_to_a_sibling_business_unit(import_client, db_session, technician):
    create_business_unit(db_session, code="SIB")

    job = import_client.preview_file(f"Email,Business unit\n{technician.email},SIB\n", "users")

    assert import_client.list_causes(job) == [(2, "not_found")]
