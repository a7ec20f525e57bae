"""Add the forecast, the service level and the indexes of the spend reports."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("stock_levels", sa.Column("weekly_forecast", sa.Double(), nullable=True))
    op.add_column(
        "business_units",
        sa.Column("service_level_percent", sa.Integer(), server_default="95", nullable=False),
    )
    op.create_check_constraint(
        op.f("ck_business_units_service_level_range"),
        "business_units",
        "service_level_percent BETWEEN 50 AND 99",
    )
    op.create_index(
        op.f("ix_orders_delivery_store_id_approved_at"), "orders", ["delivery_store_id", "approved_at"]
    )
    op.create_index(
        op.f("ix_stock_movements_store_id_occurred_at"), "stock_movements", ["store_id", "occurred_at"]
    )
