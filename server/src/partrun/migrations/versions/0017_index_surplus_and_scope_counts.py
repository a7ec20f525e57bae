"""Index surplus stock, and the counts and sort order that span an administrator's whole scope."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_index(
        "ix_stock_levels_surplus",
        "stock_levels",
        ["store_id"],
        postgresql_where=sa.text("on_hand - reserved > max"),
    )
    op.create_index(
        "ix_orders_business_unit_id_user_id",
        "orders",
        ["business_unit_id", "user_id"],
        postgresql_where=sa.text("status = 'pending_approval'"),
    )
    op.create_index("ix_users_business_unit_id_active", "users", ["business_unit_id", "active"])
    op.create_index("ix_business_units_name_id", "business_units", ["name", "id"])
