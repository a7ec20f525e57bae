from datetime import datetime, timedelta
from uuid import UUID

from partrun.core.models import get_current_time
from partrun.organization.models import User

OWN_REVERSAL_PERIOD = timedelta(hours=24)


def can_reverse(user: User, *, author_id: UUID, created_at: datetime) -> bool:
    """Return whether `user` may reverse a movement or receipt that is in their scope."""
    if user.can_approve:
        return True
    return author_id == user.id and get_current_time() - created_at <= OWN_REVERSAL_PERIOD
