import asyncio
from collections.abc import AsyncIterator
from http import HTTPStatus
from time import monotonic

from fastapi import APIRouter, Depends, Request

from partrun.auth import password_change, password_reset
from partrun.auth.schemas import (
    ChangePasswordRequest,
    ForgotPasswordRequest,
    ForgotPasswordResponse,
    SessionResponse,
    SetPasswordRequest,
    SignInRequest,
)
from partrun.auth.sign_in import sign_in_with_password
from partrun.core.database import DatabaseSession
from partrun.core.rate_limit import ClientAddress
from partrun.core.runtime import CurrentRuntime
from partrun.organization.dependencies import CurrentSessionId, DetachedUser
from partrun.organization.sessions import revoke_session

MIN_FORGOT_PASSWORD_SECONDS = 0.25

router = APIRouter(tags=["auth"])


async def limit_concurrent_sign_ins(request: Request) -> AsyncIterator[None]:
    """Queue a burst of sign-ins outside the thread pool, so that bcrypt cannot occupy every thread."""
    async with request.app.state.sign_in_semaphore:
        yield


@router.post("/auth/login", dependencies=[Depends(limit_concurrent_sign_ins, scope="function")])
def create_session(
    body: SignInRequest, runtime: CurrentRuntime, client_address: ClientAddress
) -> SessionResponse:
    return sign_in_with_password(runtime, body, client_address=client_address)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def delete_session(session_id: CurrentSessionId, db_session: DatabaseSession) -> None:
    revoke_session(db_session, session_id)


async def pad_response_time() -> AsyncIterator[None]:
    """Delay the response after its commit, so that its duration does not reveal an account."""
    deadline = monotonic() + MIN_FORGOT_PASSWORD_SECONDS
    yield
    await asyncio.sleep(deadline - monotonic())


@router.post("/auth/forgot", dependencies=[Depends(pad_response_time, scope="function")])
def request_password_reset(
    body: ForgotPasswordRequest,
    db_session: DatabaseSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> ForgotPasswordResponse:
    password_reset.request_password_reset(
        db_session, runtime.settings, email=body.email, client_address=client_address
    )
    return ForgotPasswordResponse()


@router.post("/auth/set-password")
def redeem_password_code(
    body: SetPasswordRequest, runtime: CurrentRuntime, client_address: ClientAddress
) -> SessionResponse:
    return password_change.redeem_password_code(runtime, body, client_address=client_address)


@router.post("/me/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    body: ChangePasswordRequest, runtime: CurrentRuntime, user: DetachedUser, session_id: CurrentSessionId
) -> None:
    password_change.change_password(runtime, body, user=user, session_id=session_id)
