from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool

from partrun.core.runtime import CurrentRuntime
from partrun.organization.dependencies import DetachedUser
from partrun.organization.stores import get_visible_store
from partrun.work_orders.client import CurrentWorkOrderClient
from partrun.work_orders.errors import WorkOrderCheckPendingError, WorkOrderClosedError, WorkOrderUnknownError
from partrun.work_orders.schemas import WorkOrderCheck, WorkOrderStatus

ERROR_BY_STATUS = {
    WorkOrderStatus.CLOSED: WorkOrderClosedError,
    WorkOrderStatus.UNKNOWN: WorkOrderUnknownError,
    WorkOrderStatus.PENDING: WorkOrderCheckPendingError,
}


@dataclass(frozen=True)
class WorkOrderValidator:
    """Checks work orders for the caller, outside the request's transaction.

    A route that also writes calls it from a dependency declared before DatabaseSession.
    """

    runtime: CurrentRuntime
    client: CurrentWorkOrderClient
    user: DetachedUser

    async def check_work_order(self, work_order_no: str, *, store_id: UUID | None) -> WorkOrderCheck:
        external_site_id = await run_in_threadpool(self._get_external_site_id, store_id)
        return await self.client.fetch_work_order(work_order_no, external_site_id)

    def _get_external_site_id(self, store_id: UUID | None) -> str | None:
        if store_id is None or store_id == self.user.home_store_id:
            return self.user.home_store.site.external_site_id if self.user.home_store else None
        with self.runtime.session_factory.begin() as db_session:
            return get_visible_store(db_session, store_id=store_id, user=self.user).site.external_site_id


CurrentWorkOrderValidator = Annotated[WorkOrderValidator, Depends()]


def require_open_work_order(check: WorkOrderCheck) -> None:
    """Raise unless the work order is open, or there is no system to check it in."""
    if not check.is_accepted:
        raise ERROR_BY_STATUS[check.status](
            f"work_order_no={check.work_order_no} has status={check.status}",
            work_order_no=check.work_order_no,
        )
