import pytest

from tests.factories import create_item, create_store
from tests.storeroom.stock_requests import create_opening_stock


@pytest.fixture
def store(db_session, site):
    return create_store(db_session, site, name="North Plant Crib", self_service=True)


@pytest.fixture
def warehouse(db_session, site):
    return create_store(db_session, site, name="Central Warehouse", self_service=False)


@pytest.fixture
def item(db_session, business_unit):
    return create_item(db_session, business_unit, pack_price="6.00")


@pytest.fixture
def stock_level(db_session, item, store, admin):
    return create_opening_stock(db_session, item, store, admin, on_hand=10, unit_cost="4.00", bin="A-01-3")
