"""Link reversals and transfers in the ledger, and sort bins naturally."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true')")
    op.alter_column("stock_levels", "bin", type_=sa.Text(collation="natural_order"))

    op.add_column("stock_movements", sa.Column("previous_unit_cost", sa.Numeric(14, 4)))
    op.add_column("stock_movements", sa.Column("work_order_description", sa.Text()))
    op.add_column("stock_movements", sa.Column("work_order_status", sa.String(40)))
    op.add_column("stock_movements", sa.Column("reason", sa.Text()))
    for column_name, is_unique in [("parent_movement_id", False), ("reversed_movement_id", True)]:
        op.add_column("stock_movements", sa.Column(column_name, sa.Uuid()))
        op.create_foreign_key(None, "stock_movements", "stock_movements", [column_name], ["id"])
        op.create_index(
            f"ix_stock_movements_{column_name}",
            "stock_movements",
            [column_name],
            unique=is_unique,
            postgresql_where=sa.text(f"{column_name} IS NOT NULL"),
        )

    op.add_column("receipt_lines", sa.Column("reversed_at", sa.DateTime(timezone=True)))
    op.create_index("ix_receipt_lines_movement_id", "receipt_lines", ["movement_id"])
    op.create_index(
        "ix_orders_delivery_store_id_status_kind", "orders", ["delivery_store_id", "status", "kind"]
    )
    op.create_index(
        "ix_order_lines_source_store_id_item_id",
        "order_lines",
        ["source_store_id", "item_id"],
        postgresql_where=sa.text("qty_reserved > 0"),
    )
