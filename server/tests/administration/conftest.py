import pytest

from tests.factories import create_business_unit


@pytest.fixture
def child_business_unit(db_session, business_unit):
    return create_business_unit(db_session, parent_id=business_unit.id, code="EAST", name="East")


@pytest.fixture
def grandchild_business_unit(db_session, child_business_unit):
    return create_business_unit(db_session, parent_id=child_business_unit.id, code="YORK", name="York")
