import logging
from datetime import timedelta
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from partrun.core.background import enqueue_task, register_task
from partrun.core.error_handlers import create_error_response
from partrun.core.errors import ApiError, ForbiddenError
from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from partrun.imports.errors import ImportFailedError, ImportPreviewOutdatedError
from partrun.imports.jobs import get_upload_path
from partrun.imports.models import RUNNING_STATUSES, ImportJob, ImportRow, ImportStatus, RowAction
from partrun.imports.pipeline import RowResult, import_table, resolve_target
from partrun.imports.previews import open_job_table, save_preview_rows, select_preview_rows
from partrun.imports.reading.fields import ImportField
from partrun.notifications.events import Audience, publish_event
from partrun.notifications.schemas import EventType
from partrun.organization.models import Role, User
from partrun.organization.sessions import USER_PROFILE_QUERY, require_active_user

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=7)


def _acquire_job_lock(db_session: Session, import_id: UUID) -> bool:
    """Return False if another transaction is processing the job. A crashed worker's lock is released."""
    return bool(db_session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(str(import_id))))))


def _get_admin(db_session: Session, job: ImportJob) -> User:
    user = db_session.scalars(USER_PROFILE_QUERY.where(User.id == job.user_id)).one()
    require_active_user(user)
    if user.role != Role.ADMIN:
        raise ForbiddenError(f"role={user.role} is not admin")
    return user


def _require_previewed_refusals(db_session: Session, job: ImportJob, results: list[RowResult]) -> None:
    """Require that the import skips exactly the rows that the user agreed to skip."""
    previewed_numbers = db_session.scalars(
        select_preview_rows(job, RowAction.REFUSED)
        .with_only_columns(ImportRow.row_number)
        .where(ImportRow.row_number.between(results[0].row.number, results[-1].row.number))
    )
    refused_numbers = {result.row.number for result in results if result.action == RowAction.REFUSED}
    if changed_numbers := refused_numbers.symmetric_difference(previewed_numbers):
        raise ImportPreviewOutdatedError(
            f"The result of row_number={min(changed_numbers)} differs from the preview"
        )


def _process_job(runtime: Runtime, db_session: Session, job: ImportJob) -> None:
    is_preview = job.status == ImportStatus.PREVIEWING
    mapping = {ImportField(field): index for field, index in job.mapping.items()}
    user = _get_admin(db_session, job)
    target = resolve_target(
        db_session, job.kind, mapping, user=user, currency=job.currency, store_id=job.store_id
    )
    row_count = 0

    def handle_batch(results: list[RowResult]) -> None:
        nonlocal row_count
        row_count += len(results)
        if is_preview:
            save_preview_rows(db_session, job, results)
        else:
            _require_previewed_refusals(db_session, job, results)
        # A separate transaction makes the progress visible before the import commits.
        with runtime.session_factory.begin() as progress_session:
            progress_session.execute(
                update(ImportJob).filter_by(id=job.id).values(processed_row_count=row_count)
            )

    if is_preview:
        db_session.execute(delete(ImportRow).where(ImportRow.import_id == job.id))
    with open_job_table(runtime.settings, job) as table:
        counts = import_table(db_session, table, mapping, target, dry_run=is_preview, on_batch=handle_batch)
    job.counts = counts.model_dump()
    job.total_row_count = row_count
    job.status = ImportStatus.PREVIEWED if is_preview else ImportStatus.COMPLETED


def _record_failure(job: ImportJob, error: ApiError) -> None:
    job.status = ImportStatus.FAILED
    job.counts = None
    job.error = from_json(bytes(create_error_response(error).body))


@register_task(long_running=True)
def run_import(runtime: Runtime, import_id: UUID) -> None:
    """Preview or import a job. Its writes and its new status commit together."""
    with runtime.session_factory.begin() as db_session:
        job = db_session.get(ImportJob, import_id) if _acquire_job_lock(db_session, import_id) else None
        if job is None or job.status not in RUNNING_STATUSES:
            return
        try:
            with db_session.begin_nested():
                _process_job(runtime, db_session, job)
        except ApiError as error:
            _record_failure(job, error)
        except Exception as error:
            logger.exception("import_id=%s failed", import_id)
            _record_failure(job, ImportFailedError(f"The import raised {type(error).__name__}"))
        publish_event(db_session, EventType.IMPORT, [job.id], Audience(user_ids=[job.user_id]))


@register_task(interval=timedelta(seconds=30))
def resume_imports(runtime: Runtime) -> None:
    """Enqueue the jobs whose message was lost or whose worker stopped."""
    with runtime.session_factory.begin() as db_session:
        import_ids = db_session.scalars(select(ImportJob.id).where(ImportJob.status.in_(RUNNING_STATUSES)))
        for import_id in import_ids.all():
            if _acquire_job_lock(db_session, import_id):
                enqueue_task(db_session, run_import, import_id)


@register_task(interval=timedelta(hours=1))
def delete_expired_imports(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as db_session:
        is_expired = ImportJob.created_at < get_current_time() - RETENTION_PERIOD
        statement = delete(ImportJob).where(is_expired, ImportJob.status.not_in(RUNNING_STATUSES))
        import_ids = db_session.scalars(statement.returning(ImportJob.id)).all()
    for import_id in import_ids:
        get_upload_path(runtime.settings, import_id).unlink(missing_ok=True)
