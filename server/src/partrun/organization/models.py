from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CHAR, CheckConstraint, Computed, ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.core.models import Base, CreatedAt, PrimaryKey


class Role(StrEnum):
    TECHNICIAN = "technician"
    APPROVER = "approver"
    ADMIN = "admin"


APPROVER_ROLES = (Role.APPROVER, Role.ADMIN)


class Language(StrEnum):
    ENGLISH = "en"
    CANADIAN_FRENCH = "fr-CA"
    SPANISH = "es"


class StoreKind(StrEnum):
    WAREHOUSE = "warehouse"
    CRIB = "crib"
    VAN = "van"


class BusinessUnit(Base):
    __tablename__ = "business_units"
    __table_args__ = (
        CheckConstraint("code ~ '^[A-Z0-9]{2,8}$'", name="code_format"),
        CheckConstraint("auto_approve_limit >= 0", name="auto_approve_limit_not_negative"),
        CheckConstraint("service_level_percent BETWEEN 50 AND 99", name="service_level_range"),
        Index(None, "name", "id"),
    )

    id: Mapped[PrimaryKey]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("business_units.id"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    country: Mapped[str] = mapped_column(CHAR(2))
    currency: Mapped[str] = mapped_column(CHAR(3))
    time_zone: Mapped[str]
    auto_approve_limit: Mapped[Decimal] = mapped_column(Numeric(14, 2), default=Decimal(0))
    # The target probability that stock lasts until a replenishment arrives.
    service_level_percent: Mapped[int] = mapped_column(default=95, server_default="95")
    billing_address: Mapped[str] = mapped_column(default="")
    active: Mapped[bool] = mapped_column(default=True)

    def get_local_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(ZoneInfo(self.time_zone)).date()

    def get_day_start(self, local_date: date) -> datetime:
        return datetime.combine(local_date, time.min, ZoneInfo(self.time_zone))

    def get_day_end(self, local_date: date) -> datetime:
        return datetime.combine(local_date, time.max, ZoneInfo(self.time_zone))


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[PrimaryKey]
    business_unit_id: Mapped[UUID] = mapped_column(ForeignKey("business_units.id"), index=True)
    name: Mapped[str]
    delivery_address: Mapped[str] = mapped_column(default="")
    # The site's identifier in the work order system.
    external_site_id: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)


class Store(Base):
    __tablename__ = "stores"

    id: Mapped[PrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    name: Mapped[str]
    kind: Mapped[StoreKind]
    self_service: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)

    site: Mapped[Site] = relationship(lazy="raise_on_sql")


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_lowercase"),
        Index(None, "business_unit_id", "role"),
        Index(None, "business_unit_id", "active"),
        Index(None, "full_name", "id"),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
    )

    id: Mapped[PrimaryKey]
    # The issuer and subject of the linked OpenID identity.
    auth_uid: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    full_name: Mapped[str]
    employee_id: Mapped[str]
    business_unit_id: Mapped[UUID] = mapped_column(ForeignKey("business_units.id"))
    role: Mapped[Role]
    home_store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"), index=True)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    notify_partial_email: Mapped[bool] = mapped_column(default=True)
    notify_push: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    search_text: Mapped[str] = mapped_column(
        Computed("fold_text(full_name || ' ' || email || ' ' || employee_id)", persisted=True), deferred=True
    )

    business_unit: Mapped[BusinessUnit] = relationship(lazy="raise_on_sql")
    home_store: Mapped[Store | None] = relationship(lazy="raise_on_sql")

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def can_approve(self) -> bool:
        return self.role in APPROVER_ROLES

    @property
    def is_invitation_pending(self) -> bool:
        return self.active and self.password_hash is None and self.auth_uid is None


class UserSession(Base):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreatedAt]
