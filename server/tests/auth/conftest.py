import pytest

from partrun.auth.passwords import hash_password
from tests.auth.account_requests import EMAIL, PASSWORD
from tests.factories import create_user


@pytest.fixture
def user(db_session, business_unit, settings):
    return create_user(
        db_session, business_unit, email=EMAIL, password_hash=hash_password(settings, PASSWORD)
    )
