"""The authorization code flow against the OpenID provider. Authlib keeps its state in the session cookie."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth
from fastapi import Depends, Request
from fastapi.responses import RedirectResponse
from pydantic import BaseModel

from partrun.auth.errors import SsoCancelledError, SsoFailedError, SsoUnavailableError
from partrun.core.settings import Settings

PROVIDER_TIMEOUT_SECONDS = 8


class IdentityClaims(BaseModel):
    iss: str
    sub: str
    email: str | None = None
    email_verified: bool | None = None
    # Microsoft Entra's "email domain owner verified", which it sends instead of email_verified.
    xms_edov: bool | None = None


@contextmanager
def _convert_provider_errors() -> Iterator[None]:
    try:
        yield
    except httpx2.HTTPError as error:
        raise SsoUnavailableError(f"The request to the provider failed: {type(error).__name__}") from error
    except AuthlibBaseError as error:
        error_class = SsoCancelledError if error.error == "access_denied" else SsoFailedError
        raise error_class(f"The authorization ended with error={error.error}") from error
    except ValueError as error:
        raise SsoFailedError(f"The provider's response is malformed: {type(error).__name__}") from error


class OpenIdClient:
    def __init__(self, settings: Settings, transport: httpx2.AsyncBaseTransport | None = None) -> None:
        self.is_configured = bool(settings.oidc_issuer and settings.oidc_client_id)
        self._callback_url = settings.get_public_url("/auth/sso/callback")
        issuer = (settings.oidc_issuer or "").rstrip("/")
        self._provider = OAuth().register(
            "provider",
            client_id=settings.oidc_client_id,
            client_secret=settings.oidc_client_secret and settings.oidc_client_secret.get_secret_value(),
            server_metadata_url=f"{issuer}/.well-known/openid-configuration",
            client_kwargs={
                "scope": "openid email",
                "code_challenge_method": "S256",
                "timeout": PROVIDER_TIMEOUT_SECONDS,
                "transport": transport,
            },
        )

    async def create_authorization_redirect(self, request: Request) -> RedirectResponse:
        if not self.is_configured:
            raise SsoUnavailableError("oidc_issuer or oidc_client_id is not set")
        with _convert_provider_errors():
            # Without prompt=login, the browser of a shared phone signs its previous user in again.
            response: RedirectResponse = await self._provider.authorize_redirect(
                request, self._callback_url, prompt="login"
            )
        return response

    async def fetch_identity_claims(self, request: Request) -> IdentityClaims:
        """Exchange the authorization code in `request`, and return the validated ID token's claims."""
        with _convert_provider_errors():
            token = await self._provider.authorize_access_token(request)
            claims = token.get("userinfo")
            if claims and "email" not in claims:
                # In the code flow, a provider may release the email only at its UserInfo endpoint.
                claims = await self._provider.userinfo(token=token) | claims
            return IdentityClaims.model_validate(claims)


async def get_openid_client(request: Request) -> OpenIdClient:
    client: OpenIdClient = request.app.state.openid_client
    return client


CurrentOpenIdClient = Annotated[OpenIdClient, Depends(get_openid_client)]
