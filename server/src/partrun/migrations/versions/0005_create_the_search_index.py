"""Create the search index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "search_documents",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.CHAR(length=3), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("item_type", sa.Text(), nullable=False),
        sa.Column("order_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "popularity_rank",
            sa.Integer(),
            sa.Computed("-ceil(3 * ln(order_count + 1))", persisted=True),
            nullable=False,
        ),
        sa.Column("sort_name", sa.Text(collation="C"), nullable=False),
        sa.Column("part_numbers", sa.Text(), nullable=False),
        sa.Column("lexemes", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_search_documents_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("item_id", name=op.f("pk_search_documents")),
    )
    # Free space in each page lets an order_count increment be a heap-only update.
    op.execute("ALTER TABLE search_documents SET (fillfactor = 90)")
    rank_columns = ["currency", "popularity_rank", "sort_name", "item_id"]
    op.create_index("ix_search_documents_rank", "search_documents", rank_columns)
    op.create_index("ix_search_documents_category_rank", "search_documents", ["category", *rank_columns])
    op.create_index(
        "ix_search_documents_lexemes",
        "search_documents",
        ["lexemes", "category", "item_type"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.create_index(
        "ix_search_documents_part_numbers",
        "search_documents",
        ["part_numbers"],
        postgresql_using="gin",
        postgresql_ops={"part_numbers": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.create_table(
        "search_terms",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("currency", sa.CHAR(length=3), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_terms")),
    )
    op.create_index(
        op.f("ix_search_terms_currency_kind_value"), "search_terms", ["currency", "kind", "value"]
    )
