"""HTTP requests to addresses that users enter, restricted to public HTTPS hosts."""

import asyncio
import socket
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass, field
from functools import cache
from ipaddress import IPv6Address, ip_address, ip_network

import httpx2

CONNECT_TIMEOUT_SECONDS = 3
MAX_RESPONSE_BYTES = 2 * 1024 * 1024
PORT_RANGE = range(1, 65536)
GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")

get_ssl_context = cache(httpx2.create_ssl_context)


class AddressNotAllowedError(Exception):
    """The address policy refuses the URL, or every IP address of its host."""


class OutboundRequestError(Exception):
    """No complete response arrived. The message omits the URL, which can contain credentials."""


def is_public_address(address: str) -> bool:
    parsed_address = ip_address(address)
    # IPv4-mapped, NAT64 and 6to4 addresses can embed a private IPv4 address.
    if isinstance(parsed_address, IPv6Address) and (
        parsed_address not in GLOBAL_UNICAST_NETWORK or parsed_address.sixtofour
    ):
        return False
    return parsed_address.is_global and not parsed_address.is_multicast


def _is_private_host(host: str) -> bool:
    try:
        return not is_public_address(host)
    except ValueError:
        return host.rstrip(".").rpartition(".")[2] == "localhost"


@dataclass(frozen=True)
class AddressPolicy:
    """Allows public HTTPS addresses, and any URL whose `scheme://host:port` is in trusted_origins."""

    trusted_origins: frozenset[str] = frozenset()

    def is_trusted(self, url: httpx2.URL) -> bool:
        return f"{url.scheme}://{url.netloc.decode()}" in self.trusted_origins

    def check_url(self, raw_url: str) -> httpx2.URL:
        """Apply the rules that need no DNS lookup."""
        try:
            url = httpx2.URL(raw_url)
            host = url.host
        except (httpx2.InvalidURL, ValueError):
            raise AddressNotAllowedError("The URL is malformed") from None
        if url.port is not None and url.port not in PORT_RANGE:
            raise AddressNotAllowedError(f"port={url.port} is out of range")
        if self.is_trusted(url):
            return url
        if url.scheme != "https" or not host or url.userinfo:
            raise AddressNotAllowedError("The URL must have scheme=https, a host and no userinfo")
        if _is_private_host(host):
            raise AddressNotAllowedError(f"host={host} is not public")
        return url


async def resolve_host(host: str) -> list[str]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


@dataclass(frozen=True)
class OutboundResponse:
    status_code: int
    content: bytes


@dataclass(frozen=True)
class OutboundClient:
    """Connects to the IP address that it checked, which defeats DNS rebinding. Follows no redirect."""

    policy: AddressPolicy = field(default_factory=AddressPolicy)
    resolver: Callable[[str], Awaitable[list[str]]] = resolve_host
    transport: httpx2.AsyncBaseTransport | None = None

    async def post_content(
        self, raw_url: str, content: bytes, *, content_type: str, timeout_seconds: float
    ) -> OutboundResponse:
        url = self.policy.check_url(raw_url)
        try:
            async with asyncio.timeout(timeout_seconds):
                for address in await self._resolve_allowed_addresses(url):
                    with suppress(httpx2.ConnectError, httpx2.ConnectTimeout):
                        return await self._post_to_address(url, address, content, content_type)
        except (OSError, UnicodeError, httpx2.HTTPError) as error:
            raise OutboundRequestError(f"Request to host={url.host} failed: {type(error).__name__}") from None
        raise OutboundRequestError(f"No address of host={url.host} accepted the connection")

    async def _resolve_allowed_addresses(self, url: httpx2.URL) -> list[str]:
        if self.policy.is_trusted(url):
            return [url.host]
        addresses = list(filter(is_public_address, await self.resolver(url.raw_host.decode())))
        if not addresses:
            raise AddressNotAllowedError(f"host={url.host} resolves to no public address")
        return addresses

    async def _post_to_address(
        self, url: httpx2.URL, address: str, content: bytes, content_type: str
    ) -> OutboundResponse:
        http_client = httpx2.AsyncClient(
            transport=self.transport,
            verify=get_ssl_context(),
            trust_env=False,
            follow_redirects=False,
            timeout=httpx2.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
        )
        response_stream = http_client.stream(
            "POST",
            url.copy_with(host=address),
            content=content,
            headers={"Host": url.netloc.decode(), "Content-Type": content_type},
            extensions={"sni_hostname": url.raw_host.decode()},
        )
        async with http_client, response_stream as response:
            body = bytearray()
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > MAX_RESPONSE_BYTES:
                    raise OutboundRequestError(f"The response exceeds max_bytes={MAX_RESPONSE_BYTES}")
            return OutboundResponse(response.status_code, bytes(body))
