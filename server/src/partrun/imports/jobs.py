"""The steps that an administrator takes: upload, map, preview, confirm and invite."""

import shutil
from itertools import islice
from pathlib import Path
from urllib.parse import unquote
from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.auth.invitations import send_invitation
from partrun.core.errors import InvalidRequestError, NotFoundError
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.core.settings import Settings
from partrun.imports.errors import ImportHasRefusedRowsError, ImportStatusConflictError
from partrun.imports.models import ImportJob, ImportRow, ImportStatus, RowAction
from partrun.imports.pipeline import resolve_target
from partrun.imports.reading.fields import IMPORT_FORMATS, LEVEL_FIELD_TYPES, ImportKind
from partrun.imports.reading.mapping import suggest_mapping, validate_mapping
from partrun.imports.reading.tables import Table, open_table
from partrun.imports.reading.vocabulary import get_field_label
from partrun.imports.schemas import (
    ImportColumn,
    ImportCounts,
    ImportFieldOption,
    ImportLayout,
    ImportPreviewRequest,
    ImportResponse,
)
from partrun.organization.models import User
from partrun.organization.scope import is_in_scope
from partrun.organization.sessions import USER_PROFILE_QUERY

SAMPLED_ROW_COUNT = 20
SAMPLE_VALUE_COUNT = 3
MAX_DISPLAY_LENGTH = 120
EDITABLE_STATUSES = (ImportStatus.MAPPING, ImportStatus.PREVIEWED, ImportStatus.FAILED)


def get_upload_path(settings: Settings, import_id: UUID) -> Path:
    return settings.data_directory / "imports" / str(import_id)


def get_job(db_session: Session, *, import_id: UUID, user: User) -> ImportJob:
    job = db_session.scalar(select(ImportJob).where(ImportJob.id == import_id, ImportJob.user_id == user.id))
    if job is None:
        raise NotFoundError(f"import_id={import_id} not found")
    return job


def list_jobs(db_session: Session, *, user: User, page: PageRequest) -> RowPage[ImportJob]:
    statement = select(ImportJob).where(ImportJob.user_id == user.id)
    return paginate_rows(
        db_session, statement, sort_columns=[ImportJob.created_at, ImportJob.id], page=page, descending=True
    )


def create_job_response(job: ImportJob, user: User) -> ImportResponse:
    import_format = IMPORT_FORMATS[job.kind]
    response = ImportResponse.model_validate(job)
    response.fields = [
        ImportFieldOption(
            field=field,
            label=get_field_label(field, user.language),
            is_key=field == import_format.key_field,
            is_required_for_new=any(field == group[0] for group in import_format.required_groups),
            requires_store=field in LEVEL_FIELD_TYPES,
        )
        for field in import_format.field_types
    ]
    return response


def _lock_job(db_session: Session, job: ImportJob, *expected_statuses: ImportStatus) -> None:
    db_session.refresh(job, with_for_update={"key_share": True})
    if job.status not in expected_statuses:
        raise ImportStatusConflictError(
            f"status={job.status} is not one of {', '.join(expected_statuses)}", status=job.status
        )


