import pytest

from tests.factories import create_business_unit, create_site, create_store
from tests.responses import get_error


def test_profile_names_business_unit_and_home_store(technician_client):
    profile = technician_client.get("/me").json()

    assert (profile["businessUnit"]["code"], profile["homeStore"]["name"]) == ("RIV", "North Plant Crib")


@pytest.mark.parametrize(
    "changes", [{"language": "fr-CA"}, {"notifyPartialEmail": False}, {"notifyPush": False}, {}]
)
def test_update_changes_only_given_fields(technician_client, changes):
    original_profile = technician_client.get("/me").json()

    technician_client.patch("/me", json=changes)

    assert technician_client.get("/me").json() == original_profile | changes


def test_update_returns_new_home_store(technician_client, db_session, site):
    van = create_store(db_session, site, name="Van 12")

    profile = technician_client.patch("/me", json={"homeStoreId": str(van.id)}).json()

    assert (profile["homeStoreId"], profile["homeStore"]["name"]) == (str(van.id), "Van 12")


def test_null_clears_home_store(technician_client):
    profile = technician_client.patch("/me", json={"homeStoreId": None}).json()

    assert (profile["homeStoreId"], profile["homeStore"]) == (None, None)


def test_home_store_must_be_in_own_business_unit(admin_client, db_session, business_unit):
    child = create_business_unit(db_session, parent_id=business_unit.id)
    store = create_store(db_session, create_site(db_session, child))

    response = admin_client.patch("/me", json={"homeStoreId": str(store.id)})

    assert get_error(response) == (404, "store_unavailable")


def test_home_store_must_be_active(technician_client, db_session, site):
    store = create_store(db_session, site, active=False)

    response = technician_client.patch("/me", json={"homeStoreId": str(store.id)})

    assert get_error(response) == (404, "store_unavailable")


@pytest.mark.parametrize("changes", [{"email": "new@example.com"}, {"role": "admin"}, {"language": "de"}])
def test_read_only_field_or_invalid_value_is_refused(technician_client, changes):
    assert get_error(technician_client.patch("/me", json=changes)) == (422, "invalid_request")
