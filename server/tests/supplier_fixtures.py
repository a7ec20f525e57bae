"""Fixtures that connect the tests to the mock supplier. No test resolves a name or opens a connection."""

import pytest
from fastapi.testclient import TestClient
from httpx2 import ASGITransport

from dev.mock_supplier.app import create_mock_supplier_app
from dev.mock_supplier.connection import MOCK_ADDRESS_POLICY, build_cxml_connection, build_oci_connection
from dev.mock_supplier.state import SupplierState
from partrun.core.outbound import OutboundClient
from tests.factories import create_item, create_supplier
from tests.supplier_documents import submit_page_form


@pytest.fixture(scope="session")
def mock_supplier_app():
    return create_mock_supplier_app()


@pytest.fixture(scope="session")
def outbound_client(mock_supplier_app):
    async def resolve_no_address(_host):
        return []

    return OutboundClient(MOCK_ADDRESS_POLICY, resolve_no_address, ASGITransport(mock_supplier_app))


@pytest.fixture
def supplier_state(mock_supplier_app, lifespan_client):
    state = SupplierState(buyer_transport=ASGITransport(lifespan_client.app))
    mock_supplier_app.state.supplier = state
    return state


@pytest.fixture
def shop_client(mock_supplier_app, lifespan_client, supplier_state):
    client = TestClient(mock_supplier_app)
    client.portal = lifespan_client.portal
    return client


@pytest.fixture
def cxml_supplier(db_session, settings, supplier_state):
    return create_supplier(db_session, name="Northfield Supply", **build_cxml_connection(settings))


@pytest.fixture
def oci_supplier(db_session, settings, supplier_state):
    return create_supplier(db_session, name="Harbor Electric", **build_oci_connection(settings))


@pytest.fixture
def filter_item(db_session, business_unit, cxml_supplier):
    """The catalog item for the mock shop's part 6B925, which the shop sells at 14.25."""
    return create_item(
        db_session, business_unit, pack_price="12.00", supplier=cxml_supplier, supplier_part_no="6B925"
    )


@pytest.fixture
def check_out_cart(technician_client, anonymous_client, shop_client, cxml_supplier):
    """Return a function that checks out {part number: qty} in the cXML shop and returns the review."""

    def check_out_cart(quantities):
        punchout = technician_client.post(
            "/punchout/sessions", json={"supplierId": str(cxml_supplier.id)}
        ).json()
        submit_page_form(anonymous_client, shop_client.post(punchout["startUrl"], data=quantities))
        return technician_client.get(f"/punchout/sessions/{punchout['id']}").json()

    return check_out_cart
