import json
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode

import pytest
import time_machine
from lxml import html

from partrun.core.encryption import encrypt_secret
from partrun.organization.models import Language
from tests.concurrency import run_concurrently
from tests.factories import create_supplier
from tests.supplier_documents import build_cart_xml, build_item_xml, submit_page_form

VALID_CART = build_cart_xml(build_item_xml())


def start_punchout(client, supplier):
    return client.post("/punchout/sessions", json={"supplierId": str(supplier.id)})


def get_signal(page_response):
    return json.loads(html.fromstring(page_response.text).get_element_by_id("signal").text)


@pytest.fixture
def punchout_path(technician_client, cxml_supplier):
    return f"/punchout/sessions/{start_punchout(technician_client, cxml_supplier).json()['id']}"


@pytest.fixture
def post_cart(anonymous_client, supplier_state, punchout_path):
    [shop_session] = supplier_state.sessions.values()

    def post_cart(document, encoding="utf-8"):
        return anonymous_client.post(
            shop_session.return_url,
            content=urlencode({"cxml-urlencoded": document}, encoding=encoding),
            headers={"Content-Type": "application/x-www-form-urlencoded"},
        )

    return post_cart


def test_supplier_list_has_only_active_punchout_suppliers_in_own_currency(
    technician_client, db_session, cxml_supplier
):
    create_supplier(db_session)
    create_supplier(db_session, punchout_protocol="oci", active=False)
    create_supplier(db_session, punchout_protocol="oci", currency="CAD")

    suppliers = technician_client.get("/punchout/suppliers").json()["items"]

    assert [supplier["name"] for supplier in suppliers] == ["Northfield Supply"]


def test_unavailable_supplier_is_reported(technician_client, cxml_supplier, supplier_state):
    supplier_state.is_available = False

    assert start_punchout(technician_client, cxml_supplier).json()["code"] == "supplier_unreachable"


def test_refused_credentials_are_reported(technician_client, db_session, settings, cxml_supplier):
    cxml_supplier.encrypted_shared_secret = encrypt_secret(settings, "wrong")
    db_session.commit()

    assert start_punchout(technician_client, cxml_supplier).json()["code"] == "supplier_misconfigured"


def test_start_page_outside_address_policy_is_refused(technician_client, cxml_supplier, monkeypatch):
    monkeypatch.setattr("dev.mock_supplier.order_router.PUBLIC_ORIGIN", "http://shop.example")

    assert start_punchout(technician_client, cxml_supplier).json()["code"] == "supplier_misconfigured"


def test_return_page_signals_the_punchout(post_cart, punchout_path):
    signal = get_signal(post_cart(VALID_CART))

    assert (signal["status"], f"/punchout/sessions/{signal['punchoutId']}") == ("returned", punchout_path)


def test_return_page_is_in_user_language(post_cart, db_session, technician):
    technician.language = Language.CANADIAN_FRENCH
    db_session.commit()

    assert "Votre panier" in post_cart(VALID_CART).text


def test_returned_cart_is_listed(technician_client, post_cart):
    post_cart(VALID_CART)

    [summary] = technician_client.get("/punchout/sessions").json()["items"]

    assert (summary["lineCount"], summary["supplierTotal"]) == (1, "14.25")


def test_closed_cart_is_not_listed(technician_client, post_cart, punchout_path):
    post_cart(VALID_CART)

    technician_client.post(f"{punchout_path}/close")

    assert technician_client.get("/punchout/sessions").json()["items"] == []


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_form_is_read_in_the_encoding_of_the_shop(technician_client, post_cart, punchout_path, encoding):
    post_cart(build_cart_xml(build_item_xml(description="Filtre plissé ½”")), encoding)

    assert technician_client.get(punchout_path).json()["lines"][0]["displayName"] == "Filtre plissé ½”"


def test_cart_is_hidden_from_other_users(admin_client, post_cart, punchout_path):
    post_cart(VALID_CART)

    assert admin_client.get(punchout_path).status_code == 404


def test_cart_without_lines_is_empty(post_cart):
    assert get_signal(post_cart(build_cart_xml()))["status"] == "empty"


def test_replayed_token_leaves_first_cart_unchanged(technician_client, post_cart, punchout_path):
    post_cart(VALID_CART)

    response = post_cart(build_cart_xml(build_item_xml(price="0.01")))

    assert (response.status_code, get_signal(response)["errorCode"]) == (409, "punchout_token_used")
    assert technician_client.get(punchout_path).json()["supplierTotal"] == "14.25"


