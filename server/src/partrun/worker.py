"""The Celery worker, which also schedules the periodic tasks."""

from importlib import import_module
from pathlib import Path
from threading import Semaphore, Thread

from celery import Celery, beat

from partrun.core.background import TASK_DEFINITIONS, TaskDefinition
from partrun.core.background_dispatch import create_celery_app, dispatch_committed_messages
from partrun.core.runtime import Runtime

THREAD_COUNT = 14
# These limits keep threads free when a task is slow or its external system does not respond.
THREAD_COUNT_PER_TASK = 6
LONG_RUNNING_THREAD_COUNT = 2
DEFERRAL_SECONDS = 2

long_running_semaphore = Semaphore(LONG_RUNNING_THREAD_COUNT)


def import_task_modules() -> None:
    # Importing the route table registers every model, which relationships refer to by name.
    import_module("partrun.api")
    for module_path in Path(__file__).parent.glob("*/tasks.py"):
        import_module(f"partrun.{module_path.parent.name}.tasks")


def add_task(celery_app: Celery, runtime: Runtime, task_name: str, definition: TaskDefinition) -> None:
    """Add the task to `celery_app`. A call beyond the task's thread limit is enqueued again."""
    semaphore = long_running_semaphore if definition.long_running else Semaphore(THREAD_COUNT_PER_TASK)

    @celery_app.task(name=task_name, shared=False)
    def run_task(*args: object, **kwargs: object) -> None:
        if not semaphore.acquire(blocking=False):
            celery_app.send_task(task_name, args, kwargs, countdown=DEFERRAL_SECONDS)
            return
        try:
            definition.function(runtime, *args, **kwargs)
        finally:
            semaphore.release()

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
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    for task_name, definition in TASK_DEFINITIONS.items():
        add_task(celery_app, runtime, task_name, definition)
    celery_app.set_default()

    # beat.Scheduler keeps its state in memory. The default one writes files to the working directory.
    Thread(target=beat.Service(celery_app, scheduler_cls=beat.Scheduler).start, daemon=True).start()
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
