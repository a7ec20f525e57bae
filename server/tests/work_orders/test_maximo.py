import pytest

from tests.work_orders.lookups import API_KEY, RecordingHandler, fetch_work_order


def create_handler(*members):
    return RecordingHandler(json={"member": [{"wonum": "WO-12"} | member for member in members]})


def test_request_names_number_and_site():
    handler = create_handler()

    fetch_work_order("maximo", handler, "WO-12", "BEDFORD")

    [request] = handler.requests
    assert request.url.path == "/cmms/maximo/api/os/mxapiwodetail"
    assert request.headers["apikey"] == API_KEY
    assert dict(request.url.params) == {
        "lean": "1",
        "internalvalues": "1",
        "oslc.where": 'wonum="WO-12" and siteid="BEDFORD"',
        "oslc.select": "wonum,siteid,status,description",
    }


def test_quote_in_site_id_is_escaped():
    handler = create_handler()

    fetch_work_order("maximo", handler, "WO-12", 'DOCK "B"')

    assert handler.requests[0].url.params["oslc.where"] == r'wonum="WO-12" and siteid="DOCK \"B\""'


@pytest.mark.parametrize("maxvalue", ["WAPPR", "APPR", "WSCH", "WMATL", "WPCOND", "INPRG"])
def test_active_status_is_open(maxvalue):
    assert fetch_work_order("maximo", create_handler({"status_maxvalue": maxvalue})).status == "open"


@pytest.mark.parametrize("maxvalue", ["COMP", "CLOSE", "CAN", "HISTEDIT"])
def test_final_status_is_closed(maxvalue):
    assert fetch_work_order("maximo", create_handler({"status_maxvalue": maxvalue})).status == "closed"


def test_synonym_is_classified_by_internal_value():
    handler = create_handler({"status": "FIELDDONE", "status_maxvalue": "COMP"})

    assert fetch_work_order("maximo", handler).status == "closed"


def test_unrecognized_status_is_pending():
    assert fetch_work_order("maximo", create_handler({"status_maxvalue": "NEW"})).status == "pending"


def test_empty_collection_is_unknown():
    assert fetch_work_order("maximo", create_handler()).status == "unknown"


def test_member_with_another_number_is_ignored():
    handler = create_handler({"wonum": "WO-120", "status_maxvalue": "INPRG"})

    assert fetch_work_order("maximo", handler, "WO-12").status == "unknown"


def test_open_member_is_preferred_among_sites():
    handler = create_handler(
        {"status_maxvalue": "CLOSE"}, {"status_maxvalue": "APPR", "description": "Pump 2"}
    )

    check = fetch_work_order("maximo", handler)

    assert (check.status, check.description) == ("open", "Pump 2")
