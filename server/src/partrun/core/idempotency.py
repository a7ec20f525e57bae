from collections.abc import Callable
from dataclasses import dataclass
from hashlib import sha256
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request
from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from partrun.core.errors import IdempotencyKeyReusedError
from partrun.core.models import Base, CreatedAt, JsonObject

ResponseT = TypeVar("ResponseT", bound=BaseModel)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    response: Mapped[JsonObject | None]
    created_at: Mapped[CreatedAt]


@dataclass(frozen=True)
class IdempotencyKey:
    value: str
    request_path: str


async def get_idempotency_key(
    request: Request, value: Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,100}$")]
) -> IdempotencyKey:
    return IdempotencyKey(value=value, request_path=request.url.path)


RequestIdempotencyKey = Annotated[IdempotencyKey, Depends(get_idempotency_key)]


def execute_once(
    db_session: Session,
    operation: Callable[[], object],
    *,
    key: IdempotencyKey,
    user_id: UUID,
    body: BaseModel,
    response_type: type[ResponseT],
) -> ResponseT:
    """Run `operation` and store its result as `response_type`, or return the result stored for `key`.

    A concurrent request with the same key blocks on the insert until the first transaction ends.
    A refused request rolls its record back, so its key stays usable.
    """
    request_hash = sha256(f"{key.request_path} {body.model_dump_json()}".encode()).hexdigest()
    new_record = db_session.scalar(
        insert(IdempotencyRecord)
        .values(user_id=user_id, key=key.value, request_hash=request_hash)
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    )
    if new_record is None:
        stored_record = db_session.get_one(IdempotencyRecord, (user_id, key.value))
        if stored_record.request_hash != request_hash:
            raise IdempotencyKeyReusedError(f"Idempotency-Key={key.value} was used with another request")
        return response_type.model_validate(stored_record.response)

    response = response_type.model_validate(operation())
    new_record.response = response.model_dump(mode="json")
    return response
