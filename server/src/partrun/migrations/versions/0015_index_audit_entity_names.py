"""Index the names that the audit list searches."""

from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_index(
        "ix_audit_entries_entity_name",
        "audit_entries",
        ["entity_name"],
        postgresql_using="gin",
        postgresql_ops={"entity_name": "gin_trgm_ops"},
    )
