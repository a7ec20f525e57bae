"""Add favorite orders."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "favorite_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorite_orders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favorite_orders")),
    )
    op.create_index(
        "uq_favorite_orders_user_id_name",
        "favorite_orders",
        ["user_id", sa.literal_column("lower(name)")],
        unique=True,
    )
