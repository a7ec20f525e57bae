from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from partrun.core.models import Base, CreatedAt, JsonObject, PrimaryKey


class FavoriteOrder(Base):
    __tablename__ = "favorite_orders"
    __table_args__ = (Index("uq_favorite_orders_user_id_name", "user_id", text("lower(name)"), unique=True),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    # Serialized SavedLine objects.
    lines: Mapped[list[JsonObject]] = mapped_column(JSONB)
    created_at: Mapped[CreatedAt]
