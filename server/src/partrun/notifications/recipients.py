"""Who is told about a request. Administrators further up can act on it, but are not notified."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from partrun.core.models import JsonObject
from partrun.organization.models import APPROVER_ROLES, BusinessUnit, Language, Role, User

ACTIVE_USER_QUERY = select(User).where(User.active)


@dataclass(frozen=True)
class EmailRecipient:
    """A person without an account. Administrators of `business_unit_id` see the email if it fails."""

    email: str
    language: Language
    business_unit_id: UUID


Recipient = User | EmailRecipient


def get_recipient_values(recipient: Recipient) -> JsonObject:
    """Return the columns of Notification that identify `recipient`."""
    return {
        "user_id": recipient.id if isinstance(recipient, User) else None,
        "business_unit_id": recipient.business_unit_id,
        "email": recipient.email,
        "language": recipient.language,
    }


def find_nearest_admins(db_session: Session, business_unit_id: UUID | None) -> list[User]:
    """Return the administrators of the business unit, or of its closest ancestor that has any."""
    while business_unit_id:
        statement = ACTIVE_USER_QUERY.where(
            User.business_unit_id == business_unit_id, User.role == Role.ADMIN
        )
        if admins := list(db_session.scalars(statement)):
            return admins
        business_unit_id = db_session.get_one(BusinessUnit, business_unit_id).parent_id
    return []


def find_business_unit_approvers(
    db_session: Session, business_unit: BusinessUnit, *conditions: ColumnElement[bool]
) -> list[User]:
    """Return the business unit's matching approvers and administrators, or else the nearest ones above it."""
    statement = ACTIVE_USER_QUERY.where(
        User.business_unit_id == business_unit.id, User.role.in_(APPROVER_ROLES), *conditions
    )
    return list(db_session.scalars(statement)) or find_nearest_admins(db_session, business_unit.parent_id)
