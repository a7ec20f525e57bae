from uuid import UUID

import pytest
from sqlalchemy import delete, update

from partrun.catalog.models import Item
from partrun.search import sync
from partrun.search.sync_schemas import SyncedItem, SyncedStock
from partrun.stock.models import StockLevel
from tests.factories import create_item, create_site, create_stock_level, create_store, create_user


class CatalogReplica:
    """The client side of the protocol."""

    def __init__(self, client):
        self.client = client
        self.partitions = [{"digest": "", "items": []}] * sync.PARTITION_COUNT

    def sync_catalog(self):
        digests = ",".join(partition["digest"] for partition in self.partitions)
        response = self.client.get("/catalog-sync", params={"digests": digests}).raise_for_status().json()
        for partition in response["partitions"]:
            self.partitions[partition["index"]] = partition
        return response

    @property
    def items(self):
        return [SyncedItem(*values) for partition in self.partitions for values in partition["items"]]

    @property
    def names(self):
        return sorted(item.name for item in self.items)


@pytest.fixture
def replica(technician_client):
    return CatalogReplica(technician_client)


@pytest.fixture
def create_stocked_item(db_session, business_unit, store):
    def create_stocked_item(name, store=store, **overrides):
        item = create_item(db_session, business_unit, name=name, **overrides)
        create_stock_level(db_session, item, store, on_hand=5)
        return item

    return create_stocked_item


@pytest.fixture
def remote_store(db_session, business_unit):
    return create_store(db_session, create_site(db_session, business_unit))


def test_item_has_its_barcode_bin_quantity_and_prices(replica, db_session, business_unit, store):
    item = create_item(db_session, business_unit, barcode="0123", pack_price="35.00", pack_size=1000)
    create_stock_level(db_session, item, store, bin="A-1", on_hand=5, reserved=2, unit_cost="0.03")

    replica.sync_catalog()

    [synced_item] = replica.items
    assert (synced_item.barcode, synced_item.unit_price, synced_item.pack_price) == ("0123", "0.035", "35.00")
    assert synced_item.stock == [[0, "A-1", 3, False, "0.03"]]


def test_only_items_stocked_at_the_home_site_are_sent(
    replica, create_stocked_item, db_session, site, remote_store
):
    create_stocked_item("Belt")
    create_stocked_item("Filter", create_store(db_session, site))
    create_stocked_item("Fuse", create_store(db_session, site, active=False))
    create_stocked_item("Valve", remote_store)

    replica.sync_catalog()

    assert replica.names == ["Belt", "Filter"]


def test_stock_is_in_the_order_of_the_online_sources(
    replica, technician_client, create_stocked_item, db_session, site
):
    item = create_stocked_item("Filter", pack_price="10.00")
    create_stock_level(db_session, item, create_store(db_session, site, name="Annex"), unit_cost="10.00")
    create_stock_level(db_session, item, create_store(db_session, site, name="Van"), unit_cost="9.00")
    *online_sources, _ = technician_client.get(f"/items/{item.id}").json()["sources"]

    stores = replica.sync_catalog()["stores"]

    synced_stores = [stores[SyncedStock(*values).store_index] for values in replica.items[0].stock]
    assert synced_stores == [source["stock"]["store"] for source in online_sources]


def test_item_limit_keeps_the_home_store_first(replica, create_stocked_item, db_session, site, monkeypatch):
    monkeypatch.setattr(sync, "MAX_SYNCED_ITEM_COUNT", 1)
    create_stocked_item("Belt", create_store(db_session, site, name="Annex"), id=UUID(int=1))
    create_stocked_item("Filter", id=UUID(int=2))

    replica.sync_catalog()

    assert replica.names == ["Filter"]


def test_items_past_the_thumbnail_limit_have_no_thumbnail(replica, create_stocked_item, monkeypatch):
    monkeypatch.setattr(sync, "MAX_THUMBNAIL_COUNT", 1)
    create_stocked_item("Belt", id=UUID(int=1), thumbnail_url="/images/belt.webp")
    create_stocked_item("Filter", id=UUID(int=2), thumbnail_url="/images/filter.webp")

    replica.sync_catalog()

    assert [item.thumbnail_url for item in replica.items] == ["/images/belt.webp", None]


def test_unchanged_catalog_sends_no_partition(replica, create_stocked_item):
    create_stocked_item("Filter")
    replica.sync_catalog()

    assert replica.sync_catalog()["partitions"] == []


def test_sql_update_sends_only_the_changed_partition(replica, create_stocked_item, db_session):
    create_stocked_item("Belt", id=UUID(int=1))
    changed_item = create_stocked_item("Filter", id=UUID(int=2))
    replica.sync_catalog()

    db_session.execute(update(StockLevel).where(StockLevel.item_id == changed_item.id).values(on_hand=9))
    db_session.commit()

    assert [partition["index"] for partition in replica.sync_catalog()["partitions"]] == [2]


@pytest.mark.parametrize("removal", [update(Item).values(archived=True), delete(StockLevel)])
def test_archived_or_unstocked_item_is_removed(replica, create_stocked_item, db_session, removal):
    create_stocked_item("Filter")
    replica.sync_catalog()

    db_session.execute(removal)
    db_session.commit()
    replica.sync_catalog()

    assert replica.names == []


def test_home_store_at_another_site_replaces_the_items(
    replica, create_stocked_item, technician_client, remote_store
):
    create_stocked_item("Filter")
    create_stocked_item("Valve", remote_store)
    replica.sync_catalog()

    technician_client.patch("/me", json={"homeStoreId": str(remote_store.id)})
    replica.sync_catalog()

    assert replica.names == ["Valve"]


@pytest.mark.committed
def test_transaction_that_commits_after_a_sync_reaches_the_next_sync(replica, create_stocked_item, runtime):
    create_stocked_item("Filter")
    with runtime.session_factory.begin() as writer_session:
        writer_session.execute(update(Item).values(name="Filter, pleated"))
        replica.sync_catalog()

    replica.sync_catalog()

    assert replica.names == ["Filter, pleated"]


def test_user_without_a_home_store_gets_no_items(
    create_client, create_stocked_item, db_session, business_unit
):
    create_stocked_item("Filter")
    client = create_client(create_user(db_session, business_unit))

    assert client.get("/catalog-sync").json() == {"currency": "USD", "stores": [], "partitions": []}


def test_response_is_compressed(technician_client, create_stocked_item):
    for number in range(10):
        create_stocked_item(f"Filter {number}")

    assert technician_client.get("/catalog-sync").headers["Content-Encoding"] == "gzip"
