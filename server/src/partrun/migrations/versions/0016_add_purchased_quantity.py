"""Record the quantity that a purchase order stated when it was sent."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("order_lines", sa.Column("qty_purchased", sa.Integer(), nullable=True))
