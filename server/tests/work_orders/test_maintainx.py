import pytest

from tests.work_orders.lookups import API_KEY, BASE_URL, RecordingHandler, fetch_work_order


def create_handler(**overrides):
    return RecordingHandler(json={"workOrder": {"status": "OPEN", "deletedAt": None} | overrides})


def test_request_uses_sequential_id():
    handler = create_handler()

    fetch_work_order("maintainx", handler, "WO-12")

    [request] = handler.requests
    assert request.url == f"{BASE_URL}/v1/workorders/12?useSequentialId=true"
    assert request.headers["Authorization"] == f"Bearer {API_KEY}"


@pytest.mark.parametrize("work_order_no", ["WO-12", "WO12", "012", "WO-0012"])
def test_number_is_normalized(work_order_no):
    assert fetch_work_order("maintainx", create_handler(), work_order_no).work_order_no == "WO-12"


@pytest.mark.parametrize("work_order_no", ["ABC", "PM-12", "12-3", "000", "1" * 30])
def test_number_that_is_no_sequential_id_is_unknown_without_request(work_order_no):
    handler = create_handler()

    check = fetch_work_order("maintainx", handler, work_order_no)

    assert (check.status, handler.requests) == ("unknown", [])


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("OPEN", "open"),
        ("IN_PROGRESS", "open"),
        ("ON_HOLD", "open"),
        ("DONE", "closed"),
        ("CANCELED", "closed"),
        ("SKIPPED", "closed"),
        ("UNDOCUMENTED", "pending"),
    ],
)
def test_status_is_classified(status, expected):
    assert fetch_work_order("maintainx", create_handler(status=status)).status == expected


def test_deleted_work_order_is_closed():
    handler = create_handler(status="OPEN", deletedAt="2027-01-04T10:00:00.000Z")

    assert fetch_work_order("maintainx", handler).status == "closed"


def test_title_is_the_description():
    assert fetch_work_order("maintainx", create_handler(title="Pump 2")).description == "Pump 2"


def test_not_found_response_is_unknown():
    assert fetch_work_order("maintainx", RecordingHandler(404)).status == "unknown"
