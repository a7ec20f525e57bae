import pytest

from tests.factories import create_item, create_stock_level, create_store


@pytest.fixture
def item(db_session, business_unit):
    return create_item(db_session, business_unit, pack_size=10, pack_price="25.00")


@pytest.fixture
def low_level(db_session, item, store):
    """A level that needs 40 units."""
    return create_stock_level(db_session, item, store, on_hand=5, reorder_point=5, max=45)


@pytest.fixture
def surplus_level(db_session, item, site):
    """A level with 20 units above its max."""
    return create_stock_level(
        db_session, item, create_store(db_session, site, name="Central"), on_hand=70, max=50
    )
