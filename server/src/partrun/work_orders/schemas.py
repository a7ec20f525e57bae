from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from partrun.core.schemas import ApiModel

WorkOrderNo = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9-]{3,30}$")
]


def _remove_nul_characters(text: str) -> str:
    """PostgreSQL cannot store NUL, and an order stores its work order's description."""
    return text.replace("\x00", "")


class WorkOrderStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"
    # The work order system gave no usable response.
    PENDING = "pending"
    # The organization has no work order system, so only the format was checked.
    UNCHECKED = "unchecked"


class WorkOrderCheckRequest(ApiModel):
    """The site of deliveryStoreId, by default that of the home store, qualifies the number."""

    work_order_no: WorkOrderNo
    delivery_store_id: UUID | None = None


class WorkOrderCheck(ApiModel):
    work_order_no: str
    status: WorkOrderStatus
    description: Annotated[str, AfterValidator(_remove_nul_characters)] | None = None

    @property
    def is_accepted(self) -> bool:
        return self.status in (WorkOrderStatus.OPEN, WorkOrderStatus.UNCHECKED)
