import pytest
from httpx2 import MockTransport

from dev.settings import create_dev_settings
from partrun.work_orders.client import WorkOrderClient, get_work_order_client
from tests.factories import create_business_unit, create_item, create_site, create_store
from tests.order_requests import CLOSED_WORK_ORDER_NO, OPEN_WORK_ORDER_NO, build_catalog_line, post_order
from tests.responses import get_error
from tests.work_orders.lookups import RecordingHandler


@pytest.fixture
def lines(db_session, business_unit):
    return [build_catalog_line(create_item(db_session, business_unit))]


@pytest.fixture
def configure_system(lifespan_client, monkeypatch):
    def configure_system(system, handler):
        client = WorkOrderClient(create_dev_settings(work_order_system=system), MockTransport(handler))
        monkeypatch.setitem(lifespan_client.app.dependency_overrides, get_work_order_client, lambda: client)

    return configure_system


def post_validation(client, work_order_no, **fields):
    return client.post("/work-orders/validate", json={"workOrderNo": work_order_no, **fields})


def test_number_is_trimmed_and_uppercased(technician_client):
    assert post_validation(technician_client, " wo-48213 ").json() == {
        "workOrderNo": "WO-48213",
        "status": "open",
        "description": "Air handler 3, quarterly service",
    }


@pytest.mark.parametrize(
    ("work_order_no", "expected"), [(CLOSED_WORK_ORDER_NO, "closed"), ("WO-1", "unknown")]
)
def test_status_comes_from_work_order_system(technician_client, work_order_no, expected):
    assert post_validation(technician_client, work_order_no).json()["status"] == expected


@pytest.mark.parametrize("work_order_no", ["", "WO", "W" * 31, "WO 48213", 'WO"1', "WO-%", "BT-é12"])
def test_malformed_number_is_refused(technician_client, work_order_no):
    assert get_error(post_validation(technician_client, work_order_no)) == (422, "invalid_request")


def test_validation_requires_sign_in(anonymous_client):
    assert get_error(post_validation(anonymous_client, OPEN_WORK_ORDER_NO)) == (401, "unauthenticated")


def test_lookup_defaults_to_home_site(technician_client, db_session, site, configure_system):
    site.external_site_id = "NORTH"
    db_session.commit()
    handler = RecordingHandler(json={"status": "open"})
    configure_system("http", handler)

    post_validation(technician_client, "WO-12")

    assert handler.requests[0].url.params["siteId"] == "NORTH"


def test_lookup_uses_site_of_delivery_store(technician_client, db_session, business_unit, configure_system):
    store = create_store(db_session, create_site(db_session, business_unit, external_site_id="EAST"))
    handler = RecordingHandler(json={"status": "open"})
    configure_system("http", handler)

    post_validation(technician_client, "WO-12", deliveryStoreId=str(store.id))

    assert handler.requests[0].url.params["siteId"] == "EAST"


def test_delivery_store_outside_scope_is_not_found(technician_client, db_session):
    store = create_store(db_session, create_site(db_session, create_business_unit(db_session)))

    response = post_validation(technician_client, "WO-12", deliveryStoreId=str(store.id))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("work_order_no", "expected_code"),
    [(CLOSED_WORK_ORDER_NO, "work_order_closed"), ("WO-1", "work_order_unknown")],
)
def test_submission_requires_open_work_order(technician_client, store, lines, work_order_no, expected_code):
    response = post_order(technician_client, store, lines, workOrderNo=work_order_no)

    assert get_error(response) == (409, expected_code)


@pytest.mark.usefixtures("work_order_outage")
def test_status_is_pending_during_outage(technician_client):
    assert post_validation(technician_client, OPEN_WORK_ORDER_NO).json()["status"] == "pending"


@pytest.mark.usefixtures("work_order_outage")
def test_submission_refused_during_outage_succeeds_after_recovery(
    technician_client, store, lines, mock_work_order_app
):
    outage_response = post_order(technician_client, store, lines, idempotency_key="draft-1")
    mock_work_order_app.state.is_available = True

    recovery_response = post_order(technician_client, store, lines, idempotency_key="draft-1")

    assert get_error(outage_response) == (409, "work_order_check_pending")
    assert recovery_response.json()["refOrderNo"].endswith("-0001")


def test_repeated_submission_returns_its_order_during_outage(
    technician_client, store, lines, configure_system
):
    order = post_order(technician_client, store, lines, idempotency_key="draft-1").json()
    configure_system("maximo", RecordingHandler(503))

    response = post_order(technician_client, store, lines, idempotency_key="draft-1")

    assert response.json()["id"] == order["id"]


def test_order_stores_normalized_number(technician_client, store, lines, configure_system):
    configure_system("maintainx", RecordingHandler(json={"workOrder": {"status": "OPEN"}}))

    assert post_order(technician_client, store, lines, workOrderNo="012").json()["workOrderNo"] == "WO-12"


def test_order_stores_description_without_nul(technician_client, store, lines, configure_system):
    configure_system("http", RecordingHandler(json={"status": "open", "description": "Pump 2\x00"}))

    assert post_order(technician_client, store, lines).json()["workOrderDescription"] == "Pump 2"


def test_system_none_returns_unchecked_without_request(technician_client, configure_system):
    handler = RecordingHandler()
    configure_system("none", handler)

    response = post_validation(technician_client, "JOB-7")

    assert (response.json()["status"], handler.requests) == ("unchecked", [])


@pytest.mark.parametrize(("work_order_no", "expected_status_code"), [("JOB-7", 201), ("JOB 7", 422)])
def test_system_none_checks_only_format_at_submission(
    technician_client, store, lines, configure_system, work_order_no, expected_status_code
):
    configure_system("none", RecordingHandler())

    response = post_order(technician_client, store, lines, workOrderNo=work_order_no)

    assert response.status_code == expected_status_code
