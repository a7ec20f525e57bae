from sqlalchemy import update
from sqlalchemy.orm import Session

from partrun.organization.models import User


def register_push_token(db_session: Session, *, user: User, token: str | None) -> None:
    """Assign `token` to `user`. A token identifies a phone, so its previous user loses it."""
    if token is not None and token != user.push_token:
        db_session.execute(update(User).where(User.push_token == token).values(push_token=None))
    user.push_token = token
