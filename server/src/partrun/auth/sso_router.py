"""Single sign-on. The browser calls start and callback, which report failures by redirecting to the app."""

import logging
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import RedirectResponse

from partrun.auth import sso
from partrun.auth.errors import SsoFailedError
from partrun.auth.openid_client import CurrentOpenIdClient
from partrun.auth.schemas import SessionResponse, SignInOptions, SsoExchangeRequest, SsoStartParameters
from partrun.core.database import DatabaseSession
from partrun.core.errors import ApiError, InvalidRequestError
from partrun.core.runtime import CurrentRuntime

SESSION_KEY = "sso_start_parameters"

logger = logging.getLogger(__name__)
router = APIRouter(tags=["auth"])


def _redirect_to_app(redirect_uri: str, **query_parameters: str) -> RedirectResponse:
    return RedirectResponse(f"{redirect_uri}?{urlencode(query_parameters)}", HTTPStatus.FOUND)


def _report_failure(parameters: SsoStartParameters, error: ApiError) -> RedirectResponse:
    logger.warning("Single sign-on ended with code=%s: %s", error.code, error)
    return _redirect_to_app(parameters.redirect_uri, state=parameters.state, error=error.code)


@router.get("/auth/options")
async def get_sign_in_options(runtime: CurrentRuntime, client: CurrentOpenIdClient) -> SignInOptions:
    start_url = runtime.settings.get_public_url("/auth/sso/start")
    return SignInOptions(sso_start_url=start_url if client.is_configured else None)


@router.get("/auth/sso/start", status_code=HTTPStatus.FOUND, response_class=RedirectResponse)
async def start_sso(
    parameters: Annotated[SsoStartParameters, Query()],
    request: Request,
    runtime: CurrentRuntime,
    client: CurrentOpenIdClient,
) -> RedirectResponse:
    if parameters.redirect_uri not in runtime.settings.sso_redirect_uris:
        raise InvalidRequestError("redirectUri is not in sso_redirect_uris")
    request.session.clear()
    request.session[SESSION_KEY] = parameters.model_dump()
    try:
        return await client.create_authorization_redirect(request)
    except ApiError as error:
        return _report_failure(parameters, error)


@router.get("/auth/sso/callback", status_code=HTTPStatus.FOUND, response_class=RedirectResponse)
async def complete_sso(
    request: Request, runtime: CurrentRuntime, client: CurrentOpenIdClient
) -> RedirectResponse:
    if SESSION_KEY not in request.session:
        # The cookie expired or the callback was replayed, so the app's state is unknown.
        return _redirect_to_app(runtime.settings.sso_redirect_uris[0], error=SsoFailedError.code)

    parameters = SsoStartParameters.model_validate(request.session.pop(SESSION_KEY))
    try:
        claims = await client.fetch_identity_claims(request)
        code = await run_in_threadpool(
            sso.issue_sso_code, runtime, claims, code_challenge=parameters.code_challenge
        )
    except ApiError as error:
        return _report_failure(parameters, error)
    return _redirect_to_app(parameters.redirect_uri, state=parameters.state, code=code)


@router.post("/auth/sso")
def exchange_sso_code(
    body: SsoExchangeRequest, db_session: DatabaseSession, runtime: CurrentRuntime
) -> SessionResponse:
    return sso.exchange_sso_code(db_session, runtime.settings, body)
