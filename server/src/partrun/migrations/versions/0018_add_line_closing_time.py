"""Add the time at which an order line's remainder was closed."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column("order_lines", sa.Column("closed_at", sa.DateTime(timezone=True)))
