from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from partrun.administration import failed_emails
from partrun.administration.schemas import FailedEmail
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.core.runtime import CurrentRuntime
from partrun.organization.dependencies import CurrentAdmin

router = APIRouter()


@router.get("/admin/failed-emails")
def list_failed_emails(
    page: RequestedPage, db_session: DatabaseSession, admin: CurrentAdmin
) -> Page[FailedEmail]:
    return failed_emails.list_failed_emails(db_session, admin=admin, page=page)


@router.post("/admin/failed-emails/{notification_id}/retry", status_code=HTTPStatus.NO_CONTENT)
def retry_failed_email(
    notification_id: UUID, runtime: CurrentRuntime, db_session: DatabaseSession, admin: CurrentAdmin
) -> None:
    failed_emails.retry_failed_email(
        db_session, runtime.settings, notification_id=notification_id, admin=admin
    )
