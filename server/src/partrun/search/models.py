from enum import StrEnum
from uuid import UUID

from sqlalchemy import CHAR, BigInteger, Computed, ForeignKey, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from partrun.core.models import Base

# Every search reads a GIN index's whole pending list, so the list is limited to 512 kB.
GIN_STORAGE_PARAMETERS = {"gin_pending_list_limit": 512}
# Documents with five or more orders. They sort before all others.
IS_POPULAR = text("popularity_rank <= -6")


class SearchDocument(Base):
    """The searchable form of an unarchived item. `partrun.search.indexing` writes it."""

    __tablename__ = "search_documents"
    __table_args__ = (
        Index("ix_search_documents_rank", "currency", "popularity_rank", "sort_name", "item_id"),
        Index(
            "ix_search_documents_category_rank",
            "category",
            "currency",
            "popularity_rank",
            "sort_name",
            "item_id",
        ),
        Index(
            "ix_search_documents_lexemes",
            "lexemes",
            "category",
            "item_type",
            postgresql_using="gin",
            postgresql_with=GIN_STORAGE_PARAMETERS,
        ),
        Index(
            "ix_search_documents_popular_lexemes",
            "lexemes",
            postgresql_using="gin",
            postgresql_where=IS_POPULAR,
            postgresql_with=GIN_STORAGE_PARAMETERS,
        ),
        Index(
            "ix_search_documents_part_numbers",
            "part_numbers",
            postgresql_using="gin",
            postgresql_ops={"part_numbers": "gin_trgm_ops"},
            postgresql_with=GIN_STORAGE_PARAMETERS,
        ),
    )

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id", ondelete="CASCADE"), primary_key=True)
    currency: Mapped[str] = mapped_column(CHAR(3))
    category: Mapped[str]
    item_type: Mapped[str]
    order_count: Mapped[int] = mapped_column(server_default="0")
    # Lower is more popular. The logarithm keeps most increments of order_count from changing an index.
    popularity_rank: Mapped[int] = mapped_column(Computed("-ceil(3 * ln(order_count + 1))", persisted=True))
    sort_name: Mapped[str] = mapped_column(Text(collation="C"))
    # The normalized SKU, supplier part number and manufacturer part number, separated by spaces.
    part_numbers: Mapped[str]
    lexemes: Mapped[str] = mapped_column(TSVECTOR)


class TermKind(StrEnum):
    WORD = "word"
    CATEGORY = "category"
    ITEM_TYPE = "item_type"


class SearchTerm(Base):
    """A word or facet value of a catalog. The sum of item_count over a term's rows is its frequency."""

    __tablename__ = "search_terms"
    __table_args__ = (Index(None, "currency", "kind", "value"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    currency: Mapped[str] = mapped_column(CHAR(3))
    kind: Mapped[TermKind]
    value: Mapped[str]
    item_count: Mapped[int]
