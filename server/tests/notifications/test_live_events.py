"""Sockets connect to a second app instance, while the HTTP clients use the first."""

from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from redis import Redis

from partrun.core.background_dispatch import get_channel_name
from partrun.notifications import broadcaster
from partrun.notifications.events import EVENT_CHANNEL, MAX_EVENT_ID_COUNT, Audience, publish_event
from partrun.notifications.schemas import EventType
from partrun.notifications.subscribers import MAX_BUFFERED_MESSAGE_COUNT, RESYNC_MESSAGE, Subscriber
from partrun.organization.models import Role
from tests.factories import create_business_unit, create_item, create_stock_level, create_user
from tests.order_requests import submit_inventory_order
from tests.processes import run_redis_server, wait_until

pytestmark = pytest.mark.committed


@pytest.fixture
def second_api(start_api_instance, lifespan_client, settings, monkeypatch):
    monkeypatch.setattr(broadcaster, "REVALIDATION_INTERVAL_SECONDS", 0.1)
    client = start_api_instance(settings)
    with Redis.from_url(settings.redis_url) as redis_client:
        wait_until(lambda: redis_client.pubsub_numsub(get_channel_name(settings, EVENT_CHANNEL))[0][1] == 2)
    return client


@pytest.fixture
def stock_level(db_session, business_unit, store):
    return create_stock_level(db_session, create_item(db_session, business_unit), store, on_hand=5)


@contextmanager
def open_socket(api_client, signed_in_client):
    with api_client.websocket_connect("/live") as socket:
        socket.send_json({"token": signed_in_client.headers["Authorization"].removeprefix("Bearer ")})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def read_messages(socket, db_session, user):
    """Return the messages published so far, by publishing a sentinel and reading up to it."""
    sentinel_id = uuid4()
    publish_event(db_session, EventType.IMPORT, [sentinel_id], Audience(user_ids=[user.id]))
    db_session.commit()

    messages = []
    while (message := socket.receive_json()) != {"type": "import", "ids": [str(sentinel_id)]}:
        assert message["type"] != "heartbeat", "the sentinel event did not arrive"
        # A socket that opens while its app is still subscribing to Redis also receives a resync.
        if message["type"] != "resync":
            messages.append(message)
    return messages


def read_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_approval_reaches_technician_on_another_instance(
    second_api, technician_client, approver_client, db_session, technician, order
):
    with open_socket(second_api, technician_client) as socket:
        read_messages(socket, db_session, technician)

        approver_client.post(f"/orders/{order['id']}/approve")

        assert socket.receive_json() == {"type": "order", "ids": [order["id"]]}


@pytest.mark.parametrize(("notify_push", "expected_kinds"), [(True, ["order_approved"]), (False, [])])
def test_push_follows_preference(
    second_api, technician_client, approver_client, db_session, technician, order, notify_push, expected_kinds
):
    technician_client.patch("/me", json={"notifyPush": notify_push})

    with open_socket(second_api, technician_client) as socket:
        approver_client.post(f"/orders/{order['id']}/approve")
        messages = read_messages(socket, db_session, technician)

    pushes = [message for message in messages if message["type"] == "push"]
    assert [push["entry"]["payload"]["kind"] for push in pushes] == expected_kinds


def test_other_technician_gets_stock_event_but_no_order_event(
    second_api, create_client, technician_client, db_session, business_unit, stock_level
):
    colleague = create_user(db_session, business_unit)

    with open_socket(second_api, create_client(colleague)) as socket:
        submit_inventory_order(technician_client, stock_level)

        assert read_messages(socket, db_session, colleague) == [
            {"type": "stock", "ids": [str(stock_level.item_id)]}
        ]


@pytest.mark.parametrize(("is_ancestor", "expected_types"), [(True, ["stock", "order"]), (False, [])])
def test_admin_gets_events_of_descendants_only(
    second_api,
    create_client,
    technician_client,
    approver,
    db_session,
    stock_level,
    is_ancestor,
    expected_types,
):
    other_business_unit = create_business_unit(db_session)
    approver.business_unit.parent_id = other_business_unit.id if is_ancestor else None
    other_admin = create_user(db_session, other_business_unit, role=Role.ADMIN)

    with open_socket(second_api, create_client(other_admin)) as socket:
        submit_inventory_order(technician_client, stock_level)
        messages = read_messages(socket, db_session, other_admin)

    assert [message["type"] for message in messages] == expected_types


def test_rolled_back_transaction_publishes_nothing(second_api, technician_client, db_session, technician):
    with open_socket(second_api, technician_client) as socket:
        with db_session.begin_nested():
            publish_event(db_session, EventType.ORDER, [uuid4()], Audience(user_ids=[technician.id]))
        db_session.rollback()

        assert read_messages(socket, db_session, technician) == []


def test_event_for_many_rows_omits_ids(second_api, technician_client, db_session, technician):
    item_ids = [uuid4() for _ in range(MAX_EVENT_ID_COUNT + 1)]

    with open_socket(second_api, technician_client) as socket:
        publish_event(db_session, EventType.STOCK, item_ids, Audience(user_ids=[technician.id]))

        assert read_messages(socket, db_session, technician) == [{"type": "stock", "ids": []}]


def test_socket_closes_on_sign_out(second_api, technician_client):
    with open_socket(second_api, technician_client) as socket:
        technician_client.post("/auth/logout")

        assert read_close_code(socket) == 4401


@pytest.mark.parametrize("fixture_name", ["technician", "business_unit"])
def test_socket_closes_on_deactivation(second_api, technician_client, db_session, request, fixture_name):
    with open_socket(second_api, technician_client) as socket:
        request.getfixturevalue(fixture_name).active = False
        db_session.commit()

        assert read_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("first_message", "expected_code"), [('{"token": "invalid"}', 4401), ("hello", 1008)]
)
def test_socket_closes_without_valid_token(anonymous_client, first_message, expected_code):
    with anonymous_client.websocket_connect("/live") as socket:
        socket.send_text(first_message)

        assert read_close_code(socket) == expected_code


def test_events_resume_after_redis_restart(
    start_api_instance, isolated_redis_settings, redis_port, technician_client
):
    api_client = start_api_instance(isolated_redis_settings)

    with open_socket(api_client, technician_client) as socket:
        for _ in range(2):
            with run_redis_server(redis_port):
                assert socket.receive_json() == {"type": "resync"}
                api_client.post("/inbox/read-all", headers=technician_client.headers)
                assert socket.receive_json() == {"type": "inbox", "ids": []}


def test_resync_replaces_backlog_of_slow_client():
    subscriber = Subscriber(session_id=uuid4(), scope=None)

    for _ in range(MAX_BUFFERED_MESSAGE_COUNT + 1):
        subscriber.buffer_message("{}")

    assert (subscriber.buffer.qsize(), subscriber.buffer.get_nowait()) == (1, RESYNC_MESSAGE)