def _start_step(job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    job.processed_row_count = 0
    job.error = None


def _describe_layout(table: Table) -> ImportLayout:
    rows = list(islice(table.read_rows(), SAMPLED_ROW_COUNT))
    columns = []
    for index, header in enumerate(table.headers):
        texts = [str(row.cells[index])[:MAX_DISPLAY_LENGTH] for row in rows if index < len(row.cells)]
        sample_values = [text for text in dict.fromkeys(texts) if text][:SAMPLE_VALUE_COUNT]
        columns.append(
            ImportColumn(index=index, header=header[:MAX_DISPLAY_LENGTH], sample_values=sample_values)
        )
    return ImportLayout(
        sheet_name=table.sheet.name,
        sheet_names=table.sheet_names,
        header_row_number=table.header_row.number,
        columns=columns,
    )


def _inspect_upload(settings: Settings, job: ImportJob, sheet_name: str | None) -> None:
    with open_table(get_upload_path(settings, job.id), job.kind, sheet_name=sheet_name) as table:
        job.layout = _describe_layout(table).model_dump()
        job.mapping = {field.value: index for field, index in suggest_mapping(table).items()}
        job.total_row_count = table.estimated_row_count
    job.counts = None
    _start_step(job, ImportStatus.MAPPING)


def create_job(
    db_session: Session, settings: Settings, upload: UploadFile, *, kind: ImportKind, user: User
) -> ImportJob:
    # React Native percent-encodes the filename of a multipart part.
    file_name = "".join(filter(str.isprintable, unquote(upload.filename or kind)))[:MAX_DISPLAY_LENGTH]
    job = ImportJob(
        id=uuid4(), user_id=user.id, kind=kind, file_name=file_name, currency=user.business_unit.currency
    )
    upload_path = get_upload_path(settings, job.id)
    upload_path.parent.mkdir(parents=True, exist_ok=True)
    try:
        with upload_path.open("wb") as stored_file:
            shutil.copyfileobj(upload.file, stored_file)
        _inspect_upload(settings, job, sheet_name=None)
        db_session.add(job)
        db_session.flush()
    except Exception:
        upload_path.unlink(missing_ok=True)
        raise
    return job


def select_sheet(db_session: Session, settings: Settings, job: ImportJob, sheet_name: str) -> None:
    _lock_job(db_session, job, *EDITABLE_STATUSES)
    _inspect_upload(settings, job, sheet_name)


def start_preview(db_session: Session, job: ImportJob, body: ImportPreviewRequest, *, user: User) -> None:
    _lock_job(db_session, job, *EDITABLE_STATUSES)
    headers = [column.header for column in ImportLayout.model_validate(job.layout).columns]
    validate_mapping(job.kind, headers, body.mapping)
    target = resolve_target(
        db_session, job.kind, body.mapping, user=user, currency=body.currency, store_id=body.store_id
    )
    job.mapping = {field.value: index for field, index in body.mapping.items()}
    job.currency = target.currency
    job.store_id = target.store_id
    job.counts = None
    _start_step(job, ImportStatus.PREVIEWING)


def start_import(db_session: Session, job: ImportJob, *, skip_refused_rows: bool) -> None:
    _lock_job(db_session, job, ImportStatus.PREVIEWED, ImportStatus.IMPORTING, ImportStatus.COMPLETED)
    # A repeated confirmation, as after a lost response, changes nothing.
    if job.status != ImportStatus.PREVIEWED:
        return
    refused_count = ImportCounts.model_validate(job.counts).refused
    if refused_count and not skip_refused_rows:
        raise ImportHasRefusedRowsError(
            f"refused_count={refused_count} requires skip_refused_rows", refused_count=refused_count
        )
    _start_step(job, ImportStatus.IMPORTING)


def send_invitations(db_session: Session, settings: Settings, job: ImportJob, *, user: User) -> None:
    """Invite the file's users who cannot sign in yet. A repeated call sends nothing."""
    if job.kind != ImportKind.USERS:
        raise InvalidRequestError(f"kind={job.kind} is not users")
    _lock_job(db_session, job, ImportStatus.COMPLETED)
    if job.invited_user_count is not None:
        return
    imported_emails = select(ImportRow.key).where(
        ImportRow.import_id == job.id, ImportRow.action != RowAction.REFUSED
    )
    imported_users = db_session.scalars(
        USER_PROFILE_QUERY.where(User.email.in_(imported_emails), is_in_scope(User.business_unit_id, user))
    )
    invitees = [imported_user for imported_user in imported_users if imported_user.is_invitation_pending]
    for invitee in invitees:
        send_invitation(db_session, settings, user=invitee, inviter=user)
    job.invited_user_count = len(invitees)
