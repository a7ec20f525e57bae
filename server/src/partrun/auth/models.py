from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.core.models import Base, CreatedAt, PrimaryKey
from partrun.organization.models import BusinessUnit, Language, User


class PasswordCodePurpose(StrEnum):
    INVITATION = "invitation"
    RESET = "reset"


class AccessRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class PasswordCode(Base):
    """An emailed single-use code that lets its user set a password."""

    __tablename__ = "password_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    purpose: Mapped[PasswordCodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class SsoCode(Base):
    """The single-use code in the redirect to the app, bound to the app's PKCE challenge."""

    __tablename__ = "sso_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class AccessRequest(Base):
    __tablename__ = "access_requests"
    __table_args__ = (
        Index(None, "email", "business_unit_id", unique=True, postgresql_where=text("status = 'pending'")),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    full_name: Mapped[str]
    email: Mapped[str]
    business_unit_id: Mapped[UUID] = mapped_column(ForeignKey("business_units.id"))
    reason: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    status: Mapped[AccessRequestStatus] = mapped_column(default=AccessRequestStatus.PENDING)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]

    business_unit: Mapped[BusinessUnit] = relationship(lazy="raise_on_sql")
    reviewer: Mapped[User | None] = relationship(lazy="raise_on_sql")
