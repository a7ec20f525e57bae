from sqlalchemy.orm import Session

from partrun.search.models import TermKind
from partrun.search.schemas import ItemFacetsResponse
from partrun.search.terms import select_term_frequencies
from partrun.search.tokenizer import fold_text


def _list_facet_values(db_session: Session, currency: str, kind: TermKind) -> list[str]:
    return sorted(filter(None, db_session.scalars(select_term_frequencies(currency, kind))), key=fold_text)


def get_item_facets(db_session: Session, currency: str) -> ItemFacetsResponse:
    """Return the categories and item types of the unarchived items in the `currency` catalog."""
    return ItemFacetsResponse(
        categories=_list_facet_values(db_session, currency, TermKind.CATEGORY),
        item_types=_list_facet_values(db_session, currency, TermKind.ITEM_TYPE),
    )
