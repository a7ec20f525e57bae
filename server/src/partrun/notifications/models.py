from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.core.models import Base, CreatedAt, JsonObject, PrimaryKey
from partrun.organization.models import BusinessUnit, Language


class NotificationChannel(StrEnum):
    EMAIL = "email"
    PUSH = "push"


class NotificationStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class Notification(Base):
    """An outgoing email or, on the push channel, an inbox entry."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "channel", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("unread")),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
        Index(None, "created_at", "id", postgresql_where=text("last_error IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # Null for an email to a person without an account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    business_unit_id: Mapped[UUID] = mapped_column(ForeignKey("business_units.id"))
    email: Mapped[str]
    language: Mapped[Language]
    channel: Mapped[NotificationChannel]
    kind: Mapped[str]
    payload: Mapped[JsonObject]
    status: Mapped[NotificationStatus]
    unread: Mapped[bool] = mapped_column(default=False)
    attempts: Mapped[int] = mapped_column(default=0)
    # Null unless the status is queued.
    next_attempt_at: Mapped[datetime | None]
    # Null once the email is sent.
    last_error: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    business_unit: Mapped[BusinessUnit] = relationship(lazy="raise_on_sql")
