from tests.order_requests import submit_inventory_order


def test_cursor_continues_with_older_orders(technician_client, admin_client, stock_level):
    older_order = submit_inventory_order(technician_client, stock_level)
    submit_inventory_order(technician_client, stock_level)
    cursor = admin_client.get("/orders", params={"limit": 1}).json()["nextCursor"]

    page = admin_client.get("/orders", params={"limit": 1, "cursor": cursor}).json()

    assert [order["id"] for order in page["items"]] == [older_order["id"]]
