from datetime import timedelta

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from partrun.auth.codes import issue_password_code
from partrun.auth.errors import AccountExistsError
from partrun.auth.models import PasswordCodePurpose
from partrun.core.settings import Settings
from partrun.notifications.contents import InvitationContent
from partrun.notifications.outbox import queue_email
from partrun.organization.models import User

INVITATION_LIFETIME = timedelta(days=7)


def insert_user(db_session: Session, user: User) -> None:
    db_session.add(user)
    try:
        db_session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation) and error.orig.diag.constraint_name == "uq_users_email":
            raise AccountExistsError("Account already exists") from None
        raise


def issue_invitation_code(
    db_session: Session, settings: Settings, *, user: User, inviter: User
) -> InvitationContent:
    code = issue_password_code(
        db_session, settings, user=user, purpose=PasswordCodePurpose.INVITATION, lifetime=INVITATION_LIFETIME
    )
    return InvitationContent(
        encrypted_code=code.encrypted_code,
        expires_at=code.expires_at,
        lifetime_days=INVITATION_LIFETIME.days,
        inviter_name=inviter.full_name,
    )


def send_invitation(db_session: Session, settings: Settings, *, user: User, inviter: User) -> None:
    """Email `user` a code with which to set a first password."""
    queue_email(db_session, user, issue_invitation_code(db_session, settings, user=user, inviter=inviter))


def invite_user(db_session: Session, settings: Settings, user: User, *, inviter: User) -> None:
    """Insert the new `user` and send the invitation."""
    insert_user(db_session, user)
    send_invitation(db_session, settings, user=user, inviter=inviter)
