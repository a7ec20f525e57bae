"""Index the stock levels that are at or below their reorder point."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_index(
        "ix_stock_levels_low",
        "stock_levels",
        ["store_id"],
        postgresql_where=sa.text("max > 0 AND on_hand - reserved <= reorder_point"),
    )
