import pytest

from partrun.catalog.models import Supplier
from partrun.core.encryption import decrypt_secret, encrypt_secret
from partrun.organization.models import Role
from tests.factories import create_business_unit, create_supplier, create_user

SUPPLIER_BODY = {
    "name": "Acme",
    "currency": "USD",
    "punchoutProtocol": "cxml",
    "punchoutUrl": "https://acme.example/cxml",
    "buyerDomain": "NetworkID",
    "buyerIdentity": "buyer",
    "supplierDomain": "DUNS",
    "supplierIdentity": "123",
    "sharedSecret": "coyote",
}


@pytest.fixture
def supplier_path(admin_client):
    return f"/admin/suppliers/{admin_client.post('/admin/suppliers', json=SUPPLIER_BODY).json()['id']}"


def list_failures(client, supplier):
    checks = client.post(f"/admin/suppliers/{supplier.id}/test-connection").json()["checks"]
    return {check["target"]: check["failure"] for check in checks}


def test_secret_is_encrypted_at_rest(admin_client, db_session, settings):
    supplier_id = admin_client.post("/admin/suppliers", json=SUPPLIER_BODY).json()["id"]

    ciphertext = db_session.get(Supplier, supplier_id).encrypted_shared_secret

    assert "coyote" not in ciphertext
    assert decrypt_secret(settings, ciphertext) == "coyote"


def test_secret_is_never_returned(admin_client, supplier_path):
    response = admin_client.get(supplier_path)

    assert response.json()["hasSharedSecret"]
    assert "coyote" not in response.text


def test_update_without_secret_keeps_it(admin_client, supplier_path):
    supplier = admin_client.put(
        supplier_path, json=SUPPLIER_BODY | {"name": "Acme Inc", "sharedSecret": None}
    ).json()

    assert (supplier["name"], supplier["hasSharedSecret"]) == ("Acme Inc", True)


def test_new_host_requires_secret_again(admin_client, supplier_path):
    body = SUPPLIER_BODY | {"punchoutUrl": "https://other.example/", "sharedSecret": None}

    assert admin_client.put(supplier_path, json=body).json()["code"] == "supplier_secret_required"


def test_address_outside_policy_is_refused(admin_client):
    error = admin_client.post(
        "/admin/suppliers", json=SUPPLIER_BODY | {"orderUrl": "http://acme.example/"}
    ).json()

    assert (error["code"], error["details"]) == ("supplier_address_not_allowed", {"field": "orderUrl"})


def test_duplicate_name_is_refused(admin_client, db_session):
    create_supplier(db_session, name="ACME")

    assert admin_client.post("/admin/suppliers", json=SUPPLIER_BODY).json()["code"] == "supplier_name_taken"


def test_admin_of_child_unit_cannot_edit(create_client, db_session, business_unit, supplier_path):
    child_unit = create_business_unit(db_session, parent_id=business_unit.id)
    client = create_client(create_user(db_session, child_unit, role=Role.ADMIN))

    assert client.put(supplier_path, json=SUPPLIER_BODY).status_code == 403


def test_list_omits_currencies_outside_scope(admin_client, db_session):
    create_supplier(db_session, currency="CAD")

    assert admin_client.get("/admin/suppliers").json()["items"] == []


def test_cxml_connection_passes_both_checks(admin_client, cxml_supplier):
    assert list_failures(admin_client, cxml_supplier) == {"punchout": None, "orders": None}


def test_oci_connection_passes(admin_client, oci_supplier):
    assert list_failures(admin_client, oci_supplier) == {"punchout": None}


def test_wrong_oci_login_fails_the_check(admin_client, db_session, settings, oci_supplier):
    oci_supplier.encrypted_oci_login = encrypt_secret(settings, "USERNAME=wrong")
    db_session.commit()

    assert list_failures(admin_client, oci_supplier) == {"punchout": "refused"}


def test_undecryptable_secret_fails_the_check(admin_client, db_session, cxml_supplier):
    cxml_supplier.encrypted_shared_secret = "encrypted under another key"
    db_session.commit()

    assert list_failures(admin_client, cxml_supplier)["punchout"] == "secret_unreadable"
