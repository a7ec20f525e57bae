from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CHAR, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.core.models import Base, PrimaryKey


class PunchoutProtocol(StrEnum):
    CXML = "cxml"
    OCI = "oci"


class Supplier(Base):
    __tablename__ = "suppliers"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    currency: Mapped[str] = mapped_column(CHAR(3))
    order_email: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    punchout_protocol: Mapped[PunchoutProtocol | None]
    punchout_url: Mapped[str | None]
    # Purchase orders go to order_url as cXML when it is set, and otherwise to order_email.
    order_url: Mapped[str | None]
    buyer_domain: Mapped[str | None]
    buyer_identity: Mapped[str | None]
    supplier_domain: Mapped[str | None]
    supplier_identity: Mapped[str | None]
    encrypted_shared_secret: Mapped[str | None]
    encrypted_oci_login: Mapped[str | None]


class Item(Base):
    __tablename__ = "items"
    __table_args__ = (
        Index("uq_items_currency_sku", "currency", text("lower(sku)"), unique=True),
        Index("ix_items_archived", "currency", text("lower(sku)"), postgresql_where=text("archived")),
        Index("ix_items_currency_supplier_part_no", "currency", text("lower(supplier_part_no)")),
        Index("ix_items_currency_barcode", "currency", text("ltrim(barcode, '0')")),
        CheckConstraint("unit_price >= 0 AND pack_price >= 0", name="prices_not_negative"),
        CheckConstraint("pack_size >= 1", name="pack_size_positive"),
    )

    id: Mapped[PrimaryKey]
    owner_business_unit_id: Mapped[UUID] = mapped_column(ForeignKey("business_units.id"))
    sku: Mapped[str]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[str]
    item_type: Mapped[str]
    unit_of_measure: Mapped[str]
    # Image addresses are absolute, or relative to the API's base URL.
    image_url: Mapped[str | None]
    thumbnail_url: Mapped[str | None]
    currency: Mapped[str] = mapped_column(CHAR(3))
    # Catalog lines are charged pack_price. unit_price is pack_price / pack_size, rounded for display.
    pack_size: Mapped[int] = mapped_column(default=1)
    pack_price: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    supplier_part_no: Mapped[str | None]
    manufacturer: Mapped[str | None]
    manufacturer_part_no: Mapped[str | None]
    barcode: Mapped[str | None]
    lead_time_days: Mapped[int | None]
    archived: Mapped[bool] = mapped_column(default=False)

    supplier: Mapped[Supplier | None] = relationship(lazy="raise_on_sql")
