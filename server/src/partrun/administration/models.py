from enum import StrEnum
from uuid import UUID

from sqlalchemy import CHAR, BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.core.models import Base, CreatedAt
from partrun.organization.models import User


class AuditCategory(StrEnum):
    ACCESS = "access"
    LIMIT = "limit"
    PRICE = "price"
    SUPPLIER = "supplier"
    STOCK_SETTING = "stock_setting"


class AuditEntityType(StrEnum):
    USER = "user"
    BUSINESS_UNIT = "business_unit"
    STORE = "store"
    ITEM = "item"
    SUPPLIER = "supplier"
    STOCK_LEVEL = "stock_level"


class AuditField(StrEnum):
    """The audited columns. For a foreign key, an entry's values are the referenced rows' names."""

    ROLE = "role"
    ACTIVE = "active"
    BUSINESS_UNIT_ID = "business_unit_id"
    PARENT_ID = "parent_id"
    AUTO_APPROVE_LIMIT = "auto_approve_limit"
    SERVICE_LEVEL_PERCENT = "service_level_percent"
    SELF_SERVICE = "self_service"
    PACK_PRICE = "pack_price"
    PACK_SIZE = "pack_size"
    SUPPLIER_ID = "supplier_id"
    SUPPLIER_PART_NO = "supplier_part_no"
    NAME = "name"
    ORDER_EMAIL = "order_email"
    ORDER_URL = "order_url"
    PUNCHOUT_PROTOCOL = "punchout_protocol"
    PUNCHOUT_URL = "punchout_url"
    BUYER_DOMAIN = "buyer_domain"
    BUYER_IDENTITY = "buyer_identity"
    SUPPLIER_DOMAIN = "supplier_domain"
    SUPPLIER_IDENTITY = "supplier_identity"
    ENCRYPTED_SHARED_SECRET = "encrypted_shared_secret"
    ENCRYPTED_OCI_LOGIN = "encrypted_oci_login"
    BIN = "bin"
    MIN = "min"
    MAX = "max"
    REORDER_POINT = "reorder_point"
    LEAD_TIME_DAYS = "lead_time_days"


class AuditEntry(Base):
    """One changed column. Only the trigger function record_audit_entries inserts these rows."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "category", "created_at", "id"),
        Index(None, "business_unit_id", "created_at", "id"),
        Index(None, "entity_name", postgresql_using="gin", postgresql_ops={"entity_name": "gin_trgm_ops"}),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    created_at: Mapped[CreatedAt]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Null for a supplier, which the business units of one currency share.
    business_unit_id: Mapped[UUID | None]
    currency: Mapped[str | None] = mapped_column(CHAR(3))
    category: Mapped[AuditCategory]
    entity_type: Mapped[AuditEntityType]
    entity_id: Mapped[UUID] = mapped_column(index=True)
    entity_name: Mapped[str]
    store_name: Mapped[str | None]
    field: Mapped[AuditField]
    old_value: Mapped[str | None]
    new_value: Mapped[str | None]

    actor: Mapped[User | None] = relationship(lazy="raise_on_sql")
