"""The transaction-local setting from which the audit triggers read the acting user."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func, select, true
from sqlalchemy.orm import Session

ACTOR_SETTING = "partrun.actor_id"


def build_actor_assignment(user_id: SQLColumnExpression[UUID] | str) -> ColumnElement[str]:
    """Return an expression that sets the actor when it is selected."""
    return func.set_config(ACTOR_SETTING, cast(user_id, Text), true(), type_=Text)


def set_audit_actor(db_session: Session, user_id: UUID) -> None:
    """Attribute the changes of the current transaction to `user_id`."""
    db_session.execute(select(build_actor_assignment(str(user_id))))
