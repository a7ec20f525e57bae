from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.orm import Session

from partrun.core.runtime import get_runtime


async def open_request_transaction(request: Request) -> AsyncIterator[Session]:
    """Yield the request's session, and commit it before the response is sent.

    The semaphore admits as many requests as the pool has connections. Without it, a burst blocks
    every thread on the pool while the requests that hold the connections wait for a thread.
    """
    runtime = await get_runtime(request)
    async with request.app.state.database_semaphore:
        db_session = runtime.session_factory()
        try:
            yield db_session
            await run_in_threadpool(db_session.commit)
        except BaseException:
            await run_in_threadpool(db_session.rollback)
            raise
        finally:
            db_session.close()


DatabaseSession = Annotated[Session, Depends(open_request_transaction, scope="function")]
