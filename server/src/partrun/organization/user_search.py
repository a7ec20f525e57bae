from sqlalchemy import ColumnElement, Text, and_, func, true

from partrun.organization.models import User


def match_user_search(text: str) -> ColumnElement[bool]:
    """Match users whose name, email or employee ID contains each word, ignoring case and accents."""
    # Wildcards are escaped here, because autoescape applies only to literal values.
    words = text.replace("/", "//").replace("%", "/%").replace("_", "/_").split()
    conditions = [User.search_text.contains(func.fold_text(word, type_=Text), escape="/") for word in words]
    return and_(true(), *conditions)
