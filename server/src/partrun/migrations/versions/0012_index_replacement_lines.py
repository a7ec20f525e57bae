"""Index the order lines that replaced a supplier's quote, which the savings figure reads."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        "ix_order_lines_replacements",
        "order_lines",
        ["order_id"],
        postgresql_where=sa.text("replaced_unit_price IS NOT NULL"),
    )
