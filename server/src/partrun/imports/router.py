from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.responses import StreamingResponse

from partrun.core.background import enqueue_task
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.core.runtime import CurrentRuntime
from partrun.core.spreadsheets import (
    SPREADSHEET_RESPONSES,
    RequestedFormat,
    SpreadsheetFormat,
    create_spreadsheet_response,
)
from partrun.imports import exports, jobs, previews
from partrun.imports.models import ImportJob, RowAction
from partrun.imports.reading.fields import ImportKind
from partrun.imports.reading.sheets import MAX_FILE_MEGABYTES, MEGABYTE
from partrun.imports.schemas import (
    ImportConfirmRequest,
    ImportPreviewRequest,
    ImportResponse,
    ImportRowResponse,
    ImportSheetRequest,
    ImportSummary,
)
from partrun.imports.tasks import run_import
from partrun.organization.dependencies import CurrentAdmin

# The extra megabyte leaves room for the multipart envelope.
MAX_UPLOAD_BODY_SIZE = (MAX_FILE_MEGABYTES + 1) * MEGABYTE

router = APIRouter(prefix="/admin", tags=["imports"])


def get_requested_job(import_id: UUID, db_session: DatabaseSession, user: CurrentAdmin) -> ImportJob:
    return jobs.get_job(db_session, import_id=import_id, user=user)


RequestedJob = Annotated[ImportJob, Depends(get_requested_job)]


@router.get("/import-templates/{kind}", response_class=StreamingResponse, responses=SPREADSHEET_RESPONSES)
def download_import_template(
    kind: ImportKind, user: CurrentAdmin, file_format: RequestedFormat = SpreadsheetFormat.CSV
) -> StreamingResponse:
    header = exports.create_template_header(kind, user.language)
    return create_spreadsheet_response([header], file_stem=f"{kind}-template", file_format=file_format)


@router.get("/imports")
def list_imports(page: RequestedPage, db_session: DatabaseSession, user: CurrentAdmin) -> Page[ImportSummary]:
    return Page[ImportSummary].model_validate(jobs.list_jobs(db_session, user=user, page=page))


@router.post("/imports", status_code=HTTPStatus.CREATED, max_body_size=MAX_UPLOAD_BODY_SIZE)
def upload_import(
    kind: Annotated[ImportKind, Form()],
    file: UploadFile,
    db_session: DatabaseSession,
    runtime: CurrentRuntime,
    user: CurrentAdmin,
) -> ImportResponse:
    job = jobs.create_job(db_session, runtime.settings, file, kind=kind, user=user)
    return jobs.create_job_response(job, user)


@router.get("/imports/{import_id}")
def get_import(job: RequestedJob, user: CurrentAdmin) -> ImportResponse:
    return jobs.create_job_response(job, user)


@router.put("/imports/{import_id}/sheet")
def select_import_sheet(
    body: ImportSheetRequest,
    job: RequestedJob,
    db_session: DatabaseSession,
    runtime: CurrentRuntime,
    user: CurrentAdmin,
) -> ImportResponse:
    jobs.select_sheet(db_session, runtime.settings, job, body.sheet_name)
    return jobs.create_job_response(job, user)


@router.post("/imports/{import_id}/preview", status_code=HTTPStatus.ACCEPTED)
def preview_import(
    body: ImportPreviewRequest, job: RequestedJob, db_session: DatabaseSession, user: CurrentAdmin
) -> ImportResponse:
    jobs.start_preview(db_session, job, body, user=user)
    enqueue_task(db_session, run_import, job.id)
    return jobs.create_job_response(job, user)


@router.post("/imports/{import_id}/confirm", status_code=HTTPStatus.ACCEPTED)
def confirm_import(
    body: ImportConfirmRequest, job: RequestedJob, db_session: DatabaseSession, user: CurrentAdmin
) -> ImportResponse:
    jobs.start_import(db_session, job, skip_refused_rows=body.skip_refused_rows)
    enqueue_task(db_session, run_import, job.id)
    return jobs.create_job_response(job, user)


@router.get("/imports/{import_id}/rows")
def list_import_rows(
    job: RequestedJob,
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentAdmin,
    action: RowAction | None = None,
) -> Page[ImportRowResponse]:
    return previews.list_preview_rows(db_session, job, action=action, language=user.language, page=page)


@router.get(
    "/imports/{import_id}/refused-rows", response_class=StreamingResponse, responses=SPREADSHEET_RESPONSES
)
def download_refused_rows(
    job: RequestedJob,
    db_session: DatabaseSession,
    runtime: CurrentRuntime,
    user: CurrentAdmin,
    file_format: RequestedFormat = SpreadsheetFormat.CSV,
) -> StreamingResponse:
    rows = previews.read_refused_rows(db_session, runtime.settings, job, user.language)
    return create_spreadsheet_response(rows, file_stem=f"{job.kind}-refused-rows", file_format=file_format)


@router.post("/imports/{import_id}/invitations")
def send_import_invitations(
    job: RequestedJob, db_session: DatabaseSession, runtime: CurrentRuntime, user: CurrentAdmin
) -> ImportResponse:
    jobs.send_invitations(db_session, runtime.settings, job, user=user)
    return jobs.create_job_response(job, user)
