"""Create the stock count tables and the indexes of the storeroom."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "stock_counts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("store_id", sa.Uuid(), sa.ForeignKey("stores.id"), nullable=False),
        sa.Column("bin_from", sa.Text(), nullable=False),
        sa.Column("bin_to", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
    )
    op.create_index(
        "ix_stock_counts_store_id_status_created_at_id",
        "stock_counts",
        ["store_id", "status", "created_at", "id"],
    )
    op.create_table(
        "stock_count_entries",
        sa.Column("stock_count_id", sa.Uuid(), sa.ForeignKey("stock_counts.id"), primary_key=True),
        sa.Column("item_id", sa.Uuid(), sa.ForeignKey("items.id"), primary_key=True),
        sa.Column("counted_qty", sa.Integer(), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("movement_id", sa.Uuid(), sa.ForeignKey("stock_movements.id")),
        sa.CheckConstraint("counted_qty >= 0", name="counted_qty_not_negative"),
    )
    op.create_table(
        "low_stock_checks",
        sa.Column(
            "business_unit_id",
            sa.Uuid(),
            sa.ForeignKey("business_units.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("local_date", sa.Date(), nullable=False),
    )
    op.create_index("ix_items_currency_barcode", "items", ["currency", sa.text("ltrim(barcode, '0')")])
    op.create_index(
        "ix_stock_movements_flagged",
        "stock_movements",
        ["store_id", "created_at"],
        postgresql_where=sa.text("work_order_status IN ('closed', 'pending')"),
    )
