from http import HTTPStatus

from fastapi import APIRouter

from partrun.auth import password_reset
from partrun.auth.schemas import ForgotPasswordRequest, ForgotPasswordResponse, SessionResponse, SignInRequest
from partrun.auth.sign_in import sign_in_with_password
from partrun.core.database import DatabaseSession
from partrun.core.rate_limit import ClientAddress
from partrun.core.runtime import CurrentRuntime
from partrun.organization.dependencies import CurrentSessionId
from partrun.organization.sessions import revoke_session

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
def create_session(
    body: SignInRequest, runtime: CurrentRuntime, client_address: ClientAddress
) -> SessionResponse:
    return sign_in_with_password(runtime, body, client_address=client_address)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def delete_session(session_id: CurrentSessionId, db_session: DatabaseSession) -> None:
    revoke_session(db_session, session_id)


@router.post("/auth/forgot")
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
