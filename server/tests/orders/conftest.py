import pytest

from tests.factories import create_item, create_stock_level


@pytest.fixture
def item(db_session, business_unit):
    return create_item(db_session, business_unit)


@pytest.fixture
def stock_level(db_session, item, store):
    return create_stock_level(db_session, item, store, on_hand=10)
