"""Create the stock suggestions and the record of forecast runs."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "forecast_runs",
        sa.Column("business_unit_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_unit_id"],
            ["business_units.id"],
            name=op.f("fk_forecast_runs_business_unit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_unit_id", name=op.f("pk_forecast_runs")),
    )
    op.create_table(
        "stock_suggestions",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("reorder_point", sa.Integer(), nullable=False),
        sa.Column("max", sa.Integer(), nullable=False),
        sa.Column("stockout_count", sa.Integer(), nullable=False),
        sa.Column("current_reorder_point", sa.Integer(), nullable=False),
        sa.Column("current_max", sa.Integer(), nullable=False),
        sa.Column("current_stockout_count", sa.Integer(), nullable=True),
        sa.Column("stock_value_change", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("history_week_count", sa.Integer(), nullable=False),
        sa.Column("lead_time_days", sa.Integer(), nullable=False),
        sa.Column("lead_time_source", sa.String(length=40), nullable=False),
        sa.Column("service_level_percent", sa.Integer(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dismissed_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["item_id", "store_id"],
            ["stock_levels.item_id", "stock_levels.store_id"],
            name=op.f("fk_stock_suggestions_item_id_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "item_id", name=op.f("pk_stock_suggestions")),
    )
