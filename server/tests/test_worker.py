from concurrent.futures import ThreadPoolExecutor
from threading import Event
from unittest.mock import Mock

import pytest
from celery import Celery

from partrun import worker
from partrun.core.background import TASK_DEFINITIONS, TaskDefinition
from tests.processes import WAIT_TIMEOUT_SECONDS, wait_until


def test_worker_finds_tasks_module_of_package():
    worker.import_task_modules()

    assert "partrun.auth.tasks.prune_expired_rows" in TASK_DEFINITIONS


@pytest.mark.parametrize(
    ("long_running", "thread_limit"),
    [(True, worker.LONG_RUNNING_THREAD_COUNT), (False, worker.THREAD_COUNT_PER_TASK)],
)
def test_call_beyond_thread_limit_is_deferred(long_running, thread_limit):
    started_indexes = []
    release_event = Event()

    def block_thread(_runtime, index):
        started_indexes.append(index)
        release_event.wait(WAIT_TIMEOUT_SECONDS)

    celery_app = Celery(broker="memory://", set_as_current=False)
    celery_app.send_task = Mock()
    worker.add_task(celery_app, None, "block_thread", TaskDefinition(block_thread, None, long_running))
    task = celery_app.tasks["block_thread"]

    with ThreadPoolExecutor(thread_limit) as executor:
        executor.map(task.run, range(thread_limit))
        wait_until(lambda: len(started_indexes) == thread_limit)
        task.run(thread_limit)
        release_event.set()

    celery_app.send_task.assert_called_once_with(
        "block_thread", (thread_limit,), {}, countdown=worker.DEFERRAL_SECONDS
    )
