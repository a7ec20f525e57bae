"""The default request body limit. A route overrides it with FastAPI's `max_body_size` parameter."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from partrun.core.error_handlers import create_error_response
from partrun.core.errors import RequestTooLargeError

DEFAULT_MAX_BODY_SIZE = 1024 * 1024


def is_plain_text_rejection(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"])["content-type"].startswith("text/plain")
    )


class BodyLimitMiddleware:
    """Applies Starlette's limit, and replaces its plain text response with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_SIZE)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_rejection(message):
                is_replaced = True
                error = RequestTooLargeError("The request body exceeds the route's max_body_size")
                await create_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
