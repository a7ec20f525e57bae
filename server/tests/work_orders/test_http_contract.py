import pytest

from tests.work_orders.lookups import API_KEY, BASE_URL, RecordingHandler, fetch_work_order


@pytest.mark.parametrize(("external_site_id", "expected_query"), [(None, ""), ("R&D", "?siteId=R%26D")])
def test_request_names_number_and_site(external_site_id, expected_query):
    handler = RecordingHandler(json={"status": "open"})

    fetch_work_order("http", handler, "WO-12", external_site_id)

    [request] = handler.requests
    assert request.url == f"{BASE_URL}/work-orders/WO-12{expected_query}"
    assert request.headers["Authorization"] == f"Bearer {API_KEY}"


@pytest.mark.parametrize("status", ["open", "closed", "unknown"])
def test_status_and_description_are_returned(status):
    check = fetch_work_order("http", RecordingHandler(json={"status": status, "description": "Pump 2"}))

    assert (check.status, check.description) == (status, "Pump 2")


@pytest.mark.parametrize("status", ["unchecked", "OPEN", None])
def test_status_outside_contract_is_pending(status):
    assert fetch_work_order("http", RecordingHandler(json={"status": status})).status == "pending"


def test_not_found_response_is_pending():
    assert fetch_work_order("http", RecordingHandler(404)).status == "pending"
