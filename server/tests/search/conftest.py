import pytest

from partrun.search.indexing import index_items
from tests.factories import create_item


@pytest.fixture
def create_indexed_item(db_session, business_unit):
    def create_indexed_item(name, **overrides):
        item = create_item(db_session, business_unit, name=name, **overrides)
        index_items(db_session, [item.id])
        db_session.commit()
        return item

    return create_indexed_item


@pytest.fixture
def update_indexed_item(db_session):
    def update_indexed_item(item, **values):
        for name, value in values.items():
            setattr(item, name, value)
        index_items(db_session, [item.id])
        db_session.commit()

    return update_indexed_item
