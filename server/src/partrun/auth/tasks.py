from datetime import timedelta

from sqlalchemy import delete

from partrun.auth.models import PasswordCode, SsoCode
from partrun.core.background import register_task
from partrun.core.models import get_current_time
from partrun.core.rate_limit import RateLimitCounter
from partrun.core.runtime import Runtime
from partrun.organization.models import UserSession
from partrun.organization.sessions import SESSION_LIFETIME


@register_task(interval=timedelta(hours=1))
def prune_expired_rows(runtime: Runtime) -> None:
    now = get_current_time()
    statements = [
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(PasswordCode).where(PasswordCode.expires_at <= now),
        delete(SsoCode).where(SsoCode.expires_at <= now),
        delete(UserSession).where(UserSession.created_at <= now - SESSION_LIFETIME),
    ]
    for statement in statements:
        with runtime.session_factory.begin() as db_session:
            db_session.execute(statement)
