"""Index the open orders, which Home counts for every business unit in scope."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_index(
        "ix_orders_open",
        "orders",
        ["business_unit_id"],
        postgresql_where=sa.text(
            "status IN ('pending_approval', 'approved', 'ordered', 'partially_delivered')"
        ),
    )
