import pytest

from partrun.notifications.contents import LowStockContent
from partrun.notifications.inbox import add_inbox_entries


def get_unread_count(client):
    return client.get("/inbox/unread-count").json()["unreadCount"]


@pytest.fixture
def entries(db_session, technician, technician_client):
    for item_count in (1, 2, 3):
        add_inbox_entries(db_session, [technician], LowStockContent(item_count=item_count))
    db_session.commit()
    return technician_client.get("/inbox").json()["items"]


def test_inbox_lists_newest_entry_first(entries):
    assert [entry["payload"]["itemCount"] for entry in entries] == [3, 2, 1]


def test_inbox_excludes_entries_of_other_users(admin_client, entries):
    assert admin_client.get("/inbox").json()["items"] == []


def test_marking_entry_as_read_lowers_unread_count(technician_client, entries):
    response = technician_client.post("/inbox/read", json={"ids": [entries[0]["id"]]})

    assert response.json() == {"unreadCount": 2}


def test_marking_all_entries_as_read_clears_unread_count(technician_client, entries):
    technician_client.post("/inbox/read-all")

    assert get_unread_count(technician_client) == 0


def test_other_user_cannot_mark_entry_as_read(technician_client, admin_client, entries):
    admin_client.post("/inbox/read", json={"ids": [entries[0]["id"]]})

    assert get_unread_count(technician_client) == 3


def test_push_token_moves_to_latest_user_of_phone(
    technician_client, admin_client, db_session, technician, admin
):
    technician_client.put("/me/push-token", json={"token": "phone-1"})
    admin_client.put("/me/push-token", json={"token": "phone-1"})

    db_session.expire_all()
    assert (technician.push_token, admin.push_token) == (None, "phone-1")
