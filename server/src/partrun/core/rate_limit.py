"""Fixed-window rate limits. Counters are in PostgreSQL, so they hold during a Redis outage."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from math import ceil
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from partrun.core.errors import RateLimitedError
from partrun.core.models import Base, get_current_time


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def get_counter_key(self, subject: str) -> str:
        return f"{self.name}:{sha256(subject.encode()).hexdigest()}"


def consume_attempt(db_session: Session, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, or raise RateLimitedError.

    The count is part of the transaction, so commit it before work whose failure must be counted.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    attempt_count, expires_at = db_session.execute(
        insert(RateLimitCounter)
        .values(key=limit.get_counter_key(subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(
            f"Rate limit {limit.name} exceeded: max_attempts={limit.max_attempts}",
            retry_after_minutes=ceil((expires_at - now) / timedelta(minutes=1)),
        )


def refund_attempt(db_session: Session, limit: RateLimit, subject: str) -> None:
    """Decrement the counter, for limits that apply only to failed attempts."""
    db_session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.get_counter_key(subject))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
