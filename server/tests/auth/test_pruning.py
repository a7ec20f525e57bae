from datetime import timedelta

import pytest
from sqlalchemy import func, select

from partrun.auth.models import PasswordCode
from partrun.auth.tasks import prune_expired_rows
from partrun.core.models import get_current_time
from partrun.core.rate_limit import RateLimitCounter
from partrun.organization.models import UserSession
from tests.auth.account_requests import post_forgot_password


@pytest.mark.parametrize("model", [PasswordCode, RateLimitCounter, UserSession])
@pytest.mark.parametrize(("age", "is_kept"), [(timedelta(minutes=1), True), (timedelta(days=91), False)])
def test_pruning_deletes_only_expired_rows(
    create_client, user, db_session, runtime, time_machine, model, age, is_kept
):
    post_forgot_password(create_client(user), user.email)
    time_machine.move_to(get_current_time() + age)

    prune_expired_rows(runtime)

    row_count = db_session.scalar(select(func.count()).select_from(model))
    assert (row_count > 0) == is_kept
