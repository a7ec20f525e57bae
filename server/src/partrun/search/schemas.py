from uuid import UUID

from partrun.core.pagination import Page
from partrun.core.schemas import ApiModel, SearchText
from partrun.stock.schemas import SourcedItem


class ItemFilters(ApiModel):
    """store keeps the items that it stocks. inStock needs available stock there, or at the home site."""

    q: SearchText = ""
    category: SearchText = ""
    type: SearchText = ""
    store: UUID | None = None
    in_stock: bool = False


class ItemSearchPage(Page[SourcedItem]):
    """correctedQuery is the text that was searched in place of q, after spelling correction."""

    corrected_query: str | None


class ItemFacetsResponse(ApiModel):
    categories: list[str]
    item_types: list[str]