@pytest.mark.committed
def test_concurrent_returns_accept_one_cart(post_cart):
    responses = run_concurrently([lambda: post_cart(VALID_CART)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_expired_token_is_refused(technician_client, post_cart, punchout_path):
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=3)):
        assert post_cart(VALID_CART).status_code == 410
        assert technician_client.get(punchout_path).json()["status"] == "expired"


def test_punchout_expires_after_a_refused_cart(technician_client, post_cart, punchout_path):
    post_cart("<cXML>")

    with time_machine.travel(datetime.now(UTC) + timedelta(hours=3)):
        assert technician_client.get(punchout_path).json()["status"] == "expired"


def test_unknown_token_is_refused(anonymous_client):
    assert (
        anonymous_client.post("/punchout/return/unknown", data={"cxml-urlencoded": VALID_CART}).status_code
        == 410
    )


INVALID_CARTS = {
    "malformed": ("<cXML>", "supplier_document_malformed"),
    "entity": (build_cart_xml(prolog='<!DOCTYPE cXML [<!ENTITY a "b">]>'), "supplier_document_malformed"),
    "currency": (build_cart_xml(build_item_xml(), build_item_xml(currency="EUR")), "supplier_cart_currency"),
    "cookie": (build_cart_xml(build_item_xml(), buyer_cookie="other"), "supplier_cart_mismatch"),
    "201 lines": (build_cart_xml(build_item_xml() * 201), "supplier_cart_too_large"),
    "over 2 MB": (build_cart_xml(build_item_xml(description="x" * 2**21)), "supplier_cart_too_large"),
    "over body limit": ("x" * 7 * 2**20, "supplier_cart_too_large"),
}


@pytest.mark.parametrize(("document", "error_code"), INVALID_CARTS.values(), ids=INVALID_CARTS)
def test_invalid_cart_is_refused_and_stores_no_line(
    technician_client, post_cart, punchout_path, document, error_code
):
    response = post_cart(document)

    punchout = technician_client.get(punchout_path).json()
    assert response.is_client_error
    assert (punchout["status"], punchout["errorCode"], punchout["lines"]) == ("refused", error_code, [])


def test_corrected_cart_is_accepted_after_refusal(post_cart):
    post_cart("<cXML>")

    assert get_signal(post_cart(VALID_CART))["status"] == "returned"


def test_oci_cart_returns_through_launch_page(technician_client, anonymous_client, shop_client, oci_supplier):
    punchout = start_punchout(technician_client, oci_supplier).json()
    shop_page = submit_page_form(shop_client, anonymous_client.get(punchout["startUrl"]))

    submit_page_form(anonymous_client, shop_client.post(shop_page.url, data={"HE-3034": 4}))

    [line] = technician_client.get(f"/punchout/sessions/{punchout['id']}").json()["lines"]
    assert (line["displayName"], line["qty"], line["unitPrice"]) == (
        'Electrical tape 3/4" x 66 ft',
        4,
        "2.95",
    )


def test_expired_launch_page_omits_oci_login(technician_client, anonymous_client, oci_supplier):
    punchout = start_punchout(technician_client, oci_supplier).json()

    with time_machine.travel(datetime.now(UTC) + timedelta(hours=3)):
        assert "PASSWORD" not in anonymous_client.get(punchout["startUrl"]).text


@pytest.mark.parametrize(
    ("values", "problem"),
    [
        ({"qty": "2.5"}, "fractional_qty"),
        ({"qty": "0"}, "zero_qty"),
        ({"qty": "10000"}, "qty_too_large"),
        ({"part_no": "", "description": ""}, "unidentified"),
    ],
)
def test_line_with_problem_has_no_option(technician_client, post_cart, punchout_path, values, problem):
    post_cart(build_cart_xml(build_item_xml(**values)))

    [line] = technician_client.get(punchout_path).json()["lines"]

    assert (line["problem"], line["options"]) == (problem, [])


def test_user_corrects_fractional_quantity(technician_client, post_cart, punchout_path):
    post_cart(build_cart_xml(build_item_xml(qty="2.5", price="10")))
    [line] = technician_client.get(punchout_path).json()["lines"]

    review = technician_client.patch(f"{punchout_path}/lines/{line['id']}", json={"qty": 3}).json()

    assert (line["qty"], review["total"]) == (2.5, "30.00")
