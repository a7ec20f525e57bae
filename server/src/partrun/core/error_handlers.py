"""Conversion of exceptions to the API's error body."""

import logging
from enum import StrEnum
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, create_model
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.exc import DataError, OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from partrun.core.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
)
from partrun.core.logs import REQUEST_ID_HEADER, get_request_id
from partrun.core.models import JsonObject

ERROR_CLASS_BY_STATUS: dict[int, type[ApiError]] = {
    HTTPStatus.NOT_FOUND: NotFoundError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: RequestTooLargeError,
}

logger = logging.getLogger(__name__)


def create_error_schema() -> type[BaseModel]:
    """Build the OpenAPI error schema, whose `code` enumerates the imported ApiError subclasses."""
    codes = sorted(error_class.code for error_class in ApiError.__subclasses__())
    fields: dict[str, Any] = {"code": StrEnum("ErrorCode", codes), "message": str, "details": JsonObject}
    return create_model("ErrorResponse", **fields)


def create_error_response(error: ApiError) -> JSONResponse:
    details = {to_camel(name): to_jsonable_python(value) for name, value in error.details.items()}
    return JSONResponse({"code": error.code, "message": str(error), "details": details}, error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        fields = {".".join(map(str, detail["loc"])): detail["msg"] for detail in error.errors()}
        message = "; ".join(f"{field}: {cause}" for field, cause in fields.items())
        return create_error_response(InvalidRequestError(message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_class = ERROR_CLASS_BY_STATUS.get(error.status_code, InvalidRequestError)
        response = create_error_response(error_class(error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(DataError)
    async def handle_data_error(_request: Request, error: DataError) -> JSONResponse:
        message = f"A value is outside its column's range: {type(error.orig).__name__}"
        return create_error_response(InvalidRequestError(message))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: SQLAlchemyError) -> JSONResponse:
        logger.error("Database operation failed: %s", error.__cause__ or error)
        return create_error_response(ServiceUnavailableError("The database is unavailable"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and uvicorn logs it.
        response = create_error_response(InternalError("Unhandled exception", request_id=get_request_id()))
        response.headers[REQUEST_ID_HEADER] = get_request_id()
        return response
