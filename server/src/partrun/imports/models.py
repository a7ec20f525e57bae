from enum import StrEnum
from uuid import UUID

from sqlalchemy import CHAR, JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from partrun.core.models import Base, CreatedAt, JsonObject, PrimaryKey
from partrun.imports.reading.fields import ImportKind
from partrun.organization.models import Store


class ImportStatus(StrEnum):
    MAPPING = "mapping"
    PREVIEWING = "previewing"
    PREVIEWED = "previewed"
    IMPORTING = "importing"
    COMPLETED = "completed"
    FAILED = "failed"


# The statuses in which a job waits for the worker or is being processed.
RUNNING_STATUSES = (ImportStatus.PREVIEWING, ImportStatus.IMPORTING)


class RowAction(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REFUSED = "refused"


class ImportJob(Base):
    """An uploaded file and the state of its import. The JSON columns hold ImportResponse's fields."""

    __tablename__ = "import_jobs"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ImportKind]
    status: Mapped[ImportStatus]
    file_name: Mapped[str]
    layout: Mapped[JsonObject]
    mapping: Mapped[JsonObject]
    currency: Mapped[str] = mapped_column(CHAR(3))
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    total_row_count: Mapped[int]
    processed_row_count: Mapped[int]
    counts: Mapped[JsonObject | None]
    error: Mapped[JsonObject | None]
    invited_user_count: Mapped[int | None]
    created_at: Mapped[CreatedAt]

    store: Mapped[Store | None] = relationship(viewonly=True)


class ImportRow(Base):
    """One row of a job's latest preview."""

    __tablename__ = "import_rows"
    __table_args__ = (Index(None, "import_id", "action", "row_number"),)

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("import_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    row_number: Mapped[int] = mapped_column(primary_key=True)
    action: Mapped[RowAction]
    # The row's SKU or email address.
    key: Mapped[str]
    name: Mapped[str]
    # new_values, old_values and refusals. JSON is cheaper to insert than JSONB, and keeps the field order.
    details: Mapped[JsonObject] = mapped_column(JSON)
