"""Add punchout carts and purchase orders."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "received_documents",
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("payload_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_received_documents_supplier_id")
        ),
        sa.PrimaryKeyConstraint("supplier_id", "payload_id", name=op.f("pk_received_documents")),
    )
    op.create_table(
        "punchout_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "expired",
                "empty",
                "refused",
                "returned",
                "closed",
                name="punchoutstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_punchout_sessions_supplier_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_punchout_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_punchout_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_punchout_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_punchout_sessions_user_id_status_created_at_id"),
        "punchout_sessions",
        ["user_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "punchout_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("line_no", sa.Integer(), nullable=False),
        sa.Column("supplier_part_no", sa.Text(), nullable=True),
        sa.Column("auxiliary_id", sa.Text(), nullable=True),
        sa.Column("buyer_part_no", sa.Text(), nullable=True),
        sa.Column("manufacturer_part_no", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("unit_of_measure", sa.Text(), nullable=False),
        sa.Column("classification_domain", sa.Text(), nullable=True),
        sa.Column("classification", sa.Text(), nullable=True),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=4), nullable=False),
        sa.Column("lead_time_days", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"], ["punchout_sessions.id"], name=op.f("fk_punchout_lines_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_punchout_lines")),
        sa.UniqueConstraint("session_id", "line_no", name=op.f("uq_punchout_lines_session_id_line_no")),
    )
    op.create_table(
        "purchase_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("po_number", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "failed",
                "sent",
                "marked_ordered",
                "cancelled",
                name="purchaseorderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("payload_id", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure",
            sa.Enum(
                "no_address",
                "address_not_allowed",
                "secret_unreadable",
                "unreachable",
                "refused",
                name="transmissionfailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("supplier_message", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_purchase_orders_order_id")),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_purchase_orders_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_orders")),
        sa.UniqueConstraint("order_id", "supplier_id", name=op.f("uq_purchase_orders_order_id_supplier_id")),
        sa.UniqueConstraint("payload_id", name=op.f("uq_purchase_orders_payload_id")),
        sa.UniqueConstraint("po_number", name=op.f("uq_purchase_orders_po_number")),
    )
    op.create_index(
        op.f("ix_purchase_orders_next_attempt_at"),
        "purchase_orders",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_table(
        "shipments",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("order_line_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("shipment_no", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("carrier", sa.Text(), nullable=True),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column("delivery_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["order_line_id"], ["order_lines.id"], name=op.f("fk_shipments_order_line_id")
        ),
        sa.ForeignKeyConstraint(["supplier_id"], ["suppliers.id"], name=op.f("fk_shipments_supplier_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipments")),
    )
    op.create_index(op.f("ix_shipments_order_line_id"), "shipments", ["order_line_id"], unique=False)
    op.create_index(
        op.f("ix_shipments_supplier_id_shipment_no"),
        "shipments",
        ["supplier_id", "shipment_no"],
        unique=False,
    )
    op.create_index(
        "ix_items_currency_supplier_part_no",
        "items",
        ["currency", sa.literal_column("lower(supplier_part_no)")],
        unique=False,
    )
    op.add_column("order_lines", sa.Column("punchout_line_id", sa.Uuid(), nullable=True))
    op.add_column("order_lines", sa.Column("quoted_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "order_lines", sa.Column("replaced_unit_price", sa.Numeric(precision=14, scale=4), nullable=True)
    )
    op.add_column("order_lines", sa.Column("promised_date", sa.Date(), nullable=True))
    op.add_column("order_lines", sa.Column("confirmed_date", sa.Date(), nullable=True))
    op.add_column(
        "order_lines", sa.Column("qty_backordered", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column("order_lines", sa.Column("qty_rejected", sa.Integer(), server_default="0", nullable=False))
    op.add_column("order_lines", sa.Column("supplier_note", sa.Text(), nullable=True))
    op.create_foreign_key(
        op.f("fk_order_lines_punchout_line_id"), "order_lines", "punchout_lines", ["punchout_line_id"], ["id"]
    )
    op.add_column(
        "suppliers",
        sa.Column(
            "punchout_protocol",
            sa.Enum("cxml", "oci", name="punchoutprotocol", native_enum=False, length=40),
            nullable=True,
        ),
    )
    op.add_column("suppliers", sa.Column("punchout_url", sa.Text(), nullable=True))
    op.add_column("suppliers", sa.Column("order_url", sa.Text(), nullable=True))
    op.add_column("suppliers", sa.Column("buyer_domain", sa.Text(), nullable=True))
    op.add_column("suppliers", sa.Column("buyer_identity", sa.Text(), nullable=True))
    op.add_column("suppliers", sa.Column("supplier_domain", sa.Text(), nullable=True))
    op.add_column("suppliers", sa.Column("supplier_identity", sa.Text(), nullable=True))
    op.add_column("suppliers", sa.Column("encrypted_shared_secret", sa.Text(), nullable=True))
    op.add_column("suppliers", sa.Column("encrypted_oci_login", sa.Text(), nullable=True))
