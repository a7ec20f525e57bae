"""The server-to-server endpoints of an OpenID provider, as an HTTP transport handler."""

import time

import httpx2
from joserfc import jwt
from joserfc.jwk import RSAKey

SIGNING_KEY = RSAKey.generate_key(2048, {"kid": "test"})


class MockOpenIdProvider:
    def __init__(self, settings):
        self.settings = settings
        self.id_token_claims = {}
        self.userinfo_claims = {}
        self.is_available = True

    def create_id_token(self):
        now = int(time.time())
        claims = {
            "iss": self.settings.oidc_issuer,
            "aud": self.settings.oidc_client_id,
            "iat": now,
            "exp": now + 600,
        }
        return jwt.encode({"alg": "RS256", "kid": "test"}, claims | self.id_token_claims, SIGNING_KEY)

    def handle_request(self, request):
        if not self.is_available:
            raise httpx2.ConnectError("Connection refused")
        issuer = self.settings.oidc_issuer
        bodies = {
            "/.well-known/openid-configuration": {
                "issuer": issuer,
                "authorization_endpoint": f"{issuer}/authorize",
                "token_endpoint": f"{issuer}/token",
                "userinfo_endpoint": f"{issuer}/userinfo",
                "jwks_uri": f"{issuer}/jwks",
                "id_token_signing_alg_values_supported": ["RS256"],
            },
            "/jwks": {"keys": [SIGNING_KEY.as_dict(private=False)]},
            "/token": {"access_token": "token", "token_type": "Bearer", "id_token": self.create_id_token()},
            "/userinfo": self.userinfo_claims,
        }
        return httpx2.Response(200, json=bodies[request.url.path])
