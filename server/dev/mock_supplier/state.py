from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import httpx2
from fastapi import Depends, Request
from fastapi.templating import Jinja2Templates

from dev.mock_supplier.documents import ReceivedOrder
from dev.mock_supplier.products import Shop

TEMPLATES = Jinja2Templates(Path(__file__).parent / "templates")


@dataclass(frozen=True)
class ShopSession:
    shop: Shop
    return_url: str
    buyer_cookie: str = ""


@dataclass
class SupplierState:
    """Everything that the mock stores. A restart clears it."""

    is_available: bool = True
    sessions: dict[str, ShopSession] = field(default_factory=dict)
    orders: dict[str, ReceivedOrder] = field(default_factory=dict)
    received_documents: list[bytes] = field(default_factory=list)
    # The transport to Partrun's API. None uses the network.
    buyer_transport: httpx2.AsyncBaseTransport | None = None

    def add_session(self, session: ShopSession) -> str:
        """Return the path of the session's shop page."""
        session_id = uuid4().hex
        self.sessions[session_id] = session
        return f"/shop/{session_id}"


async def get_supplier_state(request: Request) -> SupplierState:
    state: SupplierState = request.app.state.supplier
    return state


CurrentState = Annotated[SupplierState, Depends(get_supplier_state)]
