"""The scope predicate: which business units a user may see."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, literal, select
from sqlalchemy.orm import Session

from partrun.organization.models import BusinessUnit, Role, User


@lru_cache(maxsize=1024)
def select_subtree_ids(business_unit_id: UUID) -> Select[UUID]:
    """Select `business_unit_id` and the ids of all its descendants. Only the statement is cached."""
    subtree = (
        select(BusinessUnit.id).where(BusinessUnit.id == business_unit_id).cte(recursive=True, nesting=True)
    )
    subtree = subtree.union(select(BusinessUnit.id).where(BusinessUnit.parent_id == subtree.c.id))
    return select(subtree.c.id)


def is_in_scope(business_unit_id: SQLColumnExpression[UUID | None], user: User) -> ColumnElement[bool]:
    """Match the user's own business unit and, for an administrator, its descendants."""
    if user.role == Role.ADMIN:
        return business_unit_id.in_(select_subtree_ids(user.business_unit_id))
    return business_unit_id == user.business_unit_id


def can_see_business_unit(db_session: Session, business_unit_id: UUID, user: User) -> bool:
    """Evaluate `is_in_scope` for one id. The user's own business unit needs no query."""
    if business_unit_id == user.business_unit_id:
        return True
    return db_session.scalars(select(is_in_scope(literal(business_unit_id), user))).one()
