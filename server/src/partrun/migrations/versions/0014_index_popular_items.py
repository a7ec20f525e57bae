"""Index the lexemes of popular items."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_index(
        "ix_search_documents_popular_lexemes",
        "search_documents",
        ["lexemes"],
        postgresql_using="gin",
        postgresql_where=sa.text("popularity_rank <= -6"),
        postgresql_with={"gin_pending_list_limit": 512},
    )
