"""The Celery worker, which also schedules the periodic tasks."""

from importlib import import_module
from pathlib import Path
from threading import Semaphore

from celery import Celery
from celery.beat import EmbeddedService

from partrun.core.background import TASK_DEFINITIONS, TaskDefinition
from partrun.core.background_dispatch import create_celery_app, dispatch_committed_messages
from partrun.core.runtime import Runtime

THREAD_COUNT = 12
LONG_RUNNING_THREAD_COUNT = 2
LONG_RUNNING_DEFERRAL_SECONDS = 5

long_running_semaphore = Semaphore(LONG_RUNNING_THREAD_COUNT)


def import_task_modules() -> None:
    # Importing the route table registers every model, which relationships refer to by name.
    import_module("partrun.api")
    for module_path in Path(__file__).parent.glob("*/tasks.py"):
        import_module(f"partrun.{module_path.parent.name}.tasks")


def _add_task(celery_app: Celery, runtime: Runtime, task_name: str, definition: TaskDefinition) -> None:
    @celery_app.task(name=task_name, shared=False)
    def run_task(*args: object, **kwargs: object) -> None:
        if not definition.long_running:
            definition.function(runtime, *args, **kwargs)
        elif long_running_semaphore.acquire(blocking=False):
            try:
                definition.function(runtime, *args, **kwargs)
            finally:
                long_running_semaphore.release()
        else:
            celery_app.send_task(task_name, args, kwargs, countdown=LONG_RUNNING_DEFERRAL_SECONDS)

    if definition.interval:
        seconds = definition.interval.total_seconds()
        celery_app.add_periodic_task(seconds, run_task.s(), name=task_name, expires=seconds)


def run_worker(runtime: Runtime) -> None:
    """Run tasks until the process receives SIGINT or SIGTERM."""
    import_task_modules()
    celery_app = create_celery_app(runtime.settings)
    celery_app.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        beat_scheduler="celery.beat:Scheduler",
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    for task_name, definition in TASK_DEFINITIONS.items():
        _add_task(celery_app, runtime, task_name, definition)
    celery_app.set_default()

    EmbeddedService(celery_app, thread=True).start()
    with dispatch_committed_messages(runtime):
        celery_app.worker_main(
            [
                "--quiet",
                "worker",
                "--pool=threads",
                f"--concurrency={THREAD_COUNT}",
                "--without-gossip",
                "--without-mingle",
                "--without-heartbeat",
            ]
        )
