"""JSON logs. Modules log through the standard library, and structlog formats the records."""

import logging
import logging.config
import traceback
from http import HTTPStatus
from time import perf_counter
from uuid import uuid4

import structlog
from celery.signals import task_failure
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo

REQUEST_ID_HEADER = "X-Request-ID"

logger = logging.getLogger(__name__)


def format_exception(exc_info: ExcInfo) -> str:
    """Return the traceback and the exception type. The message is omitted, because it can quote a secret."""
    exception_type, _, exception_traceback = exc_info
    frames = "".join(traceback.format_tb(exception_traceback))
    return f"{frames}{exception_type.__module__}.{exception_type.__qualname__}"


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(),
            structlog.contextvars.merge_contextvars,
            structlog.processors.ExceptionRenderer(format_exception),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def log_task_failure(*, task_id: str, exception: BaseException, **_arguments: object) -> None:
    logger.error("task_id=%s failed", task_id, exc_info=exception)


def configure_logging() -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": create_json_formatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            # At INFO, uvicorn and the HTTP client log complete URLs, which can contain tokens.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "partrun": {"level": "INFO"},
                # Celery's failure record quotes the exception message, so log_task_failure replaces it.
                "celery.app.trace": {"level": "CRITICAL"},
            },
        }
    )
    task_failure.connect(log_task_failure)


class RequestLogMiddleware:
    """Assigns a request id, and logs each request with its route template instead of its path and query."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        # An unhandled exception is converted to a response outside this middleware.
        status_code = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status_code": status_code,
                "duration_ms": round((perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra=fields)


def get_request_id() -> str:
    return str(structlog.contextvars.get_contextvars()["request_id"])
