"""The users who may approve a business unit's orders: the inverse of the scope predicate."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from partrun.organization.models import BusinessUnit, Role, User


@lru_cache(maxsize=1024)
def select_ancestor_ids(business_unit_id: UUID) -> Select[UUID]:
    """Select `business_unit_id` and the ids of all its ancestors. Only the statement is cached."""
    business_units = select(BusinessUnit.id, BusinessUnit.parent_id)
    ancestors = business_units.where(BusinessUnit.id == business_unit_id).cte(recursive=True, nesting=True)
    ancestors = ancestors.union(business_units.where(BusinessUnit.id == ancestors.c.parent_id))
    return select(ancestors.c.id)


def select_approvers(business_unit_id: UUID) -> Select[User]:
    is_approver = (User.role == Role.APPROVER) & (User.business_unit_id == business_unit_id)
    is_admin = (User.role == Role.ADMIN) & User.business_unit_id.in_(select_ancestor_ids(business_unit_id))
    return select(User).where(User.active, is_approver | is_admin)


def has_other_approver(db_session: Session, user: User) -> bool:
    """Return whether an active user other than `user` may approve the orders of `user`."""
    other_approvers = select_approvers(user.business_unit_id).where(User.id != user.id)
    return db_session.scalars(select(other_approvers.with_only_columns(User.id).exists())).one()
